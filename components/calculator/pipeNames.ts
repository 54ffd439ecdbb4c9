import type { SystemDocument } from '../../lib/calculation/document';
import { findPipe, listPipesInOrder } from '../../lib/calculation/tree';
import { getPipeName, getSourceName, readName } from '../../lib/report/names';

/** The name of a pipe as the outline shows it, or of the source where `pipeId` is null. */
export function findPipeName(document: SystemDocument, pipeId: string | null): string {
  const pipe = findPipe(document, pipeId);
  if (!pipe) return getSourceName(document.system.sourceKind);
  return readName(pipe.name) ?? getPipeName(null, listPipesInOrder(document).indexOf(pipe));
}
