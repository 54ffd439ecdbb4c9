import type { EquipmentKind } from '../../lib/equipment/equipment';
import { selectSize } from '../../lib/form/segmentEdits';
import type { Method } from '../../lib/hydraulics/pipeLoss';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useOpenEquipment } from '../equipment/useOpenEquipment';
import { useAppNavigation } from '../navigation/routes';
import { playSelectionHaptic } from '../ui/haptics';

/** The changes that Result offers. Each edits the form, from which Result recalculates. */
export interface RunActions {
  applySize: (segmentIndex: number, nominalSizeIn: number) => void;
  applySizes: (nominalSizesIn: (number | null)[]) => void;
  applyMethod: (method: Method) => void;
  editFittings: () => void;
  openEquipment: (kind: EquipmentKind) => void;
}

export function useRunActions(onChange: () => void): RunActions {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const openEquipment = useOpenEquipment();
  const { form, editSegment, editFormWithUndo, decimalSeparator } = useCalculatorForm();

  function finishChange(): void {
    playSelectionHaptic();
    onChange();
  }

  return {
    applySize(segmentIndex, nominalSizeIn) {
      const previous = form.getValues(`segments.${segmentIndex}`);
      editSegment((segment) => selectSize(segment, nominalSizeIn, decimalSeparator), segmentIndex);
      // A trade size is one tap away again, but a measured bore is not.
      if (previous.nominalSizeIn === null)
        showToast('Replaced the typed diameter', () => editSegment(() => previous, segmentIndex));
      finishChange();
    },
    applySizes(nominalSizesIn) {
      editFormWithUndo('New sizes applied', (values) => ({
        ...values,
        segments: values.segments.map((segment, index) => {
          const sizeIn = nominalSizesIn[index];
          return sizeIn ? selectSize(segment, sizeIn, decimalSeparator) : segment;
        }),
      }));
      finishChange();
    },
    applyMethod(method) {
      form.setValue('method', method);
      finishChange();
    },
    editFittings: () => navigation.replace('Fittings'),
    openEquipment,
  };
}
