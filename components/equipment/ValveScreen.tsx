import type { ReactElement } from 'react';

import type { CalculationResult } from '../../lib/hydraulics/types';
import { WithCalculation } from '../result/WithCalculation';
import { EquipmentField } from './EquipmentField';
import { EquipmentLayout } from './EquipmentLayout';
import { useEquipment } from './useEquipment';

function ValveView({ result }: { result: CalculationResult }): ReactElement {
  const state = useEquipment(result);
  const { valve } = state.parsed;
  const field = { kind: 'valve', state } as const;
  const isValveUnnecessary = 'value' in valve && valve.value.status === 'not-required';

  return (
    <EquipmentLayout
      {...field}
      questions={
        <>
          <EquipmentField {...field} name="highestSupply" />
          {result.requiredPressurePsi === null && !isValveUnnecessary && (
            <EquipmentField {...field} name="requiredPressure" />
          )}
        </>
      }
      adjustments={!isValveUnnecessary && <EquipmentField {...field} name="falloff" />}
    />
  );
}

export function ValveScreen(): ReactElement {
  return <WithCalculation view={ValveView} />;
}
