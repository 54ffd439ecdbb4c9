import type { DeviceDocument } from '../../lib/calculation/document';
import type { DeviceReportKind } from '../../lib/report/model';
import type { IconName } from '../ui/Icon';

type LossKind = NonNullable<DeviceDocument['lossKind']>;

const ICONS: Record<DeviceReportKind | LossKind, IconName> = {
  pump: 'fan',
  valve: 'gauge',
  tank: 'cylinder',
  heater: 'flame',
  meter: 'circle-gauge',
  backflow: 'shield-check',
  softener: 'droplets',
  filter: 'funnel',
  other: 'box',
  loss: 'box',
};

export function getDeviceIcon(device: { kind: DeviceReportKind; lossKind?: LossKind }): IconName {
  return ICONS[device.lossKind ?? device.kind];
}
