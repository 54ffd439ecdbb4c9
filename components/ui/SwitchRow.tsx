import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { RowContent } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** True inside a `Card`, which supplies the padding. */
  isInset?: boolean;
}

/** A setting with the platform's switch, whose accessible name is `title`. */
export function SwitchRow({ title, subtitle, value, onChange, isInset }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, !isInset && styles.padded]}>
      <RowContent
        title={title}
        subtitle={subtitle}
        trailing={
          <Switch
            accessibilityLabel={title}
            accessibilityHint={subtitle}
            value={value}
            onValueChange={onChange}
            hitSlop={SPACING.md}
            trackColor={{ false: colors.devices, true: colors.switchOn }}
            ios_backgroundColor={colors.devices}
            thumbColor={colors.switchThumb}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  padded: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
