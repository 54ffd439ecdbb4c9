import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useForm, type Control, type FieldErrors, type Resolver } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FieldError } from '../lib/calculation/fieldReader';
import { getFieldKey } from '../lib/calculation/fields';
import { useDocumentActions } from './DocumentProvider';
import { createRequiredContext } from './requiredContext';

/** Text by field key. The document holds the values, and the form decides when errors show. */
export type FormValues = Record<string, string>;

interface DocumentForm {
  control: Control<FormValues>;
  /** The key of the field that takes focus as soon as it is on the focused screen. */
  focusRequest: StoreApi<string | null>;
  focusField(ownerId: string, name: string): void;
  /** Shows the errors that `isIncluded` accepts, and returns them in outline order. */
  submit(isIncluded?: (error: FieldError) => boolean): Promise<FieldError[]>;
}

const [DocumentFormContext, useDocumentForm] =
  createRequiredContext<DocumentForm>('DocumentFormProvider');
export { useDocumentForm };

function getErrorKey({ ownerId, name }: FieldError): string {
  return getFieldKey(ownerId, name);
}

function createFormErrors(errors: readonly FieldError[]): FieldErrors<FormValues> {
  return Object.fromEntries(
    errors.map((error) => [getErrorKey(error), { type: 'validate', message: error.message }]),
  );
}

/** An error shows when its field is left or submitted, and then follows every edit. */
export function DocumentFormProvider({ children }: PropsWithChildren): ReactElement {
  const { getState, subscribe, finishTyping } = useDocumentActions();
  const [focusRequest] = useState(() => createStore<string | null>(() => null));
  const resolver: Resolver<FormValues> = () => ({
    values: {},
    errors: createFormErrors(getState().evaluation.errors),
  });
  const form = useForm<FormValues>({ mode: 'onBlur', resolver });
  const { control, trigger, getFieldState } = form;

  // An edit of one field can change the error of another, and so can Undo.
  useEffect(
    () =>
      subscribe(({ evaluation }, previous) => {
        if (evaluation === previous.evaluation) return;
        const shownKeys = previous.evaluation.errors
          .map(getErrorKey)
          .filter((key) => getFieldState(key).invalid);
        if (shownKeys.length > 0) void trigger(shownKeys);
      }),
    [subscribe, trigger, getFieldState],
  );

  const value = useMemo<DocumentForm>(
    () => ({
      control,
      focusRequest,
      focusField: (ownerId, name) => focusRequest.setState(getFieldKey(ownerId, name), true),
      async submit(isIncluded = () => true) {
        finishTyping();
        const errors = getState().evaluation.errors.filter(isIncluded);
        if (errors.length > 0) await trigger(errors.map(getErrorKey));
        return errors;
      },
    }),
    [control, focusRequest, trigger, getState, finishTyping],
  );

  return <DocumentFormContext value={value}>{children}</DocumentFormContext>;
}
