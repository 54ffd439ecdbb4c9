import { findFixture, formatFixtureName } from '../catalog/fixtures';
import type { DemandMethod } from '../demand/types';
import type { DemandComparison } from '../hydraulics/planCheck/types';
import type { Phrase } from '../units/phrase';
import { describeSize, getSolvedSize } from './descriptions';
import type { ReportRow, ReportSource, ReportTable, StatusReport } from './model';
import { DEMAND_METHOD_NAMES } from './names';
import { createPrimaryRow } from './primary';
import { createOptionalRow, createRow, createTable, defineTextColumn, listPresent } from './rows';
import { describeStatus } from './status';
import { indexSystem, type IndexedPipe } from './systemIndex';
import { joinNames } from './text';

export interface CodeColumn {
  demandMethod: DemandMethod;
  title: string;
  isCurrent: boolean;
  /** Peak demand from the source. Null where `problem` is set. */
  primaryRow: ReportRow | null;
  /** Of the current sizes under this method. */
  status: StatusReport | null;
  rows: ReportRow[];
  /** What to enter before this method can be calculated. */
  problem: Phrase | null;
}

export interface CodeComparisonReport {
  columns: CodeColumn[];
  /** The proposed size of each pipe under each method that has a proposal. */
  sizeTable: ReportTable;
}

type Calculated = Extract<DemandComparison, { kind: 'calculated' }>;

type Uncalculated = Exclude<DemandComparison, Calculated>;

function listUnlistedIds(comparison: Uncalculated): string[] {
  if (comparison.kind === 'typed-units') return [];
  if (comparison.kind === 'unlisted-fixtures') return comparison.fixtureIds;
  return [...new Set(comparison.problems.flatMap(({ fixtureId }) => fixtureId ?? []))];
}

function describeProblem(comparison: Uncalculated): string {
  const name = DEMAND_METHOD_NAMES[comparison.method];
  const value = comparison.method === 'iapmo' ? 'flow' : 'fixture units';
  if (comparison.kind === 'typed-units')
    return `The load that you typed belongs to another method. Switch to enter its ${value} under ${name}.`;
  const fixtureNames = listUnlistedIds(comparison)
    .flatMap((id) => findFixture(id) ?? [])
    .map((fixture) => `“${formatFixtureName(fixture)}”`);
  return fixtureNames.length > 0
    ? `${name} has no value here for ${joinNames(fixtureNames)}. Switch to enter the ${value}.`
    : `This system cannot be calculated under ${name} as it is. Switch to see what to enter.`;
}

function createColumn(comparison: DemandComparison, currentMethod: DemandMethod): CodeColumn {
  const { method } = comparison;
  const heading = {
    demandMethod: method,
    title: DEMAND_METHOD_NAMES[method],
    isCurrent: method === currentMethod,
  };
  if (comparison.kind !== 'calculated')
    return {
      ...heading,
      primaryRow: null,
      status: null,
      rows: [],
      problem: describeProblem(comparison),
    };
  return {
    ...heading,
    primaryRow: createRow('Peak demand', 'demand', comparison.flowGpm),
    status: describeStatus(comparison.result.status),
    rows: [
      // A text value under IAPMO keeps the rows of the columns aligned.
      createOptionalRow('Fixture units', 'fixtureUnits', comparison.fixtureUnits) ?? {
        label: 'Fixture units',
        value: 'Not used',
      },
      createPrimaryRow(indexSystem(comparison.result)),
    ],
    problem: null,
  };
}

function describeProposedSize(pipe: IndexedPipe, { sizeIds }: Calculated): Phrase | null {
  if (!sizeIds) return null;
  return describeSize({ ...getSolvedSize(pipe), sizeId: sizeIds[pipe.input.id] ?? null });
}

export function buildCodeComparison(
  { result }: ReportSource,
  comparisons: readonly DemandComparison[],
): CodeComparisonReport {
  const calculated = comparisons.filter((comparison) => comparison.kind === 'calculated');
  const unsizedNames = calculated
    .filter(({ sizeIds }) => sizeIds === null)
    .map(({ method }) => DEMAND_METHOD_NAMES[method]);
  return {
    columns: comparisons.map((comparison) => createColumn(comparison, result.input.demandMethod)),
    sizeTable: createTable<IndexedPipe & { id: string }>(
      'Sizes under each method',
      [
        defineTextColumn('pipe', 'Pipe', (pipe) => pipe.fullName),
        ...calculated.map((comparison) =>
          defineTextColumn<IndexedPipe>(
            comparison.method,
            DEMAND_METHOD_NAMES[comparison.method],
            (pipe) => describeProposedSize(pipe, comparison),
          ),
        ),
      ],
      [...indexSystem(result).pipes].map(([id, pipe]) => ({ ...pipe, id })),
      listPresent([
        'These are the sizes that “Size this system” gives. Switching methods keeps your own.',
        unsizedNames.length > 0 && `No sizes pass under ${joinNames(unsizedNames)}.`,
      ]),
    ),
  };
}
