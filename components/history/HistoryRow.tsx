import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { HistoryEntry } from '../../lib/history/historyEntries';
import { getFirstSegment } from '../../lib/hydraulics/supplyRun';

import {
  createDefaultTitle,
  describeFlow,
  describeRun,
  METHOD_NAMES,
} from '../../lib/report/descriptions';
import { describePressureVerdict } from '../../lib/report/pressureBudget';
import type { SavedCalculation } from '../../lib/storage/calculationSchema';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { createMeasure, formatMeasure } from '../../lib/units/measure';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { useAppNavigation } from '../navigation/routes';
import { createStyleHook } from '../ui/createStyleHook';
import { layout } from '../ui/layout';
import { RowContent } from '../ui/ListRow';
import { MeasureText } from '../ui/MeasureText';
import { StatusIcon } from '../ui/StatusBadge';
import { Label } from '../ui/Text';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteCalculation } from './useDeleteCalculation';

interface Props {
  entry: HistoryEntry;
  /** The day's heading, for the first row of each day. */
  heading: string | null;
  isLastOfDay: boolean;
}

/** What the title does not already say. */
function describeCalculation(calculation: SavedCalculation): string {
  const flow = describeFlow(getFirstSegment(calculation));
  if (calculation.name === null) return `${flow} · ${METHOD_NAMES[calculation.method]}`;
  return calculation.segments.length > 1
    ? describeRun(calculation)
    : `${createDefaultTitle(calculation)} · ${flow}`;
}

export const HistoryRow = memo(function HistoryRow({
  entry: { calculation, title },
  heading,
  isLastOfDay,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const deleteCalculation = useDeleteCalculation();
  const { id, highVelocity } = calculation;
  const loss = createMeasure('pressure', calculation.pressureLossPsi, useUnitSystem());
  const isFirstOfDay = heading !== null;
  const verdict = describePressureVerdict(calculation, 'us');
  const subtitle =
    describeCalculation(calculation) + (verdict?.isMet === false ? ` · ${verdict.text}` : '');

  return (
    <View>
      {isFirstOfDay && (
        <Label role="heading" style={styles.heading}>
          {heading}
        </Label>
      )}
      <View style={[styles.card, isFirstOfDay && styles.firstCard, isLastOfDay && styles.lastCard]}>
        {!isFirstOfDay && <View style={styles.divider} />}
        <SwipeToDelete
          itemId={id}
          label={`${title}, ${subtitle}, ${formatMeasure(loss)}${highVelocity ? ', velocity too high' : ''}`}

          onPress={() => navigation.navigate('Detail', { id })}
          onDelete={() => deleteCalculation(calculation)}
          style={styles.row}
        >
          <RowContent
            title={title}
            subtitle={subtitle}
            trailing={
              <View style={[layout.row, styles.loss]}>
                {highVelocity && <StatusIcon tone="danger" size={18} />}
                <MeasureText measure={loss} variant="heading" align="right" />
              </View>
            }
          />
        </SwipeToDelete>
      </View>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  card: { overflow: 'hidden', backgroundColor: colors.surface },
  firstCard: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCard: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
  loss: { maxWidth: '50%' },
}));
