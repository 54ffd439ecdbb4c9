import { findFixture, usesSupply } from '../../catalog/fixtures';
import type { Finding } from '../../hydraulics/findings';
import type { DeviceKind } from '../../hydraulics/input';
import { createAmount, type Amount } from '../../units/amount';
import { groupBy } from '../../units/groupBy';
import { phrase, type Phrase } from '../../units/phrase';

import type { ConnectionResult, SystemResult } from '../../hydraulics/result';
import {
  describeFixtures,
  describeFixtureUnits,
  describeLevelChange,
  describePipe,
  getSolvedSize,
} from '../descriptions';
import { listEquipmentReports } from '../equipment/equipmentReports';
import type { EquipmentReport, PipeReport } from '../model';
import { getSourceName, readName } from '../names';
import { layOutPipes, type OutlineNode } from '../outlineLayout';
import { createFlag, listPipeProblems } from '../pipeReports';
import { listPresent } from '../rows';
import { getFindingLabel } from '../status';
import {
  findIndexedPipe,
  getIndexedPipe,
  getSourcePsi,
  indexSystem,
  listPipeSteps,
  type IndexedPipe,
  type PathStep,
  type SystemIndex,
} from '../systemIndex';
import { createOptionalAmount, createSetting, describeRange, joinPhrases } from '../text';

export type SchematicSymbol = 'source' | 'junction' | 'outlet' | DeviceKind;

/** The part of the tree that crosses one row. Each boolean of a line is true for hot water. */
export interface SchematicRail {
  lane: number;
  /** The lanes left of `lane`, which pass the row. */
  passingLines: boolean[];
  /** How the line reaches the symbol: from the row above, from the lane to its left, or not at all. */
  entry: 'straight' | 'branch' | 'none';
  isEntryHot: boolean;
  isHot: boolean;
  hasExit: boolean;
}

export interface SchematicRow {
  rail: SchematicRail;
  symbol: SchematicSymbol;
  name: string;
  detail: Phrase;
  /** The outlets at the pipe's end, on a second line. */
  outletText: Phrase | null;
  pressure: Amount | null;
  flag: PipeReport['flag'];
}

interface SchematicContext {
  index: SystemIndex;
  connectionsByPipeId: Map<string, ConnectionResult[]>;
  equipmentById: Map<string, EquipmentReport>;
}

type RowContent = Omit<SchematicRow, 'rail' | 'outletText'>;

const MAX_LANE = 8;

function createSourceRow({ input }: SystemIndex): SchematicRow {
  const { kind, lowestPsi, highestPsi } = input.source;
  const range =
    lowestPsi === null
      ? 'Pressure not entered'
      : describeRange(createSetting(lowestPsi), createSetting(highestPsi ?? lowestPsi));
  return {
    rail: {
      lane: 0,
      passingLines: [],
      entry: 'none',
      isEntryHot: false,
      isHot: false,
      hasExit: true,
    },
    symbol: 'source',
    name: getSourceName(kind),
    detail: { main: range, open: 'At the water surface', loop: 'The last pipe returns here' }[kind],
    outletText: null,
    pressure: createOptionalAmount('pressure', getSourcePsi(input)),
    flag: null,
  };
}

function describeOutlet(
  connection: ConnectionResult,
  pipe: IndexedPipe,
  index: SystemIndex,
): Phrase[] {
  const { outletId, pipeId, side, requiredPsi } = connection;
  const outlet = outletId === null ? undefined : index.outlets.get(outletId);
  if (!outlet) return [];
  const name = readName(outlet.name);
  const sideCounts = Object.entries(outlet.fixtureCounts).filter(([id]) => {
    const fixture = findFixture(id);
    return fixture && usesSupply(fixture, side);
  });
  const continuousFlowGpm = outlet.pipeId === pipeId ? outlet.continuousFlowGpm : 0;
  const parts = listPresent([
    name !== pipe.name && name,
    requiredPsi ? phrase`Needs ${createSetting(requiredPsi)}` : null,
    describeFixtures(Object.fromEntries(sideCounts)) || null,
    outlet.typedFixtureUnits > 0 && describeFixtureUnits(outlet.typedFixtureUnits),
    continuousFlowGpm > 0 && phrase`${createAmount('flow', continuousFlowGpm)} continuous`,
  ]);
  return parts.length > 0 ? [joinPhrases(parts)] : [];
}

