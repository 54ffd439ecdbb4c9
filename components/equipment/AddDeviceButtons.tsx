import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createId } from '../../lib/calculation/createDocument';
import type { DeviceDocument } from '../../lib/calculation/document';
import { addDevice, findDefaultPlacement } from '../../lib/calculation/edits/deviceEdits';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { useDocumentForm } from '../../providers/DocumentFormProvider';
import { useDocument, useDocumentActions } from '../../providers/DocumentProvider';
import { useAppNavigation } from '../navigation/routes';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Choice extends Pick<DeviceDocument, 'kind' | 'lossKind'> {
  label: string;
}

const CHOICES: readonly Choice[] = [
  { label: 'Meter', kind: 'loss', lossKind: 'meter' },
  { label: 'Backflow preventer', kind: 'loss', lossKind: 'backflow' },
  { label: 'Softener', kind: 'loss', lossKind: 'softener' },
  { label: 'Filter', kind: 'loss', lossKind: 'filter' },
  { label: 'Water heater', kind: 'heater' },
  { label: 'Pump', kind: 'pump' },
  { label: 'Reducing valve', kind: 'valve' },
  { label: 'Pressure tank', kind: 'tank' },
  { label: 'Other device', kind: 'loss', lossKind: 'other' },
];

export function AddDeviceButtons({ pipeId }: { pipeId: string }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { editDocument } = useDocumentActions();
  const { focusField } = useDocumentForm();
  const isLoop = useDocument((document) => document.system.sourceKind === 'loop');
  const choices = CHOICES.filter(({ kind }) => !isLoop || (kind !== 'valve' && kind !== 'tank'));

  function addChoice({ label, ...device }: Choice): void {
    const id = createId();
    const isAdded = editDocument(`Add ${label.toLowerCase()}`, (document) => {
      const usual = findDefaultPlacement(document, device.kind);
      const position = usual.pipeId === pipeId ? usual.position : 'inlet';
      return addDevice(document, { id, ...device }, { pipeId, position });
    });
    if (!isAdded) return;
    if (device.kind !== 'loss') navigation.push('Device', { deviceId: id });
    else if (device.lossKind !== 'meter') focusField(id, 'loss');
  }

  return (
    <View style={styles.choices}>
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          label={`Add ${choice.label.toLowerCase()}`}
          isGuarded
          onPress={() => addChoice(choice)}
          style={styles.choice}
        >
          <Icon name="plus" size={16} />
          <Text variant="label" color="primary" style={layout.shrink}>
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.primarySurface,
  },
}));
