import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../lib/theme/colors';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export type StatusTone = 'success' | 'warning' | 'danger' | 'neutral';

const TONES: Record<StatusTone, { icon: IconName; fill: ColorName; content: ColorName }> = {
  success: { icon: 'check', fill: 'successSurface', content: 'success' },
  warning: { icon: 'triangle-alert', fill: 'warningSurface', content: 'warning' },
  danger: { icon: 'circle-alert', fill: 'dangerSurface', content: 'danger' },
  neutral: { icon: 'circle-dashed', fill: 'field', content: 'textSecondary' },
};

export function getStatusColor(tone: StatusTone): ColorName {
  return TONES[tone].content;
}

export function StatusIcon({ tone, size = 16 }: { tone: StatusTone; size?: number }): ReactElement {
  return <Icon name={TONES[tone].icon} color={getStatusColor(tone)} size={size} />;
}

export function StatusBadge({ tone, label }: { tone: StatusTone; label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].fill] }]}>
      <StatusIcon tone={tone} size={15} />
      <Text variant="captionStrong" color={getStatusColor(tone)} style={layout.shrink}>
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
