import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { createStyleHook } from '../ui/createStyleHook';
import type { CardPosition } from './listItems';

/** One row of a card in a virtualized list, where no view can wrap the whole card. */
export function CardCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<CardPosition>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
