import type { EquipmentKind } from '../../lib/equipment/equipment';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';

/** Puts one kind of equipment in the report, or takes it out. */
export function useIncludeEquipment(kind: EquipmentKind): (isIncluded: boolean) => void {
  const { form } = useCalculatorForm();
  return (isIncluded) => {
    const includedKinds = form.getValues('equipment.includedKinds');
    if (includedKinds.includes(kind) === isIncluded) return;
    form.setValue(
      'equipment.includedKinds',
      isIncluded ? [...includedKinds, kind] : includedKinds.filter((other) => other !== kind),
    );
  };
}
