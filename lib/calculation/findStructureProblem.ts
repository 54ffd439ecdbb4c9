import { FITTINGS } from '../catalog/fittings';
import { findFixture } from '../catalog/fixtures';
import { MATERIALS } from '../catalog/materials';
import { findPipeType } from '../catalog/pipeSizes';
import { MAX_CURVE_POINT_COUNT } from '../hydraulics/pumpCurve';
import { SYSTEM_ID, type PipeDocument, type SystemDocument } from './document';
import { countCurveRows } from './edits/deviceEdits';
import { listFieldKeys } from './fields';
import { findCountError } from './limits';
import { listPipesInOrder } from './tree';

function hasCatalogIds({ materialId, pipeTypeId, fields }: PipeDocument): boolean {
  const hasOwnType =
    pipeTypeId === null
      ? MATERIALS[materialId].defaultPipeTypeId === null
      : findPipeType(pipeTypeId)?.materialId === materialId;
  return hasOwnType && listFieldKeys(fields, 'fitting').every((id) => id in FITTINGS);
}

/** Checks the references within a document that has the right shape. */
export function findStructureProblem(
  document: SystemDocument,
): 'part-count' | 'duplicate-id' | 'unreachable-pipe' | 'unknown-pipe' | 'unknown-key' | null {
  const { pipes, devices, outlets } = document;
  if (pipes.length === 0 || findCountError(document)) return 'part-count';

  const ids = [SYSTEM_ID, ...[...pipes, ...devices, ...outlets].map(({ id }) => id)];
  if (new Set(ids).size !== ids.length) return 'duplicate-id';

  // A pipe in a cycle, or with an unknown parent, is not reached from the source.
  if (listPipesInOrder(document).length !== pipes.length) return 'unreachable-pipe';

  const pipeIds = new Set(pipes.map(({ id }) => id));
  const referencedIds = [
    ...devices.map(({ pipeId }) => pipeId),
    ...outlets.flatMap(({ pipeId, hotPipeId = pipeId }) => [pipeId, hotPipeId]),
  ];
  if (!referencedIds.every((id) => pipeIds.has(id))) return 'unknown-pipe';

  const hasKnownKeys =
    pipes.every(hasCatalogIds) &&
    devices.every((device) => countCurveRows(device) <= MAX_CURVE_POINT_COUNT) &&
    outlets.every(({ fields }) => listFieldKeys(fields, 'fixture').every(findFixture));
  return hasKnownKeys ? null : 'unknown-key';
}
