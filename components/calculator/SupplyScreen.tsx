import { useState, type ReactElement } from 'react';

import { findFixturePressure, FIXTURE_PRESSURES } from '../../lib/catalog/fixturePressures';
import { locateField } from '../../lib/form/parseCalculatorForm';
import { editRequiredPressure, selectRequiredFixture } from '../../lib/form/runEdits';
import { formatQuantity } from '../../lib/units/measure';
import { PRESSURE_UNITS } from '../../lib/units/units';
import { useCalculatorForm, useFormSelector } from '../../providers/CalculatorFormProvider';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { OptionSheet } from '../ui/OptionSheet';
import { Screen } from '../ui/Screen';
import { DeviceCard } from './DeviceCard';
import { DoneButton } from './DoneButton';
import { FormQuantityField } from './FormFields';

export function SupplyScreen(): ReactElement {
  const { form, decimalSeparator } = useCalculatorForm();
  const unitSystem = useUnitSystem();
  const supply = useFormSelector((values) => values.supply);
  const [isFixtureSheetOpen, setIsFixtureSheetOpen] = useState(false);
  const fixture = findFixturePressure(supply.requiredFixtureId);

  return (
    <Screen footer={<DoneButton isOnScreen={(path) => locateField(path).screen === 'supply'} />}>
      <Card>
        <FormQuantityField
          path="supply.pressure"
          label="Supply pressure"
          units={PRESSURE_UNITS}
          hasNextField
          value={supply.pressure}
          onChange={(pressure) => form.setValue('supply.pressure', pressure)}
          helperText="The lowest pressure at the source. Enter 0 for a well."
        />
      </Card>
      <DeviceCard supply={supply} />
      <Card>
        <FormQuantityField
          path="supply.required"
          label="Pressure needed"
          units={PRESSURE_UNITS}
          value={supply.required}
          onChange={(required) =>
            form.setValue('supply', editRequiredPressure(supply, required, decimalSeparator))
          }
          helperText={
            fixture ? `${fixture.label} (IPC Table 604.3)` : 'At the fixture, while it runs.'
          }
        />
        <Button
          label="Pick by fixture"
          icon="shower-head"
          variant="secondary"
          onPress={() => setIsFixtureSheetOpen(true)}
        />
      </Card>
      {isFixtureSheetOpen && (
        <OptionSheet
          title="Fixture"
          options={FIXTURE_PRESSURES.map(({ id, label, pressurePsi, flowGpm }) => ({
            id,
            title: label,
            subtitle: `${formatQuantity('pressureSetting', pressurePsi, unitSystem)} at ${formatQuantity('flow', flowGpm, unitSystem)}`,
          }))}
          selectedId={supply.requiredFixtureId}
          onSelect={(id) =>
            form.setValue('supply', selectRequiredFixture(supply, id, decimalSeparator))
          }
          onClose={() => setIsFixtureSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
