import type { ReactElement } from 'react';

import type { EquipmentFieldName, EquipmentKind } from '../../lib/equipment/equipment';
import { findErrorMessage } from '../../lib/form/fieldReader';
import { createQuantityText, isBlank } from '../../lib/form/quantity';
import { FLOW_UNITS, PRESSURE_UNITS, VOLUME_UNITS, type Unit } from '../../lib/units/units';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { QuantityField } from '../ui/QuantityField';
import type { EquipmentState } from './useEquipment';
import { useIncludeEquipment } from './useIncludeEquipment';

interface FieldDefinition {
  label: string;
  units?: readonly Unit[];
  helperText?: string;
}

export const EQUIPMENT_FIELDS: Record<EquipmentFieldName, FieldDefinition> = {
  supplyPressure: {
    label: 'Supply pressure',
    units: PRESSURE_UNITS,
    helperText: 'The lowest at the source. Enter 0 for a well.',
  },
  requiredPressure: {
    label: 'Pressure needed',
    units: PRESSURE_UNITS,
    helperText: 'At the fixture, while it runs.',
  },
  efficiency: { label: 'Pump efficiency' },
  highestSupply: {
    label: 'Highest supply pressure',
    units: PRESSURE_UNITS,
    helperText: 'With nothing running. It is often highest at night.',
  },
  falloff: {
    label: 'Fall-off',
    units: PRESSURE_UNITS,
    helperText: 'Its drop at this flow, from the maker’s chart.',
  },
  pumpFlow: { label: 'Pump flow', units: FLOW_UNITS },
  runTime: { label: 'Run time' },
  cutIn: { label: 'Cut-in', units: PRESSURE_UNITS },
  cutOut: { label: 'Cut-out', units: PRESSURE_UNITS },
  precharge: { label: 'Precharge', units: PRESSURE_UNITS },
  tankVolume: { label: 'Tank volume', units: VOLUME_UNITS },
};

interface Props {
  kind: EquipmentKind;
  name: EquipmentFieldName;
  state: EquipmentState;
  /** Replaces the field's usual helper text. */
  helperText?: string;
}

/** An empty field shows its default as a placeholder. Without one, the answer card asks for it. */
export function EquipmentField({
  kind,
  name,
  state: { values, defaults, parsed },
  ...overrides
}: Props): ReactElement {
  const { form, decimalSeparator } = useCalculatorForm();
  const setIncluded = useIncludeEquipment(kind);
  const value = values.fields[name];
  return (
    <QuantityField
      {...EQUIPMENT_FIELDS[name]}
      {...overrides}
      isInline
      placeholder={createQuantityText(defaults[name] ?? null, value.unit, decimalSeparator, 2).text}
      value={value}
      onChange={(next) => {
        form.setValue(`equipment.fields.${name}`, next);
        setIncluded(true);
      }}
      error={isBlank(value) ? undefined : findErrorMessage(parsed[kind], name)}
    />
  );
}
