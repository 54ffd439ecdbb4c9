import { MM_PER_INCH, type UnitSystem } from '../units/units';
import { INCH_PIPE_TABLES } from './inchPipeTables';
import type { MaterialId } from './materials';
import { METRIC_PIPE_TABLES, NOMINAL_SIZES_IN, type SizeSeries } from './metricPipeTables';
import { formatInchSize, formatTradeSize } from './sizeLabels';

export interface PipeSize {
  /** "3/4", "22mm" or "DN20". Types that are sold in the same size share its id. */
  id: string;
  /** "3/4″", "22 mm" or "DN20". */
  label: string;
  chipLabel: string;
  /** The inch trade size, or the one that a metric size stands for. */
  nominalSizeIn: number;
  /** The number in the label as a length, which users mistake for the internal diameter. */
  designationIn: number;
  /** Internal diameter of new pipe. */
  diameterIn: number;
}

export interface PipeType {
  id: string;
  materialId: MaterialId;
  unitSystem: UnitSystem;
  label: string;
  shortLabel: string;
  standard: string;
  /** Replaces `shortLabel` and the material in the middle of a sentence. */
  name?: string;
  /** Smallest first. */
  sizes: readonly PipeSize[];
}

export function createInchSize(nominalSizeIn: number, diameterIn: number): PipeSize {
  const id = formatTradeSize(nominalSizeIn);
  const label = formatInchSize(nominalSizeIn);
  return { id, label, chipLabel: id, nominalSizeIn, designationIn: nominalSizeIn, diameterIn };
}

function createMetricSize(series: SizeSeries, designation: number, diameterMm: number): PipeSize {
  const nominalSizeIn = NOMINAL_SIZES_IN[series][designation];
  if (nominalSizeIn === undefined) {
    throw new RangeError(`NOMINAL_SIZES_IN has no size ${designation} in series ${series}`);
  }
  const label = series === 'dn' ? `DN${designation}` : `${designation} mm`;
  return {
    id: label.replace(' ', ''),
    label,
    chipLabel: label,
    nominalSizeIn,
    designationIn: designation / MM_PER_INCH,
    diameterIn: diameterMm / MM_PER_INCH,
  };
}

function createSizes(
  diameters: Record<number, number>,
  createSize: (designation: number, diameter: number) => PipeSize,
): PipeSize[] {
  return Object.entries(diameters)
    .map(([designation, diameter]) => createSize(Number(designation), diameter))
    .sort((a, b) => a.diameterIn - b.diameterIn);
}

export const PIPE_TYPES: readonly PipeType[] = [
  ...INCH_PIPE_TABLES.map(({ diametersIn, ...type }): PipeType => ({
    ...type,
    unitSystem: 'us',
    sizes: createSizes(diametersIn, createInchSize),
  })),
  ...METRIC_PIPE_TABLES.map(({ series, diametersMm, ...type }): PipeType => ({
    ...type,
    unitSystem: 'si',
    sizes: createSizes(diametersMm, (designation, diameterMm) =>
      createMetricSize(series, designation, diameterMm),
    ),
  })),
];
