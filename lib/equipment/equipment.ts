import type { Unit } from '../units/units';
import type { PumpSizing } from './boosterPump';
import type { TankSizing } from './pressureTank';
import type { ValveSizing } from './reducingValve';

export const EQUIPMENT_KINDS = ['pump', 'valve', 'tank'] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

export const EQUIPMENT_FIELD_NAMES = [
  'supplyPressure',
  'requiredPressure',
  'efficiency',
  'highestSupply',
  'falloff',
  'pumpFlow',
  'runTime',
  'cutIn',
  'cutOut',
  'precharge',
  'tankVolume',
] as const;
export type EquipmentFieldName = (typeof EQUIPMENT_FIELD_NAMES)[number];

export interface EquipmentSizings {
  pump: PumpSizing;
  valve: ValveSizing;
  tank: TankSizing;
}

/** The equipment that the user sized for a run. */
export interface Equipment extends Partial<EquipmentSizings> {
  /** The typed values in their own units. A field that was left to its default has no entry. */
  entries: Partial<Record<EquipmentFieldName, { value: number; unit: Unit }>>;
}

export const NO_EQUIPMENT: Equipment = { entries: {} };
