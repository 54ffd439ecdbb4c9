import type { DecimalSeparator } from '../../units/numberLocale';
import { isBlank, parseQuantity, type Quantity } from '../../units/quantity';
import { getFieldDefinition, type FieldName, type Fields } from '../fields';

/** With a decimal comma, format 1 read "1.025" as a decimal wherever 1025 was out of range. */
function keepDecimalPoint(name: FieldName, quantity: Quantity): Quantity {
  const options = { range: getFieldDefinition(name).range, decimalSeparator: ',' } as const;
  const isDecimal =
    /^\s*\d+\.\d{3}\s*$/.test(quantity.text) && 'error' in parseQuantity(quantity, options);
  return isDecimal ? { ...quantity, text: quantity.text.replace('.', ',') } : quantity;
}

/** Leaves out the empty fields. */
export function migrateFields(fields: Fields, separator: DecimalSeparator): Fields {
  const migrated: Fields = {};
  for (const [name, quantity] of Object.entries(fields) as [FieldName, Quantity | undefined][]) {
    if (!quantity || isBlank(quantity)) continue;
    migrated[name] = separator === ',' ? keepDecimalPoint(name, quantity) : quantity;
  }
  return migrated;
}
