import {
  AUTO_SIZE_ID,
  type FieldOwner,
  type OutletDocument,
  type PipeDocument,
  type SystemDocument,
} from '../../lib/calculation/document';
import type { PipeFlow } from '../../lib/calculation/evaluateDocument';
import { listFieldKeys, type FieldFamily, type FieldName } from '../../lib/calculation/fields';
import { readField, readPipeSize } from '../../lib/calculation/fieldValues';
import { listPipeDevices, listPipeOutlets } from '../../lib/calculation/tree';
import { findFixturePressure } from '../../lib/catalog/fixturePressures';
import { findPipeSize } from '../../lib/catalog/pipeSizes';
import { getRequiredPressurePsi } from '../../lib/demand/requirements';
import { DEMAND_METHOD_LABELS } from '../../lib/demand/types';
import { describeFixtures, type SizedPipe } from '../../lib/report/descriptions';
import { getDeviceName, getSourceName } from '../../lib/report/names';
import { describeRange } from '../../lib/report/text';
import { createAmount, type Amount } from '../../lib/units/amount';
import { formatCount } from '../../lib/units/formatNumber';
import { joinPhrases, phrase, type Phrase } from '../../lib/units/phrase';
import type { QuantityKind } from '../../lib/units/quantityKinds';

// One-line summaries of a document that may be incomplete. Invalid fields are left out.

type Part = Phrase | null | undefined | false;

/** Null where no part is present. */
export function joinParts(parts: readonly Part[], separator = ' · '): Phrase | null {
  const present = parts.filter((part): part is Phrase => Boolean(part));
  return present.length > 0 ? joinPhrases(present, separator) : null;
}

/** The field's value in the unit that it was typed in. */
export function readAmount(
  document: SystemDocument,
  owner: FieldOwner,
  name: FieldName,
  kind: QuantityKind,
): Amount | null {
  const value = readField(document, owner, name);
  return value === null ? null : createAmount(kind, value, owner.fields[name]?.unit);
}

/** The valid counts above zero, by fitting or fixture id. */
export function readCounts(
  document: SystemDocument,
  owner: FieldOwner,
  family: Extract<FieldFamily, 'fitting' | 'fixture'>,
): Record<string, number> {
  return Object.fromEntries(
    listFieldKeys(owner.fields, family).flatMap((id) => {
      const count = readField(document, owner, `${family}:${id}` as FieldName);
      return count ? [[id, count]] : [];
    }),
  );
}

/** The size as selected, typed or picked by Auto. `diameterIn` is null while there is none. */
export function readSizedPipe(
  document: SystemDocument,
  pipe: PipeDocument,
  flow: PipeFlow | undefined,
): SizedPipe {
  const { materialId, pipeTypeId } = pipe;
  const size =
    pipe.sizeId === AUTO_SIZE_ID
      ? findPipeSize(pipeTypeId, flow?.sizeId ?? null)
      : readPipeSize(pipe);
  const diameterIn = size?.diameterIn ?? readField(document, pipe, 'diameter');
  return { materialId, pipeTypeId, sizeId: size?.id ?? null, diameterIn };
}

export function describeRise(document: SystemDocument, pipe: PipeDocument): Phrase | null {
  const rise = readAmount(document, pipe, 'rise', 'length');
  if (!rise || rise.value === 0) return null;
  const direction = pipe.isDrop || rise.value < 0 ? 'down' : 'up';
  return phrase`${direction} ${{ ...rise, value: Math.abs(rise.value) }}`;
}

export function describeFittings(document: SystemDocument, pipe: PipeDocument): Phrase | null {
  const counts = Object.values(readCounts(document, pipe, 'fitting'));
  const fittingCount = counts.reduce((sum, count) => sum + count, 0);
  const allowance = readAmount(document, document.system, 'fittingAllowance', 'percent');
  const extraLength = readAmount(document, pipe, 'extraLength', 'length');
  return joinParts([
    fittingCount > 0
      ? formatCount(fittingCount, 'fitting')
      : allowance && allowance.value > 0 && phrase`${allowance} allowance`,
    extraLength && extraLength.value > 0 && phrase`${extraLength} extra`,
    (pipe.fields.cValue || pipe.fields.roughness) && 'Old pipe',
  ]);
}

