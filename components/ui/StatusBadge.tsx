import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export type StatusTone = 'success' | 'warning' | 'danger';

export function StatusIcon({ tone, size = 16 }: { tone: StatusTone; size?: number }): ReactElement {
  return <Icon name={tone === 'success' ? 'check' : 'triangle-alert'} color={tone} size={size} />;
}

export function StatusBadge({ tone, label }: { tone: StatusTone; label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Surface`] }]}>
      <StatusIcon tone={tone} size={15} />
      <Text variant="captionStrong" color={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
