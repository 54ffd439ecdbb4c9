import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import type { CalculationResult, SegmentResult } from '../hydraulics/types';
import { formatTrimmed } from '../units/formatNumber';
import { formatFrictionFactor, formatReynolds } from '../units/measure';
import type { UnitSystem } from '../units/units';
import { getBoostPsi, type BoostedRun } from './pumpBoost';
import { createRow, createTextRow, type ReportRow } from './rows';

export interface LossRows {
  pressureLoss: ReportRow;
  headLoss: ReportRow;
}

export interface SegmentRows {
  velocity: ReportRow;
  pressurePer100Ft: ReportRow;
  headPer100Ft: ReportRow;
  /** C under Hazen-Williams; Reynolds number and friction factor under Darcy-Weisbach. */
  coefficients: ReportRow[];
}

/** True if the run loses or gains pressure to anything besides friction. */
export function hasStaticLosses({ elevationRiseFt, deviceLosses }: CalculationResult): boolean {
  return elevationRiseFt !== 0 || deviceLosses.length > 0;
}

export function buildLossRows(result: CalculationResult, unitSystem: UnitSystem): LossRows {
  const label = hasStaticLosses(result) ? 'Friction loss' : 'Pressure loss';
  return {
    pressureLoss: createRow(label, 'pressure', result.pressureLossPsi, unitSystem),
    headLoss: createRow('Head loss', 'head', result.headLossFt, unitSystem),
  };
}

export function buildSegmentRows(segment: SegmentResult, unitSystem: UnitSystem): SegmentRows {
  const { reynolds, frictionFactor, headLossPer100Ft } = segment;
  return {
    // Velocity is always given in both systems.
    velocity: createRow('Velocity', 'velocity', segment.velocityFps, 'si'),
    pressurePer100Ft: createRow(
      'Pressure loss per 100 ft',
      'pressurePer100Ft',
      headLossPer100Ft * PSI_PER_FOOT_OF_HEAD,
      unitSystem,
    ),
    headPer100Ft: createRow('Head loss per 100 ft', 'headPer100Ft', headLossPer100Ft, unitSystem),
    coefficients:
      reynolds === null || frictionFactor === null
        ? [createTextRow('C value', formatTrimmed(segment.cValue))]
        : [
            createTextRow('Reynolds number', formatReynolds(reynolds)),
            createTextRow('Friction factor', formatFrictionFactor(frictionFactor)),
          ],
  };
}

export function listSegmentRows(segment: SegmentResult, unitSystem: UnitSystem): ReportRow[] {
  const { velocity, pressurePer100Ft, headPer100Ft, coefficients } = buildSegmentRows(
    segment,
    unitSystem,
  );
  return [velocity, pressurePer100Ft, headPer100Ft, ...coefficients];
}

/** A pipe's share of a run of several: its friction, and the pressure at its end. */
export function listSegmentPressureRows(
  segment: SegmentResult,
  result: BoostedRun,
  unitSystem: UnitSystem,
): ReportRow[] {
  const lossRow = createRow('Friction loss', 'pressure', segment.pressureLossPsi, unitSystem);
  if (result.supplyPressurePsi === null) return [lossRow];
  const endPressurePsi = result.supplyPressurePsi + getBoostPsi(result) - segment.cumulativeDropPsi;
  return [lossRow, createRow('Pressure at its end', 'pressure', endPressurePsi, unitSystem)];
}
