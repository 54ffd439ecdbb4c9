import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SWITCH_SETTINGS } from '../../lib/form/formValues';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { WithCalculation } from '../result/WithCalculation';
import { layout } from '../ui/layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Label } from '../ui/Text';
import { EquipmentField } from './EquipmentField';
import { EquipmentLayout } from './EquipmentLayout';
import { useEquipment } from './useEquipment';
import { useIncludeEquipment } from './useIncludeEquipment';

const TASK_OPTIONS = [
  { value: false, label: 'Size a tank' },
  { value: true, label: 'Existing tank' },
];

const SWITCH_OPTIONS = SWITCH_SETTINGS.map((value) => ({
  value,
  label: value === 'custom' ? 'Custom' : value,
}));

function TankView({ result }: { result: CalculationResult }): ReactElement {
  const { form } = useCalculatorForm();
  const setIncluded = useIncludeEquipment('tank');
  const state = useEquipment(result);
  const { isExistingTank, switchSetting } = state.values;
  const field = { kind: 'tank', state } as const;

  return (
    <EquipmentLayout
      {...field}
      questions={
        <>
          <SegmentedControl
            label="New or existing tank"
            options={TASK_OPTIONS}
            value={isExistingTank}
            onChange={(value) => form.setValue('equipment.isExistingTank', value)}
          />
          {isExistingTank && <EquipmentField {...field} name="tankVolume" />}
        </>
      }
      adjustments={
        <>
          <EquipmentField {...field} name="pumpFlow" />
          <EquipmentField {...field} name="runTime" />
          <View style={layout.tightStack}>
            <Label>Switch setting, psi</Label>
            <SegmentedControl
              label="Switch setting"
              options={SWITCH_OPTIONS}
              value={switchSetting}
              onChange={(value) => {
                form.setValue('equipment.switchSetting', value);
                setIncluded(true);
              }}
            />
          </View>
          {switchSetting === 'custom' && (
            <>
              <EquipmentField {...field} name="cutIn" />
              <EquipmentField {...field} name="cutOut" />
            </>
          )}
          <EquipmentField {...field} name="precharge" />
        </>
      }
    />
  );
}

export function TankScreen(): ReactElement {
  return <WithCalculation view={TankView} />;
}
