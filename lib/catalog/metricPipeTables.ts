import type { MaterialId } from './materials';

/** How a type's sizes are designated: by DN, or by the outside diameter in mm of that kind of pipe. */
export type SizeSeries = 'dn' | 'copper' | 'plastic' | 'pex';

export interface MetricPipeTable {
  id: string;
  materialId: MaterialId;
  series: SizeSeries;
  label: string;
  shortLabel: string;
  standard: string;
  /** The type and its material in the middle of a sentence. */
  name: string;
  /** Internal diameter of new pipe in mm, by size designation. */
  diametersMm: Record<number, number>;
}

/**
 * The inch trade size that each metric size stands for in minimum sizes and in comparisons between
 * pipes. No code tabulates this: DN follows the usual pairing, and the others are this project's choice.
 */
// prettier-ignore
export const NOMINAL_SIZES_IN: Record<SizeSeries, Record<number, number>> = {
  dn: {
    10: 0.375, 15: 0.5, 18: 0.625, 20: 0.75, 25: 1, 32: 1.25, 40: 1.5, 50: 2, 65: 2.5, 80: 3,
    100: 4, 125: 5, 150: 6, 200: 8, 250: 10, 300: 12,
  },
  copper: {
    12: 0.375, 15: 0.5, 18: 0.625, 22: 0.75, 28: 1, 35: 1.25, 42: 1.5, 54: 2, 66.7: 2.5, 76.1: 3,
    108: 4, 133: 5, 159: 6,
  },
  plastic: {
    20: 0.5, 25: 0.75, 32: 1, 40: 1.25, 50: 1.5, 63: 2, 75: 2.5, 90: 3, 110: 4, 125: 4.5, 140: 5,
    160: 6, 180: 7, 200: 8,
  },
  pex: { 16: 0.5, 20: 0.625, 25: 0.75, 26: 0.75, 32: 1, 40: 1.25, 50: 1.5, 63: 2 },
};

/**
 * Outside diameter minus two walls. Sources: Lawton and RWTH's AixLib (EN 1057), MM Kembla
 * (AS 1432), Vesbo and the fluids library (PE100, steel), JDP (MDPE) and DIN 8062 tables (PVC-U).
 * Multilayer walls vary by maker.
 */
