import { sortByDisplayName } from '@feltnight/domain/common';
import { listSeatablePlayers } from '@feltnight/domain/seating';
import { listEliminatedPlayers } from '@feltnight/domain/tournament';
import { useServerTime } from '@feltnight/state';
import { useState } from 'react';
import { LevelTable, SegmentedControl, Text } from '../../../components/index.js';
import { calculateLevelStartTimes } from '../calculateLevelStartTimes.js';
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

/** Who is still in, who is out, and the whole blind structure. */
export function DetailTabs({ tournament, registrations, ownPlayerId, levelIndex }) {
  const [tab, setTab] = useState('remaining');
  const remainingPlayers = sortByDisplayName(listSeatablePlayers(registrations));
  const eliminatedPlayers = listEliminatedPlayers(registrations);
  const options = [
    { value: 'remaining', label: `In (${remainingPlayers.length})` },
    { value: 'eliminated', label: `Out (${eliminatedPlayers.length})` },
    { value: 'structure', label: 'Levels' },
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
    </>
  );
}
