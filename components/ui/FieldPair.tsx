import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { layout, useIsNarrow } from './layout';

/** Fields side by side, or one under the other where there is no room. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View style={isNarrow ? layout.stack : styles.row}>
      {Children.map(children, (child) => (
        <View style={!isNarrow && layout.fill}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
