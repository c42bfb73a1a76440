import { Avatar } from './Avatar.jsx';
import classes from './PlayerPicker.module.css';

/**
 * A grid of toggle buttons, one for each of `players`. `getMark(playerId)` returns a falsy value
 * for an unpicked player, and true or a short text such as "2nd" for a picked one.
 */
export function PlayerPicker({ label, players, getMark, onToggle }) {
  return (
    <div role="group" aria-label={label} className={classes.grid}>
      {players.map((player) => {
        const mark = getMark(player.playerId);
        return (
          <button
            key={player.playerId}
            type="button"
            className={`plain-button ${classes.option}`}
            aria-pressed={Boolean(mark)}
            title={player.displayName}
            onClick={() => onToggle(player)}
          >
            <Avatar displayName={player.displayName} />
            <span className={classes.name}>{player.displayName}</span>
            {typeof mark === 'string' && <span className={classes.mark}> {mark}</span>}
          </button>
        );
      })}
    </div>
  );
}
