import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findErrorMessage, type ParseResult } from '../../lib/form/fieldReader';
import { applyFixtureDemand } from '../../lib/form/segmentEdits';
import type { FixtureDemand } from '../../lib/hydraulics/demand';
import { describeDemand } from '../../lib/report/inputRows';
import { createRow } from '../../lib/report/rows';
import { SPACING } from '../../lib/theme/metrics';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { useCloseScreen } from '../navigation/routes';
import { Button } from '../ui/Button';
import { FieldErrorText } from '../ui/FieldErrorText';
import { layout } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { getRowAccessibilityProps } from '../ui/RowList';
import { Caption } from '../ui/Text';

/** The live peak demand, and the button that makes it the pipe's flow. */
export function DemandFooter({ parsed }: { parsed: ParseResult<FixtureDemand> }): ReactElement {
  const closeScreen = useCloseScreen();
  const unitSystem = useUnitSystem();
  const { editSegment, decimalSeparator } = useCalculatorForm();

  if ('errors' in parsed) {
    return (
      <FieldErrorText
        message={findErrorMessage(parsed, 'total') ?? 'Correct the marked entry to see the demand.'}
      />
    );
  }

  const demand = parsed.value;
  const row = createRow('Peak demand', 'demand', demand.demandGpm, unitSystem);

  function applyDemand(): void {
    editSegment((segment) => applyFixtureDemand(segment, demand, decimalSeparator));
    closeScreen();
  }

  return (
    <View style={styles.footer}>
      <Caption>
        {demand.demandGpm > 0
          ? describeDemand(demand)
          : 'Count the fixtures that this pipe serves.'}
      </Caption>
      <View style={layout.spread}>
        <View style={styles.demand} {...getRowAccessibilityProps(row)}>
          <MeasureText measure={row} variant="input" />
        </View>
        <Button
          label="Use this flow"
          isDisabled={demand.demandGpm === 0}
          onPress={applyDemand}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs },
  demand: { minWidth: 104, flexGrow: 1 },
  button: { flexGrow: 4 },
});
