import { getColor } from '../theme/theme.js';

/** A decorative icon. `path` comes from `@mdi/js`, and `color` is a theme colour name. */
export function Icon({ path, size = 18, color }) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <path d={path} fill={color ? getColor(color) : 'currentColor'} />
    </svg>
  );
}
