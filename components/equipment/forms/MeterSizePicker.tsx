import type { ReactElement } from 'react';

import type { DeviceDocument } from '../../../lib/calculation/document';
import { updateDevice } from '../../../lib/calculation/edits/update';
import { METERS } from '../../../lib/catalog/meters';
import { useDocumentActions } from '../../../providers/DocumentProvider';
import { useUnitSystem } from '../../../providers/SettingsProvider';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function MeterSizePicker({ device }: { device: DeviceDocument }): ReactElement {
  const { editDocument } = useDocumentActions();
  const isMetric = useUnitSystem() === 'si';
  return (
    <SegmentedControl
      label="Meter size"
      options={METERS.map(({ sizeIn, label, metricLabel }) => ({
        value: sizeIn,
        label: isMetric ? metricLabel : label,
      }))}
      value={device.meterSizeIn ?? null}
      onChange={(sizeIn) =>
        editDocument('Change meter size', (document) =>
          updateDevice(document, device.id, {
            meterSizeIn: sizeIn,
          }),
        )
      }
    />
  );
}
