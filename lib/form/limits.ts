import { MAX_FIXTURE_UNITS } from '../hydraulics/demand';

/** The allowed values of a field, in base units. */
export interface Range {
  min: number;
  max: number;
  isMinExclusive?: true;
  isInteger?: true;
}

export const MAX_SEGMENT_COUNT = 50;
export const MAX_DEVICE_COUNT = 20;
export const MAX_DEVICE_NAME_LENGTH = 40;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

export const RANGES = {
  flow: { min: 0, max: 10_000, isMinExclusive: true },
  diameter: { min: 0.25, max: 48 },
  length: { min: 1, max: 100_000 },
  temperature: { min: 33, max: 200 },
  extraLength: { min: 0, max: 100_000 },
  elevation: { min: -2000, max: 2000 },
  drop: { min: 0, max: 2000 },
  cValue: { min: 40, max: 160 },
  roughness: { min: 0, max: 10 },
  pressure: { min: 0, max: 500 },
  fittingCount: { min: 0, max: 999, isInteger: true },
  fixtureCount: { min: 0, max: 9999, isInteger: true },
  fixtureUnits: { min: 0, max: MAX_FIXTURE_UNITS },
  continuousFlow: { min: 0, max: 5000 },
  efficiency: { min: 1, max: 100 },
  runTime: { min: 0.1, max: 60 },
  tankVolume: { min: 0.5, max: 100_000 },
} satisfies Record<string, Range>;

/** Counts code points, so that an emoji is one character and not two. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function findLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0
    ? `Use at most ${maxLength} characters. Remove ${excessCount}.`
    : undefined;
}
