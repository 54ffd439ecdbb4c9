import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A small action opposite a field's label. */
export function LabelButton({ label, icon, onPress }: Props): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={16} />}
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overhangs the label row, so that the row is as high as one without a button.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -17,
    marginBottom: -8,
    paddingTop: 9,
  },
});
