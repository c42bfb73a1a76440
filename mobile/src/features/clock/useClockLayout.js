import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/index.js';

const MAX_COLUMN_WIDTH = 560;
const MIN_RING_DIAMETER = 216;
const MAX_RING_DIAMETER = 360;
const HEADER_HEIGHT = 68;
// The blinds, the tiles and one table, which share the first screenful with the ring in portrait.
const PORTRAIT_DETAILS_HEIGHT = 452;
const NOTICE_HEIGHT = 49;

/**
 * Returns the live clock's sizes for the current window. In portrait the ring shrinks to fit
 * `noticeCount` banners above it. `blindsWidth` is that card's width.
 */
export function useClockLayout(noticeCount = 0) {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isLandscape = width > height;
  const contentWidth = width - left - right - 2 * sizes.gutter;
  const bodyHeight = height - top - bottom - HEADER_HEIGHT;
  const columnWidth = Math.min(contentWidth, MAX_COLUMN_WIDTH);

  const availableDiameter = isLandscape
    ? Math.min(bodyHeight - spacing.lg, contentWidth * 0.45)
    : Math.min(
        bodyHeight - PORTRAIT_DETAILS_HEIGHT - noticeCount * NOTICE_HEIGHT,
        columnWidth * 0.8,
      );
  const ringDiameter = Math.min(Math.max(availableDiameter, MIN_RING_DIAMETER), MAX_RING_DIAMETER);
  const blindsWidth = isLandscape ? contentWidth - ringDiameter - spacing.xxl : columnWidth;
  return { isLandscape, columnWidth, ringDiameter, blindsWidth };
}
