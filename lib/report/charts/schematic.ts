import type { DeviceKind } from '../../hydraulics/input';
import { createAmount, type Amount } from '../../units/amount';
import { phrase, type Phrase } from '../../units/phrase';
import { groupBy } from '../../calculation/tree';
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
import {
  findIndexedPipe,
  getIndexedPipe,
  getSourcePsi,
  indexSystem,
  listPipeSteps,
  type IndexedDevice,
  type IndexedPipe,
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

type RowContent = Omit<SchematicRow, 'rail'>;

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
): Phrase | null {
  const outlet = connection.outletId === null ? undefined : index.outlets.get(connection.outletId);
  if (!outlet) return null;
  const name = readName(outlet.name);
  return joinPhrases([
    name !== pipe.name && name,
    connection.requiredPsi ? phrase`Needs ${createSetting(connection.requiredPsi)}` : null,
    describeFixtures(outlet.fixtureCounts) || null,
    outlet.typedFixtureUnits > 0 && describeFixtureUnits(outlet.typedFixtureUnits),
    outlet.continuousFlowGpm > 0 &&
      phrase`${createAmount('flow', outlet.continuousFlowGpm)} continuous`,
  ]);
}

function describePipeRow(
  pipe: IndexedPipe,
  node: OutlineNode,
  context: SchematicContext,
): RowContent {
  const { index, connectionsByPipeId } = context;
  const { input, result } = pipe;
  const connections = connectionsByPipeId.get(input.id) ?? [];
  const outletTexts = connections.flatMap((connection) => {
    const text = describeOutlet(connection, pipe, index);
    return text === null ? [] : [text];
  });
  const endDevice = pipe.devices.find((device) => device.input.position === 'end');
  const feedName = node.isLaneClamped
    ? findIndexedPipe(index, input.parentId)?.fullName
    : undefined;
  return {
    symbol: connections.length > 0 ? 'outlet' : 'junction',
    name: input.repeatCount > 1 ? `${input.repeatCount} × ${pipe.fullName}` : pipe.fullName,
    detail: joinPhrases([
      feedName ? `From ${feedName}` : null,
      describePipe(getSolvedSize(pipe)),
      createAmount('length', input.lengthFt),
      describeLevelChange(input.riseFt),
      createAmount('flow', result.flowGpm),
    ]),
    outletText: outletTexts.length > 0 ? joinPhrases(outletTexts, '; ') : null,
    pressure: createOptionalAmount(
      'pressure',
      endDevice ? endDevice.result.inletFlowingPsi : result.flowingPsi,
    ),
    flag: createFlag(listPipeProblems(index, input.id).find(({ deviceId }) => deviceId === null)),
  };
}

function describeDeviceRow(
  { input, result, name }: IndexedDevice,
  context: SchematicContext,
): RowContent {
  const problems = listPipeProblems(context.index, input.pipeId);
  return {
    symbol: input.kind,
    name,
    detail: context.equipmentById.get(input.id)?.summary ?? '',
    outletText: null,
    pressure: createOptionalAmount('pressure', result.outletFlowingPsi),
    flag: createFlag(problems.find(({ deviceId }) => deviceId === input.id)),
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
  return steps.map(({ device }, stepIndex) => {
    const isEntryHot = isHot;
    isHot ||= device?.input.kind === 'heater';
    const hasExit =
      stepIndex < steps.length - 1 || (node.descendantCount > 0 && !node.isLaneClamped);
    const entry = stepIndex === 0 ? firstEntry : 'straight';
    return {
      ...(device ? describeDeviceRow(device, context) : describePipeRow(pipe, node, context)),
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
