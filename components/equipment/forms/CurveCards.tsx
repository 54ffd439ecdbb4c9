import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Edit } from '../../../lib/calculation/document';
import { countCurveRows, removeCurvePoint } from '../../../lib/calculation/edits/deviceEdits';
import { updateDevice } from '../../../lib/calculation/edits/update';
import { MAX_CURVE_POINT_COUNT, MIN_CURVE_POINT_COUNT } from '../../../lib/hydraulics/pumpCurve';
import type { Chart } from '../../../lib/report/charts/chart';
import { RADII, SPACING } from '../../../lib/theme/metrics';
import type { DisplayFormat } from '../../../lib/units/amount';
import { ControlError } from '../../calculator/ControlError';
import { DocumentField } from '../../fields/DocumentField';
import { CHART_HEIGHT, ChartView } from '../../result/ChartView';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { createStyleHook } from '../../ui/createStyleHook';
import { FieldPair } from '../../ui/FieldPair';
import { layout } from '../../ui/layout';
import { Caption } from '../../ui/Text';
import type { DeviceState } from '../useDeviceState';

const INITIAL_ROW_COUNT = 3;

/** Has the same height with and without a chart, because the curve's fields are under it. */
export function CurveChartCard({
  chart,
  format,
}: {
  chart: Chart | null;
  format: DisplayFormat;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card title="Pump and system curves">
      {chart ? (
        <ChartView chart={chart} format={format} />
      ) : (
        <View style={styles.emptyChart}>
          <Caption style={layout.centeredText}>
            The curves appear here once the points below are complete.
          </Caption>
        </View>
      )}
    </Card>
  );
}

export function CurveCard({ state }: { state: DeviceState }): ReactElement {
  const { device, binding, applyEdit } = state;
  const filledRowCount = countCurveRows(device);
  const [requestedRowCount, setRequestedRowCount] = useState(filledRowCount || INITIAL_ROW_COUNT);
  const rowCount = Math.max(requestedRowCount, filledRowCount, MIN_CURVE_POINT_COUNT);
  const prepare: Edit = (document) =>
    updateDevice(binding.prepare(document), device.id, { hasCurve: true });

  function removeLastRow(): void {
    setRequestedRowCount(rowCount - 1);
    if (filledRowCount === rowCount)
      applyEdit('Remove curve point', (current) =>
        removeCurvePoint(current, device.id, rowCount - 1),
      );
  }

  return (
    <Card title="From the maker’s curve">
      <Caption>In any order. Include the head at zero flow if the curve shows it.</Caption>
      {Array.from({ length: rowCount }, (_, index) => (
        <FieldPair key={index}>
          <DocumentField
            ownerId={device.id}
            name={`curveFlow:${index}`}
            label={`Flow ${index + 1}`}
            prepare={prepare}
            hasNextField
          />
          <DocumentField
            ownerId={device.id}
            name={`curveHead:${index}`}
            label={`Head ${index + 1}`}
            prepare={prepare}
            hasNextField={index < rowCount - 1}
          />
        </FieldPair>
      ))}
      <ControlError ownerId={device.id} name="curve" />
      <View style={layout.spread}>
        <TextButton
          label="Add a point"
          icon="plus"
          isDisabled={rowCount >= MAX_CURVE_POINT_COUNT}
          onPress={() => setRequestedRowCount(rowCount + 1)}
        />
        <TextButton
          label="Remove last point"
          icon="minus"
          isDisabled={rowCount <= MIN_CURVE_POINT_COUNT}
          isGuarded
          onPress={removeLastRow}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  emptyChart: {
    height: CHART_HEIGHT,
    justifyContent: 'center',
    padding: SPACING.xxl,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
}));
