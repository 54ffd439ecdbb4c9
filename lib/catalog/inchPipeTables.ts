import type { MaterialId } from './materials';

export interface InchPipeTable {
  id: string;
  materialId: MaterialId;
  label: string;
  shortLabel: string;
  standard: string;
  /** Internal diameter of new pipe in inches, by trade size in inches. */
  diametersIn: Record<number, number>;
}

/**
 * Sources: Hydraulic Institute Engineering Data Library, the fluids library 1.3.1, IPC Table E202.1
 * and makers' tables. Copper and steel use the nominal wall, PVC and CPVC the minimum wall, PEX and
 * HDPE the average wall. docs/sources.md lists the derived and single-source rows.
 */
// prettier-ignore
export const INCH_PIPE_TABLES: readonly InchPipeTable[] = [
  {
    id: 'copper-type-k', materialId: 'copper',
    label: 'Type K', shortLabel: 'Type K', standard: 'ASTM B88',
    diametersIn: {
      0.375: 0.402, 0.5: 0.527, 0.75: 0.745, 1: 0.995, 1.25: 1.245, 1.5: 1.481, 2: 1.959,
      2.5: 2.435, 3: 2.907, 4: 3.857, 6: 5.741, 8: 7.583, 10: 9.449, 12: 11.315,
    },
  },
  {
    id: 'copper-type-l', materialId: 'copper',
    label: 'Type L', shortLabel: 'Type L', standard: 'ASTM B88',
    diametersIn: {
      0.375: 0.43, 0.5: 0.545, 0.75: 0.785, 1: 1.025, 1.25: 1.265, 1.5: 1.505, 2: 1.985,
      2.5: 2.465, 3: 2.945, 4: 3.905, 6: 5.845, 8: 7.725, 10: 9.625, 12: 11.565,
    },
  },
  {
    id: 'copper-type-m', materialId: 'copper',
    label: 'Type M', shortLabel: 'Type M', standard: 'ASTM B88',
    diametersIn: {
      0.375: 0.45, 0.5: 0.569, 0.75: 0.811, 1: 1.055, 1.25: 1.291, 1.5: 1.527, 2: 2.009,
      2.5: 2.495, 3: 2.981, 4: 3.935, 6: 5.881, 8: 7.785, 10: 9.701, 12: 11.617,
    },
  },
  {
    id: 'pvc-sch-40', materialId: 'pvc',
    label: 'Schedule 40', shortLabel: 'Sch 40', standard: 'ASTM D1785',
    diametersIn: {
      0.5: 0.622, 0.75: 0.824, 1: 1.049, 1.25: 1.38, 1.5: 1.61, 2: 2.067, 2.5: 2.469, 3: 3.068,
      4: 4.026, 6: 6.065, 8: 7.981, 10: 10.02, 12: 11.938,
    },
  },
  {
    id: 'pvc-sch-80', materialId: 'pvc',
    label: 'Schedule 80', shortLabel: 'Sch 80', standard: 'ASTM D1785',
    diametersIn: {
      0.5: 0.546, 0.75: 0.742, 1: 0.957, 1.25: 1.278, 1.5: 1.5, 2: 1.939, 2.5: 2.323, 3: 2.9,
      4: 3.826, 6: 5.761, 8: 7.625, 10: 9.564, 12: 11.376,
    },
  },
  {
    id: 'pvc-sdr-21', materialId: 'pvc',
    label: 'SDR 21 (Class 200)', shortLabel: 'SDR 21', standard: 'ASTM D2241',
    diametersIn: {
      0.75: 0.93, 1: 1.189, 1.25: 1.502, 1.5: 1.72, 2: 2.149, 2.5: 2.601, 3: 3.166, 4: 4.072,
      6: 5.993, 8: 7.805, 10: 9.728, 12: 11.538,
    },
  },
  {
    id: 'pvc-sdr-26', materialId: 'pvc',
    label: 'SDR 26 (Class 160)', shortLabel: 'SDR 26', standard: 'ASTM D2241',
    diametersIn: {
      1: 1.195, 1.25: 1.532, 1.5: 1.754, 2: 2.193, 2.5: 2.655, 3: 3.23, 4: 4.154, 6: 6.115,
      8: 7.961, 10: 9.924, 12: 11.77,
    },
  },
  {
    id: 'cpvc-cts-sdr-11', materialId: 'cpvc',
    label: 'CTS SDR 11', shortLabel: 'CTS', standard: 'ASTM D2846',
    diametersIn: {
      0.5: 0.489, 0.75: 0.715, 1: 0.921, 1.25: 1.125, 1.5: 1.329, 2: 1.739,
    },
  },
  {
    id: 'cpvc-sch-40', materialId: 'cpvc',
    label: 'Schedule 40', shortLabel: 'Sch 40', standard: 'ASTM F441',
    diametersIn: {
      0.5: 0.622, 0.75: 0.824, 1: 1.049, 1.25: 1.38, 1.5: 1.61, 2: 2.067, 2.5: 2.469, 3: 3.068,
      4: 4.026, 6: 6.065, 8: 7.981, 10: 10.02, 12: 11.938,
    },
  },
  {
    id: 'cpvc-sch-80', materialId: 'cpvc',
    label: 'Schedule 80', shortLabel: 'Sch 80', standard: 'ASTM F441',
    diametersIn: {
      0.5: 0.546, 0.75: 0.742, 1: 0.957, 1.25: 1.278, 1.5: 1.5, 2: 1.939, 2.5: 2.323, 3: 2.9,
      4: 3.826, 6: 5.761, 8: 7.625, 10: 9.564, 12: 11.376,
    },
  },
  {
    id: 'pex-sdr-9', materialId: 'pex',
    label: 'CTS SDR 9', shortLabel: 'CTS', standard: 'ASTM F876',
    diametersIn: {
      0.375: 0.35, 0.5: 0.475, 0.75: 0.671, 1: 0.862, 1.25: 1.054, 1.5: 1.244, 2: 1.629,
      2.5: 2.011,
    },
  },
  {
    id: 'hdpe-ips-dr-11', materialId: 'hdpe',
    label: 'IPS DR 11', shortLabel: 'DR 11', standard: 'ASTM D3035',
    diametersIn: {
      0.5: 0.679, 0.75: 0.849, 1: 1.061, 1.25: 1.34, 1.5: 1.533, 2: 1.917, 3: 2.826, 4: 3.633,
      6: 5.349, 8: 6.963, 10: 8.679, 12: 10.293,
    },
  },
  {
    id: 'hdpe-ips-dr-9', materialId: 'hdpe',
    label: 'IPS DR 9', shortLabel: 'DR 9', standard: 'ASTM D3035',
    diametersIn: {
      0.5: 0.643, 0.75: 0.802, 1: 1.005, 1.25: 1.27, 1.5: 1.453, 2: 1.815, 3: 2.675, 4: 3.44,
      6: 5.065, 8: 6.594, 10: 8.219, 12: 9.746,
    },
  },
  {
    id: 'hdpe-cts-sdr-9', materialId: 'hdpe',
    label: 'CTS SDR 9', shortLabel: 'CTS', standard: 'ASTM D2737',
    diametersIn: {
      0.75: 0.669, 1: 0.86, 1.25: 1.051, 1.5: 1.241, 2: 1.625,
    },
  },
  {
    id: 'hdpe-sidr', materialId: 'hdpe',
    label: 'SIDR (inside-diameter controlled)', shortLabel: 'SIDR', standard: 'ASTM D2239',
    diametersIn: {
      0.5: 0.622, 0.75: 0.824, 1: 1.049, 1.25: 1.38, 1.5: 1.61, 2: 2.067,
    },
  },
  {
    id: 'galvanized-steel-sch-40', materialId: 'galvanized-steel',
    label: 'Schedule 40', shortLabel: 'Sch 40', standard: 'ASME B36.10M',
    diametersIn: {
      0.375: 0.493, 0.5: 0.622, 0.75: 0.824, 1: 1.049, 1.25: 1.38, 1.5: 1.61, 2: 2.067, 2.5: 2.469,
      3: 3.068, 4: 4.026, 6: 6.065, 8: 7.981, 10: 10.02, 12: 11.938,
    },
  },
  {
    id: 'galvanized-steel-sch-80', materialId: 'galvanized-steel',
    label: 'Schedule 80', shortLabel: 'Sch 80', standard: 'ASME B36.10M',
    diametersIn: {
      0.375: 0.423, 0.5: 0.546, 0.75: 0.742, 1: 0.957, 1.25: 1.278, 1.5: 1.5, 2: 1.939, 2.5: 2.323,
      3: 2.9, 4: 3.826, 6: 5.761, 8: 7.625, 10: 9.562, 12: 11.374,
    },
  },
  {
    id: 'commercial-steel-sch-40', materialId: 'commercial-steel',
    label: 'Schedule 40', shortLabel: 'Sch 40', standard: 'ASME B36.10M',
    diametersIn: {
      0.375: 0.493, 0.5: 0.622, 0.75: 0.824, 1: 1.049, 1.25: 1.38, 1.5: 1.61, 2: 2.067, 2.5: 2.469,
      3: 3.068, 4: 4.026, 6: 6.065, 8: 7.981, 10: 10.02, 12: 11.938,
    },
  },
  {
    id: 'commercial-steel-sch-80', materialId: 'commercial-steel',
    label: 'Schedule 80', shortLabel: 'Sch 80', standard: 'ASME B36.10M',
    diametersIn: {
      0.375: 0.423, 0.5: 0.546, 0.75: 0.742, 1: 0.957, 1.25: 1.278, 1.5: 1.5, 2: 1.939, 2.5: 2.323,
      3: 2.9, 4: 3.826, 6: 5.761, 8: 7.625, 10: 9.562, 12: 11.374,
    },
  },
  {
    id: 'wrought-iron-standard', materialId: 'wrought-iron',
    label: 'Standard weight', shortLabel: 'Standard weight', standard: 'Historical US standard',
    diametersIn: {
      0.375: 0.493, 0.5: 0.622, 0.75: 0.824, 1: 1.047, 1.25: 1.38, 1.5: 1.61, 2: 2.067, 2.5: 2.467,
      3: 3.066, 4: 4.026, 6: 6.065, 8: 7.981, 10: 10.018, 12: 12,
    },
  },
];
