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
  const needsSupply = result.supplyPressurePsi === null;
  const needsRequired = result.requiredPressurePsi === null;
  const isPumpUnnecessary = 'value' in pump && !pump.value.isNeeded;

  return (
    <EquipmentLayout
      {...field}
      questions={
        (needsSupply || needsRequired) && (
          <>
            {needsSupply && <EquipmentField {...field} name="supplyPressure" />}
            {needsRequired && (
              <EquipmentField
                {...field}
                name="requiredPressure"
                helperText="At the fixture while it runs, or a well tank’s cut-out."
              />
            )}
          </>
        )
      }
      adjustments={!isPumpUnnecessary && <EquipmentField {...field} name="efficiency" />}
      chart={
        'value' in pump &&
        pump.value.isNeeded && <SystemCurveCard result={result} pump={pump.value} />
      }
    />
  );
}

export function PumpScreen(): ReactElement {
  return <WithCalculation view={PumpView} />;
}
