import { Badge as MantineBadge } from '@mantine/core';
import { mdiCircle } from '@mdi/js';
import { getColor } from '../theme/theme.js';
import { Icon } from './Icon.jsx';

const TONES = {
  accent: { fill: 'accentTint', text: 'accent' },
  success: { fill: 'successTint', text: 'success' },
  warning: { fill: 'warningTint', text: 'warning' },
  danger: { fill: 'dangerTint', text: 'danger' },
  neutral: { fill: 'raised', text: 'textSecondary' },
  paused: { fill: 'paused', text: 'onPrimary' },
  live: { fill: 'live', text: 'onDark' },
};

const STATE_BADGES = {
  draft: { tone: 'neutral', children: 'Draft' },
  scheduled: { tone: 'accent', children: 'Scheduled' },
  running: { tone: 'live', children: 'Live', leftSection: <Icon path={mdiCircle} size={8} /> },
  paused: { tone: 'paused', children: 'Paused' },
  finished: { tone: 'success', children: 'Finished' },
  cancelled: { tone: 'danger', children: 'Cancelled' },
};

/** A pill. `tone` is a key of TONES. */
export function Badge({ tone = 'accent', ...props }) {
  const { fill, text } = TONES[tone];
  return (
    <MantineBadge
      bg={getColor(fill)}
      c={getColor(text)}
      h={24}
      flex="none"
      miw="fit-content"
      {...props}
    />
  );
}

export function TournamentStateBadge({ state }) {
  return <Badge {...STATE_BADGES[state]} />;
}
