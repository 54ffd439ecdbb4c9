import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import type { CalculatorFormValues, SegmentFormValues } from '../lib/form/formValues';
import { getDecimalSeparator } from '../lib/form/locale';
import { createLatestValueWriter } from '../lib/storage/latestValueWriter';
import { DRAFT } from '../lib/storage/storedValues';
import type { DecimalSeparator } from '../lib/units/parseNumber';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';
import { useShowToast } from './ToastProvider';
import { useAppStateChange } from './useAppStateChange';

type Edit<Value> = (value: Value) => Value;

interface CalculatorForm {
  form: UseFormReturn<CalculatorFormValues>;
  decimalSeparator: DecimalSeparator;
  /** Edits the pipe at `index`, by default the selected one, if it still exists. */
  editSegment: (edit: Edit<SegmentFormValues>, index?: number) => void;
  /** Edits the form as a whole and drops its errors, whose paths may no longer apply. */
  editForm: (edit: Edit<CalculatorFormValues>) => void;
  /** As `editForm`, with a toast whose Undo brings back the previous form. */
  editFormWithUndo: (message: string, edit: Edit<CalculatorFormValues>) => void;
}

const [CalculatorFormContext, useCalculatorForm] =
  createRequiredContext<CalculatorForm>('CalculatorFormProvider');
export { useCalculatorForm };

/** Renders again only when the selected value changes. `select` must depend on the form alone. */
export function useFormSelector<Selected>(
  select: (values: CalculatorFormValues) => Selected,
): Selected {
  return useWatch({ control: useCalculatorForm().form.control, compute: select });
}

function selectSegment({ segments, selectedIndex }: CalculatorFormValues): {
  segment: SegmentFormValues;
  path: string;
} {
  const segment = segments[selectedIndex];
  if (!segment)
    throw new RangeError(`selectedIndex ${selectedIndex} is outside ${segments.length} segments`);
  return { segment, path: `segments.${selectedIndex}` };
}

/** The pipe being edited, and its path in the form. */
export function useSelectedSegment(): ReturnType<typeof selectSegment> {
  return useFormSelector(selectSegment);
}

/** Holds the form for every screen that edits it, and stores each change as the draft. */
export function CalculatorFormProvider({
  initialDraft,
  children,
}: PropsWithChildren<{ initialDraft: CalculatorFormValues }>): ReactElement {
  const { keyValueStore } = useServices();
  const showToast = useShowToast();
  const form = useForm({ defaultValues: initialDraft });
  const [decimalSeparator] = useState(getDecimalSeparator);
  const [draftWriter] = useState(() =>
    createLatestValueWriter(keyValueStore, DRAFT, () =>
      showToast('Could not keep your entries for next time'),
    ),
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => draftWriter.write(values),
      }),
    [form, draftWriter],
  );
  useAppStateChange(draftWriter.retry);

  const value = useMemo<CalculatorForm>(() => {
    const editForm: CalculatorForm['editForm'] = (edit) => form.reset(edit(form.getValues()));
    return {
      form,
      decimalSeparator,
      editForm,
      editSegment(edit, index = form.getValues('selectedIndex')) {
        const segment = form.getValues('segments')[index];
        if (segment) form.setValue(`segments.${index}`, edit(segment));
      },
      editFormWithUndo(message, edit) {
        const previousValues = form.getValues();
        editForm(edit);
        showToast(message, () => form.reset(previousValues));
      },
    };
  }, [form, decimalSeparator, showToast]);

  return <CalculatorFormContext value={value}>{children}</CalculatorFormContext>;
}
