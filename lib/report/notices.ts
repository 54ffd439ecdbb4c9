import { MATERIALS } from '../catalog/materials';
import { HAZEN_WILLIAMS_RANGE } from '../hydraulics/flags';
import { MAX_VELOCITY_FPS } from '../hydraulics/pipeLoss';
import { MAX_STATIC_PRESSURE_PSI } from '../hydraulics/pressure';
import {
  SEGMENT_FLAGS,
  type CalculationResult,
  type RunFlag,
  type SegmentFlag,
  type SegmentResult,
} from '../hydraulics/types';
import { exceedsLimit } from '../units/compare';
import { formatInUnit } from '../units/formatNumber';
import { formatQuantity } from '../units/measure';
import type { UnitSystem } from '../units/units';
import { describePipe, describePipeNumbers, METHOD_NAMES } from './descriptions';
import { getBoostPsi, type BoostedRun } from './pumpBoost';
import type { Notice } from './rows';

export interface ResultNotice extends Notice {
  id: SegmentFlag | RunFlag | 'high-velocity' | 'unused-override';
  /** The fastest of the pipes that the notice is about. */
  segmentIndex?: number;
}

const TONE_ORDER = ['danger', 'warning', 'note'];

interface AffectedSegments {
  indexes: number[];
  fastestIndex: number;
  fastest: SegmentResult;
}

function findAffectedSegments(
  { segments }: CalculationResult,
  isAffected: (segment: SegmentResult) => boolean,
): AffectedSegments | null {
  const affected = segments.filter(isAffected);
  if (affected.length === 0) return null;
  const fastest = affected.reduce((a, b) => (b.velocityFps > a.velocityFps ? b : a));
  return {
    indexes: affected.map((segment) => segments.indexOf(segment)),
    fastestIndex: segments.indexOf(fastest),
    fastest,
  };
}

function formatPipePrefix({ segments }: CalculationResult, { indexes }: AffectedSegments): string {
  return segments.length > 1 ? `${describePipeNumbers(indexes)}. ` : '';
}

function describeHighVelocity(result: CalculationResult, unitSystem: UnitSystem): ResultNotice[] {
  const affected = findAffectedSegments(result, (segment) => segment.highVelocity);
  if (!affected) return [];
  const { indexes, fastestIndex, fastest } = affected;
  const velocity = formatQuantity('velocity', fastest.velocityFps, unitSystem);
  const otherIndexes = indexes.filter((index) => index !== fastestIndex);
  const others =
    otherIndexes.length > 0
      ? ` Also too fast: ${describePipeNumbers(otherIndexes).toLowerCase()}.`
      : '';
  const pipe =
    result.segments.length === 1
      ? ' this pipe'
      : `, pipe ${fastestIndex + 1} (${describePipe(fastest)})`;
  return [
    {
      id: 'high-velocity',
      tone: 'danger',
      title: `Velocity is above ${MAX_VELOCITY_FPS} ft/s`,
      body: `At ${velocity}${pipe} is undersized.${others}`,
      segmentIndex: fastestIndex,
    },
  ];
}

/** Each method reads only one of C and roughness, so overriding the other changes nothing. */
function describeUnusedOverride(result: CalculationResult): ResultNotice[] {
  const isHazenWilliams = result.method === 'hw';
  const affected = findAffectedSegments(result, ({ materialId, cValue, roughnessMm }) => {
    const hasOwnC = cValue !== MATERIALS[materialId].c;
    const hasOwnRoughness = roughnessMm !== MATERIALS[materialId].roughnessMm;
    return isHazenWilliams ? hasOwnRoughness && !hasOwnC : hasOwnC && !hasOwnRoughness;
  });
  if (!affected) return [];
  const [unused, used] = isHazenWilliams ? ['roughness', 'C value'] : ['C value', 'roughness'];
  return [
    {
      id: 'unused-override',
      tone: 'warning',
      title: `Your ${unused} is not used`,
      body: `${formatPipePrefix(result, affected)}${METHOD_NAMES[result.method]} uses the ${used}, which is still that of new pipe.`,
    },
  ];
}

function describeServiceRatings({ segments, tempUnit }: CalculationResult): string {
  const ratings = segments
    .filter((segment) => segment.notesFlags.includes('service-temperature'))
    .map(({ materialId }) => MATERIALS[materialId])
    .map(
      ({ label, maxServiceTempF = NaN }) =>
        `${label} is usually rated to ${formatInUnit(maxServiceTempF, tempUnit, 0)}.`,
    );
  return [...new Set(ratings)].join(' ');
}

