import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { buildMaxFlowAdvice } from '../../lib/report/advice';
import { buildLossChart } from '../../lib/report/charts';
import type { BoostedRun } from '../../lib/report/pumpBoost';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { Card, Divider } from '../ui/Card';
import { layout } from '../ui/layout';
import { ValueRow } from '../ui/RowList';
import { Caption } from '../ui/Text';
import { ChartView } from './ChartView';

/** Loss against flow, and the most flow that the run can deliver. */
export const FlowRangeCard = memo(function FlowRangeCard({
  result,
}: {
  result: BoostedRun;
}): ReactElement {
  const unitSystem = useUnitSystem();
  const chart = buildLossChart(result, unitSystem);
  const maxFlow = buildMaxFlowAdvice(result, unitSystem);
  return (
    <Card title={chart.title}>
      <ChartView chart={chart} />
      <Divider />
      <View style={layout.tightStack}>
        <ValueRow row={maxFlow.row} isStrong />
        <Caption>{maxFlow.text}</Caption>
      </View>
    </Card>
  );
});
