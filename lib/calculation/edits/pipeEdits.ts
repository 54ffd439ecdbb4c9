import type { MaterialId } from '../../catalog/materials';
import { formatPipeTypeName } from '../../catalog/pipeNames';
import { findEquivalentSize, findPipeSize, listPipeSizes } from '../../catalog/pipeSizes';
import { PIPE_TYPES } from '../../catalog/pipeTypes';
import { parseTradeSize } from '../../catalog/tradeSizes';
import type { UnitSystem } from '../../units/units';
import { getDefaultMaterial } from '../createDocument';
import { AUTO_SIZE_ID, type PipeDocument, type SystemDocument } from '../document';
import { findPipe } from '../tree';
import { clearFields, finishField } from './fieldEdits';
import { updatePipe } from './update';

function findUnavailableSizeLabel({
  sizeId,
  pipeTypeId,
  fields,
}: PipeDocument): string | undefined {
  if (sizeId === undefined) {
    const typed = fields.diameter && parseTradeSize(fields.diameter.text, pipeTypeId);
    return typed && !typed.size ? typed.label : undefined;
  }
  if (sizeId === AUTO_SIZE_ID || findPipeSize(pipeTypeId, sizeId)) return undefined;
  const sizes = [...PIPE_TYPES.flatMap((type) => type.sizes), ...listPipeSizes(null)];
  return sizes.find((size) => size.id === sizeId)?.label ?? sizeId;
}

/** Says so when the selected or typed trade size is not made in the pipe's type. */
export function findMissingSizeMessage(pipe: PipeDocument): string | undefined {
  const label = findUnavailableSizeLabel(pipe);
  return label && `${label} is not made in ${formatPipeTypeName(pipe)}. Pick another size.`;
}

/** Keeps the trade size, or takes its equivalent between inch and metric types. */
export function selectPipeType(
  document: SystemDocument,
  pipeId: string,
  pipeTypeId: string | null,
): SystemDocument {
  const finished = finishField(document, pipeId, 'diameter');
  const pipe = findPipe(finished, pipeId);
  if (!pipe || pipe.pipeTypeId === pipeTypeId) return document;
  const size = findEquivalentSize(pipe.pipeTypeId, pipe.sizeId ?? null, pipeTypeId);
  // A printed rating belongs to the old type.
  return updatePipe(clearFields(finished, pipeId, ['rating']), pipeId, {
    pipeTypeId,
    sizeId: size?.id ?? pipe.sizeId,
  });
}

/** Replaces a typed diameter. `pipeTypeId` changes the pipe's type too. */
export function selectSize(
  document: SystemDocument,
  pipeId: string,
  sizeId: string,
  pipeTypeId?: string,
): SystemDocument {
  const typed = pipeTypeId ? selectPipeType(document, pipeId, pipeTypeId) : document;
  return updatePipe(clearFields(typed, pipeId, ['diameter']), pipeId, {
    sizeId,
    ...(sizeId === AUTO_SIZE_ID && { isSizeLocked: false }),
  });
}

/** Overrides describe the old material's wall, so they do not carry over to a new one. */
export function selectMaterial(
  document: SystemDocument,
  pipeId: string,
  materialId: MaterialId,
  unitSystem: UnitSystem,
): SystemDocument {
  if (findPipe(document, pipeId)?.materialId === materialId) return document;
  const { pipeTypeId, jointTypeId } = getDefaultMaterial(materialId, unitSystem);
  const cleared = clearFields(document, pipeId, ['cValue', 'roughness', 'rating']);
  return updatePipe(selectPipeType(cleared, pipeId, pipeTypeId), pipeId, {
    materialId,
    jointTypeId,
  });
}
