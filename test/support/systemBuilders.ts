import { MATERIALS } from '../../lib/catalog/materials';
import { findPipeSize, findPipeType } from '../../lib/catalog/pipeSizes';
import { formatTradeSize } from '../../lib/catalog/sizeLabels';
import type { DemandMethod } from '../../lib/demand/types';
import { calculateSystem } from '../../lib/hydraulics/calculateSystem';
import type { Check, CheckId, FindingCause } from '../../lib/hydraulics/findings';
import type {
  CurvePoint,
  DeviceKind,
  HeaterInput,
  LossInput,
  OutletInput,
  PipeInput,
  PumpInput,
  SourceKind,
  SystemInput,
  TankInput,
  ValveInput,
} from '../../lib/hydraulics/input';
import type { InputProblem } from '../../lib/hydraulics/problems';
import type { DeviceResult, PipeResult, SystemResult } from '../../lib/hydraulics/result';
import { listFindings } from '../../lib/hydraulics/resultQueries';
import { readCsvFixture } from './csv';

/**
 * 10 gpm through 100 ft of 3/4 in Type L copper. The type, joint type and diameter follow
 * `materialId`, `pipeTypeId` and `sizeId`. `diameterIn` alone is typed; `sizeId: null` alone is Auto.
 */
export function createPipe(overrides: Partial<PipeInput> = {}): PipeInput {
  const {
    materialId = findPipeType(overrides.pipeTypeId ?? null)?.materialId ?? 'copper',
    pipeTypeId = MATERIALS[materialId].defaultPipeTypeId,
    sizeId = overrides.diameterIn === undefined ? '3/4' : null,
    diameterIn = sizeId === null ? null : findPipeSize(pipeTypeId, sizeId)?.diameterIn,
  } = overrides;
  if (diameterIn === undefined) {
    throw new RangeError(`pipeTypeId ${pipeTypeId} has no sizeId ${sizeId}`);
  }
  // prettier-ignore
  return {
    id: 'pipe', parentId: null, name: null, repeatCount: 1, flowGpm: 10, materialId, pipeTypeId,
    sizeId, diameterIn, isSizeLocked: false, isService: false, isDwelling: false, lengthFt: 100,
    riseFt: 0, jointTypeId: MATERIALS[materialId].jointTypeIds[0] ?? null, fittingCounts: {},
    extraLengthFt: 0, cValue: null, roughnessMm: null, ratingPsi: null, ...overrides,
  };
}

export function createOutlet(overrides: Partial<OutletInput> = {}): OutletInput {
  // prettier-ignore
  return {
    id: 'outlet', name: null, pipeId: 'pipe', hotPipeId: null, supplyKind: 'total',
    fixtureCounts: {}, typedFixtureUnits: 0, hasTypedFlushometers: false, continuousFlowGpm: 0,
    requiredPsi: null, requiredFixtureId: null, isReference: false, ...overrides,
  };
}

const AT_INLET = { pipeId: 'pipe', position: 'inlet', name: null } as const;

/** A meter that loses 6 psi at the design flow. */
export function createLoss(overrides: Partial<LossInput> = {}): LossInput {
  const values = { lossKind: 'meter', lossPsi: 6, ratedFlowGpm: null, meterSizeIn: null } as const;
  return { id: 'loss', kind: 'loss', ...AT_INLET, ...values, ...overrides };
}

export function createHeater(overrides: Partial<HeaterInput> = {}): HeaterInput {
  const values = { tempF: 120, lossPsi: 0, ratedFlowGpm: null };
  return { id: 'heater', kind: 'heater', ...AT_INLET, ...values, ...overrides };
}

export function createCurve(...points: [flowGpm: number, headFt: number][]): CurvePoint[] {
  return points.map(([flowGpm, headFt]) => ({ flowGpm, headFt }));
}

