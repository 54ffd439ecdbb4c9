import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { get, useFormState, type FieldErrors, type FieldPath } from 'react-hook-form';

import type { FieldError } from '../lib/form/fieldReader';
import type { CalculatorFormValues } from '../lib/form/formValues';
import { parseCalculatorForm } from '../lib/form/parseCalculatorForm';
import { useCalculatorForm } from './CalculatorFormProvider';
import { createRequiredContext } from './requiredContext';

type FormPath = FieldPath<CalculatorFormValues>;

interface FormErrors {
  /** Shows the errors of the fields that `isIncluded` accepts, and returns them in screen order. */
  showErrors: (isIncluded?: (path: string) => boolean) => FieldError[];
  /** The field that should take focus as soon as it is on screen. */
  focusPath: string | null;
  setFocusPath: (path: string | null) => void;
}

const [FormErrorsContext, useFormErrors] = createRequiredContext<FormErrors>('FormErrorsProvider');
export { useFormErrors };

function getErrorMessage(
  errors: FieldErrors<CalculatorFormValues>,
  path: string,
): string | undefined {
  return get(errors, `${path}.message`) as string | undefined;
}

/** Returns a function that gives the message showing for a field, if any. */
export function useGetErrorMessage(): (path: string) => string | undefined {
  const { errors } = useFormState({ control: useCalculatorForm().form.control });
  return (path) => getErrorMessage(errors, path);
}

/** Returns a function that tells whether any field under a path, such as a pipe, shows an error. */
export function useHasErrorWithin(): (path: string) => boolean {
  const { errors } = useFormState({ control: useCalculatorForm().form.control });
  return (path) => get(errors, path) !== undefined;
}

/**
 * An error appears when its field is left or the form is submitted, never while it is first being
 * typed. Once showing, it is checked again on every change, including changes to other fields.
 */
export function FormErrorsProvider({ children }: PropsWithChildren): ReactElement {
  const { form, decimalSeparator } = useCalculatorForm();
  const [focusPath, setFocusPath] = useState<string | null>(null);

  const { showErrors, recheckShownErrors } = useMemo(() => {
    const shownPaths = new Set<string>();
    const getShownMessage = (path: string): string | undefined =>
      form.getFieldState(path as FormPath).error?.message as string | undefined;

    function listErrors(): FieldError[] {
      const parsed = parseCalculatorForm(form.getValues(), decimalSeparator);
      return 'errors' in parsed ? parsed.errors : [];
    }

    function showError({ path, message }: FieldError): void {
      shownPaths.add(path);
      if (getShownMessage(path) !== message) form.setError(path as FormPath, { message });
    }

    return {
      showErrors(isIncluded: (path: string) => boolean = () => true): FieldError[] {
        const errors = listErrors().filter((error) => isIncluded(error.path));
        errors.forEach(showError);
        return errors;
      },
      recheckShownErrors(): void {
        if (shownPaths.size === 0) return;
        const errorsByPath = new Map(listErrors().map((error) => [error.path, error]));
        for (const path of shownPaths) {
          const error = errorsByPath.get(path);
          if (error && getShownMessage(path)) {
            showError(error);
          } else {
            shownPaths.delete(path);
            form.clearErrors(path as FormPath);
          }
        }
      },
    };
  }, [form, decimalSeparator]);

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: recheckShownErrors }),
    [form, recheckShownErrors],
  );

  const value = useMemo(() => ({ showErrors, focusPath, setFocusPath }), [showErrors, focusPath]);
  return <FormErrorsContext value={value}>{children}</FormErrorsContext>;
}
