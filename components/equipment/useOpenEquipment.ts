import type { EquipmentKind } from '../../lib/equipment/equipment';
import { useAppNavigation } from '../navigation/routes';

const ROUTES = { pump: 'Pump', valve: 'Valve', tank: 'Tank' } as const;

export function useOpenEquipment(): (kind: EquipmentKind) => void {
  const navigation = useAppNavigation();
  return (kind) => navigation.navigate(ROUTES[kind]);
}
