import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primarySurface', content: 'primary' },
  success: { fill: 'successSurface', content: 'success' },
  danger: { fill: 'dangerFill', content: 'onDangerFill' },
  dangerSecondary: { fill: 'dangerSurface', content: 'danger' },
  onDanger: { fill: 'onDangerFill', content: 'dangerFill' },
  onSummary: { fill: 'onSummary', content: 'summarySurface' },
  disabled: { fill: 'field', content: 'textSecondary' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface BaseProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
  /** See `Touchable`. */
  isGuarded?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends BaseProps {
  variant?: keyof typeof VARIANTS;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  isDisabled,
  isGuarded,
  isBusy,
  variant = isDisabled ? 'disabled' : 'primary',
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isGuarded={isGuarded}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.content, styles.filled, { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <Text variant="heading" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({
  label,
  onPress,
  icon,
  isDisabled,
  isGuarded,
  color = 'primary',
  style,
}: BaseProps & { color?: ColorName }): ReactElement {
  const contentColor = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isGuarded={isGuarded}
      disabled={isDisabled}
      style={[styles.content, style]}
    >
      {icon && <Icon name={icon} color={contentColor} size={18} />}
      <Text variant="bodyMedium" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  isDisabled,
  isGuarded,
  color = 'primary',
  style,
}: BaseProps & { icon: IconName; color?: ColorName }): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isGuarded={isGuarded}
      disabled={isDisabled}
      style={[styles.content, isDisabled && styles.faded, style]}
    >
      <Icon name={icon} color={isDisabled ? 'textSecondary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  filled: {
    minHeight: 52,
    borderRadius: RADII.control + 2,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  faded: { opacity: 0.4 },
});