export function describeDevices(document: SystemDocument, pipeId: string): Phrase | null {
  const names = listPipeDevices(document, pipeId).map((device) =>
    getDeviceName(device, document.system.sourceKind),
  );
  return joinParts(names, ', ');
}

/** The pressure that the outlet's counted fixtures require under the system's method. */
export function findFixturePressurePsi(
  document: SystemDocument,
  outlet: OutletDocument,
): number | null {
  const fixtureIds = Object.keys(readCounts(document, outlet, 'fixture'));
  if (fixtureIds.length === 0) return null;
  const side = (outlet.hotPipeId === undefined && outlet.supplyKind) || 'total';
  return getRequiredPressurePsi(fixtureIds, side, document.system.demandMethod);
}

export function describeRequiredPressure(
  document: SystemDocument,
  outlet: OutletDocument,
): Phrase | null {
  const defaultPsi =
    findFixturePressure(outlet.requiredFixtureId ?? null)?.pressurePsi ??
    findFixturePressurePsi(document, outlet);
  const required =
    readAmount(document, outlet, 'requiredPressure', 'pressureSetting') ??
    (defaultPsi === null ? null : createAmount('pressureSetting', defaultPsi));
  return required && phrase`needs ${required}`;
}

/** The fixtures, typed load and continuous flow of an outlet. */
export function describeOutletLoad(
  document: SystemDocument,
  outlet: OutletDocument,
): Phrase | null {
  const method = document.system.demandMethod;
  const counts = readCounts(document, outlet, 'fixture');
  const typedKind = method === 'iapmo' ? 'flow' : 'fixtureUnits';
  const continuousFlow = readAmount(document, outlet, 'continuousFlow', 'flow');
  return joinParts([
    Object.keys(counts).length > 0 && describeFixtures(counts),
    readAmount(document, outlet, `${method}Load`, typedKind),
    continuousFlow && phrase`${continuousFlow} continuous`,
  ]);
}

function describeSupplyPressure(document: SystemDocument): Phrase | null {
  const { system } = document;
  if (system.sourceKind !== 'main') return null;
  const lowest = readAmount(document, system, 'lowestPressure', 'pressureSetting');
  const highest = readAmount(document, system, 'highestPressure', 'pressureSetting');
  if (lowest && highest) return describeRange(lowest, { ...highest, unit: lowest.unit });
  return lowest ?? (highest && phrase`Up to ${highest}`);
}

/** For the row that opens Supply from the form of a single pipe. */
export function describeSupply(document: SystemDocument, pipeId: string): Phrase | null {
  const { system } = document;
  const outlet = listPipeOutlets(document, pipeId).find(({ isReference }) => !isReference);
  const hasVelocityLimit = system.fields.coldVelocityLimit ?? system.fields.hotVelocityLimit;
  return joinParts([
    system.sourceKind === 'main'
      ? describeSupplyPressure(document)
      : getSourceName(system.sourceKind),
    describeDevices(document, pipeId),
    system.sourceKind !== 'loop' && outlet && describeRequiredPressure(document, outlet),
    hasVelocityLimit && 'Velocity limit set',
  ]);
}

/** For the outline's first row. */
export function describeSource(document: SystemDocument): Phrase | null {
  const { sourceKind, demandMethod, flowGoal, fields } = document.system;
  if (sourceKind === 'loop') return 'Method, temperature and limits';
  const hasFixtures = document.outlets.some(
    (outlet) =>
      !outlet.isReference &&
      Object.keys(outlet.fields).some((name) => /^fixture:|Load$/.test(name)),
  );
  return joinParts([
    sourceKind === 'open'
      ? 'From the water’s surface'
      : (describeSupplyPressure(document) ?? 'Add the supply pressure'),
    sourceKind === 'main' &&
      fields.lowestPressure &&
      !fields.highestPressure &&
      'highest not given',
    flowGoal ? 'Finding the flow' : hasFixtures && `${DEMAND_METHOD_LABELS[demandMethod]} demand`,
  ]);
}
