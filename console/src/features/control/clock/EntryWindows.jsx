import { useOpenWindows } from '@feltnight/state';
import { mdiTimerSand } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { useControl } from '../hooks/controlContext.js';
import classes from './ClockPanel.module.css';

/** Says when rebuys, add-ons and late entry close. Renders nothing when none has a time left. */
export function EntryWindows() {
  const texts = useOpenWindows(useControl().tournament);
  if (texts.length === 0) return null;
  return (
    <div className={classes.entryWindows}>
      <Icon path={mdiTimerSand} size={15} />
      <span>{texts.join(' · ')}</span>
    </div>
  );
}
