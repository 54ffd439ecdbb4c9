import { formatPipeTypeName } from '../catalog/pipeNames';
import { calculatePlanCheck } from '../hydraulics/planCheck/planCheck';
import type { CapacityRow, CapacityTable, PlanCheck } from '../hydraulics/planCheck/types';
import { createAmount } from '../units/amount';
import { PER_100_LENGTH, phrase, type Phrase } from '../units/phrase';
import { getRequiredLabel } from './budget';
import { getConnectionReference } from './connections';
import { getSizeLabel } from './descriptions';
import type { ReportRow, ReportSection, ReportSource, ReportTable } from './model';
import {
  createOptionalRow,
  createRow,
  createTable,
  defineNumberColumn,
  defineTextColumn,
  listPresent,
  type ColumnDefinition,
} from './rows';
import { findIndexedDevice, indexSystem, type SystemIndex } from './systemIndex';
import { joinSentences } from './text';

export interface PlanCheckReport {
  section: ReportSection;
  /** Cold first. Empty where no pressure is left for friction. */
  capacityTables: ReportTable[];
  note: Phrase | null;
}

type CapacityItem = CapacityRow & { id: string };

function getStartLabel({ startDeviceId }: PlanCheck, index: SystemIndex): string {
  const device = findIndexedDevice(index, startDeviceId);
  if (device) return `After ${device.reference}`;
  return index.input.source.kind === 'open' ? 'At the water surface' : 'Lowest supply';
}

function listRows(planCheck: PlanCheck, index: SystemIndex): ReportRow[] {
  const { connection, elevationLossPsi, developedLengthFt, frictionLengthFt } = planCheck;
  const createChangeRow = (label: string, changePsi: number): ReportRow | null =>
    createOptionalRow(label, 'pressureChange', changePsi || null);
  const frictionLengthLabel = planCheck.startDeviceId
    ? 'Length from there, with fittings'
    : 'Length with fittings';
  return listPresent([
    createRow(
      `Developed length to ${getConnectionReference(index, connection)}`,
      'length',
      developedLengthFt,
    ),
    createRow(getStartLabel(planCheck, index), 'pressure', planCheck.startPsi),
    createChangeRow('Pump', planCheck.boostPsi),
    createChangeRow('Meter and other devices', -planCheck.deviceLossPsi),
    createChangeRow(elevationLossPsi < 0 ? 'Drop' : 'Rise', -elevationLossPsi),
    createChangeRow(getRequiredLabel(index, connection), -planCheck.requiredPsi),
    createRow('Available for friction', 'pressure', planCheck.availablePsi),
    frictionLengthFt !== developedLengthFt &&
      createRow(frictionLengthLabel, 'equivalentLength', frictionLengthFt),
    createOptionalRow(
      phrase`Allowable loss per ${PER_100_LENGTH}`,
      'pressurePer100Ft',
      planCheck.allowablePsiPer100Ft,
    ),
  ]);
}

function createCapacityTable(table: CapacityTable, allowablePsi: number): ReportTable {
  const flowColumn: ColumnDefinition<CapacityItem> = {
    id: 'flow',
    label: 'Most flow',
    isNumeric: true,
    getCell: ({ maxFlowGpm }) => ({ ...createAmount('demand', maxFlowGpm), rounding: 'down' }),
  };
  const hasUnits = table.rows.some(({ maxFixtureUnits }) => maxFixtureUnits !== null);
  const column = table.hasFlushometers ? 'flushometer' : 'flush tank';
  return createTable<CapacityItem>(
    `What each size carries: ${formatPipeTypeName(table)}, ${table.isHot ? 'hot' : 'cold'}`,
    [
      defineTextColumn('size', 'Size', ({ sizeId }) => getSizeLabel(table.pipeTypeId, sizeId)),
      flowColumn,
      defineNumberColumn('units', 'Most load', 'fixtureUnits', (row) => row.maxFixtureUnits),
      defineNumberColumn('velocity', 'Velocity', 'velocity', (row) => row.velocityFps),
      defineTextColumn('limit', 'Limit', (row) =>
        row.limitedBy === 'friction' ? 'Friction' : 'Velocity',
      ),
    ],
    table.rows.map((row) => ({ ...row, id: row.sizeId })),
    [
      phrase`At ${createAmount('pressureGradient', allowablePsi)} and at most ${createAmount('velocityLimit', table.velocityLimitFps)}${hasUnits ? `, with loads from the ${column} column` : ''}.`,
    ],
  );
}

function describeStricterPath(
  { connection, allowablePsiPer100Ft }: NonNullable<PlanCheck['stricterPath']>,
  index: SystemIndex,
): Phrase {
  const reference = getConnectionReference(index, connection);
  return allowablePsiPer100Ft > 0
    ? phrase`The path to ${reference} allows less: ${createAmount('pressureGradient', allowablePsiPer100Ft)}. Size the pipes at that rate.`
    : `The path to ${reference} has no pressure left for friction, so no pipe size can meet it.`;
}

/** Where the allowable loss does not hold. */
function describeScope(planCheck: PlanCheck, index: SystemIndex): Phrase | null {
  const { availablePsi, startDeviceId, stricterPath } = planCheck;
  if (availablePsi <= 0)
    return 'No pressure is left for friction, so no pipe size can meet this outlet.';
  const device = findIndexedDevice(index, startDeviceId);
  if (!device && !stricterPath) return null;
  return joinSentences([
    device ? `The allowable loss holds only after ${device.reference}.` : null,
    stricterPath && describeStricterPath(stricterPath, index),
  ]);
}

/** The figures that a plan checker looks for. Null with no margin, and for an outlet at the tank. */
export function buildPlanCheckReport({ result }: ReportSource): PlanCheckReport | null {
  const planCheck = calculatePlanCheck(result);
  if (!planCheck || planCheck.frictionLengthFt === 0) return null;
  const index = indexSystem(result);
  const allowablePsi = (planCheck.stricterPath ?? planCheck).allowablePsiPer100Ft;
  return {
    section: { title: 'Plan check', rows: listRows(planCheck, index) },
    capacityTables: planCheck.capacityTables.map((table) =>
      createCapacityTable(table, allowablePsi ?? 0),
    ),
    note: describeScope(planCheck, index),
  };
}
