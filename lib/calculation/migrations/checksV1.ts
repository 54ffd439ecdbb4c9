import { MATERIALS } from '../../catalog/materials';
import {
  createCheck,
  createFinding,
  type Check,
  type CheckId,
  type Finding,
} from '../../hydraulics/findings';
import { HAZEN_WILLIAMS_RANGE, MAX_STATIC_PRESSURE_PSI } from '../../hydraulics/limits';
import {
  calculateReynolds,
  MAX_VELOCITY_FPS,
  MIN_TRANSITIONAL_REYNOLDS,
  MIN_TURBULENT_REYNOLDS,
} from '../../hydraulics/pipeLoss';
import type { ConnectionResult, PipeResult } from '../../hydraulics/result';
import { exceedsLimit } from '../../units/compare';
import { getPipeIdV1 } from './draftV1';
import type { RecordPipeV1, RecordV1 } from './schemasV1';

// The warnings that a format 1 record was saved with, as findings. No check is added to them.

type PipeFlag =
  | 'high-velocity'
  | 'erosion'
  | 'service-temperature'
  | 'hw-high-velocity'
  | 'hw-low-reynolds'
  | 'laminar'
  | 'transitional';

function getFlagFigures(
  flag: PipeFlag,
  pipe: RecordPipeV1,
  tempF: number,
): [number, number | null] {
  const reynolds = pipe.reynolds ?? calculateReynolds(pipe.velocityFps, pipe.diameterIn, tempF);
  switch (flag) {
    case 'high-velocity':
      return [pipe.velocityFps, MAX_VELOCITY_FPS];
    case 'erosion':
      return [pipe.velocityFps, pipe.velocityLimitFps];
    case 'service-temperature':
      return [tempF, MATERIALS[pipe.materialId].maxServiceTempF ?? null];
    case 'hw-high-velocity':
      return [pipe.velocityFps, HAZEN_WILLIAMS_RANGE.maxVelocityFps];
    case 'laminar':
      return [reynolds, MIN_TRANSITIONAL_REYNOLDS];
    case 'hw-low-reynolds':
    case 'transitional':
      return [reynolds, MIN_TURBULENT_REYNOLDS];
  }
}

function listPipeFindings({ segments, tempF }: RecordV1, flags: PipeFlag[]): Finding[] {
  return segments.flatMap((pipe, index) =>
    flags
      .filter((flag) =>
        flag === 'high-velocity' ? pipe.highVelocity : pipe.notesFlags.includes(flag),
      )
      .map((flag) =>
        createFinding(flag, { pipeId: getPipeIdV1(index) }, ...getFlagFigures(flag, pipe, tempF)),
      ),
  );
}

function listOutletFindings(connection: ConnectionResult): Finding[] {
  const { flowingPsi, requiredPsi } = connection;
  if (flowingPsi !== null && requiredPsi !== null) {
    const isShort = exceedsLimit(requiredPsi, flowingPsi);
    return isShort ? [createFinding('outlet-short', connection, flowingPsi, requiredPsi)] : [];
  }
  return [
    ...(flowingPsi === null ? [createFinding('no-supply')] : []),
    ...(requiredPsi === null ? [createFinding('no-required-pressure', connection)] : []),
  ];
}

function listStaticFindings(
  { notesFlags, maxStaticPressurePsi, equipment }: RecordV1,
  pipes: PipeResult[],
): Finding[] {
  if (!notesFlags.includes('high-static-pressure') || equipment.valve)
    return [createFinding('no-highest-supply')];
  const lowest = pipes.reduce((a, b) => (b.elevationFt < a.elevationFt ? b : a));
  const location = lowest.elevationFt < 0 ? { pipeId: lowest.id } : {};
  return [
    createFinding('high-static-pressure', location, maxStaticPressurePsi, MAX_STATIC_PRESSURE_PSI),
  ];
}

function listEquipmentFindings({
  equipment: { valve, tank },
  supplyPressurePsi,
}: RecordV1): Finding[] {
  const findings: Finding[] = [];
  if (valve?.status === 'no-setting')
    findings.push(
      createFinding(
        'valve-no-setting',
        { deviceId: 'valve' },
        valve.minSettingPsi,
        valve.maxSettingPsi,
      ),
    );
  if (valve?.status === 'low-supply')
    findings.push(
      createFinding(
        'valve-low-supply',
        { deviceId: 'valve' },
        valve.minSettingPsi,
        supplyPressurePsi,
      ),
    );
  if (tank && exceedsLimit(tank.neededDrawdownGal, tank.existingDrawdownGal ?? Infinity))
    findings.push(
      createFinding(
        'tank-short-cycle',
        { deviceId: 'tank' },
        tank.existingDrawdownGal,
        tank.neededDrawdownGal,
      ),
    );
  return findings;
}

export function listChecksFromV1(
  record: RecordV1,
  pipes: PipeResult[],
  connection: ConnectionResult,
): Check[] {
  const createIfFound = (id: CheckId, findings: Finding[]): Check[] =>
    findings.length > 0 ? [createCheck(id, findings)] : [];
  const negativeFindings = pipes
    .filter(({ flowingPsi }) => exceedsLimit(0, flowingPsi ?? 0))
    .map(({ id, flowingPsi }) => createFinding('negative-pressure', { pipeId: id }, flowingPsi, 0));
  const lossFindings = record.notesFlags.includes('excessive-loss')
    ? [
        createFinding(
          'excessive-loss',
          { pipeId: connection.pipeId },
          record.pressureLossPsi,
          MAX_STATIC_PRESSURE_PSI,
        ),
      ]
    : [];
  return [
    createCheck('velocity', listPipeFindings(record, ['high-velocity', 'erosion'])),
    createCheck('outlet-pressure', listOutletFindings(connection)),
    ...createIfFound('junction-pressure', negativeFindings),
    createCheck('static-pressure', listStaticFindings(record, pipes)),
    ...createIfFound('pipe-rating', listPipeFindings(record, ['service-temperature'])),
    ...createIfFound('equipment', listEquipmentFindings(record)),
    ...createIfFound('friction', lossFindings),
  ];
}

export function listNotesFromV1(record: RecordV1): Finding[] {
  const { notesFlags, tempF } = record;
  return [
    ...listPipeFindings(record, ['hw-high-velocity', 'hw-low-reynolds', 'laminar', 'transitional']),
    ...(notesFlags.includes('hw-temperature')
      ? [createFinding('hw-temperature', { pipeId: getPipeIdV1(0) }, tempF)]
      : []),
    ...(notesFlags.includes('straight-pipe-only') ? [createFinding('straight-pipe-only')] : []),
  ];
}