export function createPump(overrides: Partial<PumpInput> = {}): PumpInput {
  const values = { boostPsi: null, efficiencyPercent: 60, curve: null };
  return { id: 'pump', kind: 'pump', ...AT_INLET, control: 'fixed-speed', ...values, ...overrides };
}

export function createValve(overrides: Partial<ValveInput> = {}): ValveInput {
  const values = { settingPsi: null, falloffPsi: 10 };
  return { id: 'valve', kind: 'valve', ...AT_INLET, ...values, ...overrides };
}

export function createTank(overrides: Partial<TankInput> = {}): TankInput {
  // prettier-ignore
  return {
    id: 'tank', kind: 'tank', ...AT_INLET, cutInPsi: null, cutOutPsi: null, prechargePsi: null,
    volumeGal: null, runTimeMin: 1, pumpFlowGpm: null, ...overrides,
  };
}

/** One default pipe on a main of unknown pressure, under Hazen-Williams and the IPC at 60 °F. */
export function createSystem(overrides: Partial<SystemInput> = {}): SystemInput {
  // prettier-ignore
  return {
    source: { kind: 'main', lowestPsi: null, highestPsi: null }, method: 'hw', tempF: 60,
    demandMethod: 'ipc', fixtureValues: {}, fittingAllowancePercent: 0, coldVelocityLimitFps: null,
    hotVelocityLimitFps: null, flowGoal: 'design', pipes: [createPipe()], devices: [], outlets: [],
    ...overrides,
  };
}

export interface RunOptions extends Partial<SystemInput> {
  sourceKind?: SourceKind;
  lowestPsi?: number | null;
  highestPsi?: number | null;
  requiredPsi?: number | null;
}

/** Pipes in series, with the ids `pipe`, `pipe-2` and so on, and one outlet at the end. */
export function createRun(
  pipeOverrides: readonly Partial<PipeInput>[] = [{}],
  options: RunOptions = {},
): SystemInput {
  const { sourceKind, lowestPsi = null, highestPsi = null, requiredPsi = null, ...rest } = options;
  const pipes: PipeInput[] = [];
  for (const overrides of pipeOverrides) {
    const id = pipes.length === 0 ? 'pipe' : `pipe-${pipes.length + 1}`;
    pipes.push(createPipe({ id, parentId: pipes.at(-1)?.id ?? null, ...overrides }));
  }
  return createSystem({
    source: { kind: sourceKind ?? 'main', lowestPsi, highestPsi },
    pipes,
    outlets: [createOutlet({ pipeId: pipes.at(-1)?.id, requiredPsi })],
    ...rest,
  });
}

export function solveSystem(input: SystemInput): SystemResult {
  const outcome = calculateSystem(input);
  if ('result' in outcome) return outcome.result;
  throw new Error(`input has problems: ${JSON.stringify(outcome.problems)}`);
}

export function solveRun(...parameters: Parameters<typeof createRun>): SystemResult {
  return solveSystem(createRun(...parameters));
}

export function listProblems(input: SystemInput): InputProblem[] {
  const outcome = calculateSystem(input);
  return 'problems' in outcome ? outcome.problems : [];
}

export function getPipe(result: SystemResult, id = 'pipe'): PipeResult {
  const pipe = result.pipes.find((candidate) => candidate.id === id);
  if (!pipe) throw new RangeError(`result has no pipe ${id}`);
  return pipe;
}

export function getDevice<Kind extends DeviceKind>(
  result: SystemResult,
  kind: Kind,
): Extract<DeviceResult, { kind: Kind }> {
  const device = result.devices.find((candidate) => candidate.kind === kind);
  if (!device) throw new RangeError(`result has no ${kind}`);
  return device as Extract<DeviceResult, { kind: Kind }>;
}

/** Undefined for a check that does not apply. */
export function getCheck(result: SystemResult, id: CheckId): Check | undefined {
  return result.checks.find((check) => check.id === id);
}

/** The causes of every finding and note. */
export function listCauses(result: SystemResult): FindingCause[] {
  return listFindings(result).map(({ cause }) => cause);
}