/** The tone of the first of `problems`, and the labels of the first two. */
function createFlags(problems: readonly Finding[]): PipeReport['flag'] {
  const flag = createFlag(problems[0]);
  return flag && { ...flag, label: joinPhrases(problems.slice(0, 2).map(getFindingLabel)) };
}

function describeStep(
  { pipe, device }: PathStep,
  node: OutlineNode,
  context: SchematicContext,
): RowContent {
  const { index, equipmentById } = context;
  const { input, result } = pipe;
  const problems = listPipeProblems(index, input.id);
  const flag = createFlags(
    problems.filter(({ deviceId }) => deviceId === (device?.input.id ?? null)),
  );
  if (device) {
    return {
      symbol: device.input.kind,
      name: device.name,
      detail: equipmentById.get(device.input.id)?.summary ?? '',
      pressure: createOptionalAmount('pressure', device.result.outletFlowingPsi),
      flag,
    };
  }
  const endDevice = pipe.devices.find((item) => item.input.position === 'end');
  const feed = node.isLaneClamped ? findIndexedPipe(index, input.parentId) : undefined;
  return {
    symbol: !endDevice && context.connectionsByPipeId.has(input.id) ? 'outlet' : 'junction',
    name: input.repeatCount > 1 ? `${input.repeatCount} × ${pipe.fullName}` : pipe.fullName,
    detail: joinPhrases([
      feed ? `From ${feed.fullName}` : null,
      describePipe(getSolvedSize(pipe)),
      createAmount('length', input.lengthFt),
      describeLevelChange(input.riseFt),
      createAmount('flow', result.flowGpm),
    ]),
    pressure: createOptionalAmount(
      'pressure',
      endDevice ? endDevice.result.inletFlowingPsi : result.flowingPsi,
    ),
    flag,
  };
}

function isHotAtEnd(index: SystemIndex, pipeId: string | null): boolean {
  const pipe = findIndexedPipe(index, pipeId);
  return (
    pipe !== undefined &&
    (pipe.result.isHot || pipe.devices.some(({ input }) => input.kind === 'heater'))
  );
}

function listNodeRows(node: OutlineNode, context: SchematicContext): SchematicRow[] {
  const { index } = context;
  const pipe = getIndexedPipe(index, node.pipeId);
  const steps = listPipeSteps(pipe);
  const passingLines = node.passingFeedIds.map((feedId) => isHotAtEnd(index, feedId));
  const firstEntry = node.isLaneClamped ? 'none' : node.isBranch ? 'branch' : 'straight';
  let isHot = isHotAtEnd(index, node.parentId);
  const outletTexts = (context.connectionsByPipeId.get(node.pipeId) ?? []).flatMap((connection) =>
    describeOutlet(connection, pipe, index),
  );
  return steps.map((step, stepIndex) => {
    const isLast = stepIndex === steps.length - 1;
    const isEntryHot = isHot;
    isHot ||= step.device?.input.kind === 'heater';
    const hasExit = !isLast || (node.descendantCount > 0 && !node.isLaneClamped);
    const entry = stepIndex === 0 ? firstEntry : 'straight';
    return {
      ...describeStep(step, node, context),
      outletText: isLast && outletTexts.length > 0 ? joinPhrases(outletTexts, '; ') : null,
      rail: { lane: node.lane, passingLines, entry, isEntryHot, isHot, hasExit },
    };
  });
}

/** The source, then each pipe with its devices in flow order, depth first. */
export function listSchematicRows(result: SystemResult): SchematicRow[] {
  const index = indexSystem(result);
  const context: SchematicContext = {
    index,
    connectionsByPipeId: groupBy(result.connections, (connection) => connection.pipeId),
    equipmentById: new Map(listEquipmentReports(index).map((report) => [report.deviceId, report])),
  };
  const nodes = layOutPipes(result.input.pipes, new Set(), MAX_LANE);
  return [createSourceRow(index), ...nodes.flatMap((node) => listNodeRows(node, context))];
}
