import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { readLiveVelocity } from '../../lib/form/formSummaries';
import { locateField } from '../../lib/form/parseCalculatorForm';
import { createRow, createTextRow } from '../../lib/report/rows';
import { formatMeasure } from '../../lib/units/measure';
import { useCalculatorForm, useFormSelector } from '../../providers/CalculatorFormProvider';
import { useFormErrors } from '../../providers/FormErrorsProvider';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { useAppNavigation } from '../navigation/routes';
import { VELOCITY_STATUSES } from '../result/velocityStatuses';
import { Button } from '../ui/Button';
import { playErrorHaptic } from '../ui/haptics';
import { layout } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { StatusIcon } from '../ui/StatusBadge';
import { Caption } from '../ui/Text';

function LiveVelocity(): ReactElement {
  const { decimalSeparator } = useCalculatorForm();
  const unitSystem = useUnitSystem();
  const velocity = useFormSelector((values) => readLiveVelocity(values, decimalSeparator));

  if (!velocity) {
    return (
      <View
        style={styles.velocity}
        accessible
        role="group"
        aria-label="Velocity: enter a flow and a size"
      >
        <Caption>Velocity</Caption>
        <MeasureText
          measure={createTextRow('Velocity', '—')}
          variant="input"
          color="textSecondary"
        />
      </View>
    );
  }

  const row = createRow('Velocity', 'velocity', velocity.velocityFps, unitSystem);
  const { tone, label } = VELOCITY_STATUSES[velocity.status];
  return (
    <View
      style={styles.velocity}
      accessible
      role="group"
      aria-label={`Velocity: ${formatMeasure(row)}, ${label}`}
    >
      <Caption>{row.si ? `Velocity · ${row.si}` : 'Velocity'}</Caption>
      <View style={layout.row}>
        <MeasureText
          measure={{ ...row, si: null }}
          variant="input"
          color={tone === 'success' ? 'text' : tone}
        />
        <StatusIcon tone={tone} size={18} />
      </View>
    </View>
  );
}

export function CalculatorFooter(): ReactElement {
  const navigation = useAppNavigation();
  const { form } = useCalculatorForm();
  const { showErrors, setFocusPath } = useFormErrors();

  function revealError(path: string): void {
    const { screen, segmentIndex } = locateField(path);
    if (segmentIndex !== null) form.setValue('selectedIndex', segmentIndex);
    if (screen !== 'calculator') navigation.navigate(screen === 'supply' ? 'Supply' : 'Fittings');
    setFocusPath(path);
    playErrorHaptic();
  }

  function submitForm(): void {
    const [firstError] = showErrors();
    if (firstError) {
      revealError(firstError.path);
    } else {
      Keyboard.dismiss();
      navigation.navigate('Result');
    }
  }

  return (
    <View style={layout.spread}>
      <LiveVelocity />
      <Button label="Calculate" onPress={submitForm} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  velocity: { minWidth: 112, flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 4 },
});
