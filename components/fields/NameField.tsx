import type { ReactElement } from 'react';

import type { Edit } from '../../lib/calculation/document';
import { updateOwner } from '../../lib/calculation/edits/update';
import { getFieldKey } from '../../lib/calculation/fields';
import { findOwner } from '../../lib/calculation/tree';
import { useDocument, useDocumentActions } from '../../providers/DocumentProvider';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useFieldBinding } from './useFieldBinding';

interface Props extends Pick<TextFieldProps, 'label' | 'placeholder' | 'isInline'> {
  ownerId: string;
  prepare?: Edit;
}

/** The name of a pipe, a device or an outlet. */
export function NameField({ ownerId, prepare, ...props }: Props): ReactElement {
  const { typeText, finishTyping } = useDocumentActions();
  const text = useDocument((document) => {
    const owner = findOwner(document, ownerId);
    return (owner && 'name' in owner && owner.name) || '';
  });
  const { validateText, ...binding } = useFieldBinding(ownerId, 'name');

  return (
    <TextField
      {...props}
      {...binding}
      returnKeyType="done"
      value={text}
      onChangeText={(name) =>
        typeText(getFieldKey(ownerId, 'name'), 'Rename', (document) =>
          updateOwner(prepare?.(document) ?? document, ownerId, { name }),
        )
      }
      onBlur={() => {
        finishTyping();
        validateText(text);
      }}
    />
  );
}
