import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { useToasts } from '../../providers/ToastProvider';
import { TextButton } from './Button';
import { createStyleHook } from './createStyleHook';
import { layout } from './layout';
import { Text } from './Text';

/** Each screen has one, so that toasts sit above its own footer. Only the focused one draws. */
export function ToastList({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const styles = useStyles();
  const toasts = useToasts();
  if (!useIsFocused()) return null;
  return (
    <View style={[layout.contentColumn, styles.list, { paddingBottom: bottomInset + SPACING.md }]}>
      {toasts.map(({ id, message, undo }) => (
        <Animated.View key={id} role="status" entering={FadeIn.duration(150)} style={styles.toast}>
          <Text color="onToast" numberOfLines={3} style={styles.message}>
            {message}
          </Text>
          {undo && <TextButton label="Undo" color="toastAction" onPress={undo} />}
        </Animated.View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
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
