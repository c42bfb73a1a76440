import { LOGO_PATH, LOGO_VIEW_BOX } from '@feltnight/theme';
import { Group, Text } from '@mantine/core';
import { getColor } from '../theme/theme.js';

export function Logo({ size = 26 }) {
  return (
    <svg aria-hidden style={{ width: size, height: size, flexShrink: 0 }} viewBox={LOGO_VIEW_BOX}>
      <path d={LOGO_PATH} fill={getColor('primary')} fillRule="evenodd" />
    </svg>
  );
}

/** `size` is the font size, as pixels or any CSS length. */
export function Wordmark({ size = 24 }) {
  return (
    <Group gap="0.35em" wrap="nowrap" fz={size}>
      <Logo size="1.1em" />
      <Text span inherit fw={800} lh={1}>
        Felt<span style={{ color: getColor('accent') }}>night</span>
      </Text>
    </Group>
  );
}
