import { formatTradeSize } from '../../catalog/sizeLabels';
import { getSystemStatus } from '../../hydraulics/findings';
import type { DeviceInput, SystemInput } from '../../hydraulics/input';
import type {
  ConnectionResult,
  DeviceResult,
  PipeResult,
  SystemResult,
} from '../../hydraulics/result';
import { sumBy } from '../../units/sumBy';
import { listChecksFromV1, listNotesFromV1 } from './checksV1';
import { getPipeIdV1 } from './draftV1';
import type { RecordV1 } from './schemasV1';

// The figures of a format 1 record, in today's shape and not recalculated. Format 1 added a pump's
// boost to its pressures, left valves and tanks out of them, and had no static pressure per pipe.

/** Null without a supply pressure. */
function getBoostedSupplyPsi({ supplyPressurePsi, equipment }: RecordV1): number | null {
  return supplyPressurePsi === null ? null : supplyPressurePsi + (equipment.pump?.boostPsi ?? 0);
}

function listPipeResults(record: RecordV1, input: SystemInput): PipeResult[] {
  const supplyPsi = getBoostedSupplyPsi(record);
  return record.segments.map((pipe, index) => {
    const path = record.segments.slice(0, index + 1);
    const demand = input.pipes[index]?.flowGpm === null ? pipe.fixtureDemand : null;
    return {
      id: getPipeIdV1(index),
      isHot: false,
      tempF: record.tempF,
      method: record.method,
      flowGpm: pipe.flowGpm,
      flowSource: demand ? 'demand' : 'typed',
      demand: demand && {
        flowGpm: demand.demandGpm - demand.continuousFlowGpm,
        fixtureUnits: demand.fixtureUnits,
        hasFlushometers: demand.hasFlushometers,
        tableRowUnits: null,
        bound: null,
      },
      continuousFlowGpm: demand?.continuousFlowGpm ?? 0,
      sizeId: pipe.nominalSizeIn === null ? null : formatTradeSize(pipe.nominalSizeIn),
      diameterIn: pipe.diameterIn,
      minimumSizeIn: 0,
      cValue: pipe.cValue,
      roughnessMm: pipe.roughnessMm,
      equivalentLengthFt: pipe.equivalentLengthFt,
      fittingLengthsFt: pipe.fittingLengthsFt,
      velocityFps: pipe.velocityFps,
      velocityLimitFps: pipe.velocityLimitFps,
      frictionPsi: pipe.pressureLossPsi,
      fittingLossPsi: pipe.fittingLossPsi,
      reynolds: pipe.reynolds,
      frictionFactor: pipe.frictionFactor,
      distanceFt: sumBy(path, ({ lengthFt }) => lengthFt),
      elevationFt: pipe.cumulativeRiseFt,
      pathFrictionPsi: sumBy(path, ({ pressureLossPsi }) => pressureLossPsi),
      pathDropPsi: pipe.cumulativeDropPsi,
      flowingPsi: supplyPsi === null ? null : supplyPsi - pipe.cumulativeDropPsi,
      staticPsi: null,
      maxPressurePsi: null,
      ratingPsi: null,
    };
  });
}

function getChangePsi(device: DeviceInput, record: RecordV1): number {
  if (device.kind === 'loss') return 0 - (device.lossPsi ?? 0);
  return device.kind === 'pump' ? (record.equipment.pump?.boostPsi ?? 0) : 0;
}

function createDeviceResult(
  device: DeviceInput,
  record: RecordV1,
  inletFlowingPsi: number | null,
): DeviceResult {
  const { pump, valve, tank } = record.equipment;
  const changePsi = getChangePsi(device, record);
  const common = {
    id: device.id,
    flowGpm: record.segments[0]?.flowGpm ?? 0,
    changePsi,
    inletFlowingPsi,
    outletFlowingPsi: inletFlowingPsi === null ? null : inletFlowingPsi + changePsi,
    inletStaticPsi: null,
    outletStaticPsi: null,
  };

  if (device.kind === 'pump' && pump) {
    const { boostPsi, highPointPsi, waterHp, brakeHp, motorHp } = pump;
    return {
      ...common,
      ...{ kind: 'pump', tankId: null, boostPsi, highPointPsi, waterHp, brakeHp, motorHp },
      headFt: pump.totalDynamicHeadFt,
      requiredBoostPsi: boostPsi - pump.sparePsi,
      operatingPoints: [],
    };
  }
  if (device.kind === 'valve' && valve) {
    const { minSettingPsi, maxSettingPsi, reductionRatios: ratios } = valve;
    return {
      ...common,
      ...{ kind: 'valve', settingPsi: maxSettingPsi, minSettingPsi, maxSettingPsi },
      unreducedStaticPsi: valve.maxStaticPressurePsi,
      isRequired: valve.status !== 'not-required',
      reductionRatios: ratios && { ...ratios, atSetting: ratios.atMaxSetting },
    };
  }
  if (device.kind === 'tank' && tank) {
    const { neededDrawdownGal, existingVolumeGal: _volumeGal, ...figures } = tank;
    return {
      ...common,
      ...figures,
      kind: 'tank',
      pumpId: null,
      existingBoostPsi: 0,
      peakDemandGpm: null,
      requiredDrawdownGal: neededDrawdownGal,
    };
  }
  return { ...common, kind: 'loss', maxFlowGpm: null };
}

/** The devices are at the inlet of the first pipe, in order, or at the end of the last. */
function listDeviceResults(
  record: RecordV1,
  input: SystemInput,
  endPsi: number | null,
): DeviceResult[] {
  let inletPsi = record.supplyPressurePsi;
  return input.devices.map((device) => {
    if (device.position === 'end') return createDeviceResult(device, record, endPsi);
    const result = createDeviceResult(device, record, inletPsi);
    inletPsi = result.outletFlowingPsi;
    return result;
  });
}

function createConnection(
  record: RecordV1,
  input: SystemInput,
  pipes: PipeResult[],
): ConnectionResult {
  const outlet = input.outlets.find(({ isReference }) => !isReference);
  const flowingPsi = pipes.at(-1)?.flowingPsi ?? null;
  const requiredPsi = record.requiredPressurePsi;
  return {
    outletId: outlet?.id ?? null,
    pipeId: getPipeIdV1(pipes.length - 1),
    side: outlet?.supplyKind ?? 'total',
    count: 1,
    flowingPsi,
    staticPsi: null,
    requiredPsi,
    marginPsi: flowingPsi === null || requiredPsi === null ? null : flowingPsi - requiredPsi,
  };
}

/** `input` is that of the record's migrated document. */
export function createResultFromV1(record: RecordV1, input: SystemInput): SystemResult {
  const pipes = listPipeResults(record, input);
  const connection = createConnection(record, input, pipes);
  const checks = listChecksFromV1(record, pipes, connection);
  const { requiredPressurePsi, equipment } = record;
  const dropsPsi = pipes.map(({ pathDropPsi }) => pathDropPsi);
  return {
    // A supply typed only on an equipment screen was not part of the saved pressures.
    input:
      record.supplyPressurePsi === null
        ? { ...input, source: { ...input.source, kind: 'main', lowestPsi: null } }
        : input,
    pipes,
    devices: listDeviceResults(record, input, connection.flowingPsi),
    connections: [connection],
    checks,
    notes: listNotesFromV1(record),
    status: getSystemStatus(checks),
    requiredSupplyPsi:
      requiredPressurePsi === null || equipment.pump || equipment.tank
        ? null
        : Math.max(...dropsPsi, (dropsPsi.at(-1) ?? 0) + requiredPressurePsi),
    circulatorHeadFt: null,
  };
}
