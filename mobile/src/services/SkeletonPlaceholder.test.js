import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SkeletonPlaceholder } from './SkeletonPlaceholder.js';

jest.mock('@react-native-masked-view/masked-view', () => 'MaskedView');
jest.mock('react-native-linear-gradient', () => 'LinearGradient');

test('the shimmer fills the height of the placeholder', () => {
  render(
    <SkeletonPlaceholder>
      <View />
    </SkeletonPlaceholder>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 80 } } });
  expect(screen.UNSAFE_getByType('LinearGradient')).toHaveStyle({ top: 0, bottom: 0 });
});
