import { LOGO_PATH, LOGO_VIEW_BOX } from '@feltnight/theme';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/index.js';
import { Text } from './Text.js';

export function Logo({ size = 48, color = 'primary', style }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LOGO_VIEW_BOX} style={style}>
      <Path d={LOGO_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}

export function Wordmark() {
  return (
    <Text role="heading" weight={800} size={32} allowFontScaling={false}>
      Felt
      <Text weight={800} size={32} color="accent" allowFontScaling={false}>
        night
      </Text>
    </Text>
  );
}
