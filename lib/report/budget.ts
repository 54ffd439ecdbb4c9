import { findFixturePressure } from '../catalog/fixturePressures';
import type { ConnectionResult, TankResult } from '../hydraulics/result';
import { findCriticalPipe } from '../hydraulics/resultQueries';
import { createAmount } from '../units/amount';
import { exceedsLimit } from '../units/compare';
import { phrase, type Phrase } from '../units/phrase';
import { sumBy } from '../units/sumBy';
import { PSI_PER_FOOT_OF_HEAD } from '../units/units';
import { findCheckedMarginPsi, findConnection, getConnectionReference } from './connections';
import { describeRise } from './descriptions';
import type { Budget, BudgetChange, BudgetChangeKind, ReportRow, ReportSource } from './model';
import { createOptionalRow, createRow, listPresent } from './rows';
import { describeMargin } from './status';
import {
  getSourcePsi,
  indexSystem,
  isEquipment,
  listPathSteps,
  type IndexedDevice,
  type PathStep,
  type SystemIndex,
} from './systemIndex';
import { createSetting } from './text';

/** The steps that follow the last known pressure, and that pressure. */
export interface PressurePath {
  /** Null where the pressure at the end of the path is unknown. */
  start: { label: Phrase; pressurePsi: number } | null;
  steps: PathStep[];
}

function createChange(kind: BudgetChangeKind, label: Phrase, changePsi: number): BudgetChange {
  return { kind, label, changePsi, value: createAmount('pressureChange', changePsi) };
}

export function isAtCutIn({ outletFlowingPsi, cutInPsi }: TankResult): boolean {
  return outletFlowingPsi !== null && !exceedsLimit(Math.abs(outletFlowingPsi - cutInPsi), 0);
}

function describeDeviceChange({ name, result }: IndexedDevice): Phrase {
  if (result.kind === 'valve') return phrase`${name}, set to ${createSetting(result.settingPsi)}`;
  if (result.kind !== 'tank' || !isAtCutIn(result)) return name;
  const pump = result.pumpId === null ? ' and its pump' : '';
  return phrase`${name}${pump}, at ${createSetting(result.cutInPsi)} cut-in`;
}

function createDeviceChange(device: IndexedDevice): BudgetChange {
  const { kind, changePsi } = device.result;
  const changeKind = kind === 'loss' || kind === 'heater' ? 'device' : kind;
  return createChange(changeKind, describeDeviceChange(device), changePsi ?? 0);
}

/** Friction, fittings and rise in total, then each device in flow order. */
export function listBudgetChanges(index: SystemIndex, steps: readonly PathStep[]): BudgetChange[] {
  const pipes = steps.filter((step) => step.device === null).map((step) => step.pipe);
  const fittingLossPsi = sumBy(pipes, (pipe) => pipe.result.fittingLossPsi);
  const frictionPsi = sumBy(pipes, (pipe) => pipe.result.frictionPsi);
  const isLoop = index.input.source.kind === 'loop';
  const riseFt = isLoop ? 0 : sumBy(pipes, (pipe) => pipe.input.riseFt);
  return listPresent([
    pipes.length > 0 && createChange('friction', 'Pipe friction', fittingLossPsi - frictionPsi),
    fittingLossPsi > 0 && createChange('fittings', 'Fittings', -fittingLossPsi),
    exceedsLimit(Math.abs(riseFt), 0) &&
      createChange('rise', describeRise(riseFt), -riseFt * PSI_PER_FOOT_OF_HEAD),
    ...steps.map(({ device }) => device && createDeviceChange(device)),
  ]);
}

function getSourceLabel({ input }: SystemIndex): string {
  if (input.source.kind === 'main') return 'Supply';
  const hasPump = input.devices.some(({ kind }) => kind === 'pump' || kind === 'tank');
  return hasPump ? 'Pumping water level' : 'Water surface';
}

/**
 * The path to the end of `pipeId`. It starts at the source or, where the pressure upstream of a
 * device is unknown, at that device's outlet. With no known pressure it has only pipes and losses.
 */
