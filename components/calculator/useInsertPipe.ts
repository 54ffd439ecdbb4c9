import type { CalculatorFormValues } from '../../lib/form/formValues';
import { MAX_SEGMENT_COUNT } from '../../lib/form/limits';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useShowToast } from '../../providers/ToastProvider';

type InsertPipe = (insert: (values: CalculatorFormValues) => CalculatorFormValues) => boolean;

/** Applies an edit that inserts a pipe. At `MAX_SEGMENT_COUNT` it shows the limit and returns false. */
export function useInsertPipe(): InsertPipe {
  const { form, editForm } = useCalculatorForm();
  const showToast = useShowToast();
  return (insert) => {
    if (form.getValues('segments').length >= MAX_SEGMENT_COUNT) {
      showToast(`A run can have at most ${MAX_SEGMENT_COUNT} pipes`);
      return false;
    }
    editForm(insert);
    return true;
  };
}
