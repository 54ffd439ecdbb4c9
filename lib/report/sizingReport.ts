import type { EquipmentKind } from '../equipment/equipment';
import type { ParsedEquipment } from '../form/parseEquipment';
import type { CalculationResult } from '../hydraulics/types';
import type { UnitSystem } from '../units/units';
import type { EquipmentReport } from './equipmentReport';
import { listEquipmentReports } from './reportSections';

/** The report of one kind of equipment, while its input is valid. */
export function findSizingReport(
  kind: EquipmentKind,
  parsed: ParsedEquipment,
  result: CalculationResult,
  unitSystem: UnitSystem,
): EquipmentReport | undefined {
  const sizing = parsed[kind];
  return 'value' in sizing
    ? listEquipmentReports(result, { entries: {}, [kind]: sizing.value }, unitSystem)[0]
    : undefined;
}
