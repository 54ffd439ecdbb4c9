import { findFixturePressure } from '../catalog/fixturePressures';
import type { CalculationInput, DeviceLoss } from '../hydraulics/types';
import type { DecimalSeparator } from '../units/parseNumber';
import { FieldReader, type ParseResult } from './fieldReader';
import type { RunFormValues, SupplyFormValues } from './formValues';
import { findLengthError, MAX_DEVICE_NAME_LENGTH, RANGES } from './limits';
import { readSegment } from './parseSegment';

function readDevices(reader: FieldReader, { devices }: SupplyFormValues): DeviceLoss[] {
  return devices.map(({ name, loss }, index) => {
    const path = `supply.devices.${index}`;
    const nameError = findLengthError(name, MAX_DEVICE_NAME_LENGTH);
    if (nameError) reader.addError(`${path}.name`, nameError);
    return {
      name: name.trim() || 'Other device',
      pressureLossPsi: reader.readRequired(`${path}.loss`, loss, RANGES.pressure),
      unit: loss.unit,
    };
  });
}

/** Validates the run. Errors are in screen order. Equipment never blocks a calculation. */
export function parseCalculatorForm(
  { segments, method, temperature, supply }: RunFormValues,
  decimalSeparator: DecimalSeparator,
): ParseResult<CalculationInput> {
  const reader = new FieldReader(decimalSeparator);
  const input: CalculationInput = {
    segments: segments.map((segment, index) => readSegment(reader, `segments.${index}`, segment)),
    method,
    tempF: reader.readRequired('temperature', temperature, RANGES.temperature),
    tempUnit: temperature.unit,
    supplyPressurePsi: reader.readOptional('supply.pressure', supply.pressure, RANGES.pressure),
    supplyPressureUnit: supply.pressure.unit,
    deviceLosses: readDevices(reader, supply),
    requiredPressurePsi:
      findFixturePressure(supply.requiredFixtureId)?.pressurePsi ??
      reader.readOptional('supply.required', supply.required, RANGES.pressure),
    requiredPressureUnit: supply.required.unit,
    requiredFixtureId: supply.requiredFixtureId,
  };
  return reader.finish(() => input);
}

export interface FieldLocation {
  screen: 'calculator' | 'fittings' | 'supply';
  /** Null for a field that belongs to the whole run. */
  segmentIndex: number | null;
}

/** Where the field at an error's `path` is edited. */
export function locateField(path: string): FieldLocation {
  const [root, index, fieldName = ''] = path.split('.');
  if (root !== 'segments')
    return { screen: root === 'supply' ? 'supply' : 'calculator', segmentIndex: null };
  const isOnCalculator = ['flow', 'diameter', 'length'].includes(fieldName);
  return { screen: isOnCalculator ? 'calculator' : 'fittings', segmentIndex: Number(index) };
}
