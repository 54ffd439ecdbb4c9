import { SUPPLY_KINDS, type SupplyKind } from '../../catalog/fixtures';
import type { PipeLoad } from '../../demand/types';
import type { OutletInput } from '../input';
import { getPipeNode } from './connections';
import type { Network, PipeNode } from './nodes';

/** A dwelling may be marked on its cold and on its hot branch, so the two are counted apart. */
export interface LoadTotal extends PipeLoad {
  coldDwellingCount: number;
  hotDwellingCount: number;
}

export function createEmptyLoad(): LoadTotal {
  return {
    fixtureCounts: { total: {}, cold: {}, hot: {} },
    typedFixtureUnits: 0,
    hasTypedFlushometers: false,
    dwellingCount: 0,
    coldDwellingCount: 0,
    hotDwellingCount: 0,
  };
}

function hasFixtureLoad({ fixtureCounts, typedFixtureUnits }: OutletInput): boolean {
  return typedFixtureUnits > 0 || Object.keys(fixtureCounts).length > 0;
}

function addCounts(
  target: Record<string, number>,
  counts: Record<string, number>,
  multiplier: number,
): void {
  for (const fixtureId in counts) {
    target[fixtureId] = (target[fixtureId] ?? 0) + (counts[fixtureId] ?? 0) * multiplier;
  }
}

/** Typed fixture units count in full on each side, since their split is unknown. */
export function addOutletLoad(
  load: PipeLoad,
  outlet: OutletInput,
  side: SupplyKind,
  multiplier: number,
): void {
  addCounts(load.fixtureCounts[side], outlet.fixtureCounts, multiplier);
  load.typedFixtureUnits += outlet.typedFixtureUnits * multiplier;
  load.hasTypedFlushometers ||=
    outlet.hasTypedFlushometers && outlet.typedFixtureUnits > 0 && side !== 'hot';
}

function addChildLoad(load: LoadTotal, child: LoadTotal, repeatCount: number): void {
  for (const side of SUPPLY_KINDS) {
    addCounts(load.fixtureCounts[side], child.fixtureCounts[side], repeatCount);
  }
  load.typedFixtureUnits += child.typedFixtureUnits * repeatCount;
  load.hasTypedFlushometers ||= child.hasTypedFlushometers;
  load.coldDwellingCount += child.coldDwellingCount * repeatCount;
  load.hotDwellingCount += child.hotDwellingCount * repeatCount;
}

/** The nearest pipe that feeds both. Null where a typed flow replaces either load before it. */
function findCommonPipe(coldPipe: PipeNode, hotPipe: PipeNode): PipeNode | null {
  let earlier: PipeNode = coldPipe;
  let later: PipeNode = hotPipe;
  while (earlier !== later) {
    if (earlier.index > later.index) [earlier, later] = [later, earlier];
    if (later.input.flowGpm !== null || !later.parentPipe) return null;
    later = later.parentPipe;
  }
  return earlier;
}

function countDwellings(load: LoadTotal, pipe: PipeNode): void {
  if (pipe.input.isDwelling) {
    load.coldDwellingCount = pipe.isHot ? 0 : 1;
    load.hotDwellingCount = pipe.isHot ? 1 : 0;
  }
  load.dwellingCount = Math.max(load.coldDwellingCount, load.hotDwellingCount);
}

/** Whether `parentPipe`, if it has no outlet, serves exactly the load of `pipe`. */
function isLoadUnchanged(pipe: PipeNode, parentPipe: PipeNode): boolean {
  return (
    parentPipe.childPipes.length === 1 &&
    pipe.input.repeatCount === 1 &&
    !parentPipe.input.isDwelling
  );
}

/**
 * The fixtures that each pipe serves, by `PipeNode.index`. Undefined for a pipe with none. Pipes in
 * series that serve the same fixtures share one object.
 */
export function sumPipeLoads(network: Network): (LoadTotal | undefined)[] {
  const loads = new Array<LoadTotal | undefined>(network.pipes.length).fill(undefined);
  const getLoad = (pipe: PipeNode): LoadTotal => (loads[pipe.index] ??= createEmptyLoad());

  for (const outlet of network.input.outlets) {
    if (outlet.isReference || !hasFixtureLoad(outlet)) continue;
    const pipe = getPipeNode(network, outlet.pipeId);
    if (outlet.hotPipeId === null) {
      addOutletLoad(getLoad(pipe), outlet, outlet.supplyKind, 1);
      continue;
    }
    const hotPipe = getPipeNode(network, outlet.hotPipeId);
    addOutletLoad(getLoad(pipe), outlet, 'cold', 1);
    addOutletLoad(getLoad(hotPipe), outlet, 'hot', 1);

    // From the common pipe upstream, the total column replaces the two sides.
    const commonPipe = findCommonPipe(pipe, hotPipe);
    if (!commonPipe) continue;
    const count = pipe.count / commonPipe.count;
    addOutletLoad(getLoad(commonPipe), outlet, 'cold', -count);
    addOutletLoad(getLoad(commonPipe), outlet, 'hot', -count);
    addOutletLoad(getLoad(commonPipe), outlet, 'total', count);
  }

  for (const pipe of [...network.pipes].reverse()) {
    const load = loads[pipe.index];
    if (!load) continue;
    countDwellings(load, pipe);
    const { parentPipe, input } = pipe;
    if (!parentPipe || input.flowGpm !== null) continue;
    if (!loads[parentPipe.index] && isLoadUnchanged(pipe, parentPipe)) {
      loads[parentPipe.index] = load;
    } else {
      addChildLoad(getLoad(parentPipe), load, input.repeatCount);
    }
  }
  return loads;
}
