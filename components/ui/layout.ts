import { StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../lib/theme/metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** Two ends of a row. The second wraps under the first when they do not fit. */
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.xs },
  centeredText: { textAlign: 'center' },
  contentColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});

/** The width of the content column, divided by the font scale. */
function useScaledContentWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale;
}

const MIN_TWO_COLUMN_WIDTH = 350;

/** True where two controls do not fit side by side: on a small phone, or with large text. */
export function useIsNarrow(): boolean {
  return useScaledContentWidth() < MIN_TWO_COLUMN_WIDTH;
}

const MIN_TWO_TEXT_COLUMN_WIDTH = 270;

/** True where large text leaves no room for a figure beside a row's text. */
export function useIsSingleColumn(): boolean {
  return useScaledContentWidth() < MIN_TWO_TEXT_COLUMN_WIDTH;
}
