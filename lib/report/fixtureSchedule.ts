import {
  findFixture,
  formatFixtureName,
  HOSE_BIBB_ID,
  usesSupply,
  type SupplyKind,
} from '../catalog/fixtures';
import { getFixtureUnits, getIapmoFlowGpm, isFixtureListed } from '../demand/fixtureValues';
import type { DemandMethod } from '../demand/types';
import type { OutletInput, SystemInput } from '../hydraulics/input';
import type { Phrase } from '../units/phrase';
import { readName, SUPPLY_KIND_LABELS } from './names';
import type { ReportSource, ReportTable } from './model';
import { createTable, defineNumberColumn, defineTextColumn, listPresent } from './rows';
import { getIndexedPipe, indexSystem, type SystemIndex } from './systemIndex';

/** One line of an outlet's list. `units` and `flowGpm` are those of one fixture. */
export interface FixtureLine {
  key: string;
  name: string;
  count: number | null;
  units: number | null;
  flowGpm: number | null;
}

interface ScheduleItem extends FixtureLine {
  id: string;
  outletName: string;
  sideLabel: string;
  copyCount: number;
}

const HOSE_BIBB_FOOTNOTES: Record<DemandMethod, string> = {
  ipc: 'The IPC table has no row for a hose bibb, so it takes the UPC’s value.',
  upc: 'Each hose bibb after the first that a pipe serves counts as 1 fixture unit, so a pipe’s load can be less than the sum above.',
  iapmo: 'A pipe carries the flow of one hose bibb, however many it serves.',
};

function getSupplyKind({ hotPipeId, supplyKind }: OutletInput): SupplyKind {
  return hotPipeId === null ? supplyKind : 'total';
}

/** The outlet's fixtures, typed fixture units and continuous flow under the selected method. */
export function listFixtureLines(input: SystemInput, outlet: OutletInput): FixtureLine[] {
  const { demandMethod: method, fixtureValues } = input;
  const { typedFixtureUnits, hasTypedFlushometers, continuousFlowGpm } = outlet;
  const supplyKind = getSupplyKind(outlet);
  const fixtureLines = Object.entries(outlet.fixtureCounts).map(([id, count]) => {
    const fixture = findFixture(id);
    if (!fixture || count === 0) return null;
    const hasFlow = method === 'iapmo' && usesSupply(fixture, supplyKind);
    return {
      key: id,
      name: formatFixtureName(fixture) + (isFixtureListed(id, method) ? '' : ' (typed value)'),
      count,
      units: getFixtureUnits(id, { method, fixtureValues })?.[supplyKind] ?? null,
      flowGpm: hasFlow ? getIapmoFlowGpm(id, fixtureValues) : null,
    };
  });
  const blankLine = { count: null, units: null, flowGpm: null };
  return listPresent<FixtureLine>([
    ...fixtureLines,
    typedFixtureUnits > 0 && {
      ...blankLine,
      key: 'typed',
      name: `Typed fixture units${hasTypedFlushometers ? ', with flushometers' : ''}`,
      units: typedFixtureUnits,
    },
    continuousFlowGpm > 0 && {
      ...blankLine,
      key: 'continuous',
      name: 'Continuous flow',
      flowGpm: continuousFlowGpm,
    },
  ]);
}

function getSideLabel(outlet: OutletInput, { key }: FixtureLine): string {
  if (outlet.isReference) return 'Listed only';
  const supplyKind = getSupplyKind(outlet);
  if (supplyKind !== 'total') return SUPPLY_KIND_LABELS[supplyKind];
  const connection = findFixture(key)?.connection;
  if (connection === 'both') return 'Cold and hot';
  return SUPPLY_KIND_LABELS[connection ?? 'total'];
}

function listItems(index: SystemIndex): ScheduleItem[] {
  const copyCounts = new Map(
    index.result.connections.map(({ outletId, count }) => [outletId, count]),
  );
  return index.input.outlets.flatMap((outlet) =>
    listFixtureLines(index.input, outlet).map((line) => ({
      ...line,
      id: `${outlet.id}/${line.key}`,
      outletName: readName(outlet.name) ?? getIndexedPipe(index, outlet.pipeId).name,
      sideLabel: getSideLabel(outlet, line),
      copyCount: copyCounts.get(outlet.id) ?? 1,
    })),
  );
}

function listFootnotes({ input }: SystemIndex, items: readonly ScheduleItem[]): Phrase[] {
  return listPresent([
    items.some(({ key }) => key === HOSE_BIBB_ID) && HOSE_BIBB_FOOTNOTES[input.demandMethod],
    input.outlets.some((outlet) => outlet.isReference) &&
      'Fixtures marked “Listed only” add nothing to the flows.',
  ]);
}

/** One row for each kind of fixture at each outlet. Null where no outlet has a load. */
export function buildFixtureSchedule({ result }: ReportSource): ReportTable | null {
  const index = indexSystem(result);
  const items = listItems(index);
  if (items.length === 0) return null;
  return createTable<ScheduleItem>(
    'Fixture schedule',
    [
      defineTextColumn('outlet', 'Outlet', (item) => item.outletName),
      defineTextColumn('fixture', 'Fixture', (item) => item.name),
      defineTextColumn('side', 'Supply', (item) => item.sideLabel),
      defineNumberColumn('count', 'Count', 'count', (item) => item.count),
      defineNumberColumn('copies', 'Copies', 'count', ({ copyCount }) =>
        copyCount > 1 ? copyCount : null,
      ),
      defineNumberColumn('each', 'Each', 'fixtureUnits', (item) => item.units),
      defineNumberColumn('units', 'In all', 'fixtureUnits', ({ units, count, copyCount }) =>
        units === null ? null : units * (count ?? 1) * copyCount,
      ),
      defineNumberColumn('flow', 'Flow each', 'flow', (item) => item.flowGpm),
    ],
    items,
    listFootnotes(index, items),
  );
}
