import { findMeter } from '../../catalog/meters';
import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import { exceedsLimit, roundDown, roundUp } from '../../units/compare';
import { getMinJunctionPsi, MAX_STATIC_PRESSURE_PSI } from '../limits';
import { calculateDrawdownFraction, calculateTankDrawdownGal } from '../pressureTank';
import { calculatePumpPower, MIN_MOTOR_HP } from '../pumpPower';
import type { DeviceResult, OperatingPoint, PumpResult, TankResult, ValveResult } from '../result';
import { findBoostRequirement, getPrechargePsi, MIN_SETTING_PSI } from './deviceSettings';
import { findPeakDemandGpm } from './flows';
import {
  getInlet,
  isKnown,
  toNullable,
  type DeviceNode,
  type Network,
  type PumpNode,
  type TankNode,
  type ValveNode,
} from './nodes';
import { findZoneRequirement, getRequiredPsi } from './zones';

type CommonFields = Omit<Extract<DeviceResult, { kind: 'heater' }>, 'kind'>;

const SOLVED_CONDITIONS = ['cut-out', 'cut-in', 'outlet', 'loop'] as const;

/** A loop has pressure differences but no absolute pressures. */
export function reportPressure({ input }: Network, pressurePsi: number): number | null {
  return input.source.kind === 'loop' ? null : toNullable(pressurePsi);
}

function createCommonFields(network: Network, device: DeviceNode, changePsi: number): CommonFields {
  const inlet = getInlet(network, device);
  return {
    id: device.input.id,
    flowGpm: device.flowGpm,
    changePsi: toNullable(changePsi),
    inletFlowingPsi: reportPressure(network, inlet.flowingPsi),
    outletFlowingPsi: reportPressure(network, device.flowingPsi),
    inletStaticPsi: reportPressure(network, inlet.staticPsi),
    outletStaticPsi: reportPressure(network, device.staticPsi),
  };
}

function listOperatingPoints({ curve, solutions, flowGpm }: PumpNode): OperatingPoint[] {
  if (!curve) return [];
  const createPoint = (
    condition: OperatingPoint['condition'],
    pointGpm: number,
  ): OperatingPoint => ({
    condition,
    flowGpm: pointGpm,
    headFt: curve.getHeadFt(pointGpm),
  });
  if (Object.keys(solutions).length === 0) {
    const isOnCurve = flowGpm >= curve.minFlowGpm && flowGpm <= curve.maxFlowGpm;
    return isOnCurve ? [createPoint('design', flowGpm)] : [];
  }
  return SOLVED_CONDITIONS.flatMap((condition) => {
    const solution = solutions[condition];
    return solution?.bound === null ? createPoint(condition, solution.flowGpm) : [];
  });
}

function createPumpResult(network: Network, pump: PumpNode): PumpResult {
  const { requiredPsi, highPointPsi } = findBoostRequirement(network, pump);
  const headFt = toNullable(pump.boostPsi / PSI_PER_FOOT_OF_HEAD);
  const power =
    headFt === null ? null : calculatePumpPower(pump.flowGpm, headFt, pump.input.efficiencyPercent);
  // Small circulators are sold by their curves, with motors far below the list's smallest.
  const isBelowMotorSizes =
    network.input.source.kind === 'loop' && exceedsLimit(MIN_MOTOR_HP, power?.brakeHp ?? 0);
  return {
    ...createCommonFields(network, pump, pump.boostPsi),
    kind: 'pump',
    tankId: pump.tank?.input.id ?? null,
    boostPsi: toNullable(pump.boostPsi),
    headFt,
    requiredBoostPsi: toNullable(requiredPsi),
    highPointPsi,
    waterHp: power?.waterHp ?? null,
    brakeHp: power?.brakeHp ?? null,
    motorHp: isBelowMotorSizes ? null : (power?.motorHp ?? null),
    operatingPoints: listOperatingPoints(pump),
  };
}

