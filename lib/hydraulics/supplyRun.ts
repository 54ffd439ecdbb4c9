import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import { sumBy } from '../units/sumBy';
import { calculateEquivalentLength } from './equivalentLength';
import { findRunFlags, findSegmentFlags } from './flags';
import { calculatePipeLoss } from './pipeLoss';
import { calculateStaticGainPsi, getPressureStatus } from './pressure';
import type {
  CalculationInput,
  CalculationResult,
  SegmentInput,
  SegmentResult,
  WaterConditions,
} from './types';
import { getVelocityLimitFps } from './velocityLimit';

// Results list their input fields one by one. Spreading objects this wide takes about 50 times as
// long as the calculation itself.

type Junction = Pick<SegmentResult, 'cumulativeDropPsi' | 'cumulativeRiseFt'>;

function calculateSegment(
  segment: SegmentInput,
  conditions: WaterConditions,
  upstream: Junction,
): SegmentResult {
  const { flowGpm, diameterIn, cValue, roughnessMm, elevationRiseFt } = segment;
  const { method, tempF } = conditions;
  const { fittingLengthsFt, equivalentLengthFt } = calculateEquivalentLength(segment, segment);
  const lengthFt = segment.lengthFt + equivalentLengthFt;
  const loss = calculatePipeLoss({
    flowGpm,
    diameterIn,
    lengthFt,
    cValue,
    roughnessMm,
    method,
    tempF,
  });

  return {
    flowValue: segment.flowValue,
    flowUnit: segment.flowUnit,
    flowGpm,
    fixtureDemand: segment.fixtureDemand,
    materialId: segment.materialId,
    pipeTypeId: segment.pipeTypeId,
    nominalSizeIn: segment.nominalSizeIn,
    diameterIn,
    diameterUnit: segment.diameterUnit,
    lengthFt: segment.lengthFt,
    lengthUnit: segment.lengthUnit,
    cValue,
    roughnessMm,
    jointTypeId: segment.jointTypeId,
    fittingCounts: segment.fittingCounts,
    extraLengthFt: segment.extraLengthFt,
    extraLengthUnit: segment.extraLengthUnit,
    elevationRiseFt,
    elevationUnit: segment.elevationUnit,
    velocityFps: loss.velocityFps,
    headLossFt: loss.headLossFt,
    pressureLossPsi: loss.pressureLossPsi,
    reynolds: loss.reynolds,
    frictionFactor: loss.frictionFactor,
    highVelocity: loss.highVelocity,

    velocityLimitFps: getVelocityLimitFps(segment.materialId, tempF),
    fittingLengthsFt,
    equivalentLengthFt,
    fittingLossPsi: (loss.pressureLossPsi * equivalentLengthFt) / lengthFt,
    headLossPer100Ft: (loss.headLossFt * 100) / lengthFt,
    cumulativeDropPsi:
      upstream.cumulativeDropPsi + loss.pressureLossPsi + elevationRiseFt * PSI_PER_FOOT_OF_HEAD,
    cumulativeRiseFt: upstream.cumulativeRiseFt + elevationRiseFt,
    notesFlags: findSegmentFlags(segment, loss, conditions),
  };
}

/** The segmented loss method of IPC Appendix E: each pipe at its own flow, summed along the run. */
export function calculateSupplyRun(input: CalculationInput): CalculationResult {
  const { supplyPressurePsi, requiredPressurePsi } = input;
  const deviceLossPsi = sumBy(input.deviceLosses, (device) => device.pressureLossPsi);

  const segments: SegmentResult[] = [];
  let junction: Junction = { cumulativeDropPsi: deviceLossPsi, cumulativeRiseFt: 0 };
  for (const segmentInput of input.segments) {
    const segment = calculateSegment(segmentInput, input, junction);
    segments.push(segment);
    junction = segment;
  }
  const totalDropPsi = junction.cumulativeDropPsi;

  const result: CalculationResult = {
    method: input.method,
    tempF: input.tempF,
    tempUnit: input.tempUnit,
    supplyPressurePsi,
    supplyPressureUnit: input.supplyPressureUnit,
    requiredPressurePsi,
    requiredPressureUnit: input.requiredPressureUnit,
    requiredFixtureId: input.requiredFixtureId,
    deviceLosses: input.deviceLosses,

    segments,
    headLossFt: sumBy(segments, (segment) => segment.headLossFt),
    pressureLossPsi: sumBy(segments, (segment) => segment.pressureLossPsi),
    fittingLossPsi: sumBy(segments, (segment) => segment.fittingLossPsi),
    deviceLossPsi,
    elevationRiseFt: junction.cumulativeRiseFt,
    totalDropPsi,
    residualPressurePsi: supplyPressurePsi === null ? null : supplyPressurePsi - totalDropPsi,
    maxStaticPressurePsi:
      supplyPressurePsi === null ? null : supplyPressurePsi + calculateStaticGainPsi(segments),
    pressureStatus: getPressureStatus(
      { segments, deviceLossPsi, totalDropPsi },
      supplyPressurePsi,
      requiredPressurePsi,
    ),
    highVelocity: segments.some((segment) => segment.highVelocity),
    notesFlags: [],
  };
  result.notesFlags = findRunFlags(result);
  return result;
}

/** The pipe at the source. Its flow is the run's flow for charts and equipment. */
export function getFirstSegment(result: CalculationResult): SegmentResult {
  const [segment] = result.segments;
  if (!segment) throw new RangeError('result.segments is empty');
  return segment;
}
