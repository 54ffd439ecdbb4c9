import {
  applyTypedUnit,
  convertQuantity,
  createQuantity,
  type Quantity,
} from '../../units/quantity';
import { DEFAULT_UNITS, type Unit, type UnitSystem } from '../../units/units';
import {
  createDefaultTemperature,
  getDefaultMaterial,
  hasDefaultTemperature,
  isDocumentEmpty,
} from '../createDocument';
import { SYSTEM_ID, type SystemDocument } from '../document';
import { getFieldDefinition, type FieldName } from '../fields';
import { getDefaultUnit, getFieldQuantity, readPipeSize } from '../fieldValues';
import { findOwner, findPipe, getFirstPipe } from '../tree';
import { mergeChanges, updateOutlet, updateOwner, updatePipe } from './update';

/** Empty text removes the field, which then follows the document's unit again. */
function setQuantity(
  document: SystemDocument,
  ownerId: string,
  name: FieldName,
  quantity: Quantity | undefined,
): SystemDocument {
  const owner = findOwner(document, ownerId);
  const current = owner?.fields[name];
  const next = quantity?.text ? quantity : undefined;
  if (!owner || (current?.text === next?.text && current?.unit === next?.unit)) return document;
  return updateOwner(document, ownerId, { fields: mergeChanges(owner.fields, { [name]: next }) });
}

/** Makes `unit` the unit of every empty field of the same quantity as `name`. */
function rememberUnit(document: SystemDocument, name: FieldName, unit: Unit): SystemDocument {
  const { group } = getFieldDefinition(name);
  if (!group) return document;
  return mergeChanges(document, { units: mergeChanges(document.units, { [group]: unit }) });
}

/** Typing replaces the size chip or the fixture that filled the field. */
function deselectChoice(
  document: SystemDocument,
  ownerId: string,
  name: FieldName,
): SystemDocument {
  if (name === 'diameter') return updatePipe(document, ownerId, { sizeId: undefined });
  if (name !== 'requiredPressure') return document;
  return updateOutlet(document, ownerId, { requiredFixtureId: undefined });
}

/** Keeps `text` as typed. A unit typed with the number becomes the field's unit. */
export function setFieldText(
  document: SystemDocument,
  ownerId: string,
  name: FieldName,
  text: string,
): SystemDocument {
  const previousUnit = getFieldQuantity(document, ownerId, name).unit;
  const { unit } = applyTypedUnit({ text, unit: previousUnit }, document.decimalSeparator);
  const edited = setQuantity(deselectChoice(document, ownerId, name), ownerId, name, {
    text,
    unit,
  });
  // A field that is emptied keeps its unit, because the user is about to type in it again.
  return unit === previousUnit && text !== '' ? edited : rememberUnit(edited, name, unit);
}

/** Writes a value in base units, in the field's own unit. Null empties the field. */
export function setFieldValue(
  document: SystemDocument,
  ownerId: string,
  name: FieldName,
  baseValue: number | null,
): SystemDocument {
  const { unit } = getFieldQuantity(document, ownerId, name);
  const quantity = createQuantity(baseValue, unit, document.decimalSeparator);
  return setQuantity(deselectChoice(document, ownerId, name), ownerId, name, quantity);
}

export function clearFields(
  document: SystemDocument,
  ownerId: string,
  names: readonly FieldName[],
): SystemDocument {
  return names.reduce((edited, name) => setQuantity(edited, ownerId, name, undefined), document);
}

/** Turns a typed trade size into its chip, and drops a typed unit from the text. */
export function finishField(
  document: SystemDocument,
  ownerId: string,
  name: FieldName,
): SystemDocument {
  const quantity = findOwner(document, ownerId)?.fields[name];
  if (!quantity) return document;
  const pipe = name === 'diameter' ? findPipe(document, ownerId) : undefined;
  const size = pipe && readPipeSize(pipe);
  return size
    ? updatePipe(clearFields(document, ownerId, [name]), ownerId, { sizeId: size.id })
    : setQuantity(document, ownerId, name, applyTypedUnit(quantity, document.decimalSeparator));
}

/** With `isNumberKept` the user is naming the unit of what they typed. Otherwise it is converted. */
export function selectFieldUnit(
  document: SystemDocument,
  ownerId: string,
  name: FieldName,
  unit: Unit,
  isNumberKept: boolean,
): SystemDocument {
  const finished = finishField(document, ownerId, name);
  const quantity = findOwner(finished, ownerId)?.fields[name];
  const changed =
    quantity &&
    (isNumberKept
      ? { ...quantity, unit }
      : convertQuantity(quantity, unit, document.decimalSeparator, getFieldDefinition(name).range));
  return rememberUnit(setQuantity(finished, ownerId, name, changed), name, unit);
}

/** Gives empty fields the units of `unitSystem`, and an empty document its usual pipe type. */
export function applyUnitSystem(document: SystemDocument, unitSystem: UnitSystem): SystemDocument {
  let edited = mergeChanges(document, {
    units: mergeChanges(document.units, DEFAULT_UNITS[unitSystem]),
  });
  if (hasDefaultTemperature(edited)) {
    const unit = getDefaultUnit(edited, 'temperature');
    const temperature = createDefaultTemperature(unit, edited.decimalSeparator);
    edited = setQuantity(edited, SYSTEM_ID, 'temperature', temperature);
  }
  const { id, materialId } = getFirstPipe(edited);
  return isDocumentEmpty(edited)
    ? updatePipe(edited, id, getDefaultMaterial(materialId, unitSystem))
    : edited;
}
