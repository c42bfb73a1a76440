import { useClockLevel } from '@feltnight/state';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row, ScreenContent, Stack } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { useClockLayout } from '../useClockLayout.js';
import { useKeepAwake } from '../useKeepAwake.js';
import { useLevelAlerts } from '../useLevelAlerts.js';
import { useOwnRegistration } from '../useOwnRegistration.js';
import { useSeatMove } from '../useSeatMove.js';
import { BlindsCard } from './BlindsCard.js';
import { ChimeToggle } from './ChimeToggle.js';
import { ClockNotices } from './ClockNotices.js';
import { CountdownRing } from './CountdownRing.js';
import { DetailTabs } from './DetailTabs.js';
import { EntrantTiles } from './EntrantTiles.js';
import { SeatingChart } from './SeatingChart.js';
import { SeatMoveDialog } from './SeatMoveDialog.js';

const ClockDetails = memo(function ClockDetails({ levelIndex, columnWidth, ...entrantProps }) {
  const { tournament, registrations, ownRegistration } = entrantProps;
  return (
    <>
      <SeatingChart {...entrantProps} columnWidth={columnWidth} />
      <DetailTabs
        tournament={tournament}
        registrations={registrations}
        ownPlayerId={ownRegistration?.playerId}
        levelIndex={levelIndex}
      />
    </>
  );
});

/** The body of the live clock, for a scheduled, running or paused `tournament`. */
export function ClockContent({ tournament, registrations, isConnected }) {
  const { isLandscape, columnWidth, ringDiameter, blindsWidth } = useClockLayout();
  const clockLevel = useClockLevel(tournament);
  const ownRegistration = useOwnRegistration(registrations);
  const seatMove = useSeatMove(ownRegistration);
  // The details are slow to render, so a pause reaches the banner and the ring before them.
  const deferredTournament = useDeferredValue(tournament);
  useKeepAwake();
  useLevelAlerts(tournament);

  const entrantProps = { tournament, registrations, ownRegistration };
  const notices = (
    <ClockNotices
      tournament={tournament}
      clockLevel={clockLevel}
      ownRegistration={ownRegistration}
      isConnected={isConnected}
    />
  );
  const ring = <CountdownRing tournament={tournament} diameter={ringDiameter} />;
  const figures = (
    <>
      <BlindsCard clockLevel={clockLevel} width={blindsWidth} maxFontSize={isLandscape ? 56 : 32} />
      <EntrantTiles {...entrantProps} blindLevel={clockLevel.blindLevel} />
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
        <ClockDetails
          {...entrantProps}
          tournament={deferredTournament}
          levelIndex={clockLevel.levelIndex}
          columnWidth={columnWidth}
        />
      </Stack>
      {seatMove && <SeatMoveDialog registration={ownRegistration} {...seatMove} />}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center' },
  figures: { gap: spacing.sm },
  chime: { position: 'absolute', right: 0, bottom: 0 },
});
