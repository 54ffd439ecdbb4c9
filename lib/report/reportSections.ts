import {
  EQUIPMENT_KINDS,
  type Equipment,
  type EquipmentKind,
  type EquipmentSizings,
} from '../equipment/equipment';
import type { CalculationResult, SegmentResult } from '../hydraulics/types';
import type { CalculationDetails } from '../storage/calculationSchema';
import type { UnitSystem } from '../units/units';
import { describePipe } from './descriptions';
import type { EquipmentReport } from './equipmentReport';
import { listConditionRows, listFixtureRows, listSegmentInputRows } from './inputRows';
import { buildPressureBudget, listBudgetRows } from './pressureBudget';
import type { BoostedRun } from './pumpBoost';
import { buildPumpReport } from './pumpReport';
import { buildLossRows, listSegmentPressureRows, listSegmentRows } from './resultRows';
import { createTextRow, type ReportSection } from './rows';
import { buildTankReport } from './tankReport';
import { buildValveReport } from './valveReport';

/** A calculation to report on, saved or not. */
export interface ReportSubject extends CalculationResult, CalculationDetails {
  equipment: Equipment;
  /** Null until the calculation is saved. */
  createdAt: string | null;
}

export const DISCLAIMER =
  'Verify this result against the plumbing code in force and the makers’ data before you rely on it.';

/** Undefined if `sizings` has none of this kind. */
export function findEquipmentReport(
  kind: EquipmentKind,
  result: CalculationResult,
  { pump, valve, tank }: Partial<EquipmentSizings>,
  unitSystem: UnitSystem,
): EquipmentReport | undefined {
  switch (kind) {
    case 'pump':
      return pump && buildPumpReport(pump, result, unitSystem);
    case 'valve':
      return valve && buildValveReport(valve, result, unitSystem, pump);
    case 'tank':
      return tank && buildTankReport(tank, unitSystem, pump);
  }
}

export function listEquipmentReports(
  result: CalculationResult,
  equipment: Equipment,
  unitSystem: UnitSystem,
): EquipmentReport[] {
  return EQUIPMENT_KINDS.flatMap(
    (kind) => findEquipmentReport(kind, result, equipment, unitSystem) ?? [],
  );
}

/** The fixture list of one pipe, if its flow came from fixtures. */
export function listFixtureSections(
  { fixtureDemand }: SegmentResult,
  title: string,
  unitSystem: UnitSystem,
): ReportSection[] {
  return fixtureDemand ? [{ title, rows: listFixtureRows(fixtureDemand, unitSystem) }] : [];
}

function listBudgetSections(result: BoostedRun, unitSystem: UnitSystem): ReportSection[] {
  const budget = buildPressureBudget(result, unitSystem);
  if (!budget) return [];
  const rows = listBudgetRows(budget);
  if (budget.verdict) rows.push(createTextRow('Outcome', budget.verdict.text));
  return [{ title: 'Pressure budget', rows }];
}

/** Every input and output of a run, as titled lists of rows. */
export function buildReportSections(result: BoostedRun, unitSystem: UnitSystem): ReportSection[] {
  const { pressureLoss, headLoss } = buildLossRows(result, unitSystem);
  const budgetSections = listBudgetSections(result, unitSystem);
  const conditionRows = listConditionRows(result, unitSystem);
  const [onlySegment] = result.segments.length === 1 ? result.segments : [];

  if (onlySegment) {
    return [
      ...budgetSections,
      {
        title: 'Results',
        rows: [pressureLoss, headLoss, ...listSegmentRows(onlySegment, unitSystem)],
      },
      {
        title: 'Inputs',
        rows: [...listSegmentInputRows(onlySegment, unitSystem), ...conditionRows],
      },
      ...listFixtureSections(onlySegment, 'Fixtures', unitSystem),
    ];
  }
  return [
    ...budgetSections,
    { title: 'Results', rows: [pressureLoss, headLoss, ...conditionRows] },
    ...result.segments.flatMap((segment, index) => [
      {
        title: `Pipe ${index + 1}: ${describePipe(segment)}`,
        rows: [
          ...listSegmentInputRows(segment, unitSystem),
          ...listSegmentRows(segment, unitSystem),
          ...listSegmentPressureRows(segment, result, unitSystem),
        ],
      },
      ...listFixtureSections(segment, `Fixtures on pipe ${index + 1}`, unitSystem),
    ]),
  ];
}
