import { StyleSheet } from 'react-native';

// The library sizes its shimmer with this alias, which React Native 0.86 no longer has. Without
// it the shimmer's height is 0.
StyleSheet.absoluteFillObject ??= StyleSheet.absoluteFill;

export { default as SkeletonPlaceholder } from 'react-native-skeleton-placeholder';
