import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE, SPACING } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface BarAction {
  label: string;
  /** Shown under the icon where `label` is too long. */
  shortLabel?: string;
  icon: IconName;
  isBusy?: boolean;
  onPress: () => void;
}

/** A footer of secondary actions beside the main button, which is `children`. */
export function ActionBar({
  actions,
  children,
}: PropsWithChildren<{ actions: BarAction[] }>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <View style={styles.actions}>
        {actions.map(({ label, shortLabel = label, icon, isBusy, onPress }) => (
          <Touchable
            key={label}
            label={label}
            disabled={isBusy}
            aria-busy={isBusy}
            isGuarded
            onPress={onPress}
            style={styles.action}
          >
            {isBusy ? (
              <ActivityIndicator color={colors.primary} style={styles.spinner} aria-hidden />
            ) : (
              <Icon name={icon} size={22} />
            )}
            <Text
              variant="captionStrong"
              color="primary"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {shortLabel}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  actions: { flexGrow: 1, flexDirection: 'row' },
  action: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: SPACING.xs },
  spinner: { height: 22 },
  main: { flexGrow: 1.4 },
});