function describeSegmentFlag(
  flag: SegmentFlag,
  segment: SegmentResult,
  result: CalculationResult,
  unitSystem: UnitSystem,
): Notice {
  switch (flag) {
    case 'erosion':
      return {
        tone: 'warning',
        title: 'Erosion risk in hot copper',
        body: `At ${formatInUnit(result.tempF, result.tempUnit)}, water above ${formatQuantity('velocityLimit', segment.velocityLimitFps, unitSystem)} can wear through copper tube.`,
      };
    case 'service-temperature':
      return {
        tone: 'warning',
        title: 'Beyond the material’s usual service rating',
        body: `${describeServiceRatings(result)} Check the maker’s rating.`,
      };
    case 'hw-high-velocity':
      return {
        tone: 'note',
        title: 'Too fast for Hazen-Williams',
        body: `The method holds up to ${formatQuantity('velocityLimit', HAZEN_WILLIAMS_RANGE.maxVelocityFps, unitSystem)}.`,
      };
    case 'hw-low-reynolds':
      return {
        tone: 'note',
        title: 'Too slow for Hazen-Williams',
        body: 'The method needs turbulent flow, at a Reynolds number of 4,000 or more.',
      };
    case 'laminar':
      return {
        tone: 'note',
        title: 'Laminar flow',
        body: 'The Reynolds number is below 2,000, so the friction factor is 64 / Re.',
      };
    case 'transitional':
      return {
        tone: 'note',
        title: 'Transitional flow',
        body: 'Between Reynolds numbers of 2,000 and 4,000 the flow is unsteady, so the loss is an estimate.',
      };
  }
}

function describeNegativePressureLocation({
  segments,
  supplyPressurePsi,
  deviceLossPsi,
}: CalculationResult): string {
  const exceedsSupply = (dropPsi: number): boolean =>
    exceedsLimit(dropPsi, supplyPressurePsi ?? Infinity);
  if (exceedsSupply(deviceLossPsi)) return 'after the devices';
  if (segments.length === 1) return 'before the end of the pipe';
  return `by the end of pipe ${segments.findIndex((segment) => exceedsSupply(segment.cumulativeDropPsi)) + 1}`;
}

function describeRunFlag(flag: RunFlag, result: CalculationResult, unitSystem: UnitSystem): Notice {
  const { minTempF, maxTempF } = HAZEN_WILLIAMS_RANGE;
  switch (flag) {
    case 'negative-pressure':
      return {
        tone: 'warning',
        title: 'Water will not get there at this flow',
        body: `Without a pump, the pressure falls below zero ${describeNegativePressureLocation(result)}.`,
      };
    case 'high-static-pressure':
      return {
        tone: 'warning',
        title: `Static pressure is above ${MAX_STATIC_PRESSURE_PSI} psi`,
        body: `With no flow it reaches ${formatQuantity('pressure', result.maxStaticPressurePsi ?? 0, unitSystem)} at the lowest point. IPC 604.8 requires a pressure reducing valve.`,
      };
    case 'excessive-loss':
      return {
        tone: 'warning',
        title: `Friction loss is above ${MAX_STATIC_PRESSURE_PSI} psi`,
        body: 'That is more than a building supply can give. Check the units and the size.',
      };
    case 'hw-temperature':
      return {
        tone: 'note',
        title: 'Outside the Hazen-Williams temperature range',
        body: `The method is for water from ${formatInUnit(minTempF, result.tempUnit, 1)} to ${formatInUnit(maxTempF, result.tempUnit, 1)} and ignores temperature.`,
      };
    case 'straight-pipe-only':
      return {
        tone: 'note',
        title: 'Straight pipe only',
        body: 'Fittings, valves and rise are not counted.',
      };
  }
}

/** The result's warnings and notes, most serious first. Pipes that share one are named together. */
export function buildNotices(result: BoostedRun, unitSystem: UnitSystem): ResultNotice[] {
  const segmentNotices = SEGMENT_FLAGS.flatMap((flag): ResultNotice[] => {
    const affected = findAffectedSegments(result, (segment) => segment.notesFlags.includes(flag));
    if (!affected) return [];
    const notice = describeSegmentFlag(flag, affected.fastest, result, unitSystem);
    const prefix = formatPipePrefix(result, affected);
    return [
      { ...notice, id: flag, body: prefix + notice.body, segmentIndex: affected.fastestIndex },
    ];
  });
  // A sized pump keeps every junction at or above zero.
  const runFlags = result.notesFlags.filter(
    (flag) => flag !== 'negative-pressure' || getBoostPsi(result) === 0,
  );
  const runNotices = runFlags.map((flag) => ({
    ...describeRunFlag(flag, result, unitSystem),
    id: flag,
  }));

  return [
    ...describeHighVelocity(result, unitSystem),
    ...segmentNotices,
    ...describeUnusedOverride(result),
    ...runNotices,
  ].sort((a, b) => TONE_ORDER.indexOf(a.tone) - TONE_ORDER.indexOf(b.tone));
}
