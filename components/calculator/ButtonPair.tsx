import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';

export interface PairAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Secondary buttons side by side, which wrap where they do not fit. */
export function ButtonPair({ actions }: { actions: readonly PairAction[] }): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          variant="secondary"
          isGuarded
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', minHeight: 48, paddingHorizontal: SPACING.sm },
});
