import { findFixturePressure } from '../catalog/fixturePressures';
import type { DecimalSeparator } from '../units/parseNumber';
import { createEmptyForm, createEmptySegment, DEFAULT_TEMP_F } from './emptyForm';
import type {
  CalculatorFormValues,
  DeviceFormValues,
  SegmentFormValues,
  SupplyFormValues,
} from './formValues';
import { MAX_DEVICE_COUNT, MAX_SEGMENT_COUNT } from './limits';
import { createQuantityText } from './quantity';

// Edits of the whole run that change more than one field. Each returns a new value.

type Form = CalculatorFormValues;

/** Returns `form` itself at `MAX_SEGMENT_COUNT`, since a longer draft would fail to load. */
export function insertSegment(form: Form, index: number, segment: SegmentFormValues): Form {
  if (form.segments.length >= MAX_SEGMENT_COUNT) return form;
  const selectedIndex = Math.min(index, form.segments.length);
  const segments = [...form.segments];
  segments.splice(selectedIndex, 0, segment);
  return { ...form, segments, selectedIndex };
}

function createSegmentWithUnitsOf(source: SegmentFormValues): SegmentFormValues {
  return {
    ...createEmptySegment(),
    flow: { ...source.flow, text: '' },
    diameter: { ...source.diameter, text: '' },
    length: { ...source.length, text: '' },
    elevation: { ...source.elevation, text: '' },
    extraLength: { ...source.extraLength, text: '' },
  };
}

/** An empty form that keeps the selected units. */
export function clearForm(
  { segments, temperature, supply }: Form,
  decimalSeparator: DecimalSeparator,
): Form {
  const emptyForm = createEmptyForm();
  return {
    ...emptyForm,
    segments: segments.slice(0, 1).map(createSegmentWithUnitsOf),
    temperature: createDefaultTemperature(temperature, decimalSeparator),
    supply: {
      ...emptyForm.supply,
      pressure: { ...supply.pressure, text: '' },
      required: { ...supply.required, text: '' },
    },
  };
}

/** Appends a pipe with the last one's flow, material, overrides and units. */
export function addSegment(form: Form): Form {
  const previous = form.segments.at(-1) ?? createEmptySegment();
  const { flow, fixtures, fixtureDemand, materialId, pipeTypeId, jointTypeId } = previous;
  const { cValue, roughness } = previous;
  return insertSegment(form, form.segments.length, {
    ...createSegmentWithUnitsOf(previous),
    flow,
    fixtures,
    fixtureDemand,
    materialId,
    pipeTypeId,
    jointTypeId,
    cValue,
    roughness,
  });
}

/** A run keeps at least one pipe. */
export function removeSegment(form: Form, index: number): Form {
  if (form.segments.length === 1) return form;
  const segments = form.segments.filter((_, segmentIndex) => segmentIndex !== index);
  return { ...form, segments, selectedIndex: Math.max(0, index - 1) };
}

export function moveSegment(form: Form, fromIndex: number, toIndex: number): Form {
  const segment = form.segments[fromIndex];
  return segment ? insertSegment(removeSegment(form, fromIndex), toIndex, segment) : form;
}

function createDefaultTemperature(
  { unit }: Form['temperature'],
  decimalSeparator: DecimalSeparator,
): Form['temperature'] {
  return createQuantityText(DEFAULT_TEMP_F, unit, decimalSeparator, 1);
}

/** A new unit converts the default temperature, so that 60 °F does not turn into 60 °C. */
export function editTemperature(
  previous: Form['temperature'],
  next: Form['temperature'],
  decimalSeparator: DecimalSeparator,
): Form['temperature'] {
  const isDefaultInNewUnit =
    next.unit !== previous.unit &&
    previous.text === createDefaultTemperature(previous, decimalSeparator).text;
  return isDefaultInNewUnit ? createDefaultTemperature(next, decimalSeparator) : next;
}

export function selectRequiredFixture(
  supply: SupplyFormValues,
  requiredFixtureId: string,
  decimalSeparator: DecimalSeparator,
): SupplyFormValues {
  const pressurePsi = findFixturePressure(requiredFixtureId)?.pressurePsi ?? null;
  return {
    ...supply,
    requiredFixtureId,
    required: createQuantityText(pressurePsi, supply.required.unit, decimalSeparator, 1),
  };
}

/** Typing deselects the fixture. A new unit converts its pressure and leaves typed text. */
export function editRequiredPressure(
  supply: SupplyFormValues,
  required: SupplyFormValues['required'],
  decimalSeparator: DecimalSeparator,
): SupplyFormValues {
  const isTyped = required.text !== supply.required.text;
  if (isTyped || !supply.requiredFixtureId) return { ...supply, required, requiredFixtureId: null };
  return selectRequiredFixture({ ...supply, required }, supply.requiredFixtureId, decimalSeparator);
}

export const DEVICE_NAMES = ['Meter', 'Backflow preventer', 'Softener', 'Filter'];

/** Returns `supply` itself at `MAX_DEVICE_COUNT`, since a longer draft would fail to load. */
export function insertDevice(
  supply: SupplyFormValues,
  index: number,
  device: DeviceFormValues,
): SupplyFormValues {
  if (supply.devices.length >= MAX_DEVICE_COUNT) return supply;
  const devices = [...supply.devices];
  devices.splice(index, 0, device);
  return { ...supply, devices };
}

/** A null `name` adds a device that the user names. */
export function addDevice(supply: SupplyFormValues, name: string | null): SupplyFormValues {
  const loss = { text: '', unit: supply.pressure.unit };
  return insertDevice(supply, supply.devices.length, {
    name: name ?? '',
    isCustom: name === null,
    loss,
  });
}

export function removeDevice(supply: SupplyFormValues, index: number): SupplyFormValues {
  return { ...supply, devices: supply.devices.filter((_, deviceIndex) => deviceIndex !== index) };
}
