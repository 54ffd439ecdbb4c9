import { FITTING_IDS, FITTINGS } from '../catalog/fittings';
import { FIXTURES, type SupplyKind } from '../catalog/fixtures';
import { MATERIALS } from '../catalog/materials';
import { formatInchSize, formatJointType } from '../catalog/pipeNames';
import { findPipeType } from '../catalog/pipeSizes';
import type { FixtureDemand } from '../hydraulics/demand';
import type { CalculationResult, SegmentResult } from '../hydraulics/types';
import { formatCount, formatInUnit, formatTrimmed } from '../units/formatNumber';
import type { UnitSystem } from '../units/units';
import { METHOD_NAMES } from './descriptions';
import { createEnteredRow, createRow, createTextRow, type ReportRow } from './rows';

export const SUPPLY_KIND_LABELS: Record<SupplyKind, string> = {
  total: 'Total',
  cold: 'Cold',
  hot: 'Hot',
};

/** Marks a value that replaces the material's own. */
function describeOverride(value: number, materialValue: number, symbol: string): string {
  const format = (number: number): string => `${formatTrimmed(number)} ${symbol}`.trim();
  return value === materialValue
    ? format(value)
    : `${format(value)} (overrides ${format(materialValue)})`;
}

function listFittingRows(segment: SegmentResult, unitSystem: UnitSystem): ReportRow[] {
  const { materialId, jointTypeId, fittingCounts, fittingLengthsFt, extraLengthFt } = segment;
  const rows = FITTING_IDS.flatMap((id) => {
    const count = fittingCounts[id];
    return count
      ? createRow(
          `${count} × ${FITTINGS[id].label}`,
          'equivalentLength',
          count * (fittingLengthsFt[id] ?? 0),
          unitSystem,
        )
      : [];
  });
  if (rows.length > 0 && jointTypeId)
    rows.unshift(createTextRow('Joints', formatJointType(materialId, jointTypeId)));
  if (extraLengthFt)
    rows.push(
      createEnteredRow(
        'Extra equivalent length',
        'length',
        extraLengthFt,
        segment.extraLengthUnit,
        unitSystem,
      ),
    );
  return rows;
}

export function listSegmentInputRows(segment: SegmentResult, unitSystem: UnitSystem): ReportRow[] {
  const { nominalSizeIn, elevationRiseFt } = segment;
  const material = MATERIALS[segment.materialId];
  const pipeType = findPipeType(segment.pipeTypeId);
  const rows = [
    createEnteredRow('Flow', 'flow', segment.flowGpm, segment.flowUnit, unitSystem),
    createTextRow('Material', material.label),
  ];

  if (nominalSizeIn !== null) {
    if (pipeType) rows.push(createTextRow('Pipe type', `${pipeType.label}, ${pipeType.standard}`));
    rows.push(
      createTextRow(
        'Trade size',
        `${formatInchSize(nominalSizeIn)}${pipeType ? '' : ', taken as the bore'}`,
      ),
    );
  }
  rows.push(
    createEnteredRow(
      nominalSizeIn === null ? 'Internal diameter, as typed' : 'Internal diameter',
      'diameter',
      segment.diameterIn,
      segment.diameterUnit,
      unitSystem,
    ),
    createEnteredRow('Length', 'length', segment.lengthFt, segment.lengthUnit, unitSystem),
  );
  if (elevationRiseFt !== 0) {
    rows.push(
      createEnteredRow(
        elevationRiseFt < 0 ? 'Drop' : 'Rise',
        'length',
        Math.abs(elevationRiseFt),
        segment.elevationUnit,
        unitSystem,
      ),
    );
  }
  rows.push(
    createTextRow('Hazen-Williams C', describeOverride(segment.cValue, material.c, '')),
    createTextRow('Roughness', describeOverride(segment.roughnessMm, material.roughnessMm, 'mm')),
    ...listFittingRows(segment, unitSystem),
  );
  return rows;
}

export function listConditionRows(
  { method, tempF, tempUnit }: CalculationResult,
  unitSystem: UnitSystem,
): ReportRow[] {
  const otherUnit = tempUnit === 'c' ? 'f' : 'c';
  const otherText =
    tempUnit === 'c' || unitSystem === 'si' ? ` (${formatInUnit(tempF, otherUnit, 1)})` : '';
  return [
    createTextRow('Method', METHOD_NAMES[method]),
    createTextRow('Water temperature', formatInUnit(tempF, tempUnit) + otherText),
  ];
}

function describeDemandColumn({ hasFlushometers }: FixtureDemand): string {
  return hasFlushometers ? 'flushometer column' : 'flush tank column';
}

/** "11.4 fixture units, flush tank column, plus 5 GPM continuous". */
export function describeDemand(demand: FixtureDemand): string {
  const { fixtureUnits, continuousFlowGpm } = demand;
  const continuous =
    continuousFlowGpm > 0 ? `, plus ${formatInUnit(continuousFlowGpm, 'gpm')} continuous` : '';
  return `${formatCount(fixtureUnits, 'fixture unit')}, ${describeDemandColumn(demand)}${continuous}`;
}

export function listFixtureRows(demand: FixtureDemand, unitSystem: UnitSystem): ReportRow[] {
  const { fixtureCounts, supplyKind, extraFixtureUnits, continuousFlowGpm } = demand;
  const rows = FIXTURES.flatMap(({ id, label, occupancy, units }) => {
    const count = fixtureCounts[id];
    const name = occupancy === 'any' ? label : `${label}, ${occupancy}`;
    return count
      ? createTextRow(`${count} × ${name}`, formatInUnit(count * units[supplyKind], 'wsfu'))
      : [];
  });
  if (extraFixtureUnits > 0)
    rows.push(createTextRow('Typed fixture units', formatInUnit(extraFixtureUnits, 'wsfu')));
  rows.push(
    createTextRow(`Fixture units, ${supplyKind}`, formatInUnit(demand.fixtureUnits, 'wsfu')),
  );
  if (continuousFlowGpm > 0)
    rows.push(createRow('Continuous flow', 'flow', continuousFlowGpm, unitSystem));
  rows.push(
    createRow(
      `Peak demand, ${describeDemandColumn(demand)}`,
      'demand',
      demand.demandGpm,
      unitSystem,
    ),
  );
  return rows;
}
