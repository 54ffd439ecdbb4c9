import { MAX_SEGMENT_COUNT } from '../../lib/form/limits';
import { addSegment } from '../../lib/form/runEdits';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useShowToast } from '../../providers/ToastProvider';

export function useAddPipe(onAdded: () => void): () => void {
  const { form, editForm } = useCalculatorForm();
  const showToast = useShowToast();
  return () => {
    if (form.getValues('segments').length >= MAX_SEGMENT_COUNT) {
      showToast(`A run can have at most ${MAX_SEGMENT_COUNT} pipes`);
      return;
    }
    editForm(addSegment);
    onAdded();
  };
}
