import type { EquipmentKind } from '../../lib/equipment/equipment';
import { selectSize } from '../../lib/form/segmentEdits';
import type { Method } from '../../lib/hydraulics/pipeLoss';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useOpenEquipment } from '../equipment/useOpenEquipment';
import { useAppNavigation } from '../navigation/routes';
import { playSelectionHaptic } from '../ui/haptics';

/** The changes that Result offers. Each edits the form, from which Result recalculates. */
export interface RunActions {
  applySize: (segmentIndex: number, nominalSizeIn: number) => void;
  applySizes: (nominalSizesIn: number[]) => void;
  applyMethod: (method: Method) => void;
  editFittings: () => void;
  openEquipment: (kind: EquipmentKind) => void;
}

export function useRunActions(onChange: () => void): RunActions {
  const navigation = useAppNavigation();
  const openEquipment = useOpenEquipment();
  const { form, editSegment, editFormWithUndo, decimalSeparator } = useCalculatorForm();

  function finishChange(): void {
    playSelectionHaptic();
    onChange();
  }

  return {
    applySize(segmentIndex, nominalSizeIn) {
      editSegment((segment) => selectSize(segment, nominalSizeIn, decimalSeparator), segmentIndex);
      finishChange();
    },
    applySizes(nominalSizesIn) {
      editFormWithUndo('New sizes applied', (values) => ({
        ...values,
        segments: values.segments.map((segment, index) => {
          const sizeIn = nominalSizesIn[index];
          return sizeIn === undefined ? segment : selectSize(segment, sizeIn, decimalSeparator);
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
