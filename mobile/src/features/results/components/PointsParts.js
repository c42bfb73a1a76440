import { formatPoints } from '@feltnight/domain/common';
import { Divider, Fill, Row, Stack, Text } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';

function PartRow({ label, value, isTotal }) {
  return (
    <Row accessible aria-label={`${label}: ${value}`}>
      <Fill>
        <Text variant={isTotal ? 'strong' : 'body'}>{label}</Text>
      </Fill>
      <Text variant={isTotal ? 'heading' : 'strong'} color={isTotal ? 'accent' : 'text'} isTabular>
        {value}
      </Text>
    </Row>
  );
}

/** The sum behind a points figure. `parts` come from `listPointsParts`. */
export function PointsParts({ parts, points }) {
  return (
    <Stack gap="sm" style={useStyles().panel}>
      {parts.map((part, index) => (
        <PartRow key={index} {...part} />
      ))}
      <Divider />
      <PartRow label="Points" value={formatPoints(points)} isTotal />
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.raised },
}));
