import { ActionIcon, Box, Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlaylistEdit, mdiSkipNext, mdiSkipPrevious } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useShortcuts } from '../hooks/useShortcuts.js';
import classes from './ClockPanel.module.css';
import { FutureLevelsDialog } from './FutureLevelsDialog.jsx';
import { PauseButton } from './PauseButton.jsx';
import { useClockActions } from './useClockActions.js';

function bindAction(action, isPending) {
  return {
    variant: 'default',
    disabled: !action,
    loading: isPending,
    onClick: action ?? undefined,
  };
}

export function ClockAdjustments(props) {
  const { isConnected, pendingCommands } = useControl();
  const [isEditorOpen, editor] = useDisclosure();
  const actions = useClockActions();
  const isPending = (type, deltaMin) =>
    pendingCommands.some((command) => command.type === type && command.deltaMin === deltaMin);
  return (
    <Box className={classes.adjustments} {...props}>
      <SingleClickButton
        {...bindAction(actions.returnToPreviousLevel, isPending('returnToPreviousLevel'))}
      >
        <Icon path={mdiSkipPrevious} /> Back
      </SingleClickButton>
      <Button {...bindAction(actions.subtractMinute, isPending('adjustLevelTime', -1))}>
        −1 min
      </Button>
      <Button {...bindAction(actions.addMinute, isPending('adjustLevelTime', 1))}>+1 min</Button>
      <SingleClickButton {...bindAction(actions.skipLevel, isPending('skipLevel'))}>
        Skip <Icon path={mdiSkipNext} />
      </SingleClickButton>
      <ActionIcon
        aria-label="Edit later levels"
        title="Edit later levels"
        disabled={!isConnected}
        loading={isPending('updateFutureLevels')}
        onClick={editor.open}
      >
        <Icon path={mdiPlaylistEdit} size={22} />
      </ActionIcon>
      {isEditorOpen && <FutureLevelsDialog onClose={editor.close} />}
    </Box>
  );
}

export function ClockControls() {
  useShortcuts(useClockActions());
  return (
    <Stack gap={8}>
      <PauseButton />
      <ClockAdjustments />
    </Stack>
  );
}
