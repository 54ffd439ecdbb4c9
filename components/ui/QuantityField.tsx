import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { QuantityText } from '../../lib/form/formValues';
import { SPACING } from '../../lib/theme/metrics';
import { UNITS, type Unit } from '../../lib/units/units';
import { ConversionOffer } from './ConversionOffer';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { UnitPicker } from './UnitPicker';

export interface QuantityFieldProps<FieldUnit extends Unit> extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'suffix'
> {
  value: QuantityText<FieldUnit>;
  onChange: (value: QuantityText<FieldUnit>) => void;
  /** Omitted for a field with a fixed unit. */
  units?: readonly FieldUnit[];
  /** Makes the return key move to the next field rather than close the keyboard. */
  hasNextField?: boolean;
}

/** A number, kept exactly as typed, with its unit. */
export function QuantityField<FieldUnit extends Unit>({
  value,
  onChange,
  units,
  hasNextField,
  ...props
}: QuantityFieldProps<FieldUnit>): ReactElement {
  // What the field held before its unit changed, for as long as the number stays the same.
  const [original, setOriginal] = useState<QuantityText<FieldUnit> | null>(null);
  if (original && original.text !== value.text) setOriginal(null);

  function changeUnit(unit: FieldUnit): void {
    setOriginal(original ?? value);
    onChange({ ...value, unit });
  }

  return (
    <View>
      <TextField
        variant="input"
        inputMode="decimal"
        autoCorrect={false}
        // iOS's decimal pad has no return key. React Native adds one above it when this is set.
        returnKeyType={hasNextField ? 'next' : 'done'}
        submitBehavior={hasNextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={hasNextField ? () => KeyboardController.setFocusTo('next') : undefined}
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        suffix={
          units ? (
            <UnitPicker
              label={`${props.label} unit`}
              units={units}
              unit={value.unit}
              onChange={changeUnit}
            />
          ) : (
            <Text variant="bodyMedium" color="textSecondary" style={styles.fixedUnit}>
              {UNITS[value.unit].symbol}
            </Text>
          )
        }
        {...props}
      />
      {original && original.unit !== value.unit && (
        <ConversionOffer from={original} toUnit={value.unit} onConvert={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fixedUnit: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
});
