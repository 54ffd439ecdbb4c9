import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type RefObject } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { getFieldKey } from '../../lib/calculation/fields';
import { useDocumentForm } from '../../providers/DocumentFormProvider';
import { useDocumentActions } from '../../providers/DocumentProvider';

interface FieldBinding {
  ref: RefObject<TextInput | null>;
  error: string | undefined;
  onFocus: () => void;
  /** Validates the field. An empty one is validated only on submit. */
  validateText: (text: string) => void;
}

/** Connects an input to the form's errors and focus requests. */
export function useFieldBinding(ownerId: string, name: string): FieldBinding {
  const key = getFieldKey(ownerId, name);
  const navigation = useContext(NavigationContext);
  const { finishTyping } = useDocumentActions();
  const { control, focusRequest } = useDocumentForm();
  const { field, fieldState } = useController({ control, name: key });
  const request = useStore(focusRequest, (current) => (current?.key === key ? current : null));
  const ref = useRef<TextInput>(null);

  // Focusing also scrolls the field and its error clear of the keyboard.
  useEffect(() => {
    if (!request) return undefined;
    const timer = setTimeout(() => {
      // The same field can be mounted on a covered screen too.
      if (navigation?.isFocused() === false) return;
      ref.current?.focus();
      focusRequest.setState(null, true);
    }, request.delayMs);
    return () => clearTimeout(timer);
  }, [request, navigation, focusRequest]);

  return {
    ref,
    error: fieldState.error?.message,
    onFocus: finishTyping,
    validateText(text) {
      if (text.trim() !== '') field.onBlur();
    },
  };
}
