import { AdjustmentForm } from '../../results/entry/AdjustmentForm.jsx';
import { Sheet } from '../components/Sheet.jsx';
import { useControl } from '../hooks/controlContext.js';

export function AdjustmentSheet({ player, onClose }) {
  const { sendCommand } = useControl();
  return (
    <Sheet title={`Adjust ${player.displayName}'s points`} hasInput onClose={onClose}>
      <AdjustmentForm player={player} onCommand={sendCommand} onClose={onClose} />
    </Sheet>
  );
}
