import { Anchor, Group } from '@mantine/core';
import { Link } from 'react-router';

export function LegalLinks({ size = 'sm', ...props }) {
  return (
    <Group {...props}>
      <Anchor component={Link} to="/privacy" size={size} c="dimmed">
        Privacy
      </Anchor>
      <Anchor component={Link} to="/terms" size={size} c="dimmed">
        Terms
      </Anchor>
    </Group>
  );
}
