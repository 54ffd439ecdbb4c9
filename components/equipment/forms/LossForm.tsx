import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DEFAULT_HEATER_TEMP_F } from '../../../lib/hydraulics/defaults';
import { describeMeterAdvice } from '../../../lib/report/equipment/meterAdvice';
import { formatPhrase } from '../../../lib/units/phrase';
import { DocumentField } from '../../fields/DocumentField';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { NoticeCard } from '../../ui/NoticeCard';
import { Label } from '../../ui/Text';
import { DeviceLayout } from '../DeviceLayout';
import type { DeviceState } from '../useDeviceState';
import { MeterSizePicker } from './MeterSizePicker';

/** A meter, another fixed loss, or a heater. */
export function LossForm({ state }: { state: DeviceState }): ReactElement {
  const { device, source, result, format, binding } = state;
  const isMeter = device.lossKind === 'meter';
  const isHeater = device.kind === 'heater';
  const advice = useMemo(
    () => (source && isMeter ? describeMeterAdvice(source, device.id) : null),
    [source, isMeter, device.id],
  );

  return (
    <DeviceLayout
      state={state}
      details={
        advice !== null && (
          <NoticeCard tone="note" title="Meter size" body={formatPhrase(advice, format)} />
        )
      }
    >
      <Card isCompact>
        {isMeter && (
          <View style={layout.tightStack}>
            <Label>Meter size</Label>
            <MeterSizePicker device={device} />
          </View>
        )}
        {isHeater && (
          <DocumentField
            {...binding}
            name="heaterTemperature"
            isInline
            placeholderValue={DEFAULT_HEATER_TEMP_F}
          />
        )}
        <DocumentField
          {...binding}
          name="loss"
          label={isMeter ? 'Maker’s loss' : 'Loss'}
          isInline
          hasNextField
          placeholderValue={isHeater ? 0 : null}
          helperText={
            isMeter
              ? 'Replaces the typical loss for the size.'
              : 'From the maker’s chart or data sheet.'
          }
        />
        <DocumentField
          {...binding}
          name="ratedFlow"
          isInline
          placeholderValue={result?.flowGpm}
          helperText="The flow that the loss is stated at. Empty means this pipe’s flow."
        />
      </Card>
    </DeviceLayout>
  );
}
