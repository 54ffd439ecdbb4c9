import type { SystemDocument } from '../../lib/calculation/document';
import { listUnmeasuredPipes } from '../../lib/calculation/templates/missingLengths';
import { listHotPipeIds } from '../../lib/calculation/tree';
import { findRiseHelp, getRiseLabel } from '../calculator/pipe/wellWords';
import { findPipeName } from '../calculator/pipeNames';
import type { LengthRowData } from './LengthRow';

/** A row for each pipe that lacks a length or a required rise, in outline order. */
export function listLengthRows(document: SystemDocument): LengthRowData[] {
  const hotPipeIds = listHotPipeIds(document);
  return listUnmeasuredPipes(document).map((pipe) => ({
    pipeId: pipe.id,
    name: findPipeName(document, pipe.id),
    feedName: findPipeName(document, pipe.parentId),
    isHot: hotPipeIds.has(pipe.id),
    isRiseRequired: pipe.isRiseRequired === true,
    riseLabel: getRiseLabel(document, pipe),
    riseHelperText: findRiseHelp(document, pipe),
  }));
}
