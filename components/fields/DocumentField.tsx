import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { FieldReference } from '../../lib/calculation/documentStore';
import { getFieldDefinition, listFieldUnits } from '../../lib/calculation/fields';
import { getFieldQuantity } from '../../lib/calculation/fieldValues';
import { createQuantity } from '../../lib/units/quantity';
import { useDocument, useDocumentActions } from '../../providers/DocumentProvider';
import { QuantityField, type QuantityFieldProps } from '../ui/QuantityField';
import { useFieldBinding } from './useFieldBinding';

type BoundProps = 'quantity' | 'units' | 'onChangeText' | 'onChangeUnit' | 'label' | 'ref';

interface Props extends FieldReference, Omit<QuantityFieldProps, BoundProps> {
  /** Replaces the label of the field's definition. */
  label?: string;
  /** The value in use while the field is empty, in base units. */
  placeholderValue?: number | null;
}

/** A number field of the document, with its unit, errors and undo. */
export function DocumentField({
  ownerId,
  name,
  prepare,
  placeholderValue = null,
  error,
  ...props
}: Props): ReactElement {
  const { typeField, selectUnit, leaveField } = useDocumentActions();
  const quantity = useDocument(useShallow((document) => getFieldQuantity(document, ownerId, name)));
  const decimalSeparator = useDocument((document) => document.decimalSeparator);
  const { validateText, ...binding } = useFieldBinding(ownerId, name);
  const field = { ownerId, name, prepare };
  const definition = getFieldDefinition(name);
  const label = props.label ?? definition.label;

  return (
    <QuantityField
      hasFractionKeys={quantity.unit === 'in' || quantity.unit === 'ft'}
      {...props}
      {...binding}
      label={label}
      placeholder={
        placeholderValue === null
          ? props.placeholder
          : createQuantity(placeholderValue, quantity.unit, decimalSeparator, 2).text
      }
      error={binding.error ?? error}
      quantity={quantity}
      units={definition.group && listFieldUnits(definition)}
      onChangeText={(text) => typeField(field, text, label)}
      onChangeUnit={(unit) => selectUnit(field, unit)}
      onBlur={() => {
        leaveField(field);
        validateText(quantity.text);
      }}
    />
  );
}
