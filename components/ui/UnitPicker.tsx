import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../lib/theme/metrics';
import { UNITS, type Unit } from '../../lib/units/units';
import { useTheme } from '../../providers/ThemeProvider';
import { Button } from './Button';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<FieldUnit extends Unit> {
  label: string;
  units: readonly FieldUnit[];
  unit: FieldUnit;
  onChange: (unit: FieldUnit) => void;
}

function NativePicker<FieldUnit extends Unit>({
  label,
  units,
  unit,
  onChange,
  isCovered,
}: Props<FieldUnit> & { isCovered?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={unit}
      onValueChange={(value) => onChange(value)}
      style={isCovered && styles.coveredPicker}
    >
      {units.map((option) => (
        <Picker.Item
          key={option}
          value={option}
          label={`${UNITS[option].symbol} · ${UNITS[option].name}`}
          color={colors.text}
          style={{ backgroundColor: colors.surface }}
        />
      ))}
    </Picker>
  );
}

/** The platform's picker: a wheel in a sheet on iOS, a dropdown on Android. */
export function UnitPicker<FieldUnit extends Unit>(props: Props<FieldUnit>): ReactElement {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { symbol, name } = UNITS[props.unit];
  const closeSheet = (): void => setIsSheetOpen(false);
  const selectedUnit = (
    <View style={styles.selectedUnit} aria-hidden>
      <Text variant="bodyMedium" color="primary">
        {symbol}
      </Text>
      <Icon name="chevron-down" size={16} />
    </View>
  );

  if (Platform.OS !== 'ios') {
    return (
      <View style={styles.dropdown}>
        <NativePicker {...props} isCovered />
        <View style={[styles.cover, { backgroundColor: colors.field }]}>{selectedUnit}</View>
      </View>
    );
  }
  return (
    <>
      <Touchable label={props.label} aria-valuetext={name} onPress={() => setIsSheetOpen(true)}>
        {selectedUnit}
      </Touchable>
      {isSheetOpen && (
        <Overlay>
          <Sheet
            title={props.label}
            onClose={closeSheet}
            footer={<Button label="Done" onPress={closeSheet} />}
          >
            <NativePicker {...props} />
          </Sheet>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selectedUnit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  dropdown: {
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  // The dropdown takes the taps from behind the styled unit. Making it transparent instead would
  // hide it from TalkBack.
  coveredPicker: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  cover: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center', pointerEvents: 'none' },
});
