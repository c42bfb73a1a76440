import { Icon, Row, Text } from '../../../components/index.js';

export function StatusLabel({ icon, color, label, style }) {
  return (
    <Row gap="xs" style={style}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" weight={700} color={color}>
        {label}
      </Text>
    </Row>
  );
}
