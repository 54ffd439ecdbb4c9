import { listAdjustableFixtures, listUnlistedFixtureIds } from '../../demand/fixtureValues';
import type { OutletInput, SourceInput, SystemInput } from '../../hydraulics/input';
import { exceedsLimit } from '../../units/compare';
import type { SystemSettings } from '../document';
import type { FieldReader } from '../fieldReader';

type SystemReader = FieldReader<SystemSettings>;

function readSource(reader: SystemReader): SourceInput {
  const kind = reader.owner.sourceKind;
  if (kind !== 'main') return { kind, lowestPsi: null, highestPsi: null };

  const lowestPsi = reader.readOptional('lowestPressure');
  const highestPsi = reader.readOptional('highestPressure');
  if (
    lowestPsi !== null &&
    reader.areValid('lowestPressure', 'highestPressure') &&
    exceedsLimit(lowestPsi, highestPsi ?? Infinity)
  ) {
    const lowest = reader.formatValue('highestPressure', lowestPsi);
    reader.addError('highestPressure', `Enter at least the lowest supply pressure, ${lowest}.`);
  }
  return { kind, lowestPsi, highestPsi };
}

/** Reads the values of the fixtures in use only, since the fields of the others are not on screen. */
export function readFixtureValues(
  reader: SystemReader,
  outlets: readonly OutletInput[],
): Record<string, number> {
  const method = reader.owner.demandMethod;
  const fixtureIds = [
    ...new Set(
      outlets.flatMap((outlet) => (outlet.isReference ? [] : Object.keys(outlet.fixtureCounts))),
    ),
  ];
  const values: Record<string, number> = {};
  for (const fixtureId of listUnlistedFixtureIds(fixtureIds, method)) {
    const value = reader.readOptional(`${method}Value:${fixtureId}`);
    if (value !== null) values[fixtureId] = value;
  }
  if (method !== 'iapmo') return values;

  for (const { fixtureId, maxFlowGpm } of listAdjustableFixtures(fixtureIds)) {
    const name = `iapmoValue:${fixtureId}` as const;
    const flowGpm = reader.readOptional(name);
    if (flowGpm === null) continue;
    // The limit is displayed rounded in other units, and what is displayed must be accepted.
    if (flowGpm > maxFlowGpm * 1.005)
      reader.addError(name, `Enter at most the method’s ${reader.formatValue(name, maxFlowGpm)}.`);
    values[fixtureId] = Math.min(flowGpm, maxFlowGpm);
  }
  return values;
}

export function readSystem(
  reader: SystemReader,
  parts: Pick<SystemInput, 'pipes' | 'devices' | 'outlets'>,
): SystemInput {
  const { method, demandMethod, flowGoal = 'design', sourceKind } = reader.owner;
  return {
    tempF: reader.readRequired('temperature'),
    source: readSource(reader),
    method,
    demandMethod,
    flowGoal: sourceKind === 'loop' ? 'design' : flowGoal,
    fixtureValues: readFixtureValues(reader, parts.outlets),
    fittingAllowancePercent: reader.readOptional('fittingAllowance') ?? 0,
    coldVelocityLimitFps: reader.readOptional('coldVelocityLimit'),
    hotVelocityLimitFps: reader.readOptional('hotVelocityLimit'),
    ...parts,
  };
}
