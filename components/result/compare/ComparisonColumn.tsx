import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatRow } from '../../../lib/report/formatRow';
import type { ReportRow, StatusReport } from '../../../lib/report/model';
import { RADII, SPACING } from '../../../lib/theme/metrics';
import type { DisplayFormat } from '../../../lib/units/amount';
import { createStyleHook } from '../../ui/createStyleHook';
import { useIsNarrow } from '../../ui/layout';
import { MeasureText } from '../../ui/MeasureText';
import { getRowAccessibilityProps } from '../../ui/RowList';
import { Caption, Text } from '../../ui/Text';
import { StatusLine } from '../StatusLine';

const MIN_WIDTH = 86;

interface Props {
  column: {
    title: string;
    isCurrent: boolean;
    primaryRow: ReportRow | null;
    status: StatusReport | null;
    rows: ReportRow[];
  };
  format: DisplayFormat;
  /** For three columns on a phone. */
  isCompact?: boolean;
}

export function ComparisonColumn({ column, format, isCompact }: Props): ReactElement {
  const styles = useStyles();
  const { title, isCurrent, primaryRow, status, rows } = column;
  // Columns wrap when large text would break their words.
  const minWidth = MIN_WIDTH * useWindowDimensions().fontScale;
  const compactVariant = useIsNarrow() ? 'bodyStrong' : 'keyFigure';
  const primaryVariant = isCompact ? compactVariant : 'input';
  return (
    <View
      style={[
        styles.column,
        isCompact && styles.compact,
        isCurrent && styles.current,
        { minWidth },
      ]}
    >
      <View>
        <Text variant="labelStrong" role="heading">
          {title}
        </Text>
        <Caption color={isCurrent ? 'primary' : 'textSecondary'}>
          {isCurrent ? 'In use' : 'Not in use'}
        </Caption>
      </View>
      {(primaryRow ? [primaryRow, ...rows] : rows).map((reportRow, index) => {
        const row = formatRow(reportRow, format);
        return (
          <View key={index} {...getRowAccessibilityProps(row)}>
            <Caption>{row.label}</Caption>
            <MeasureText
              measure={row}
              variant={reportRow === primaryRow ? primaryVariant : 'bodyStrong'}
            />
          </View>
        );
      })}
      {status && (
        <View style={styles.status}>
          <StatusLine status={status} format={format} />
        </View>
      )}
    </View>
  );
}

export const comparisonStyles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

const useStyles = createStyleHook((colors) => ({
  column: {
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  compact: { gap: SPACING.sm, padding: SPACING.sm },
  current: { borderColor: colors.primary },
  status: { marginTop: 'auto' },
}));
