import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { DropKind, PressureBudget } from '../../lib/report/pressureBudget';
import type { ColorName, Colors } from '../../lib/theme/colors';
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
  pump: 'success',
};

interface Props {
  budget: PressureBudget;
}

/** The losses and what is left, in proportion. The rows under it are its text equivalent. */
function BudgetBar({ budget }: Props): ReactElement {
  const { colors } = useTheme();
  const parts = [
    ...budget.drops.map(({ kind, dropPsi }, index) => ({
      style: getDropStyle(kind, index, colors),
      psi: dropPsi,
    })),
    { style: { backgroundColor: colors.border }, psi: budget.remainingPsi },
  ].filter((part) => part.psi > 0);
  const largestPsi = Math.max(...parts.map((part) => part.psi));

  return (
    <View style={styles.bar} aria-hidden>
      {parts.map(({ style, psi }, index) => (
        <View key={index} style={[style, { flexGrow: psi / largestPsi }]} />
      ))}
    </View>
  );
}

/** Every second device is paler, so that neighbours can be told apart. */
function getDropStyle(kind: DropKind, index: number, colors: Colors): ViewStyle {
  return {
    backgroundColor: colors[DROP_COLORS[kind]],
    opacity: kind === 'device' && index % 2 === 1 ? 0.6 : 1,
  };
}

export function BudgetCard(props: Props): ReactElement {
  const { colors } = useTheme();
  const { headline, verdict, supply, drops, closingRows } = props.budget;
  // A pump is resized whenever the run changes, so green would hide a new shortfall.
  const metTone = drops.some((drop) => drop.kind === 'pump') ? 'warning' : 'success';
  return (
    <Card>
      <View style={layout.spread}>
        <View style={layout.shrink} {...getRowAccessibilityProps(headline)}>
          <Label>{headline.label}</Label>
          <MeasureText measure={headline} variant="figure" />
        </View>
        {verdict && <StatusBadge tone={verdict.isMet ? metTone : 'danger'} label={verdict.text} />}
      </View>
      <BudgetBar {...props} />
      <View style={styles.rows}>
        {supply && <ValueRow row={supply} isStrong />}
        {drops.map(({ kind, row }, index) => (
          <ValueRow
            key={index}
            row={row}
            leading={<View style={[styles.swatch, getDropStyle(kind, index, colors)]} />}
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
