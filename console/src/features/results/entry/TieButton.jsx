import { mdiEqual } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import classes from './ResultForm.module.css';

/** Toggles whether `player` shares the position of `previousPlayer`. Without one, it is a gap. */
export function TieButton({ player, previousPlayer, onToggle }) {
  if (!previousPlayer) return <span className={classes.tieGap} />;
  const label = `Tie ${player.displayName} with ${previousPlayer.displayName}`;
  return (
    <button
      type="button"
      className={`plain-button ${classes.rowButton} ${classes.tieButton}`}
      aria-label={label}
      aria-pressed={player.isTied}
      title={label}
      onClick={onToggle}
    >
      <Icon path={mdiEqual} size={16} />
      Tie
    </button>
  );
}
