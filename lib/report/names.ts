import type { SupplyKind } from '../catalog/fixtures';
import type { DeviceKind, LossKind, SourceKind } from '../hydraulics/input';
import type { Method } from '../hydraulics/pipeLoss';
import type { EquipmentKind } from './model';

export { DEMAND_METHOD_LABELS as DEMAND_METHOD_NAMES } from '../demand/types';

export const METHOD_NAMES: Record<Method, string> = { hw: 'Hazen-Williams', dw: 'Darcy-Weisbach' };

export const SUPPLY_KIND_LABELS: Record<SupplyKind, string> = {
  total: 'Total',
  cold: 'Cold',
  hot: 'Hot',
};

const LOSS_KIND_NAMES: Record<LossKind, string> = {
  meter: 'Meter',
  backflow: 'Backflow preventer',
  softener: 'Softener',
  filter: 'Filter',
  other: 'Device',
};

const PUMP_NAMES: Record<SourceKind, string> = {
  main: 'Booster pump',
  open: 'Well pump',
  loop: 'Circulator',
};

const SOURCE_NAMES: Record<SourceKind, string> = {
  main: 'Supply',
  open: 'Well or open tank',
  loop: 'Closed loop',
};

/** The name as typed. Null for an absent or blank one. */
export function readName(name: string | null | undefined): string | null {
  return name?.trim() || null;
}

/** `index` is the pipe's zero-based position in depth-first order. */
export function getPipeName(name: string | null | undefined, index: number): string {
  return readName(name) ?? `Pipe ${index + 1}`;
}

export function getSourceName(sourceKind: SourceKind): string {
  return SOURCE_NAMES[sourceKind];
}

export function getEquipmentTitle(kind: EquipmentKind, sourceKind: SourceKind): string {
  return { pump: PUMP_NAMES[sourceKind], valve: 'Pressure reducing valve', tank: 'Pressure tank' }[
    kind
  ];
}

export function getDeviceName(
  { kind, lossKind, name }: { kind: DeviceKind; lossKind?: LossKind; name?: string | null },
  sourceKind: SourceKind,
): string {
  const typedName = readName(name);
  if (typedName) return typedName;
  if (kind === 'loss') return LOSS_KIND_NAMES[lossKind ?? 'other'];
  return kind === 'heater' ? 'Water heater' : getEquipmentTitle(kind, sourceKind);
}

/** "Master bath, hot". A `name` that already states the side is returned as it is. */
export function appendSide(name: string, sideLabel: string | null): string {
  const isStated = sideLabel === null || name.toLowerCase().split(/\W+/).includes(sideLabel);
  return isStated ? name : `${name}, ${sideLabel}`;
}
