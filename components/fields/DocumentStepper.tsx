import type { ReactElement } from 'react';

import type { FieldReference } from '../../lib/calculation/documentStore';
import { getFieldDefinition } from '../../lib/calculation/fields';
import { getFieldQuantity, readField } from '../../lib/calculation/fieldValues';
import { findOwner } from '../../lib/calculation/tree';
import { useDocument, useDocumentActions } from '../../providers/DocumentProvider';
import { StepperRow } from '../ui/StepperRow';
import { useFieldBinding } from './useFieldBinding';

interface Props extends FieldReference {
  label: string;
  caption?: string;
}

/** A count in the document, which can be stepped or typed. Empty stands for its minimum. */
export function DocumentStepper({ label, caption, ...field }: Props): ReactElement {
  const { ownerId, name } = field;
  const { typeField, leaveField } = useDocumentActions();
  const { range } = getFieldDefinition(name);
  const text = useDocument((document) => getFieldQuantity(document, ownerId, name).text);
  const count = useDocument((document) => {
    const owner = findOwner(document, ownerId);
    return (owner && readField(document, owner, name)) ?? range.min;
  });
  const { ref, error, validateText } = useFieldBinding(ownerId, name);

  return (
    <StepperRow
      ref={ref}
      label={label}
      caption={caption}
      text={text}
      count={count}
      minCount={range.min}
      maxCount={range.max}
      error={error}
      onChangeText={(nextText) => typeField(field, nextText, label)}
      onBlur={() => {
        leaveField(field);
        validateText(text);
      }}
    />
  );
}
