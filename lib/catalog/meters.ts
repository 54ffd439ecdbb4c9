import { formatInchSize } from './sizeLabels';

export interface Meter {
  sizeIn: number;
  label: string;
  metricLabel: string;
  maxFlowGpm: number;
  lossAtMaxFlowPsi: number;
}

type MeterRow = readonly [sizeIn: number, sizeMm: number, maxFlowGpm: number, lossPsi: number];

/**
 * The most that AWWA allows a displacement meter to lose, read from one chart. Real meters lose
 * less. The metric size is the customary name of the inch size.
 */
const METER_ROWS: readonly MeterRow[] = [
  [0.625, 15, 20, 15],
  [0.75, 20, 30, 15],
  [1, 25, 50, 15],
  [1.5, 40, 100, 20],
  [2, 50, 160, 20],
  [3, 80, 300, 20],
  [4, 100, 500, 20],
];

/** Smallest first. */
export const METERS: readonly Meter[] = METER_ROWS.map(
  ([sizeIn, sizeMm, maxFlowGpm, lossAtMaxFlowPsi]) => ({
    sizeIn,
    label: formatInchSize(sizeIn),
    metricLabel: `${sizeMm} mm`,
    maxFlowGpm,
    lossAtMaxFlowPsi,
  }),
);

export function findMeter(sizeIn: number | null): Meter | undefined {
  return METERS.find((meter) => meter.sizeIn === sizeIn);
}
