import type { SystemDocument } from '../../lib/calculation/document';
import { listUnmeasuredPipes } from '../../lib/calculation/templates/missingLengths';
import { listHotPipeIds, listPipesInOrder } from '../../lib/calculation/tree';
import { getPipeName, getSourceName, readName } from '../../lib/report/names';
import { findRiseHelp, isDropPipe } from '../calculator/pipe/riseLabels';
import type { LengthRowData } from './LengthRow';

/** In outline order: every pipe, or only those that lack a length or a required rise. */
export function listLengthRows(
  document: SystemDocument,
  includesMeasured: boolean,
): LengthRowData[] {
  const pipes = listPipesInOrder(document);
  const hotPipeIds = listHotPipeIds(document);
  const namesById = new Map<string | null, string>(
    pipes.map(({ id, name }, index) => [id, getPipeName(readName(name), index)]),
  );
  const getName = (id: string | null): string =>
    namesById.get(id) ?? getSourceName(document.system.sourceKind);
  return (includesMeasured ? pipes : listUnmeasuredPipes(document)).map((pipe) => ({
    pipeId: pipe.id,
    name: getName(pipe.id),
    feedName: getName(pipe.parentId),
    isHot: hotPipeIds.has(pipe.id),
    isRiseRequired: pipe.isRiseRequired === true,
    isInWell: isDropPipe(document, pipe),
    riseHelperText:
      pipe.isRiseRequired || pipe.parentId === null ? findRiseHelp(document, pipe) : undefined,
  }));
}
