import type { ReactElement } from 'react';

import type { CalculationResult } from '../../lib/hydraulics/types';
import { WithCalculation } from '../result/WithCalculation';
import { EquipmentField } from './EquipmentField';
import { EquipmentLayout } from './EquipmentLayout';
import { useEquipment } from './useEquipment';

function ValveView({ result }: { result: CalculationResult }): ReactElement {
  const field = { kind: 'valve', state: useEquipment(result) } as const;
  return (
    <EquipmentLayout {...field} result={result}>
      <EquipmentField {...field} name="highestSupply" />
      {result.requiredPressurePsi === null && <EquipmentField {...field} name="requiredPressure" />}
      <EquipmentField {...field} name="falloff" />
    </EquipmentLayout>
  );
}

export function ValveScreen(): ReactElement {
  return <WithCalculation view={ValveView} />;
}
