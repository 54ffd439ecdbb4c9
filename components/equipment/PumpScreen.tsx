import type { ReactElement } from 'react';

import type { PumpSizing } from '../../lib/equipment/boosterPump';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { buildSystemCurveChart } from '../../lib/report/charts';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { ChartView } from '../result/ChartView';
import { WithCalculation } from '../result/WithCalculation';
import { Card } from '../ui/Card';
import { Caption } from '../ui/Text';
import { EquipmentField } from './EquipmentField';
import { EquipmentLayout } from './EquipmentLayout';
import { useEquipment } from './useEquipment';

function SystemCurveCard({
  result,
  pump,
}: {
  result: CalculationResult;
  pump: PumpSizing;
}): ReactElement {
  const chart = buildSystemCurveChart(result, pump, useUnitSystem());
  return (
    <Card title={chart.title}>
      <ChartView chart={chart} />
      <Caption aria-hidden>{chart.description}</Caption>
    </Card>
  );
}

function PumpView({ result }: { result: CalculationResult }): ReactElement {
  const state = useEquipment(result);
  const { pump } = state.parsed;
  const field = { kind: 'pump', state } as const;
  return (
    <EquipmentLayout
      {...field}
      result={result}
      chart={
        'value' in pump &&
        pump.value.isNeeded && <SystemCurveCard result={result} pump={pump.value} />
      }
    >
      {result.supplyPressurePsi === null && <EquipmentField {...field} name="supplyPressure" />}
      {result.requiredPressurePsi === null && <EquipmentField {...field} name="requiredPressure" />}
      <EquipmentField {...field} name="efficiency" />
    </EquipmentLayout>
  );
}

export function PumpScreen(): ReactElement {
  return <WithCalculation view={PumpView} />;
}
