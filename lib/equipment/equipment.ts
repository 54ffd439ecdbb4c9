import type { PumpSizing } from './boosterPump';
import type { TankSizing } from './pressureTank';
import type { ValveSizing } from './reducingValve';

/** The equipment sized for a run. Each entry is null until the user sizes it. */
export interface Equipment {
  pump: PumpSizing | null;
  valve: ValveSizing | null;
  tank: TankSizing | null;
}

export type EquipmentKind = keyof Equipment;

export const EQUIPMENT_KINDS: readonly EquipmentKind[] = ['pump', 'valve', 'tank'];
export const NO_EQUIPMENT: Equipment = { pump: null, valve: null, tank: null };
