import { useWindowDimensions } from 'react-native';
import { contentWidths, GUTTER } from '@/constants/theme';

const MAX_COLUMN_COUNT = 3;

/** How many cards fit across a customer screen. Larger text needs wider cards. */
export function useColumnCount(minCardWidth = 140): number {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, contentWidths.readable) - 2 * GUTTER;
  const fittingCount = Math.floor(availableWidth / (minCardWidth * Math.max(1, fontScale)));
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
}
