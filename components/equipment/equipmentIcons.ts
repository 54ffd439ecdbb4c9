import type { EquipmentKind } from '../../lib/equipment/equipment';
import type { IconName } from '../ui/Icon';

export const EQUIPMENT_ICONS: Record<EquipmentKind, IconName> = {
  pump: 'fan',
  valve: 'gauge',
  tank: 'cylinder',
};
