import { compareMethods, type DisagreementCause } from '../hydraulics/methodComparison';
import type { Method } from '../hydraulics/pipeLoss';
import { getFirstSegment } from '../hydraulics/supplyRun';
import type { CalculationInput, CalculationResult } from '../hydraulics/types';
import { formatFixed } from '../units/formatNumber';
import type { UnitSystem } from '../units/units';
import { METHOD_NAMES } from './descriptions';
import { buildPressureBudget } from './pressureBudget';
import { buildLossRows, buildSegmentRows } from './resultRows';
import type { Notice, ReportRow } from './rows';

export interface ComparisonReport {
  columns: { method: Method; loss: ReportRow; rows: ReportRow[] }[];
  conclusion: Notice;
}

const CAUSE_TEXTS: Record<DisagreementCause, string> = {
  'low-reynolds': 'The flow is not fully turbulent, which Hazen-Williams assumes.',
  override:
    'Hazen-Williams uses only C and Darcy-Weisbach only the roughness, and your two values describe different pipe walls.',
  'wrought-iron': 'The table gives wrought iron the C of aged pipe but the roughness of new pipe.',
  'rough-wall':
    'In small concrete and cast iron pipe, the table’s roughness counts for more than its C allows.',
  temperature: 'Hazen-Williams assumes cool water and ignores temperature.',
  'material-table':
    'The table’s C and roughness for this material agree only at some sizes and speeds.',
};

function listColumnRows(result: CalculationResult, unitSystem: UnitSystem): ReportRow[] {
  const rows = [buildLossRows(result, unitSystem).headLoss];
  const budget = buildPressureBudget(result, unitSystem);
  if (budget) rows.push(budget.headline);
  if (result.segments.length === 1) {
    const { pressurePer100Ft, coefficients } = buildSegmentRows(
      getFirstSegment(result),
      unitSystem,
    );
    rows.push({ ...pressurePer100Ft, label: 'Per 100 ft' }, ...coefficients);
  }
  return rows;
}

export function buildComparisonReport(
  input: CalculationInput,
  unitSystem: UnitSystem,
): ComparisonReport {
  const { results, higherMethod, relativeDifference, cause } = compareMethods(input);
  const title = `${METHOD_NAMES[higherMethod]} is ${formatFixed(relativeDifference * 100, 1)}% higher`;
  return {
    columns: [results.hw, results.dw].map((result) => ({
      method: result.method,
      loss: buildLossRows(result, unitSystem).pressureLoss,
      rows: listColumnRows(result, unitSystem),
    })),
    conclusion: cause
      ? {
          tone: 'warning',
          title,
          body: `${CAUSE_TEXTS[cause]} The higher figure is the safe one for sizing.`,
        }
      : { tone: 'note', title, body: 'The two methods agree within 20%, as expected.' },
  };
}
