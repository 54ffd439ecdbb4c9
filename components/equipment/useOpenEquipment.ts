import type { EquipmentKind } from '../../lib/equipment/equipment';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useAppNavigation } from '../navigation/routes';

const ROUTES = { pump: 'Pump', valve: 'Valve', tank: 'Tank' } as const;

/** Opens an equipment screen, which includes that equipment in the calculation. */
export function useOpenEquipment(): (kind: EquipmentKind) => void {
  const navigation = useAppNavigation();
  const { form } = useCalculatorForm();
  return (kind) => {
    const includedKinds = form.getValues('equipment.includedKinds');
    if (!includedKinds.includes(kind))
      form.setValue('equipment.includedKinds', [...includedKinds, kind]);
    navigation.navigate(ROUTES[kind]);
  };
}
