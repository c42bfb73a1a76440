import { formatSeat } from '@feltnight/domain/seating';
import { listEntrants } from '@feltnight/domain/tournament';
import { showSuccess } from '../../../components/index.js';
import { EntrantSearch } from '../../results/entry/EntrantSearch.jsx';
import { Sheet } from '../components/Sheet.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useLimitedCommand } from '../hooks/useLimitedCommand.js';

export function LateEntrySheet({ onClose }) {
  const { registrations } = useControl();
  const sendLimitedCommand = useLimitedCommand();

  async function addEntrant(player) {
    const event = await sendLimitedCommand({ type: 'addEntrant', ...player });
    if (!event) return;
    showSuccess(`${player.displayName} sits at ${formatSeat(event.details)}.`);
    onClose();
  }

  return (
    <Sheet title="Add a late entry" hasInput onClose={onClose}>
      <EntrantSearch entrants={listEntrants(registrations)} onPick={addEntrant} />
    </Sheet>
  );
}
