import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DropKind, PressureBudget } from '../../lib/report/pressureBudget';
import type { ColorName } from '../../lib/theme/colors';
import { SPACING } from '../../lib/theme/metrics';
import { useTheme } from '../../providers/ThemeProvider';
import { Card, Divider } from '../ui/Card';
import { layout } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { getRowAccessibilityProps, ValueRow } from '../ui/RowList';
import { StatusBadge } from '../ui/StatusBadge';
import { Label } from '../ui/Text';

const DROP_COLORS: Record<DropKind, ColorName> = {
  friction: 'primary',
  fittings: 'fittings',
  rise: 'accent',
  device: 'devices',
};

interface Props {
  budget: PressureBudget;
  residualPressurePsi: number | null;
}

/** The losses and what is left, in proportion. The rows under it are its text equivalent. */
function BudgetBar({ budget, residualPressurePsi }: Props): ReactElement {
  const { colors } = useTheme();
  const parts = [
    ...budget.drops.map(({ kind, dropPsi }) => ({
      color: colors[DROP_COLORS[kind]],
      psi: dropPsi,
    })),
    { color: colors.border, psi: residualPressurePsi ?? 0 },
  ].filter((part) => part.psi > 0);
  const largestPsi = Math.max(...parts.map((part) => part.psi));

  return (
    <View style={styles.bar} aria-hidden>
      {parts.map(({ color, psi }, index) => (
        <View key={index} style={{ flexGrow: psi / largestPsi, backgroundColor: color }} />
      ))}
    </View>
  );
}

export function BudgetCard(props: Props): ReactElement {
  const { colors } = useTheme();
  const { headline, verdict, supply, drops, closingRows } = props.budget;
  return (
    <Card>
      <View style={layout.spread}>
        <View style={layout.shrink} {...getRowAccessibilityProps(headline)}>
          <Label>{headline.label}</Label>
          <MeasureText measure={headline} variant="figure" />
        </View>
        {verdict && (
          <StatusBadge tone={verdict.isMet ? 'success' : 'danger'} label={verdict.text} />
        )}
      </View>
      <BudgetBar {...props} />
      <View style={styles.rows}>
        {supply && <ValueRow row={supply} isStrong />}
        {drops.map(({ kind, row }, index) => (
          <ValueRow
            key={index}
            row={row}
            leading={
              <View style={[styles.swatch, { backgroundColor: colors[DROP_COLORS[kind]] }]} />
            }
          />
        ))}
        {closingRows.length > 0 && <Divider />}
        {closingRows.map((row) => (
          <ValueRow key={row.label} row={row} isStrong />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 18, flexDirection: 'row', gap: 2, borderRadius: 6, overflow: 'hidden' },
  rows: { gap: SPACING.sm },
  swatch: { width: 10, height: 10, marginTop: 6, borderRadius: 3 },
});