export function findPressurePath(index: SystemIndex, pipeId: string): PressurePath {
  const steps = listPathSteps(index, pipeId);
  const sourcePsi = getSourcePsi(index.input);
  let path: PressurePath = {
    start: sourcePsi === null ? null : { label: getSourceLabel(index), pressurePsi: sourcePsi },
    steps,
  };
  for (const [stepIndex, { device }] of steps.entries()) {
    if (!device || device.result.inletFlowingPsi !== null) continue;
    const pressurePsi = device.result.outletFlowingPsi;
    if (pressurePsi === null) continue;
    const label = describeDeviceChange(device);
    path = { start: { label, pressurePsi }, steps: steps.slice(stepIndex + 1) };
  }
  if (path.start && index.pipes.get(pipeId)?.result.flowingPsi !== null) return path;
  return {
    start: null,
    steps: steps.filter(({ device }) => !device || !isEquipment(device.input)),
  };
}

function createTotalDropRow(dropPsi: number): ReportRow {
  const label = dropPsi < 0 ? 'Total pressure gain' : 'Total pressure drop';
  return createRow(label, 'pressure', Math.abs(dropPsi));
}

export function getRequiredLabel(index: SystemIndex, { outletId }: ConnectionResult): string {
  const outlet = outletId === null ? undefined : index.outlets.get(outletId);
  const fixture = findFixturePressure(outlet?.requiredFixtureId ?? null);
  return fixture ? `Needed for ${fixture.noun}` : 'Needed at the fixture';
}

function listClosingRows(index: SystemIndex, connection: ConnectionResult): ReportRow[] {
  const { requiredPsi, flowingPsi, staticPsi } = connection;
  const marginPsi = findCheckedMarginPsi(index, connection);
  const isAtDesignFlow = index.input.flowGoal === 'design';
  return listPresent([
    index.input.flowGoal !== 'open-outlet' &&
      createOptionalRow(getRequiredLabel(index, connection), 'pressure', requiredPsi),
    isAtDesignFlow && marginPsi !== null && { label: 'Margin', value: describeMargin(marginPsi) },
    flowingPsi === null &&
      createOptionalRow('Supply pressure needed', 'pressure', index.result.requiredSupplyPsi),
    index.isStaticPressureKnown &&
      flowingPsi !== null &&
      (staticPsi ?? 0) >= 0 &&
      createOptionalRow('Static, with no flow', 'pressure', staticPsi),
  ]);
}

function getBudgetTitle(index: SystemIndex, connection: ConnectionResult | null): string {
  if (!connection) return 'Losses around the loop';
  return index.result.connections.length === 1
    ? 'Pressure budget'
    : `Pressure budget to ${getConnectionReference(index, connection)}`;
}

/** Where the pressure goes on the way to a connection. Null with nothing to list but friction. */
export function buildBudget({ result }: ReportSource, connectionId?: string): Budget | null {
  const index = indexSystem(result);
  const connection = findConnection(result, connectionId);
  const { start, steps } = findPressurePath(
    index,
    connection?.pipeId ?? findCriticalPipe(result).id,
  );
  const changes = listBudgetChanges(index, steps);
  const closingRows = connection ? listClosingRows(index, connection) : [];
  const hasOnlyFriction = changes.every(({ kind }) => kind === 'friction' || kind === 'fittings');
  if (!start && closingRows.length === 0 && hasOnlyFriction) return null;

  const endName = result.input.flowGoal === 'open-outlet' ? 'open outlet' : 'fixture';
  const remainingPsi = start && (connection?.flowingPsi ?? null);
  return {
    title: getBudgetTitle(index, connection),
    supplyRow: start && createRow(start.label, 'pressure', start.pressurePsi),
    changes,
    totalRow:
      createOptionalRow(`Pressure at the ${endName}`, 'pressure', remainingPsi) ??
      createTotalDropRow(-sumBy(changes, (change) => change.changePsi)),
    closingRows,
    remainingPsi,
  };
}

/** The budget as one list, from the supply down to the margin. */
export function listBudgetRows({ supplyRow, changes, totalRow, closingRows }: Budget): ReportRow[] {
  return listPresent([supplyRow, ...changes, totalRow, ...closingRows]);
}
