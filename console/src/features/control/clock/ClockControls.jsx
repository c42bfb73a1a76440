import { useClockLevel } from '@feltnight/state';
import { ActionIcon, Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPause, mdiPlay, mdiPlaylistEdit, mdiSkipNext, mdiSkipPrevious } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useShortcuts } from '../hooks/useShortcuts.js';
import classes from './ClockPanel.module.css';
import { FutureLevelsDialog } from './FutureLevelsDialog.jsx';

/** Returns a handler for each clock action that is possible now, and null for the others. */
function useClockActions() {
  const { tournament, isConnected, sendCommand } = useControl();
  const { levelIndex, isLastLevel } = useClockLevel(tournament);
  const createAction = (command, isPossible = true) =>
    isConnected && isPossible ? () => sendCommand(command) : null;
  const expected = { expectedLevelIndex: levelIndex };
  return {
    togglePause: createAction({
      type: tournament.state === 'paused' ? 'resumeClock' : 'pauseClock',
    }),
    returnToPreviousLevel: createAction(
      { type: 'returnToPreviousLevel', ...expected },
      levelIndex > 0,
    ),
    subtractMinute: createAction({ type: 'adjustLevelTime', ...expected, deltaMin: -1 }),
    addMinute: createAction({ type: 'adjustLevelTime', ...expected, deltaMin: 1 }),
    skipLevel: createAction({ type: 'skipLevel', ...expected }, !isLastLevel),
  };
}

function bindAction(action) {
  return { disabled: !action, onClick: action ?? undefined };
}

export function ClockControls() {
  const { tournament, isConnected } = useControl();
  const [isEditorOpen, editor] = useDisclosure();
  const actions = useClockActions();
  useShortcuts(actions);
  const isPaused = tournament.state === 'paused';
  return (
    <Stack gap={8}>
      <SingleClickButton
        h={58}
        fz={20}
        leftSection={<Icon path={isPaused ? mdiPlay : mdiPause} size={24} />}
        {...bindAction(actions.togglePause)}
      >
        {isPaused ? 'Resume' : 'Pause'}
      </SingleClickButton>
      <div className={classes.adjustments}>
        <SingleClickButton variant="default" {...bindAction(actions.returnToPreviousLevel)}>
          <Icon path={mdiSkipPrevious} /> Back
        </SingleClickButton>
        <Button variant="default" {...bindAction(actions.subtractMinute)}>
          −1 min
        </Button>
        <Button variant="default" {...bindAction(actions.addMinute)}>
          +1 min
        </Button>
        <SingleClickButton variant="default" {...bindAction(actions.skipLevel)}>
          Skip <Icon path={mdiSkipNext} />
        </SingleClickButton>
        <ActionIcon
          aria-label="Edit later levels"
          title="Edit later levels"
          disabled={!isConnected}
          onClick={editor.open}
        >
          <Icon path={mdiPlaylistEdit} size={22} />
        </ActionIcon>
      </div>
      {isEditorOpen && <FutureLevelsDialog onClose={editor.close} />}
    </Stack>
  );
}
