import { formatInchSize } from '../catalog/pipeNames';
import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import type { PumpSizing } from '../equipment/boosterPump';
import {
  calculateLossCurve,
  findVelocityLimitedFlow,
  listCurveFlowsGpm,
} from '../hydraulics/flowRange';
import { calculateNeededSupplyPsi } from '../hydraulics/pressure';
import { findAdvisedSize } from '../hydraulics/sizeOptions';
import { calculateSupplyRun, getFirstSegment } from '../hydraulics/supplyRun';
import type { CalculationResult } from '../hydraulics/types';
import { isOverVelocityLimit } from '../hydraulics/velocityLimit';
import { formatInUnit } from '../units/formatNumber';
import { formatQuantity } from '../units/measure';
import {
  convertFromBase,
  convertToBase,
  KPA_PER_PSI,
  METERS_PER_FOOT,
  UNITS,
  type UnitSystem,
} from '../units/units';
import { describeFlow } from './descriptions';

export interface ChartPoint {
  x: number;
  y: number;
}

/** A curve from the origin of two linear axes. Flow is on the x axis. */
export interface Chart {
  title: string;
  /** The text equivalent. */
  description: string;
  xUnit: string;
  yUnit: string;
  xMax: number;
  yMax: number;
  /** A second y scale, when SI is shown. */
  siAxis: { unit: string; perUs: number } | null;
  curve: ChartPoint[];
  marker: ChartPoint;
  alternative: { label: string; curve: ChartPoint[] } | null;
  /** Flows from `fromX` upwards are shaded. */
  shade: { fromX: number; label: string } | null;
}

const ROUND_MANTISSAS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
/** How far the flow axis extends beyond the design flow. */
const FLOW_AXIS_FACTOR = 1.4;

/** The smallest round number, with a round half, that is at least `value`. */
function roundUpAxis(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return (ROUND_MANTISSAS.find((mantissa) => mantissa * magnitude >= value) ?? 10) * magnitude;
}

function createFlowAxis(result: CalculationResult): {
  xUnit: string;
  xMax: number;
  maxFlowGpm: number;
  toX: (flowGpm: number) => number;
} {
  const { flowValue, flowUnit } = getFirstSegment(result);
  const xMax = roundUpAxis(flowValue * FLOW_AXIS_FACTOR);
  return {
    xUnit: UNITS[flowUnit].symbol,
    xMax,
    maxFlowGpm: convertToBase(xMax, flowUnit),
    toX: (flowGpm) => convertFromBase(flowGpm, flowUnit),
  };
}

/** A single pipe that is too fast, recalculated at the advised size. */
function findAdvisedRun(
  result: CalculationResult,
): { label: string; run: CalculationResult } | null {
  const segment = getFirstSegment(result);
  if (result.segments.length > 1 || !isOverVelocityLimit(segment)) return null;
  const size = findAdvisedSize(segment, result);
  if (!size) return null;
  const { nominalSizeIn, diameterIn } = size;
  return {
    label: formatInchSize(nominalSizeIn),
    run: calculateSupplyRun({ ...result, segments: [{ ...segment, nominalSizeIn, diameterIn }] }),
  };
}

export function buildLossChart(result: CalculationResult, unitSystem: UnitSystem): Chart {
  const firstSegment = getFirstSegment(result);
  const { xUnit, xMax, maxFlowGpm, toX } = createFlowAxis(result);
  const createCurve = (run: CalculationResult): ChartPoint[] =>
    calculateLossCurve(run, maxFlowGpm).map((point) => ({
      x: toX(point.flowGpm),
      y: point.pressureLossPsi,
    }));

  const curve = createCurve(result);
  const endLossPsi = Math.max(...curve.map((point) => point.y));
  const advised = findAdvisedRun(result);
  const limited = findVelocityLimitedFlow(result);
  const limitFps = result.segments[limited.segmentIndex]?.velocityLimitFps;
  const formatLoss = (lossPsi: number): string => formatQuantity('pressure', lossPsi, unitSystem);

  return {
    title: 'Loss as flow changes',
    description: `Friction loss is ${formatLoss(result.pressureLossPsi)} at ${describeFlow(firstSegment)} and ${formatLoss(endLossPsi)} at ${formatInUnit(maxFlowGpm, firstSegment.flowUnit)}.`,
    xUnit,
    yUnit: 'psi',
    xMax,
    yMax: roundUpAxis(Math.max(endLossPsi, 0.02)),
    siAxis: unitSystem === 'si' ? { unit: 'kPa', perUs: KPA_PER_PSI } : null,
    curve,
    marker: { x: firstSegment.flowValue, y: result.pressureLossPsi },
    alternative: advised && { label: advised.label, curve: createCurve(advised.run) },
    shade:
      limited.flowGpm < maxFlowGpm
        ? { fromX: toX(limited.flowGpm), label: `Over ${limitFps} ft/s` }
        : null,
  };
}

/** The head that a pump must add at each flow, with the duty point marked. */
export function buildSystemCurveChart(
  result: CalculationResult,
  pump: PumpSizing,
  unitSystem: UnitSystem,
): Chart {
  const { xUnit, xMax, maxFlowGpm, toX } = createFlowAxis(result);
  const curve = listCurveFlowsGpm(maxFlowGpm).map((flowGpm) => {
    const segments = result.segments.map((segment) => ({
      ...segment,
      flowGpm: (segment.flowGpm * flowGpm) / pump.flowGpm,
    }));
    const neededPsi = calculateNeededSupplyPsi(
      calculateSupplyRun({ ...result, segments }),
      pump.requiredPressurePsi,
    );
    return {
      x: toX(flowGpm),
      y: Math.max(0, neededPsi - pump.supplyPressurePsi) / PSI_PER_FOOT_OF_HEAD,
    };
  });

  return {
    title: 'System curve',
    description: `The duty point is ${formatQuantity('flow', pump.flowGpm, unitSystem)} at ${formatQuantity('pumpHead', pump.totalDynamicHeadFt, unitSystem)} of head.`,
    xUnit,
    yUnit: 'ft',
    xMax,
    yMax: roundUpAxis(Math.max(0.02, ...curve.map((point) => point.y))),
    siAxis: unitSystem === 'si' ? { unit: 'm', perUs: METERS_PER_FOOT } : null,
    curve,
    marker: { x: toX(pump.flowGpm), y: pump.totalDynamicHeadFt },
    alternative: null,
    shade: null,
  };
}
