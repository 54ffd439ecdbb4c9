import * as fc from 'fast-check';

import type { DemandMethod } from '../../lib/demand/types';
import type { OutletInput, PipeInput, SystemInput } from '../../lib/hydraulics/input';
import { createLoss, createOutlet, createPipe, createSystem } from './systemBuilders';

const FIXTURE_GROUPS: Record<string, number>[] = [
  { 'lavatory-private': 1, 'water-closet-flush-tank-private': 1 },
  { 'lavatory-private': 1, 'water-closet-flush-tank-private': 1, 'bathtub-private': 1 },
  { 'lavatory-private': 2, 'shower-head-private': 1 },
  { 'kitchen-sink-private': 1, 'dishwasher-private': 1 },
  { 'washing-machine-8-lb-private': 1 },
];
const MAX_DEPTH = 14;
const DWELLING_DEPTH = 3;

const pipeDraw = fc.record({
  levelsUp: fc.constantFrom(0, 0, 0, 0, 1, 1, 1, 2, 3),
  lengthFt: fc.integer({ min: 6, max: 60 }),
  riseFt: fc.constantFrom(0, 0, 0, 1, 3),
  fixtureCounts: fc.constantFrom(...FIXTURE_GROUPS),
});

/**
 * A branching Type L building of `pipeCount` pipes on Auto size, with fixtures at every leaf and a
 * meter on a 48 to 75 psi main. Auto sizes leave far outlets short, so that pressure governs sizing.
 */
export function generateBuilding(
  seed: number,
  pipeCount: number,
  demandMethod: DemandMethod = 'ipc',
): SystemInput {
  const draws = fc.sample(fc.noBias(pipeDraw), { seed, numRuns: pipeCount });
  const path: string[] = [];
  const pipes = draws.map(({ levelsUp, lengthFt, riseFt }, index): PipeInput => {
    const depth = path.length >= MAX_DEPTH ? 1 + levelsUp : path.length - levelsUp;
    path.length = Math.max(Math.min(path.length, 1), depth);
    const pipe = createPipe({
      id: `p${index}`,
      parentId: path.at(-1) ?? null,
      flowGpm: null,
      sizeId: null,
      lengthFt,
      riseFt,
      isService: index === 0,
      isDwelling: path.length === DWELLING_DEPTH,
    });
    path.push(pipe.id);
    return pipe;
  });
  const parentIds = new Set(pipes.map(({ parentId }) => parentId));
  const outlets = pipes.flatMap(({ id }, index): OutletInput[] =>
    parentIds.has(id)
      ? []
      : [createOutlet({ id: `o${index}`, pipeId: id, fixtureCounts: draws[index].fixtureCounts })],
  );
  return createSystem({
    source: { kind: 'main', lowestPsi: 48, highestPsi: 75 },
    demandMethod,
    pipes,
    devices: [createLoss({ id: 'meter', pipeId: 'p0', lossKind: 'meter', lossPsi: 6 })],
    outlets,
  });
}
