import type { ReactElement } from 'react';

import { useDocumentState } from '../../providers/DocumentProvider';
import { FieldErrorText } from '../ui/FieldErrorText';
import type { FieldTarget } from './fieldLocation';

/** The error of a choice or a link, which shows at once because nothing is being typed. */
export function ControlError({ ownerId, name }: FieldTarget): ReactElement {
  const message = useDocumentState(
    ({ evaluation }) =>
      evaluation.errors.find((error) => error.ownerId === ownerId && error.name === name)?.message,
  );
  return <FieldErrorText message={message} />;
}
