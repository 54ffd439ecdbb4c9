import type { PipeResult } from '../hydraulics/result';
import { findCriticalPipe } from '../hydraulics/resultQueries';
import { PER_100_LENGTH, phrase } from '../units/phrase';
import { sumBy } from '../units/sumBy';
import { PSI_PER_FOOT_OF_HEAD } from '../units/units';
import type { ReportRow } from './model';
import { createOptionalRow, createRow, listPresent } from './rows';
import { getIndexedPipe, type IndexedPipe, type SystemIndex } from './systemIndex';

/** The friction of `pipe` over 100 ft of straight pipe. */
export function calculateLossPer100FtPsi({ input, result }: IndexedPipe): number {
  return ((result.frictionPsi - result.fittingLossPsi) / input.lengthFt) * 100;
}

export function createHeadLossRow(frictionPsi: number): ReportRow {
  return createRow('Head loss', 'head', frictionPsi / PSI_PER_FOOT_OF_HEAD);
}

/** "Pressure loss" where friction is the only loss, and otherwise "Friction loss". */
export function createFrictionRow({ input }: SystemIndex, frictionPsi: number): ReportRow {
  const hasOtherChanges =
    input.devices.length > 0 || input.pipes.some(({ riseFt }) => riseFt !== 0);
  return createRow(hasOtherChanges ? 'Friction loss' : 'Pressure loss', 'pressure', frictionPsi);
}

/** C under Hazen-Williams; Reynolds number and friction factor under Darcy-Weisbach. */
export function listCoefficientRows(pipe: PipeResult): ReportRow[] {
  return listPresent([
    pipe.method === 'hw' && createRow('C value', 'number', pipe.cValue),
    createOptionalRow('Reynolds number', 'reynolds', pipe.reynolds),
    createOptionalRow('Friction factor', 'frictionFactor', pipe.frictionFactor),
  ]);
}

export function listPipeFlowRows(pipe: IndexedPipe): ReportRow[] {
  const lossPsi = calculateLossPer100FtPsi(pipe);
  return [
    createRow('Velocity', 'velocity', pipe.result.velocityFps),
    createRow(phrase`Pressure loss per ${PER_100_LENGTH}`, 'pressurePer100Ft', lossPsi),
    createRow(
      phrase`Head loss per ${PER_100_LENGTH}`,
      'headPer100Ft',
      lossPsi / PSI_PER_FOOT_OF_HEAD,
    ),
  ];
}

function listSourceRows(index: SystemIndex): ReportRow[] {
  const roots = [...index.pipes.values()].filter(({ input }) => input.parentId === null);
  const sumRoots = (getValue: (pipe: PipeResult) => number): number =>
    sumBy(roots, ({ input, result }) => input.repeatCount * getValue(result));
  const fixtureUnits = sumRoots((pipe) => pipe.demand?.fixtureUnits ?? 0);
  return listPresent([
    fixtureUnits > 0 && createRow('Fixture units', 'fixtureUnits', fixtureUnits),
    createRow(
      'Flow from the source',
      'flow',
      sumRoots((pipe) => pipe.flowGpm),
    ),
  ]);
}

/** The outputs of the whole calculation. Losses are those of the critical path. */
export function listResultRows(index: SystemIndex): ReportRow[] {
  const critical = findCriticalPipe(index.result);
  const frictionRow = createFrictionRow(index, critical.pathFrictionPsi);
  const headLossRow = createHeadLossRow(critical.pathFrictionPsi);
  if (index.isSinglePipe)
    return [
      frictionRow,
      headLossRow,
      ...listPipeFlowRows(getIndexedPipe(index, critical.id)),
      ...listCoefficientRows(critical),
    ];
  const lossRows =
    index.result.connections.length > 1
      ? [{ ...frictionRow, label: 'Friction on the critical path' }]
      : [frictionRow, headLossRow];
  return [...listSourceRows(index), ...lossRows];
}
