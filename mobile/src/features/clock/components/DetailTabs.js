import { sortByDisplayName } from '@feltnight/domain/common';
import { listSeatablePlayers } from '@feltnight/domain/seating';
import { listEliminatedPlayers } from '@feltnight/domain/tournament';
import { useServerTime } from '@feltnight/state';
import { useState } from 'react';
import { LevelTable, SegmentedControl, Text } from '../../../components/index.js';
import { calculateLevelStartTimes } from '../calculateLevelStartTimes.js';
import { LeagueTab } from './LeagueTab.js';
import { PlayerList } from './PlayerList.js';

function Structure({ tournament, levelIndex }) {
  const nowMs = useServerTime();
  return (
    <>
      <LevelTable
        levels={tournament.levels}
        startTimes={calculateLevelStartTimes(tournament, nowMs)}
        currentIndex={tournament.state === 'scheduled' ? -1 : levelIndex}
      />
      <Text variant="caption" align="center">
        {tournament.state === 'paused'
          ? 'Times assume that play resumes now.'
          : 'Times move when the organiser stops the clock.'}
      </Text>
    </>
  );
}

/** Who is still in, who is out, the whole blind structure and the league as it stands. */
export function DetailTabs({ tournament, registrations, ownPlayerId, levelIndex, liveStandings }) {
  const [tab, setTab] = useState('remaining');
  const remainingPlayers = sortByDisplayName(listSeatablePlayers(registrations));
  const eliminatedPlayers = listEliminatedPlayers(registrations);
  const hasLeagueTable = Boolean(tournament.leagueId) && liveStandings.data !== null;
  const options = [
    { value: 'remaining', label: `In (${remainingPlayers.length})` },
    { value: 'eliminated', label: `Out (${eliminatedPlayers.length})` },
    { value: 'structure', label: 'Levels' },
    ...(hasLeagueTable ? [{ value: 'league', label: 'League' }] : []),
  ];
  return (
    <>
      <SegmentedControl options={options} value={tab} onChange={setTab} />
      {tab === 'remaining' && (
        <PlayerList
          registrations={remainingPlayers}
          ownPlayerId={ownPlayerId}
          emptyMessage="Nobody has registered yet."
        />
      )}
      {tab === 'eliminated' && (
        <PlayerList
          registrations={eliminatedPlayers}
          ownPlayerId={ownPlayerId}
          emptyMessage="Nobody is out yet."
        />
      )}
      {tab === 'structure' && <Structure tournament={tournament} levelIndex={levelIndex} />}
      {tab === 'league' && hasLeagueTable && <LeagueTab query={liveStandings} />}
    </>
  );
}
