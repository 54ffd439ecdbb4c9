import type { OutletDocument, SystemDocument } from '../document';
import { findOutlet, listHotPipeIds } from '../tree';
import { updateOutlet } from './update';

export type OutletSide = 'cold' | 'hot';

/** The pipe of each side. An outlet on one pipe has null for the other side. */
export function getOutletLinks(
  document: SystemDocument,
  { pipeId, hotPipeId }: Pick<OutletDocument, 'pipeId' | 'hotPipeId'>,
): Record<OutletSide, string | null> {
  if (hotPipeId !== undefined) return { cold: pipeId, hot: hotPipeId };
  return listHotPipeIds(document).has(pipeId)
    ? { cold: null, hot: pipeId }
    : { cold: pipeId, hot: null };
}

/** Connects one side to `pipeId`, or disconnects it with null. The last side stays connected. */
export function linkOutlet(
  document: SystemDocument,
  outletId: string,
  side: OutletSide,
  pipeId: string | null,
): SystemDocument {
  const outlet = findOutlet(document, outletId);
  if (!outlet) return document;
  const links = getOutletLinks(document, outlet);
  const cold = side === 'cold' ? pipeId : links.cold;
  const hot = side === 'hot' ? pipeId : links.hot;
  if (links[side] === pipeId || cold === hot) return document;
  if (cold !== null)
    return updateOutlet(document, outletId, {
      pipeId: cold,
      hotPipeId: hot ?? undefined,
      supplyKind: undefined,
    });
  return hot === null
    ? document
    : updateOutlet(document, outletId, { pipeId: hot, hotPipeId: undefined, supplyKind: 'hot' });
}
