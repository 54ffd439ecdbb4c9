import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII, SPACING } from '../lib/theme/metrics';
import { useToasts } from '../providers/ToastProvider';
import type { Toast, ToastSlot } from '../providers/toastSlots';
import { IconButton, TextButton } from './ui/Button';
import { createStyleHook } from './ui/createStyleHook';
import { layout } from './ui/layout';
import { Text } from './ui/Text';

function ToastView({ message, undo, dismiss, isPersistent }: Toast): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View role="status" entering={FadeIn.duration(150)} style={styles.toast}>
      <Text color="onToast" numberOfLines={4} style={styles.message}>
        {message}
      </Text>
      {undo && <TextButton label="Undo" color="toastAction" isGuarded onPress={undo} />}
      {isPersistent && <IconButton label="Dismiss" icon="x" color="onToast" onPress={dismiss} />}
    </Animated.View>
  );
}

/** Keeps its height when its toast is dismissed, so that the toasts above it do not move. */
function Slot({ slot }: { slot: ToastSlot }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      collapsable={false}
      style={{ minHeight, pointerEvents: slot === null ? 'none' : 'auto' }}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
    >
      {slot !== null && !slot.isUndone && <ToastView key={slot.id} {...slot} />}
    </View>
  );
}

/** Each screen has one, so that toasts sit above its own footer. Only the focused one draws. */
export function ToastList(): ReactElement | null {
  const styles = useStyles();
  const slots = useToasts();
  if (!useIsFocused() || slots.length === 0) return null;
  return (
    <View style={[layout.contentColumn, styles.list]}>
      {slots.map((slot, index) => (
        <Slot key={index} slot={slot} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: {
    flexDirection: 'column-reverse',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control + 2,
    borderWidth: 1,
    borderColor: colors.summaryBorder,
    backgroundColor: colors.toastSurface,
    boxShadow: '0 4px 12px rgba(10, 18, 27, 0.25)',
  },
  message: { flex: 1, paddingVertical: SPACING.md + 2 },
}));
