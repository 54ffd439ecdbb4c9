import type { PipeDocument, SystemDocument } from '../document';
import { updatePipe } from '../edits/update';
import { hasText } from '../fieldValues';
import { listHotPipeIds, listPipesInOrder } from '../tree';

export interface LengthField {
  ownerId: string;
  name: 'length' | 'rise';
}

/** The length, and the rise where an empty one is not read as level. */
export function listLengthFields({ id, isRiseRequired }: PipeDocument): LengthField[] {
  const names = isRiseRequired ? (['length', 'rise'] as const) : (['length'] as const);
  return names.map((name) => ({ ownerId: id, name }));
}

/** In outline order. */
export function listUnmeasuredPipes(document: SystemDocument): PipeDocument[] {
  return listPipesInOrder(document).filter((pipe) =>
    listLengthFields(pipe).some(({ name }) => !hasText(pipe, name)),
  );
}

/** Gives each hot pipe without a length the length and rise of the one cold pipe of the same name. */
export function copyColdLengths(document: SystemDocument): SystemDocument {
  const hotPipeIds = listHotPipeIds(document);
  const coldPipes = document.pipes.filter((pipe) => !hotPipeIds.has(pipe.id));
  return document.pipes
    .filter((pipe) => hotPipeIds.has(pipe.id) && pipe.name && !hasText(pipe, 'length'))
    .reduce((edited, hot) => {
      const [cold, secondMatch] = coldPipes.filter(({ name }) => name === hot.name);
      if (!cold?.fields.length || secondMatch) return edited;
      const { length, rise } = cold.fields;
      const isRiseCopied = rise && !hasText(hot, 'rise');
      return updatePipe(edited, hot.id, {
        fields: { ...hot.fields, length, ...(isRiseCopied && { rise }) },
        ...(isRiseCopied && { isDrop: cold.isDrop }),
      });
    }, document);
}
