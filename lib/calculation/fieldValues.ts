import { findFixturePressure } from '../catalog/fixturePressures';
import { findPipeSize, type PipeSize } from '../catalog/pipeSizes';
import { parseTradeSize } from '../catalog/tradeSizes';
import {
  createQuantity,
  isBlank,
  parseQuantity,
  type ParsedQuantity,
  type Quantity,
} from '../units/quantity';
import type { Unit } from '../units/units';
import type { FieldOwner, OutletDocument, PipeDocument, SystemDocument } from './document';
import { getFieldDefinition, listFieldUnits, type FieldName } from './fields';
import { findOutlet, findOwner, findPipe } from './tree';

/** The unit that a field has while it is empty. */
export function getDefaultUnit(document: SystemDocument, name: FieldName): Unit {
  const { group, unit } = getFieldDefinition(name);
  return group ? document.units[group] : unit;
}

/** The value of a field that is filled by a choice: a size chip, or a fixture's pressure. */
function findSelectedQuantity(
  document: SystemDocument,
  ownerId: string,
  name: FieldName,
): Quantity | undefined {
  const unit = getDefaultUnit(document, name);
  if (name === 'diameter') {
    const pipe = findPipe(document, ownerId);
    const size = pipe && readPipeSize(pipe);
    return (
      size &&
      createQuantity(size.diameterIn, unit, document.decimalSeparator, unit === 'in' ? 3 : 2)
    );
  }
  if (name !== 'requiredPressure') return undefined;
  const fixture = findFixturePressure(findOutlet(document, ownerId)?.requiredFixtureId ?? null);
  return fixture && createQuantity(fixture.pressurePsi, unit, document.decimalSeparator, 2);
}

/** What a field shows. */
export function getFieldQuantity(
  document: SystemDocument,
  ownerId: string,
  name: FieldName,
): Quantity {
  return (
    findOwner(document, ownerId)?.fields[name] ??
    findSelectedQuantity(document, ownerId, name) ?? {
      text: '',
      unit: getDefaultUnit(document, name),
    }
  );
}

export function hasText({ fields }: FieldOwner, name: FieldName): boolean {
  const quantity = fields[name];
  return quantity !== undefined && !isBlank(quantity);
}

/** An empty field gives the message that states its range. */
export function parseField(
  document: SystemDocument,
  owner: FieldOwner,
  name: FieldName,
): ParsedQuantity {
  const definition = getFieldDefinition(name);
  return parseQuantity(owner.fields[name] ?? { text: '', unit: getDefaultUnit(document, name) }, {
    range: definition.range,
    units: listFieldUnits(definition),
    decimalSeparator: document.decimalSeparator,
  });
}

/** The value in base units, or null while the field is empty or invalid. */
export function readField(
  document: SystemDocument,
  owner: FieldOwner,
  name: FieldName,
): number | null {
  if (!hasText(owner, name)) return null;
  const parsed = parseField(document, owner, name);
  return 'error' in parsed ? null : parsed.baseValue;
}

/** The trade size of a selected chip, or of a typed fraction or DN size. */
export function readPipeSize({ pipeTypeId, sizeId, fields }: PipeDocument): PipeSize | undefined {
  if (sizeId !== undefined) return findPipeSize(pipeTypeId, sizeId);
  return parseTradeSize(fields.diameter?.text ?? '', pipeTypeId)?.size ?? undefined;
}

/** 1 while the field is empty or invalid. */
export function readRepeatCount(document: SystemDocument, pipe: PipeDocument): number {
  return readField(document, pipe, 'repeatCount') ?? 1;
}

/** True if anything besides a required pressure is typed in the outlet. */
export function hasOutletLoad({ fields }: OutletDocument): boolean {
  return Object.keys(fields).some((name) => name !== 'requiredPressure');
}
