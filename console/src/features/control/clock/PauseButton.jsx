import { Loader } from '@mantine/core';
import { mdiPause, mdiPlay } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useIsPending } from '../hooks/useIsPending.js';
import { useClockActions } from './useClockActions.js';

const PAUSE = { icon: mdiPause, label: 'Pause', pendingLabel: 'Pausing…' };
const RESUME = { icon: mdiPlay, label: 'Resume', pendingLabel: 'Resuming…' };

/** Pauses or resumes. It stays pending until the server's data shows the change. */
export function PauseButton({ isIconOnly }) {
  const { tournament } = useControl();
  const { togglePause } = useClockActions();
  const isPending = useIsPending('pauseClock', 'resumeClock');
  const { icon, label, pendingLabel } = tournament.state === 'paused' ? RESUME : PAUSE;
  const text = isPending ? pendingLabel : label;
  const symbol = isPending ? (
    <Loader size={22} color="currentColor" />
  ) : (
    <Icon path={icon} size={26} />
  );
  const content = isIconOnly
    ? { 'aria-label': text, children: symbol, w: 64, h: 50, px: 0, flex: 'none' }
    : { leftSection: symbol, children: text, h: 58, fz: 20 };
  return (
    <SingleClickButton
      aria-busy={isPending}
      disabled={!togglePause && !isPending}
      onClick={() => !isPending && togglePause()}
      {...content}
    />
  );
}
