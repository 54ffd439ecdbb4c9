import { useMemo, useState, type ReactElement } from 'react';

import { countCurveRows } from '../../../lib/calculation/edits/deviceEdits';
import { DEFAULT_EFFICIENCY_PERCENT } from '../../../lib/hydraulics/defaults';
import { buildPumpChart } from '../../../lib/report/charts/pumpChart';
import { formatPhrase } from '../../../lib/units/phrase';
import { DocumentField } from '../../fields/DocumentField';
import { ChartCard } from '../../result/ChartView';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Caption } from '../../ui/Text';
import { DeviceLayout } from '../DeviceLayout';
import type { DeviceState } from '../useDeviceState';
import { CurveCard, CurveChartCard } from './CurveCards';

const TASK_OPTIONS = [
  { value: false, label: 'Size a pump' },
  { value: true, label: 'Check a pump' },
];

const CONTROL_OPTIONS = [
  { value: false, label: 'Fixed speed' },
  { value: true, label: 'Constant pressure' },
];

export function PumpForm({ state }: { state: DeviceState }): ReactElement {
  const { document, device, source, result, format, binding, updateDevice } = state;
  // Selecting "Check a pump" changes the document only once there is a curve to check.
  const [isAwaitingCurve, setIsAwaitingCurve] = useState(false);
  const isChecking = device.hasCurve === true || isAwaitingCurve;
  if (device.hasCurve && isAwaitingCurve) setIsAwaitingCurve(false);
  const chart = useMemo(() => source && buildPumpChart(source, device.id), [source, device.id]);
  const isLoop = document.system.sourceKind === 'loop';

  function selectTask(hasCurve: boolean): void {
    const hasPoints = countCurveRows(device) > 0;
    setIsAwaitingCurve(hasCurve && !hasPoints);
    if (hasPoints || (device.hasCurve && !hasCurve))
      updateDevice(hasCurve ? 'Check a pump' : 'Size a pump', { hasCurve });
  }

  return (
    <DeviceLayout
      state={state}
      header={
        <SegmentedControl
          label="Size or check"
          options={TASK_OPTIONS}
          value={isChecking}
          onChange={selectTask}
          isOnBackground
        />
      }
      task={isChecking ? 'check' : 'size'}
      prompt={isAwaitingCurve ? 'Enter two or more points from the maker’s curve.' : undefined}
      details={
        !isChecking &&
        chart && (
          <ChartCard chart={chart} format={format}>
            <Caption aria-hidden>{formatPhrase(chart.description, format)}</Caption>
          </ChartCard>
        )
      }
    >
      {isChecking && <CurveChartCard chart={isAwaitingCurve ? null : chart} format={format} />}
      {isChecking && <CurveCard state={state} />}
      <Card isCompact>
        {!isChecking && !isLoop && (
          <>
            <SegmentedControl
              label="Pump control"
              options={CONTROL_OPTIONS}
              value={device.isConstantPressure === true}
              onChange={(isConstantPressure) =>
                updateDevice('Change pump control', { isConstantPressure })
              }
            />
            <Caption>
              {device.isConstantPressure
                ? 'It slows as demand falls, so the pressure holds steady.'
                : 'Its pressure rises as demand falls, and is highest with no flow.'}
            </Caption>
            <DocumentField
              {...binding}
              name="boost"
              isInline
              placeholderValue={result?.kind === 'pump' ? result.boostPsi : null}
              helperText="Leave it empty for the least that does the job."
            />
          </>
        )}
        <DocumentField
          {...binding}
          name="efficiency"
          isInline
          placeholderValue={DEFAULT_EFFICIENCY_PERCENT}
        />
      </Card>
    </DeviceLayout>
  );
}
