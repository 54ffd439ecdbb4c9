import { useDocumentState } from '../../providers/DocumentProvider';
import { locateField, type FieldLocation } from './fieldLocation';

/**
 * Whether a screen that `isIncluded` accepts holds an error. Only errors of `pipeId` and of the
 * system's settings are located, so the cost does not grow with the other pipes' errors.
 */
export function useHasError(
  pipeId: string,
  isIncluded: (location: FieldLocation) => boolean,
): boolean {
  return useDocumentState(({ evaluation: { document, errors } }) =>
    errors.some(
      (error) =>
        (error.pipeId === pipeId || error.pipeId === null) &&
        isIncluded(locateField(document, error)),
    ),
  );
}
