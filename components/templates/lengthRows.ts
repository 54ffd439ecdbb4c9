import type { PipeDocument, SystemDocument } from '../../lib/calculation/document';
import { listUnmeasuredPipes } from '../../lib/calculation/templates/missingLengths';
import { listHotPipeIds, listPipeDevices } from '../../lib/calculation/tree';
import { findPipeName } from '../calculator/pipeNames';
import type { LengthRowData } from './LengthRow';

function describeRise(
  document: SystemDocument,
  pipe: PipeDocument,
): Pick<LengthRowData, 'riseLabel' | 'riseHelperText'> {
  const startsAtWater = document.system.sourceKind === 'open' && pipe.parentId === null;
  if (pipe.isDrop) {
    const riseHelperText = startsAtWater
      ? 'Measure the drop from the lowest water level.'
      : undefined;
    return { riseLabel: 'Drop', riseHelperText };
  }
  return startsAtWater && listPipeDevices(document, pipe.id).some(({ kind }) => kind === 'pump')
    ? {
        riseLabel: 'Pumping water level',
        riseHelperText:
          'The level is the depth of the water below the well head while the pump runs.',
      }
    : { riseLabel: 'Rise', riseHelperText: undefined };
}

/** A row for each pipe that lacks a length or a required rise, in outline order. */
export function listLengthRows(document: SystemDocument): LengthRowData[] {
  const hotPipeIds = listHotPipeIds(document);
  return listUnmeasuredPipes(document).map((pipe) => ({
    pipeId: pipe.id,
    name: findPipeName(document, pipe.id),
    feedName: findPipeName(document, pipe.parentId),
    isHot: hotPipeIds.has(pipe.id),
    isRiseRequired: pipe.isRiseRequired === true,
    ...describeRise(document, pipe),
  }));
}
