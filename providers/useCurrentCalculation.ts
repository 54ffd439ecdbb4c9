import { useMemo } from 'react';

import type { CalculatorFormValues, RunFormValues } from '../lib/form/formValues';
import { parseCalculatorForm } from '../lib/form/parseCalculatorForm';
import { calculateSupplyRun } from '../lib/hydraulics/supplyRun';
import type { CalculationResult } from '../lib/hydraulics/types';
import { useCalculatorForm, useFormSelector } from './CalculatorFormProvider';

function selectRun({ segments, method, temperature, supply }: CalculatorFormValues): RunFormValues {
  return { segments, method, temperature, supply };
}

/** The result of the form as it stands, or null while the form has errors. */
export function useCurrentCalculation(): CalculationResult | null {
  const { decimalSeparator } = useCalculatorForm();
  const run = useFormSelector(selectRun);
  return useMemo(() => {
    const parsed = parseCalculatorForm(run, decimalSeparator);
    return 'value' in parsed ? calculateSupplyRun(parsed.value) : null;
  }, [run, decimalSeparator]);
}
