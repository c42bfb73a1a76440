import { describeBreak, resolveChips } from '@feltnight/domain/chips';
import { summarizeEntries } from '@feltnight/domain/tournament';
import { useClockLevel, useLiveStandings } from '@feltnight/state';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row, ScreenContent, Stack } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { useClockLayout } from '../useClockLayout.js';
import { useKeepAwake } from '../useKeepAwake.js';
import { useLevelAlerts } from '../useLevelAlerts.js';
import { useOwnRegistration } from '../useOwnRegistration.js';
import { BlindsCard } from './BlindsCard.js';
import { ChimeToggle } from './ChimeToggle.js';
import { ChipsCard } from './ChipsCard.js';
import { CompactClock } from './CompactClock.js';
import { CountdownRing } from './CountdownRing.js';
import { DetailTabs } from './DetailTabs.js';
import { EntrantTiles } from './EntrantTiles.js';
import { EntryWindows } from './EntryWindows.js';
import { listClockNotices } from './listClockNotices.js';
import { SeatingChart } from './SeatingChart.js';

/** The body of the live clock, for a scheduled, running or paused `tournament`. */
export function ClockContent({ tournament, registrations, chipSet = [], isConnected }) {
  const clockLevel = useClockLevel(tournament);
  const ownRegistration = useOwnRegistration(registrations);
  const liveStandings = useLiveStandings(tournament, registrations);
  const [isRingHidden, setIsRingHidden] = useState(false);
  const summary = summarizeEntries(tournament, registrations);
  const chips = resolveChips(chipSet, tournament.levels, clockLevel.levelIndex);
  const notices = listClockNotices({
    tournament,
    breakNote: clockLevel.isBreak && describeBreak(clockLevel.level, chips.leavingChips),
    ownRegistration,
    liveStandings: liveStandings.data,
    isConnected,
  });
  const { isLandscape, columnWidth, ringDiameter, blindsWidth } = useClockLayout(notices.length);
  useKeepAwake();
  useLevelAlerts(tournament);

  const ring = <CountdownRing tournament={tournament} diameter={ringDiameter} />;
  const figures = (
    <>
      <EntryWindows tournament={tournament} />
      <BlindsCard clockLevel={clockLevel} width={blindsWidth} maxFontSize={isLandscape ? 56 : 32} />
      <EntrantTiles
        tournament={tournament}
        registrations={registrations}
        summary={summary}
        ownRegistration={ownRegistration}
        blindLevel={clockLevel.blindLevel}
      />
    </>
  );
  // A break is when chips change, so they then come before the seats.
  const chipsCard = <ChipsCard chips={chips} summary={summary} />;
  const columnStyle = [styles.column, { width: columnWidth }];

  return (
    <View style={styles.body}>
      <ScreenContent
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsRingHidden(nativeEvent.contentOffset.y > ringDiameter)}
      >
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
          {clockLevel.isBreak && chipsCard}
          <SeatingChart
            finalTableSeatCount={tournament.finalTableSeatCount}
            seatsPerTable={tournament.seatsPerTable}
            registrations={registrations}
            ownRegistration={ownRegistration}
            columnWidth={columnWidth}
          />
          {!clockLevel.isBreak && chipsCard}
          <DetailTabs
            liveStandings={liveStandings}
            tournament={tournament}
            registrations={registrations}
            ownPlayerId={ownRegistration?.playerId}
            levelIndex={clockLevel.levelIndex}
          />
        </Stack>
      </ScreenContent>
      {isRingHidden && !isLandscape && summary.remainingCount > 0 && (
        <CompactClock tournament={tournament} summary={summary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  column: { alignSelf: 'center' },
  figures: { gap: spacing.sm },
  chime: { position: 'absolute', right: 0, bottom: 0 },
});
