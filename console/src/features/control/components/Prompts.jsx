import { joinDisplayNames } from '@feltnight/domain/common';
import { listKnockoutOrder, listRemainingPlayers } from '@feltnight/domain/tournament';
import { useClockLevel } from '@feltnight/state';
import { mdiCrown, mdiPokerChip } from '@mdi/js';
import { useControl } from '../hooks/controlContext.js';
import { useOpenDialog } from '../hooks/dialogContext.js';
import { useIsPending } from '../hooks/useIsPending.js';
import { Prompt } from './Prompt.jsx';

// Two organisers can knock out the last two players, and then the later one out is the winner.
function describeLastPlayers(players, registrations) {
  if (players.length === 1) return `Only ${players[0].displayName} is left. Did they win?`;
  const lastEliminatedPlayers = listKnockoutOrder(registrations).at(-1) ?? [];
  return `Everyone is out. Did ${joinDisplayNames(lastEliminatedPlayers)} win?`;
}

/** Asks for the finish when commands have decided a winner whom nobody confirmed. */
export function WinnerPrompt() {
  const { registrations, isConnected, sendCommand } = useControl();
  const isPending = useIsPending('finishTournament');
  const players = listRemainingPlayers(registrations);
  if (players.length > 1) return null;
  const rankedPlayerIds = players.map(({ playerId }) => playerId);
  return (
    <Prompt
      icon={mdiCrown}
      actionLabel="Yes, finish"
      disabled={!isConnected}
      loading={isPending}
      onClick={() => sendCommand({ type: 'finishTournament', rankedPlayerIds })}
    >
      {describeLastPlayers(players, registrations)}
    </Prompt>
  );
}

// The add-on is due in the break after its level, or in that level when no break follows it.
function isAddOnDue({ addOnLevel, levels }, { levelIndex, levelNumber, isBreak }) {
  if (!addOnLevel) return isBreak;
  return levelNumber === addOnLevel && (isBreak || !levels[levelIndex + 1]?.isBreak);
}

export function AddOnPrompt() {
  const { tournament, registrations } = useControl();
  const clock = useClockLevel(tournament);
  const openDialog = useOpenDialog();
  if (!tournament.addOnStack || !isAddOnDue(tournament, clock)) return null;
  const players = listRemainingPlayers(registrations);
  const takenCount = players.filter(({ addOnCount }) => addOnCount > 0).length;
  return (
    <Prompt icon={mdiPokerChip} actionLabel="Record add-ons" onClick={() => openDialog('addOns')}>
      Add-ons: {takenCount}/{players.length}
    </Prompt>
  );
}
