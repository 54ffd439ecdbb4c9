import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DeviceFormValues, SupplyFormValues } from '../../lib/form/formValues';
import { MAX_DEVICE_COUNT } from '../../lib/form/limits';
import { addDevice, DEVICE_NAMES, insertDevice, removeDevice } from '../../lib/form/runEdits';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { PRESSURE_UNITS } from '../../lib/units/units';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { useFormErrors } from '../../providers/FormErrorsProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { IconButton, TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { createStyleHook } from '../ui/createStyleHook';
import { layout } from '../ui/layout';
import { NoticeCard } from '../ui/NoticeCard';
import { Caption } from '../ui/Text';
import { FormQuantityField, FormTextField } from './FormFields';

function DeviceRow({ device, index }: { device: DeviceFormValues; index: number }): ReactElement {
  const styles = useStyles();
  const { form, editForm } = useCalculatorForm();
  const showToast = useShowToast();
  const path = `supply.devices.${index}` as const;
  const name = device.name.trim() || 'Device';

  function removeWithUndo(): void {
    editForm((values) => ({ ...values, supply: removeDevice(values.supply, index) }));
    showToast(`Removed ${name}`, () =>
      editForm((values) => ({ ...values, supply: insertDevice(values.supply, index, device) })),
    );
  }

  return (
    <View style={styles.row}>
      <View style={[layout.fill, layout.stack]}>
        {device.isCustom && (
          <FormTextField
            path={`${path}.name`}
            label="Device name"
            placeholder="Other device"
            returnKeyType="done"
            value={device.name}
            onChangeText={(text) => form.setValue(`${path}.name`, text)}
          />
        )}
        <FormQuantityField
          path={`${path}.loss`}
          label={device.isCustom ? 'Device loss' : `${name} loss`}
          units={PRESSURE_UNITS}
          value={device.loss}
          onChange={(loss) => form.setValue(`${path}.loss`, loss)}
        />
      </View>
      <IconButton
        label={`Remove ${name}`}
        icon="trash-2"
        color="textSecondary"
        onPress={removeWithUndo}
        style={styles.removeButton}
      />
    </View>
  );
}

export function DeviceCard({ supply }: { supply: SupplyFormValues }): ReactElement {
  const styles = useStyles();
  const { form } = useCalculatorForm();
  const { setFocusPath } = useFormErrors();
  const deviceCount = supply.devices.length;

  function appendDevice(name: string | null): void {
    form.setValue('supply', addDevice(supply, name));
    setFocusPath(`supply.devices.${deviceCount}.${name === null ? 'name' : 'loss'}`);
  }

  return (
    <Card title="Devices">
      <Caption>Take each loss from the maker’s chart, at this flow.</Caption>
      {supply.devices.map((device, index) => (
        <DeviceRow key={index} device={device} index={index} />
      ))}
      {deviceCount < MAX_DEVICE_COUNT ? (
        <View style={styles.choices}>
          {[...DEVICE_NAMES, null].map((name) => (
            <TextButton
              key={name}
              label={name ?? 'Other'}
              icon="plus"
              onPress={() => appendDevice(name)}
              style={styles.choice}
            />
          ))}
        </View>
      ) : (
        <NoticeCard tone="note" title={`A run can have at most ${MAX_DEVICE_COUNT} devices`} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    marginRight: -SPACING.sm,
  },
  // Level with the first field, under its label.
  removeButton: { marginTop: SPACING.xxl + 2 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
