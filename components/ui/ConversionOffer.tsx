import type { ReactElement } from 'react';

import type { QuantityText } from '../../lib/form/formValues';
import { convertQuantityText } from '../../lib/form/quantity';
import { attachUnits } from '../../lib/units/formatNumber';
import { UNITS, type Unit } from '../../lib/units/units';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<FieldUnit extends Unit> {
  from: QuantityText<FieldUnit>;
  toUnit: FieldUnit;
  onConvert: (converted: QuantityText<FieldUnit>) => void;
}

/** A new unit keeps the typed number, since people type first and pick second. This offers the other reading. */
export function ConversionOffer<FieldUnit extends Unit>({
  from,
  toUnit,
  onConvert,
}: Props<FieldUnit>): ReactElement | null {
  const converted = convertQuantityText(from, toUnit, useCalculatorForm().decimalSeparator);
  if (!converted) return null;
  const label = `Convert ${from.text.trim()} ${UNITS[from.unit].symbol} to ${converted.text} ${UNITS[toUnit].symbol}`;
  return (
    <Touchable label={label} onPress={() => onConvert(converted)}>
      <Text variant="labelStrong" color="primary">
        {attachUnits(label)}
      </Text>
    </Touchable>
  );
}
