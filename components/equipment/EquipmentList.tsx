import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EQUIPMENT_KINDS, type EquipmentKind } from '../../lib/equipment/equipment';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { EQUIPMENT_TITLES } from '../../lib/report/equipmentReport';
import { findSizingReport } from '../../lib/report/sizingReport';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { useAppNavigation } from '../navigation/routes';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { EQUIPMENT_ICONS } from './equipmentIcons';
import { useEquipment } from './useEquipment';

const ROWS = {
  pump: { route: 'Pump', prompt: 'For a building or a well' },
  valve: { route: 'Valve', prompt: 'Check whether one is required' },
  tank: { route: 'Tank', prompt: 'Size for this flow' },
} as const;

/** Result's links to the equipment screens. Opening one includes it in the calculation. */
export function EquipmentList({ result }: { result: CalculationResult }): ReactElement {
  const navigation = useAppNavigation();
  const unitSystem = useUnitSystem();
  const { form } = useCalculatorForm();
  const { values, parsed, equipment } = useEquipment(result);
  const { includedKinds } = values;

  function openEquipment(kind: EquipmentKind): void {
    if (!includedKinds.includes(kind))
      form.setValue('equipment.includedKinds', [...includedKinds, kind]);
    navigation.navigate(ROWS[kind].route);
  }

  function describeEquipment(kind: EquipmentKind): string {
    const isIncluded = includedKinds.includes(kind);
    // Any flow gives a tank size, which would read as advice to fit one.
    if (kind === 'tank' && !isIncluded) return ROWS.tank.prompt;
    const report = findSizingReport(kind, parsed, result, unitSystem);
    return report?.summary ?? (isIncluded ? 'Not finished, so not included' : ROWS[kind].prompt);
  }

  return (
    <ListCard
      title="Size equipment"
      caption={EQUIPMENT_KINDS.some((kind) => equipment[kind]) ? '✓ is in the report' : undefined}
    >
      {EQUIPMENT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          title={EQUIPMENT_TITLES[kind]}
          subtitle={describeEquipment(kind)}
          accessibilityHint={describeEquipment(kind) + (equipment[kind] ? '. In the report.' : '')}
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
