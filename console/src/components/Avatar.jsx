// Lists render these hundreds of times, so they use plain elements and classes.
import { getAvatarColor, getInitial } from '@feltnight/theme';
import { Box } from '@mantine/core';
import classes from './Avatar.module.css';

export function Avatar({ displayName, size = 34 }) {
  const background = getAvatarColor(displayName);
  return (
    <div
      aria-hidden
      className={classes.avatar}
      style={{ width: size, height: size, fontSize: size * 0.42, background }}
    >
      {getInitial(displayName)}
    </div>
  );
}

/** An avatar beside a name, with an optional `detail` line. */
export function PlayerLabel({ displayName, detail, ...props }) {
  return (
    <Box className={classes.label} {...props}>
      <Avatar displayName={displayName} />
      <div className={classes.lines}>
        <div className={classes.name}>{displayName}</div>
        {detail && <div className={classes.detail}>{detail}</div>}
      </div>
    </Box>
  );
}
