import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useForm, type Control, type FieldErrors, type Resolver } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FieldError } from '../lib/calculation/fieldReader';
import { getFieldKey } from '../lib/calculation/fields';
import { useDocumentActions } from './DocumentProvider';
import { createRequiredContext } from './requiredContext';

/** Text by field key. The document holds the values, and the form decides when errors show. */
type FormValues = Record<string, string>;

interface FocusRequest {
  key: string;
  delayMs: number;
}

interface DocumentForm {
  control: Control<FormValues>;
  /** The field that takes focus once it is mounted on the focused screen. */
  focusRequest: StoreApi<FocusRequest | null>;
  /** Set `isNavigating` when the field's screen is being opened. */
  focusField(ownerId: string, name: string, options?: { isNavigating: boolean }): void;
  /** Shows the errors that `isIncluded` accepts, and returns them in outline order. */
  submit(isIncluded?: (error: FieldError) => boolean): Promise<FieldError[]>;
}

/** iOS ignores `focus()` during a screen transition. */
const TRANSITION_MS = 350;
const FOCUS_TIMEOUT_MS = 3000;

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

/** Clears a request that no field consumes, which would otherwise focus it on a later visit. */
function expireFocusRequests(focusRequest: DocumentForm['focusRequest']): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = focusRequest.subscribe((request) => {
    clearTimeout(timer);
    if (request) timer = setTimeout(() => focusRequest.setState(null, true), FOCUS_TIMEOUT_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** An error shows when its field is left or submitted, and then follows every edit. */
export function DocumentFormProvider({ children }: PropsWithChildren): ReactElement {
  const { getState, subscribe, finishTyping } = useDocumentActions();
  const [focusRequest] = useState(() => createStore<FocusRequest | null>(() => null));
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

  useEffect(() => expireFocusRequests(focusRequest), [focusRequest]);

  const value = useMemo<DocumentForm>(
    () => ({
      control,
      focusRequest,
      focusField(ownerId, name, options) {
        const delayMs = options?.isNavigating ? TRANSITION_MS : 0;
        focusRequest.setState({ key: getFieldKey(ownerId, name), delayMs }, true);
      },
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
