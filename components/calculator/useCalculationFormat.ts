import type { DisplayFormat } from '../../lib/units/amount';
import { useDocument } from '../../providers/DocumentProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';

/** The display format, with the units of the calculation being edited. */
export function useCalculationFormat(): DisplayFormat {
  return useDisplayFormat(useDocument((document) => document.units));
}
