import { CHIP_COLOR_LABELS } from '@feltnight/domain/chips';
import { formatNumber } from '@feltnight/domain/common';
import { CHIP_SHAPE, chipColors, getChipFontSize } from '@feltnight/theme';

/** `size` is a CSS length or a number of pixels. */
export function PokerChip({ chip: { value, color }, size = 48 }) {
  const { fill, text, spot } = chipColors[color];
  const label = formatNumber(value);
  return (
    <svg
      role="img"
      aria-label={`${CHIP_COLOR_LABELS[color]} ${label}`}
      viewBox="0 0 100 100"
      style={{ flex: 'none', width: size, height: size }}
    >
      <circle {...CHIP_SHAPE.body} fill={fill} stroke="var(--color-border)" strokeWidth={2} />
      <circle {...CHIP_SHAPE.spots} stroke={spot} />
      <circle {...CHIP_SHAPE.inlay} stroke={spot} opacity={0.6} />
      <text
        x={50}
        y={50}
        dy="0.35em"
        fill={text}
        fontSize={getChipFontSize(label)}
        fontWeight={700}
        textAnchor="middle"
      >
        {label}
      </text>
    </svg>
  );
}
