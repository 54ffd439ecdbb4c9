import {
  SYSTEM_ID,
  type OutletDocument,
  type SystemDocument,
} from '../../lib/calculation/document';
import type { FieldError } from '../../lib/calculation/fieldReader';
import { findFieldDefinition, listFieldKeys } from '../../lib/calculation/fields';
import { hasOutletLoad } from '../../lib/calculation/fieldValues';
import { findDevice, findOutlet } from '../../lib/calculation/tree';
import { listFixtureParts } from '../../lib/catalog/fixtures';

export type FieldTarget = Pick<FieldError, 'ownerId' | 'name'>;

export type FieldLocation =
  | { screen: 'Calculator' }
  | { screen: 'Supply' }
  | { screen: 'Pipe' | 'Fittings'; pipeId: string }
  | { screen: 'Outlet'; pipeId: string; outletId: string }
  | { screen: 'Device'; pipeId: string; deviceId: string };

const FITTINGS_FIELD = /^(fitting:.*|extraLength|cValue|roughness)$/;
const FIXTURE_VALUE_FIELD = /^\w+Value:(.+)$/;

/** A single pipe has no outline row, so these fields are on other screens than `Pipe`. */
const SINGLE_PIPE_SCREENS: Partial<Record<FieldTarget['name'], 'Calculator' | 'Fittings'>> = {
  flow: 'Calculator',
  diameter: 'Calculator',
  length: 'Calculator',
  rise: 'Fittings',
  rating: 'Fittings',
};

/** False for an error of a choice or a link, which has no text input to focus. */
export function isTextField({ name }: FieldTarget): boolean {
  return name === 'name' || findFieldDefinition(name) !== undefined;
}

export function isMissingLength({ name, isMissing }: FieldError): boolean {
  return isMissing && (name === 'length' || name === 'rise');
}

function locateOutlet({ id, pipeId }: OutletDocument): FieldLocation {
  return { screen: 'Outlet', pipeId, outletId: id };
}

function hasFixture({ fields, isReference }: OutletDocument, fixtureId: string): boolean {
  return (
    !isReference &&
    listFieldKeys(fields, 'fixture').some(
      (id) => id === fixtureId || listFixtureParts(id).some((part) => part.id === fixtureId),
    )
  );
}

function locateSystemField(document: SystemDocument, name: FieldTarget['name']): FieldLocation {
  const [, fixtureId] = FIXTURE_VALUE_FIELD.exec(name) ?? [];
  const outlet = fixtureId && document.outlets.find((other) => hasFixture(other, fixtureId));
  if (outlet) return locateOutlet(outlet);
  const isOnForm = name === 'temperature' && document.pipes.length === 1;
  return isOnForm ? { screen: 'Calculator' } : { screen: 'Supply' };
}

function locateOutletField(
  document: SystemDocument,
  outlet: OutletDocument,
  name: FieldTarget['name'],
): FieldLocation {
  const endOutlet = document.outlets.find(
    ({ pipeId, hotPipeId, isReference }) =>
      !isReference && (pipeId === outlet.pipeId || hotPipeId === outlet.pipeId),
  );
  if (name !== 'requiredPressure' || outlet !== endOutlet) return locateOutlet(outlet);
  if (document.pipes.length === 1) return { screen: 'Supply' };
  return hasOutletLoad(outlet) ? locateOutlet(outlet) : { screen: 'Pipe', pipeId: outlet.pipeId };
}

function locatePipeField(document: SystemDocument, { ownerId, name }: FieldTarget): FieldLocation {
  if (FITTINGS_FIELD.test(name)) return { screen: 'Fittings', pipeId: ownerId };
  const screen = (document.pipes.length === 1 && SINGLE_PIPE_SCREENS[name]) || 'Pipe';
  return screen === 'Calculator' ? { screen } : { screen, pipeId: ownerId };
}

/** The screen on which a field is corrected. */
export function locateField(document: SystemDocument, target: FieldTarget): FieldLocation {
  const { ownerId, name } = target;
  if (ownerId === SYSTEM_ID) return locateSystemField(document, name);
  const device = findDevice(document, ownerId);
  if (device) return { screen: 'Device', pipeId: device.pipeId, deviceId: device.id };
  const outlet = findOutlet(document, ownerId);
  return outlet ? locateOutletField(document, outlet, name) : locatePipeField(document, target);
}
