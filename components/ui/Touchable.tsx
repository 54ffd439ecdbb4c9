import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../lib/theme/metrics';
import { usePressGuard } from './PressGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  /** For a destructive control: ignores the second tap of a double tap on any guarded control. */
  isGuarded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a thumb-sized target and a pressed state. */
export function Touchable({
  label,
  isGuarded,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const acceptPress = usePressGuard();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={(event) => {
        if (!isGuarded || acceptPress(event)) onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
