import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { formatRow } from '../../lib/report/formatRow';
import type { Budget, BudgetChange, BudgetChangeKind } from '../../lib/report/model';
import type { ColorName, Colors } from '../../lib/theme/colors';
import { SPACING, TYPOGRAPHY } from '../../lib/theme/metrics';
import type { DisplayFormat } from '../../lib/units/amount';
import { formatPhrase } from '../../lib/units/phrase';
import { useTheme } from '../../providers/ThemeProvider';
import { Card, Divider } from '../ui/Card';
import { ValueRow } from '../ui/RowList';

const SWATCH_SIZE = 10;

const CHANGE_COLORS: Record<BudgetChangeKind, ColorName> = {
  friction: 'primary',
  fittings: 'fittings',
  rise: 'accent',
  device: 'devices',
  valve: 'devices',
  tank: 'devices',
  pump: 'success',
};

/** Every second device is paler, so that adjacent ones can be distinguished. */
function getChangeStyle({ kind }: BudgetChange, index: number, colors: Colors): ViewStyle {
  const color = CHANGE_COLORS[kind];
  return {
    backgroundColor: colors[color],
    opacity: color === 'devices' && index % 2 === 1 ? 0.6 : 1,
  };
}

/** The losses and the remaining pressure, in proportion. The rows are its text equivalent. */
function BudgetBar({ budget }: { budget: Budget }): ReactElement | null {
  const { colors } = useTheme();
  const parts = [
    ...budget.changes.map((change, index) => ({
      style: getChangeStyle(change, index, colors),
      psi: -change.changePsi,
    })),
    { style: { backgroundColor: colors.border }, psi: budget.remainingPsi ?? 0 },
  ].filter((part) => part.psi > 0);
  if (parts.length === 0) return null;
  const largestPsi = Math.max(...parts.map((part) => part.psi));

  return (
    <View style={styles.bar} aria-hidden>
      {parts.map(({ style, psi }, index) => (
        <View key={index} style={[style, { flexGrow: psi / largestPsi }]} />
      ))}
    </View>
  );
}

export function BudgetCard({
  budget,
  format,
}: {
  budget: Budget;
  format: DisplayFormat;
}): ReactElement {
  const { colors } = useTheme();
  const lineHeight = TYPOGRAPHY.body.lineHeight * useWindowDimensions().fontScale;
  const swatchStyle = [styles.swatch, { marginTop: (lineHeight - SWATCH_SIZE) / 2 }];
  const { title, supplyRow, changes, totalRow, closingRows } = budget;
  return (
    <Card title={formatPhrase(title, format)}>
      <BudgetBar budget={budget} />
      <View style={styles.rows}>
        {supplyRow && <ValueRow row={formatRow(supplyRow, format)} isStrong />}
        {changes.map((change, index) => (
          <ValueRow
            key={index}
            row={formatRow(change, format)}
            leading={<View style={[swatchStyle, getChangeStyle(change, index, colors)]} />}
          />
        ))}
        <Divider />
        <ValueRow row={formatRow(totalRow, format)} isStrong />
        {closingRows.map((row, index) => (
          <ValueRow key={index} row={formatRow(row, format)} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 18, flexDirection: 'row', gap: 2, borderRadius: 6, overflow: 'hidden' },
  rows: { gap: SPACING.sm },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 3 },
});
