import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { layout, useIsNarrow, useIsSingleColumn } from './layout';

interface Props extends PropsWithChildren {
  /** Short labels and values, which fit side by side on a small phone too. */
  isCompact?: boolean;
}

/** Fields side by side, or one under the other where there is no room. */
export function FieldPair({ isCompact, children }: Props): ReactElement {
  const isNarrow = useIsNarrow();
  const isSingleColumn = useIsSingleColumn();
  const isStacked = isCompact ? isSingleColumn : isNarrow;
  return (
    <View style={isStacked ? layout.stack : styles.row}>
      {Children.map(children, (child) => (
        <View style={!isStacked && layout.fill}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
