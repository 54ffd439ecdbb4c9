import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StatusReport } from '../../lib/report/model';
import { SPACING, TYPOGRAPHY } from '../../lib/theme/metrics';
import type { DisplayFormat } from '../../lib/units/amount';
import { formatPhrase } from '../../lib/units/phrase';
import { layout } from '../ui/layout';
import { getStatusColor, StatusIcon, type StatusTone } from '../ui/StatusBadge';
import { Caption, Text } from '../ui/Text';

/** A status in its tone's color. The icon is centered on the first line at any text size. */
export function StatusText({ tone, label }: { tone: StatusTone; label: string }): ReactElement {
  const height = TYPOGRAPHY.captionStrong.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height }]}>
        <StatusIcon tone={tone} size={14} />
      </View>
      <Text variant="captionStrong" color={getStatusColor(tone)} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

/** A status and its caveat as text, for a column that is too narrow for a badge. */
export function StatusLine({
  status: { tone, label, caveat },
  format,
}: {
  status: StatusReport;
  format: DisplayFormat;
}): ReactElement {
  return (
    <View>
      <StatusText tone={tone} label={formatPhrase(label, format)} />
      {caveat !== null && <Caption>{caveat}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', gap: SPACING.xs },
  icon: { justifyContent: 'center' },
});
