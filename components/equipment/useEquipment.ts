import { useMemo } from 'react';

import type { Equipment, EquipmentKind } from '../../lib/equipment/equipment';
import type { EquipmentFormValues } from '../../lib/form/formValues';
import {
  collectEquipment,
  getEquipmentDefaults,
  parseEquipment,
  type EquipmentDefaults,
  type ParsedEquipment,
} from '../../lib/form/parseEquipment';
import type { CalculationResult } from '../../lib/hydraulics/types';
import type { EquipmentReport } from '../../lib/report/equipmentReport';
import { findEquipmentReport } from '../../lib/report/reportSections';
import type { UnitSystem } from '../../lib/units/units';
import { useCalculatorForm, useFormSelector } from '../../providers/CalculatorFormProvider';

export interface EquipmentState {
  values: EquipmentFormValues;
  defaults: EquipmentDefaults;
  parsed: ParsedEquipment;
  /** What goes into the saved record, the clipboard and the PDF. */
  equipment: Equipment;
  /** The report of one kind while its input is valid, whether or not it is included. */
  findReport: (kind: EquipmentKind, unitSystem: UnitSystem) => EquipmentReport | undefined;
}

export function useEquipment(result: CalculationResult): EquipmentState {
  const { decimalSeparator } = useCalculatorForm();
  const values = useFormSelector((form) => form.equipment);
  return useMemo(() => {
    const context = { values, result, decimalSeparator };
    const parsed = parseEquipment(context);
    const equipment = collectEquipment(context, parsed);

    function findReport(kind: EquipmentKind, unitSystem: UnitSystem): EquipmentReport | undefined {
      const sizing = parsed[kind];
      if ('errors' in sizing) return undefined;
      return findEquipmentReport(kind, result, { ...equipment, [kind]: sizing.value }, unitSystem);
    }

    return { values, defaults: getEquipmentDefaults(context), parsed, equipment, findReport };
  }, [values, result, decimalSeparator]);
}
