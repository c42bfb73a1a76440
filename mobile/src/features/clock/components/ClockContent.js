import { useClockLevel } from '@feltnight/state';
import { StyleSheet, View } from 'react-native';
import { Fill, Row, ScreenContent, Stack } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { useClockLayout } from '../useClockLayout.js';
import { useKeepAwake } from '../useKeepAwake.js';
import { useLevelAlerts } from '../useLevelAlerts.js';
import { useOwnRegistration } from '../useOwnRegistration.js';
import { BlindsCard } from './BlindsCard.js';
import { ChimeToggle } from './ChimeToggle.js';
import { CountdownRing } from './CountdownRing.js';
import { DetailTabs } from './DetailTabs.js';
import { EntrantTiles } from './EntrantTiles.js';
import { listClockNotices } from './listClockNotices.js';
import { SeatingChart } from './SeatingChart.js';

/** The body of the live clock, for a scheduled, running or paused `tournament`. */
export function ClockContent({ tournament, registrations, isConnected }) {
  const clockLevel = useClockLevel(tournament);
  const ownRegistration = useOwnRegistration(registrations);
  const notices = listClockNotices({ tournament, clockLevel, ownRegistration, isConnected });
  const { isLandscape, columnWidth, ringDiameter, blindsWidth } = useClockLayout(notices.length);
  useKeepAwake();
  useLevelAlerts(tournament);

  const ring = <CountdownRing tournament={tournament} diameter={ringDiameter} />;
  const figures = (
    <>
      <BlindsCard clockLevel={clockLevel} width={blindsWidth} maxFontSize={isLandscape ? 56 : 32} />
      <EntrantTiles
        tournament={tournament}
        registrations={registrations}
        ownRegistration={ownRegistration}
        blindLevel={clockLevel.blindLevel}
      />
    </>
  );
  const columnStyle = [styles.column, { width: columnWidth }];

  return (
    <ScreenContent>
      {isLandscape ? (
        <Row gap="xxl">
          {ring}
          <Fill style={styles.figures}>
            {notices}
            {figures}
          </Fill>
        </Row>
      ) : (
        <Stack style={columnStyle}>
          {notices}
          <View>
            {ring}
            <ChimeToggle style={styles.chime} />
          </View>
          {figures}
        </Stack>
      )}
      <Stack style={columnStyle}>
        <SeatingChart
          seatsPerTable={tournament.seatsPerTable}
          registrations={registrations}
          ownRegistration={ownRegistration}
          columnWidth={columnWidth}
        />
        <DetailTabs
          tournament={tournament}
          registrations={registrations}
          ownPlayerId={ownRegistration?.playerId}
          levelIndex={clockLevel.levelIndex}
        />
      </Stack>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center' },
  figures: { gap: spacing.sm },
  chime: { position: 'absolute', right: 0, bottom: 0 },
});