/** The lowest setting that meets the valve's outlets. Null where no required pressure is known. */
export function findRequiredSettingPsi(network: Network, valve: ValveNode): number | null {
  const zone = findZoneRequirement(network, valve, getMinJunctionPsi(network.input.source.kind));
  return isKnown(zone.outletPsi) ? getRequiredPsi(zone) + valve.input.falloffPsi : null;
}

function createValveResult(network: Network, valve: ValveNode): ValveResult {
  const { settingPsi, settingLimitPsi } = valve;
  const inlet = getInlet(network, valve);
  const requiredPsi = findRequiredSettingPsi(network, valve);
  const minSettingPsi =
    requiredPsi === null ? null : roundUp(Math.max(MIN_SETTING_PSI, requiredPsi), 1);
  const maxSettingPsi = roundDown(settingLimitPsi, 1);
  const isRequired = exceedsLimit(inlet.staticPsi, settingLimitPsi);
  const hasRange = maxSettingPsi >= (minSettingPsi ?? MIN_SETTING_PSI);
  return {
    ...createCommonFields(network, valve, valve.flowingPsi - inlet.flowingPsi),
    kind: 'valve',
    settingPsi,
    minSettingPsi,
    maxSettingPsi,
    unreducedStaticPsi: toNullable(inlet.staticPsi + MAX_STATIC_PRESSURE_PSI - settingLimitPsi),
    isRequired: isRequired || (exceedsLimit(inlet.maxStaticPsi, settingLimitPsi) ? null : false),
    reductionRatios:
      hasRange && inlet.staticPsi > 0 && settingPsi > 0
        ? {
            atSetting: inlet.staticPsi / settingPsi,
            atMinSetting: minSettingPsi === null ? null : inlet.staticPsi / minSettingPsi,
            atMaxSetting: inlet.staticPsi / maxSettingPsi,
          }
        : null,
  };
}

function createTankResult(network: Network, tank: TankNode): TankResult {
  const { input, pump, cutInPsi, cutOutPsi } = tank;
  const prechargePsi = getPrechargePsi(input, cutInPsi);
  const pressures = { prechargePsi, cutInPsi, cutOutPsi };
  const drawdownFraction = calculateDrawdownFraction(pressures);
  const peakDemandGpm = findPeakDemandGpm(network, tank);
  // A curve's flow counts even beside a lower typed one, since it is what fills the tank.
  const pumpFlowGpm = Math.max(tank.flowGpm, tank.curveFlowGpm ?? 0) || (peakDemandGpm ?? 0);
  const requiredDrawdownGal = pumpFlowGpm * input.runTimeMin;
  const existingBoostPsi = pump?.isImplied ? pump.boostPsi : 0;
  const changePsi = tank.flowingPsi - getInlet(network, tank).flowingPsi + existingBoostPsi;
  return {
    ...createCommonFields(network, tank, changePsi),
    kind: 'tank',
    pumpId: pump && !pump.isImplied ? pump.input.id : null,
    existingBoostPsi: pump?.isImplied ? toNullable(existingBoostPsi) : null,
    cutInPsi,
    cutOutPsi,
    prechargePsi,
    pumpFlowGpm,
    peakDemandGpm,
    drawdownFraction,
    requiredDrawdownGal,
    minVolumeGal: requiredDrawdownGal / drawdownFraction,
    existingDrawdownGal:
      input.volumeGal === null
        ? null
        : calculateTankDrawdownGal({ ...pressures, tankVolumeGal: input.volumeGal }),
  };
}

export function createDeviceResult(network: Network, device: DeviceNode): DeviceResult {
  switch (device.kind) {
    case 'loss': {
      const { input } = device;
      const fields = createCommonFields(network, device, 0 - device.dropPsi);
      if (input.kind === 'heater') return { ...fields, kind: 'heater' };
      const meter = input.lossKind === 'meter' ? findMeter(input.meterSizeIn) : undefined;
      return { ...fields, kind: 'loss', maxFlowGpm: meter?.maxFlowGpm ?? null };
    }
    case 'pump':
      return createPumpResult(network, device);
    case 'valve':
      return createValveResult(network, device);
    case 'tank':
      return createTankResult(network, device);
  }
}
