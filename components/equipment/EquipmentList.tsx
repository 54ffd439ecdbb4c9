import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EQUIPMENT_KINDS, type EquipmentKind } from '../../lib/equipment/equipment';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { EQUIPMENT_TITLES } from '../../lib/report/equipmentReport';

import { useUnitSystem } from '../../providers/SettingsProvider';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { EQUIPMENT_ICONS } from './equipmentIcons';
import { useEquipment } from './useEquipment';
import { useOpenEquipment } from './useOpenEquipment';

const PROMPTS: Record<EquipmentKind, string> = {
  pump: 'For a building or a well',
  valve: 'Check whether one is required',
  tank: 'Size for this flow',
};

/** Result's links to the equipment screens, each with its answer where the run already gives one. */
export function EquipmentList({ result }: { result: CalculationResult }): ReactElement {
  const unitSystem = useUnitSystem();
  const openEquipment = useOpenEquipment();
  const { values, equipment, findReport } = useEquipment(result);
  const reportedCount = EQUIPMENT_KINDS.filter((kind) => equipment[kind]).length;

  function describeEquipment(kind: EquipmentKind): string {
    const isIncluded = values.includedKinds.includes(kind);
    // Any flow gives a tank size, which would read as advice to fit one.
    if (kind === 'tank' && !isIncluded) return PROMPTS.tank;
    const report = findReport(kind, unitSystem);
    return report?.summary ?? (isIncluded ? 'Not finished, so not included' : PROMPTS[kind]);
  }

  return (
    <ListCard
      title="Size equipment"
      caption={reportedCount > 0 ? `${reportedCount} in the report` : undefined}
    >
      {EQUIPMENT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          title={EQUIPMENT_TITLES[kind]}
          subtitle={describeEquipment(kind)}
          accessibilityHint={equipment[kind] && 'In the report'}
          leading={<IconTile name={EQUIPMENT_ICONS[kind]} />}
          trailing={
            <View style={layout.row}>
              {equipment[kind] && <Icon name="check" color="success" />}
              <Icon name="chevron-right" color="textSecondary" />
            </View>
          }
          onPress={() => openEquipment(kind)}
        />
      ))}
    </ListCard>
  );
}
