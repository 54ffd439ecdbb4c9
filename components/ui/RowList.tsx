import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../lib/theme/metrics';
import { formatMeasure, type Measure } from '../../lib/units/amount';
import { useIsSingleColumn } from './layout';
import { MeasureText } from './MeasureText';
import { Text } from './Text';

export interface ValueRowData extends Measure {
  label: string;
}

/** Accessibility props that make a label and its value read as one item. */
export function getRowAccessibilityProps(row: ValueRowData): {
  accessible: true;
  role: 'group';
  'aria-label': string;
} {
  return { accessible: true, role: 'group', 'aria-label': `${row.label}: ${formatMeasure(row)}` };
}

export function ValueRow({
  row,
  leading,
  isStrong,
}: {
  row: ValueRowData;
  leading?: ReactNode;
  isStrong?: boolean;
}): ReactElement {
  const isStacked = useIsSingleColumn();
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]} {...getRowAccessibilityProps(row)}>
      {leading}
      <Text color={isStrong ? 'text' : 'textSecondary'} style={styles.label}>
        {row.label}
      </Text>
      <View style={isStacked ? styles.stackedValue : styles.value}>
        <MeasureText
          measure={row}
          variant={isStrong ? 'bodyStrong' : 'bodyMedium'}
          align={isStacked ? 'left' : 'right'}
        />
      </View>
    </View>
  );
}

export function RowList({ rows }: { rows: readonly ValueRowData[] }): ReactElement {
  return (
    <View style={styles.list}>
      {rows.map((row, index) => (
        <ValueRow key={index} row={row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  stackedRow: { flexWrap: 'wrap', rowGap: 0 },
  stackedValue: { width: '100%' },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
});
