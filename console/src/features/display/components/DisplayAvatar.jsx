import { getAvatarColor, getInitial } from '@feltnight/theme';
import classes from './DisplayAvatar.module.css';

/** An avatar that takes its size from the font size of `className`. */
export function DisplayAvatar({ displayName, className }) {
  return (
    <span
      aria-hidden
      className={`${classes.avatar} ${className}`}
      style={{ background: getAvatarColor(displayName) }}
    >
      {getInitial(displayName)}
    </span>
  );
}
