import { exceedsLimit } from '../units/compare';
import { interpolate, type TablePoint } from './interpolate';
import type { MaterialId } from './materials';

interface PipeKind {
  materialId: MaterialId;
  pipeTypeId: string | null;
}

// prettier-ignore
const SCHEDULE_40_RATINGS_PSI = {
  '1/2': 600, '3/4': 480, '1': 450, '1-1/4': 370, '1-1/2': 330, '2': 280, '2-1/2': 300, '3': 260,
  '4': 220, '6': 180, '8': 160, '10': 140, '12': 130,
};

// prettier-ignore
const SCHEDULE_80_RATINGS_PSI = {
  '1/2': 850, '3/4': 690, '1': 630, '1-1/4': 520, '1-1/2': 470, '2': 400, '2-1/2': 420, '3': 370,
  '4': 320, '6': 280, '8': 250, '10': 230, '12': 230,
};

/**
 * Ratings of unthreaded pipe at 68 or 73 °F, by pipe type and, where it matters, size id. Sources:
 * Charlotte, Harvel, Uponor and other makers' tables. Inch HDPE is the lower resin, PE3608. SIDR
 * pipe has no entry, because one diameter is sold with ratings from 80 to 250 psi.
 */
// prettier-ignore
const RATINGS_PSI: Record<string, number | Record<string, number>> = {
  'pvc-sch-40': SCHEDULE_40_RATINGS_PSI, 'cpvc-sch-40': SCHEDULE_40_RATINGS_PSI,
  'pvc-sch-80': SCHEDULE_80_RATINGS_PSI, 'cpvc-sch-80': SCHEDULE_80_RATINGS_PSI,
  'pvc-sdr-21': 200, 'pvc-sdr-26': 160, 'cpvc-cts-sdr-11': 400, 'pex-sdr-9': 160,
  'hdpe-ips-dr-11': 160, 'hdpe-ips-dr-9': 200, 'hdpe-cts-sdr-9': 200, 'pe100-sdr-11': 232,
  'pe100-sdr-17': 145, 'pe80-uk-mdpe': 181, 'pex-metric-sdr-7-4': 200, 'pex-metric-sdr-11': 128,
  'multilayer-common': 145, 'pvc-u-pn10': 145, 'pvc-u-pn16': 232,
};

/**
 * [°F, factor]. PVC and CPVC are from Harvel and Charlotte, PEX is derived from Uponor's ratings,
 * and HDPE is from one source, confirmed only at 95 °F.
 */
// prettier-ignore
const DERATING_TABLES: Partial<Record<MaterialId, readonly TablePoint[]>> = {
  pvc: [
    [73, 1], [80, 0.88], [90, 0.75], [100, 0.62], [110, 0.5], [120, 0.4], [130, 0.3], [140, 0.22],
  ],
  cpvc: [
    [73, 1], [80, 1], [90, 0.91], [100, 0.82], [110, 0.72], [120, 0.65], [130, 0.57], [140, 0.5],
    [150, 0.42], [160, 0.4], [170, 0.29], [180, 0.25], [200, 0.2],
  ],
  pex: [
    [73, 1], [120, 0.8125], [140, 0.75], [160, 0.6875], [180, 0.625], [200, 0.5],
  ],
  hdpe: [
    [68, 1], [86, 0.87], [95, 0.8], [104, 0.74], [122, 0.62], [140, 0.5],
  ],
};

/** Multilayer pipe is rated at 158 °F, so the PEX factors do not apply to it. */
const MULTILAYER_DERATING_TABLE: readonly TablePoint[] = [[158, 1]];

function findDeratingTable(pipe: PipeKind): readonly TablePoint[] | undefined {
  return pipe.pipeTypeId === 'multilayer-common'
    ? MULTILAYER_DERATING_TABLE
    : DERATING_TABLES[pipe.materialId];
}

/** Whether the pressure rating check applies to the material. */
export function isPlastic(materialId: MaterialId): boolean {
  return materialId in DERATING_TABLES;
}

/** The rating before derating, or null where the catalog has none. */
export function findPressureRatingPsi(
  pipeTypeId: string | null,
  sizeId: string | null,
): number | null {
  const ratings = RATINGS_PSI[pipeTypeId ?? ''];
  return typeof ratings === 'number' ? ratings : (ratings?.[sizeId ?? ''] ?? null);
}

/** The last temperature of the pipe's derating table. Null for a material that is not derated. */
export function getMaxRatedTempF(pipe: PipeKind): number | null {
  const table = findDeratingTable(pipe);
  return table ? Math.max(...table.map(([tempF]) => tempF)) : null;
}

/** The multiplier of a rating at `tempF`. Null above `getMaxRatedTempF`, where the pipe is unrated. */
export function getDeratingFactor(pipe: PipeKind, tempF: number): number | null {
  const table = findDeratingTable(pipe);
  if (!table) return 1;
  return table.some(([rowTempF]) => !exceedsLimit(tempF, rowTempF))
    ? interpolate(table, tempF)
    : null;
}
