import { findFixturePressure } from '../catalog/fixturePressures';
import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import { calculateNeededSupplyPsi } from '../hydraulics/pressure';
import { getFirstSegment } from '../hydraulics/supplyRun';
import type { CalculationResult } from '../hydraulics/types';
import { exceedsLimit } from '../units/compare';
import { formatInUnit } from '../units/formatNumber';
import { formatQuantity } from '../units/measure';
import type { UnitSystem } from '../units/units';
import { describeRise } from './descriptions';
import { getBoostPsi, type BoostedRun } from './pumpBoost';
import { hasStaticLosses } from './resultRows';
import { createRow, type ReportRow } from './rows';

export type DropKind = 'friction' | 'fittings' | 'rise' | 'device' | 'pump';

export interface PressureDrop {
  kind: DropKind;
  label: string;
  /** Negative for a gain: a drop in height, or a pump. */
  dropPsi: number;
}

export interface PressureBudget {
  /** What is left at the fixture or, without a supply pressure, the total drop. */
  headline: ReportRow;
  /** What is left at the fixture. 0 without a supply pressure. */
  remainingPsi: number;
  verdict: { isMet: boolean; text: string } | null;
  supply: ReportRow | null;
  drops: (PressureDrop & { row: ReportRow })[];
  closingRows: ReportRow[];
}

export function listPressureDrops(result: CalculationResult): PressureDrop[] {
  const { pressureLossPsi, fittingLossPsi, elevationRiseFt } = result;
  const drops: PressureDrop[] = [
    { kind: 'friction', label: 'Pipe friction', dropPsi: pressureLossPsi - fittingLossPsi },
  ];
  if (fittingLossPsi > 0)
    drops.push({ kind: 'fittings', label: 'Fittings', dropPsi: fittingLossPsi });
  if (exceedsLimit(Math.abs(elevationRiseFt), 0)) {
    const { elevationUnit } =
      result.segments.find((segment) => segment.elevationRiseFt !== 0) ?? getFirstSegment(result);
    const label = describeRise(
      elevationRiseFt,
      formatInUnit(Math.abs(elevationRiseFt), elevationUnit, 2),
    );
    drops.push({ kind: 'rise', label, dropPsi: elevationRiseFt * PSI_PER_FOOT_OF_HEAD });
  }
  for (const device of result.deviceLosses)
    drops.push({ kind: 'device', label: device.name, dropPsi: device.pressureLossPsi });
  return drops;
}

/** A change in pressure, with its sign in both unit systems. */
function createChangeRow(label: string, changePsi: number, unitSystem: UnitSystem): ReportRow {
  const row = createRow(label, 'pressure', Math.abs(changePsi), unitSystem);
  const sign = changePsi > 0 ? '+' : '−';
  const addSign = (text: string): string =>
    changePsi === 0 || text.startsWith('<') ? text : sign + text;
  return { ...row, value: addSign(row.value), si: row.si && addSign(row.si) };
}

/** Whether the pressure is met, and by how much. Null where there is nothing to check against. */
export function describePressureVerdict(
  result: BoostedRun,
  unitSystem: UnitSystem,
): PressureBudget['verdict'] {
  const { pressureStatus, supplyPressurePsi, requiredPressurePsi } = result;
  if (getBoostPsi(result) > 0) return { isMet: true, text: 'Met only with the pump' };
  if (pressureStatus === null || supplyPressurePsi === null) return null;
  const neededPsi = calculateNeededSupplyPsi(result, requiredPressurePsi ?? 0);
  const margin = formatQuantity('pressure', Math.abs(supplyPressurePsi - neededPsi), unitSystem);
  if (pressureStatus === 'met') return { isMet: true, text: `Met, ${margin} to spare` };

  const isLimitedUpstream = exceedsLimit(
    neededPsi,
    result.totalDropPsi + (requiredPressurePsi ?? 0),
  );
  return { isMet: false, text: `${margin} short${isLimitedUpstream ? ' at the high point' : ''}` };
}

function listClosingRows(result: CalculationResult, unitSystem: UnitSystem): ReportRow[] {
  const { supplyPressurePsi, requiredPressurePsi, requiredFixtureId } = result;
  if (requiredPressurePsi === null) return [];
  const fixture = findFixturePressure(requiredFixtureId);
  const needed = createRow(
    fixture ? `Needed for ${fixture.noun}` : 'Needed at the fixture',
    'pressure',
    requiredPressurePsi,
    unitSystem,
  );
  if (supplyPressurePsi !== null) return [needed];
  return [
    needed,
    createRow(
      'Supply pressure needed',
      'pressure',
      calculateNeededSupplyPsi(result, requiredPressurePsi),
      unitSystem,
    ),
  ];
}

/** Where the pressure goes. Null for a run with nothing to account for but friction. */
export function buildPressureBudget(
  result: BoostedRun,
  unitSystem: UnitSystem,
): PressureBudget | null {
  const { supplyPressurePsi, requiredPressurePsi, residualPressurePsi, totalDropPsi } = result;
  if (supplyPressurePsi === null && requiredPressurePsi === null && !hasStaticLosses(result))
    return null;

  const boostPsi = getBoostPsi(result);
  const remainingPsi = (residualPressurePsi ?? 0) + boostPsi;
  const drops = listPressureDrops(result);
  if (boostPsi > 0) drops.unshift({ kind: 'pump', label: 'Pump', dropPsi: -boostPsi });

  return {
    headline:
      residualPressurePsi === null
        ? createRow(
            totalDropPsi < 0 ? 'Total pressure gain' : 'Total pressure drop',
            'pressure',
            Math.abs(totalDropPsi),
            unitSystem,
          )
        : createRow('Pressure at the fixture', 'pressure', remainingPsi, unitSystem),
    remainingPsi,
    verdict: describePressureVerdict(result, unitSystem),
    supply:
      supplyPressurePsi === null
        ? null
        : createRow('Supply', 'pressure', supplyPressurePsi, unitSystem),
    drops: drops.map((drop) => ({
      ...drop,
      row: createChangeRow(drop.label, -drop.dropPsi, unitSystem),
    })),
    closingRows: listClosingRows(result, unitSystem),
  };
}

/** The budget as one list, from the supply down to what is needed. */
export function listBudgetRows({
  supply,
  drops,
  headline,
  closingRows,
}: PressureBudget): ReportRow[] {
  return [...(supply ? [supply] : []), ...drops.map((drop) => drop.row), headline, ...closingRows];
}
