import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { isBlank } from '../../lib/form/quantity';
import type { Unit } from '../../lib/units/units';
import { useFormErrors, useGetErrorMessage } from '../../providers/FormErrorsProvider';
import { QuantityField, type QuantityFieldProps } from '../ui/QuantityField';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { CountStepper, type CountStepperProps } from './CountStepper';

// Fields bound to the calculator form's errors. `path` is the field's path in the form.

interface FieldBinding {
  ref: RefObject<TextInput | null>;
  error: string | undefined;
  onBlur: () => void;
}

/** Focus delay for a field on a newly pushed screen: iOS ignores focus during the transition. */
const TRANSITION_MS = 350;

function useFieldBinding(path: string, text: string): FieldBinding {
  const { showErrors, focusPath, setFocusPath } = useFormErrors();
  const ref = useRef<TextInput>(null);
  const shouldFocus = focusPath === path;
  const [focusDelayMs] = useState(shouldFocus ? TRANSITION_MS : 0);

  // Focusing also scrolls the field and its error clear of the keyboard.
  useEffect(() => {
    if (!shouldFocus) return undefined;
    const timer = setTimeout(() => {
      ref.current?.focus();
      setFocusPath(null);
    }, focusDelayMs);
    return () => clearTimeout(timer);
  }, [shouldFocus, focusDelayMs, setFocusPath]);

  return {
    ref,
    error: useGetErrorMessage()(path),
    onBlur() {
      if (!isBlank({ text })) showErrors((errorPath) => errorPath === path);
    },
  };
}

export function FormQuantityField<FieldUnit extends Unit>({
  path,
  error,
  ...props
}: QuantityFieldProps<FieldUnit> & { path: string }): ReactElement {
  const binding = useFieldBinding(path, props.value.text);
  return <QuantityField key={path} {...props} {...binding} error={binding.error ?? error} />;
}

export function FormTextField({
  path,
  ...props
}: TextFieldProps & { path: string; value: string }): ReactElement {
  return <TextField {...props} {...useFieldBinding(path, props.value)} />;
}

export function FormCountStepper({
  path,
  ...props
}: CountStepperProps & { path: string }): ReactElement {
  return <CountStepper {...props} {...useFieldBinding(path, props.text)} />;
}
