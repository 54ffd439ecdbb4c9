import type { PipeDocument, SystemDocument } from '../../../lib/calculation/document';
import { hasOutletLoad } from '../../../lib/calculation/fieldValues';
import { listPipeOutlets } from '../../../lib/calculation/tree';

/** The first of several pipes, rising from a submersible pump to the well head. */
export function isDropPipe(document: SystemDocument, pipe: PipeDocument): boolean {
  return (
    document.system.sourceKind === 'open' &&
    document.pipes.length > 1 &&
    pipe.parentId === null &&
    !pipe.isDrop &&
    document.devices.some(
      ({ kind, pipeId, position }) => kind === 'pump' && pipeId === pipe.id && position === 'inlet',
    )
  );
}

export function getRiseLabel(document: SystemDocument, pipe: PipeDocument): string {
  if (isDropPipe(document, pipe)) return 'Pumping water level';
  return pipe.isDrop ? 'Drop' : 'Rise';
}

/** Where the rise is measured from or to, if that is not an end of the pipe itself. */
export function findRiseHelp(document: SystemDocument, pipe: PipeDocument): string | undefined {
  const { sourceKind } = document.system;
  if (sourceKind === 'loop') return 'In a closed loop the rises cancel out.';
  if (sourceKind === 'open' && pipe.parentId === null) return getSurfaceHelp(document, pipe);
  if (listPipeOutlets(document, pipe.id).some(hasOutletLoad))
    return 'Height is to the highest fixture or shower head.';
  return pipe.parentId === null ? 'Height is from where the pressure was read.' : undefined;
}

function getSurfaceHelp(document: SystemDocument, pipe: PipeDocument): string {
  if (isDropPipe(document, pipe))
    return 'The drop pipe runs from the pump to the well head. The pumping water level is how far below the well head the water stands while the pump runs.';
  return pipe.isDrop
    ? 'The drop is measured from the water’s surface.'
    : 'The rise is measured from the water’s surface: in a well, from the pumping water level.';
}