const HOUSE_FIXTURE_IDS: Record<string, string> = {
  'hose-bibb': 'hose-bibb',
  'kitchen-sink': 'kitchen-sink-private',
  dishwasher: 'dishwasher-private',
  'washing-machine': 'washing-machine-8-lb-private',
  'water-closet': 'water-closet-flush-tank-private',
  lavatory: 'lavatory-private',
  bathtub: 'bathtub-private',
  shower: 'shower-head-private',
};

/** The two-story house of test/fixtures/example_house_*.csv, with the pipe ids of those files. */
export function createExampleHouse(demandMethod: DemandMethod = 'ipc'): SystemInput {
  // prettier-ignore
  const pipes = readCsvFixture<{
    pipe_id: string; parent_id: string | null; name: string; pipe_type_id: string;
    nominal_size_in: number; length_ft: number; rise_ft: number;
  }>('example_house_pipes.csv').map((row) => createPipe({
    id: row.pipe_id, parentId: row.parent_id, name: row.name, flowGpm: null,
    pipeTypeId: row.pipe_type_id, sizeId: formatTradeSize(row.nominal_size_in),
    lengthFt: row.length_ft, riseFt: row.rise_ft, isService: row.parent_id === null,
  }));
  // prettier-ignore
  const outlets = readCsvFixture<{
    name: string; cold_pipe_id: string; hot_pipe_id: string | null; fixtures: string;
  }>('example_house_outlets.csv').map((row) => createOutlet({
    id: row.name, name: row.name, pipeId: row.cold_pipe_id, hotPipeId: row.hot_pipe_id,
    fixtureCounts: Object.fromEntries(row.fixtures.split(';').map((entry) => {
      const [name = '', count] = entry.split(':');
      return [HOUSE_FIXTURE_IDS[name], Number(count)];
    })),
  }));
  const devices = [
    createLoss({ id: 'meter', pipeId: 'service' }),
    createHeater({ pipeId: 'water-heater', position: 'end' }),
  ];
  const source = { kind: 'main', lowestPsi: 50, highestPsi: 70 } as const;
  return createSystem({ source, demandMethod, pipes, outlets, devices });
}

/**
 * Louisiana Administrative Code, Title 51, Part XIV, Table 1805.A, with only its end loads typed.
 * The branches `heater` and `CF` are not on the published path, so their lengths are ours.
 */
export function createFactory(): SystemInput {
  // prettier-ignore
  const rows = [
    ['AB', null, 54, 12, 0], ['heater', 'AB', 10, 0, 0], ['BC', 'AB', 8, 2.5, 0],
    ['CF', 'BC', 10, 0, 0], ['CD', 'BC', 13, 8, 21], ['DE', 'CD', 150, 14.5, 0],
  ] as const;
  const pipes = rows.map(([id, parentId, lengthFt, extraLengthFt, riseFt]) =>
    createPipe({ id, parentId, flowGpm: null, sizeId: '2-1/2', lengthFt, extraLengthFt, riseFt }),
  );
  const createLoad = (id: string, typedFixtureUnits: number, hasTypedFlushometers: boolean) =>
    createOutlet({ id, pipeId: id, typedFixtureUnits, hasTypedFlushometers, requiredPsi: 15 });
  return createSystem({
    source: { kind: 'main', lowestPsi: 55, highestPsi: null },
    pipes,
    outlets: [
      createLoad('heater', 24, false),
      createLoad('CF', 132, true),
      createLoad('DE', 132, true),
    ],
    devices: [
      createLoss({ id: 'tap', pipeId: 'AB', lossKind: 'other', lossPsi: 1.61 }),
      createLoss({ id: 'meter', pipeId: 'AB', lossPsi: 11 }),
      createLoss({ id: 'backflow', pipeId: 'AB', lossKind: 'backflow', lossPsi: 9 }),
    ],
  });
}
