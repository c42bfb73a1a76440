import { describeUndo, isDeferrable } from '@feltnight/domain/tournament';
import { mdiUndo } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { buildUndoCommand } from '../../commands/events/listUndoableEvents.js';
import { useControl } from '../hooks/controlContext.js';
import { useShortcuts } from '../hooks/useShortcuts.js';
import { SingleClickButton, WRAPPING_STYLES } from './SingleClickButton.jsx';

/** Undoes the newest event that can be undone, and names it. Renders `fallback` without one. */
export function UndoButton({ fallback = null, ...props }) {
  const { undoableEvents, registrations, isConnected, sendCommand } = useControl();
  const [event] = undoableEvents;
  const isEnabled = Boolean(event) && (isConnected || isDeferrable(event.undoCommand));
  const undoEvent = () => sendCommand(buildUndoCommand(event));
  useShortcuts({ undoLatestEvent: isEnabled ? undoEvent : null });
  if (!event) return fallback;
  return (
    <SingleClickButton
      variant="default"
      styles={WRAPPING_STYLES}
      leftSection={<Icon path={mdiUndo} />}
      disabled={!isEnabled}
      onClick={undoEvent}
      {...props}
    >
      {describeUndo(event, registrations)}
    </SingleClickButton>
  );
}
