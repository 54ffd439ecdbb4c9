import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SPACING } from '../../lib/theme/metrics';
import type { Quantity } from '../../lib/units/quantity';
import { UNITS, type Unit } from '../../lib/units/units';
import { useFractionKeys, type KeyTarget } from './FractionKeys';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { UnitPicker } from './UnitPicker';

export interface QuantityFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'suffix'
> {
  quantity: Quantity;
  /** Omitted for a field with a fixed unit. */
  units?: readonly Unit[];
  onChangeText: (text: string) => void;
  onChangeUnit?: (unit: Unit) => void;
  /** Shows keys for fractions, feet and inches above the decimal pad. */
  hasFractionKeys?: boolean;
  /** Makes the return key move to the next field rather than close the keyboard. */
  hasNextField?: boolean;
}

/** A number, kept exactly as typed, with its unit. */
export function QuantityField({
  quantity,
  units,
  onChangeText,
  onChangeUnit,
  hasFractionKeys,
  hasNextField,
  onFocus,
  onBlur,
  ...props
}: QuantityFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  /** Null while the position is unknown, in which case a key appends. */
  const selection = useRef<{ start: number; end: number }>(null);
  const latest = useRef({ text: quantity.text, onChangeText });
  useLayoutEffect(() => {
    latest.current = { text: quantity.text, onChangeText };
  });
  const [keyTarget] = useState<KeyTarget>(() => ({
    insertText: (insertedText) => {
      const { text } = latest.current;
      const { start, end } = selection.current ?? { start: text.length, end: text.length };
      selection.current = { start: start + insertedText.length, end: start + insertedText.length };
      latest.current.onChangeText(text.slice(0, start) + insertedText + text.slice(end));
    },
  }));
  useFractionKeys(hasFractionKeys && isFocused ? keyTarget : null);

  return (
    <TextField
      variant="input"
      inputMode="decimal"
      autoCorrect={false}
      // iOS's decimal pad has no return key. React Native adds one above it when this is set.
      returnKeyType={hasNextField ? 'next' : 'done'}
      submitBehavior={hasNextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={hasNextField ? () => KeyboardController.setFocusTo('next') : undefined}
      value={quantity.text}
      onChangeText={(text) => {
        selection.current = null;
        onChangeText(text);
      }}
      onSelectionChange={({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
      }}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        selection.current = null;
        onBlur?.(event);
      }}
      suffix={
        units && units.length > 1 && onChangeUnit ? (
          <UnitPicker
            label={`${props.label} unit`}
            units={units}
            unit={quantity.unit}
            onChange={onChangeUnit}
          />
        ) : (
          <Text variant="bodyMedium" color="textSecondary" style={styles.fixedUnit}>
            {UNITS[quantity.unit].symbol}
          </Text>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fixedUnit: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
});
