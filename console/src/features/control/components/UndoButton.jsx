import { describeUndo, isDeferrable } from '@feltnight/domain/tournament';
import { mdiUndo } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { buildUndoCommand } from '../../commands/events/listUndoableEvents.js';
import { useControl } from '../hooks/controlContext.js';
import { useShortcuts } from '../hooks/useShortcuts.js';
import classes from './ControlLayout.module.css';
import { SingleClickButton } from './SingleClickButton.jsx';

/** Undoes the newest event that can be undone, and names it. Renders nothing without one. */
export function UndoButton() {
  const { undoableEvents, registrations, isConnected, sendCommand } = useControl();
  const [event] = undoableEvents;
  const isEnabled = Boolean(event) && (isConnected || isDeferrable(event.undoCommand));
  const undoEvent = () => sendCommand(buildUndoCommand(event));
  useShortcuts({ undoLatestEvent: isEnabled ? undoEvent : null });
  if (!event) return null;
  return (
    <SingleClickButton
      variant="default"
      className={classes.undoButton}
      styles={{ label: { whiteSpace: 'normal', lineHeight: 1.15 } }}
      leftSection={<Icon path={mdiUndo} />}
      disabled={!isEnabled}
      onClick={undoEvent}
    >
      {describeUndo(event, registrations)}
    </SingleClickButton>
  );
}
