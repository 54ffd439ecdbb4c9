import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusReport } from '../../lib/report/model';
import { SPACING } from '../../lib/theme/metrics';
import type { DisplayFormat } from '../../lib/units/amount';
import { formatPhrase } from '../../lib/units/phrase';
import { layout } from '../ui/layout';
import { StatusIcon } from '../ui/StatusBadge';
import { Caption, Text } from '../ui/Text';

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
      <View style={styles.line}>
        <View style={styles.icon}>
          <StatusIcon tone={tone} size={14} />
        </View>
        <Text
          variant="captionStrong"
          color={tone === 'neutral' ? 'text' : tone}
          style={layout.fill}
        >
          {formatPhrase(label, format)}
        </Text>
      </View>
      {caveat !== null && <Caption>{caveat}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 2 },
});
