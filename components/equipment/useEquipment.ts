import { useMemo } from 'react';

import type { Equipment } from '../../lib/equipment/equipment';
import type { EquipmentFormValues } from '../../lib/form/formValues';
import {
  collectEquipment,
  getEquipmentDefaults,
  parseEquipment,
  type EquipmentDefaults,
  type ParsedEquipment,
} from '../../lib/form/parseEquipment';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { useCalculatorForm, useFormSelector } from '../../providers/CalculatorFormProvider';

export interface EquipmentState {
  values: EquipmentFormValues;
  defaults: EquipmentDefaults;
  parsed: ParsedEquipment;
  /** What goes into the saved record, the clipboard and the PDF. */
  equipment: Equipment;
}

export function useEquipment(result: CalculationResult): EquipmentState {
  const { decimalSeparator } = useCalculatorForm();
  const values = useFormSelector((form) => form.equipment);
  return useMemo(() => {
    const context = { values, result, decimalSeparator };
    return {
      values,
      defaults: getEquipmentDefaults(context),
      parsed: parseEquipment(context),
      equipment: collectEquipment(context),
    };
  }, [values, result, decimalSeparator]);
}