// prettier-ignore
export const METRIC_PIPE_TABLES: readonly MetricPipeTable[] = [
  {
    id: 'copper-en-1057-table-x', materialId: 'copper', series: 'copper',
    label: 'Table X (UK)', shortLabel: 'Table X', standard: 'EN 1057',
    name: 'Table X copper',
    diametersMm: {
      12: 10.8, 15: 13.6, 22: 20.2, 28: 26.2, 35: 32.6, 42: 39.6, 54: 51.6, 66.7: 64.3, 76.1: 73.1,
      108: 105, 133: 130, 159: 155,
    },
  },
  {
    id: 'copper-en-1057-continental', materialId: 'copper', series: 'copper',
    label: 'Continental walls', shortLabel: 'Continental', standard: 'EN 1057',
    name: 'continental copper',
    diametersMm: {
      12: 10, 15: 13, 18: 16, 22: 20, 28: 25, 35: 32, 42: 39, 54: 50,
    },
  },
  {
    id: 'copper-as-1432-type-b', materialId: 'copper', series: 'dn',
    label: 'Type B', shortLabel: 'Type B', standard: 'AS 1432',
    name: 'Type B copper',
    diametersMm: {
      10: 7.7, 15: 10.88, 18: 13.84, 20: 17.01, 25: 22.96, 32: 29.31, 40: 35.66, 50: 48.36,
      65: 61.06, 80: 72.94, 100: 98.34,
    },
  },
  {
    id: 'pe100-sdr-11', materialId: 'hdpe', series: 'plastic',
    label: 'PE100 SDR 11 (PN16)', shortLabel: 'PE100 SDR 11', standard: 'ISO 4427',
    name: 'PE100 SDR 11',
    diametersMm: {
      20: 16, 25: 20.4, 32: 26, 40: 32.6, 50: 40.8, 63: 51.4, 75: 61.4, 90: 73.6, 110: 90,
      125: 102.2, 140: 114.6, 160: 130.8, 180: 147.2, 200: 163.6,
    },
  },
  {
    id: 'pe100-sdr-17', materialId: 'hdpe', series: 'plastic',
    label: 'PE100 SDR 17 (PN10)', shortLabel: 'PE100 SDR 17', standard: 'ISO 4427',
    name: 'PE100 SDR 17',
    diametersMm: {
      32: 28, 40: 35.2, 50: 44, 63: 55.4, 75: 66, 90: 79.2, 110: 96.8, 125: 110.2, 140: 123.4,
      160: 141, 180: 158.6, 200: 176.2,
    },
  },
  {
    id: 'pe80-uk-mdpe', materialId: 'hdpe', series: 'plastic',
    label: 'Blue MDPE (PE80)', shortLabel: 'MDPE', standard: 'EN 12201',
    name: 'blue MDPE',
    diametersMm: {
      20: 15.2, 25: 20.1, 32: 25.8, 40: 32.6, 50: 40.4, 63: 50.9,
    },
  },
  {
    id: 'pex-metric-sdr-7-4', materialId: 'pex', series: 'pex',
    label: 'PE-X SDR 7.4', shortLabel: 'SDR 7.4', standard: 'ISO 15875',
    name: 'PE-X SDR 7.4',
    diametersMm: {
      16: 11.6, 20: 14.4, 25: 18, 32: 23.2, 40: 29, 50: 36.2, 63: 45.8,
    },
  },
  {
    id: 'pex-metric-sdr-11', materialId: 'pex', series: 'pex',
    label: 'PE-X SDR 11', shortLabel: 'SDR 11', standard: 'DIN 16893',
    name: 'PE-X SDR 11',
    diametersMm: {
      25: 20.4, 32: 26.2, 40: 32.6, 50: 40.8, 63: 51.4,
    },
  },
  {
    id: 'multilayer-common', materialId: 'pex', series: 'pex',
    label: 'Multilayer (common walls)', shortLabel: 'Multilayer', standard: 'ISO 21003',
    name: 'multilayer',
    diametersMm: {
      16: 12, 20: 16, 26: 20, 32: 26, 40: 33, 50: 42, 63: 54,
    },
  },
  {
    id: 'steel-en-10255-medium', materialId: 'galvanized-steel', series: 'dn',
    label: 'Medium series', shortLabel: 'Medium', standard: 'EN 10255',
    name: 'medium galvanized steel',
    diametersMm: {
      10: 12.6, 15: 16.1, 20: 21.7, 25: 27.3, 32: 36, 40: 41.9, 50: 53.1, 65: 68.9, 80: 80.9,
      100: 105.3, 125: 129.7, 150: 155.1,
    },
  },
  {
    id: 'pvc-u-pn10', materialId: 'pvc', series: 'plastic',
    label: 'PVC-U PN10', shortLabel: 'PN10', standard: 'DIN 8062',
    name: 'PVC-U PN10',
    diametersMm: {
      25: 22, 32: 28.4, 40: 36.2, 50: 45.2, 63: 57, 75: 67.8, 90: 81.4, 110: 99.4, 125: 113,
      140: 126.6, 160: 144.6,
    },
  },
  {
    id: 'pvc-u-pn16', materialId: 'pvc', series: 'plastic',
    label: 'PVC-U PN16', shortLabel: 'PN16', standard: 'DIN 8062',
    name: 'PVC-U PN16',
    diametersMm: {
      20: 17, 25: 21.2, 32: 27.2, 40: 34, 50: 42.6, 63: 53.6, 75: 63.8, 90: 76.6, 110: 93.6,
      125: 106.4, 140: 119.2, 160: 136.2,
    },
  },
];
