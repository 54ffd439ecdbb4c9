import { findFixture } from '../catalog/fixtures';
import { findMeter } from '../catalog/meters';
import { formatInchSize, formatMaterialName, formatPipeTypeName } from '../catalog/pipeNames';
import { findPipeSize } from '../catalog/pipeSizes';
import type { Demand } from '../demand/types';
import type { PipeInput } from '../hydraulics/input';
import { createAmount } from '../units/amount';
import { phrase, type Phrase } from '../units/phrase';
import type { IndexedPipe } from './systemIndex';
import { capitalizeText, joinPhrases } from './text';

export type SizedPipe = Pick<PipeInput, 'materialId' | 'pipeTypeId' | 'sizeId' | 'diameterIn'>;

/** The pipe with the size that it was solved at, which for Auto is not in its input. */
export function getSolvedSize({ input, result }: IndexedPipe): SizedPipe {
  const { materialId, pipeTypeId } = input;
  return { materialId, pipeTypeId, sizeId: result.sizeId, diameterIn: result.diameterIn };
}

export function getSizeLabel(pipeTypeId: string | null, sizeId: string): string {
  return findPipeSize(pipeTypeId, sizeId)?.label ?? sizeId;
}

/** "3/4″", "0.75 in" for a typed diameter, or "Auto". */
export function describeSize({ pipeTypeId, sizeId, diameterIn }: SizedPipe): Phrase {
  if (sizeId !== null) return getSizeLabel(pipeTypeId, sizeId);
  return diameterIn === null ? 'Auto' : createAmount('diameter', diameterIn);
}

/** "3/4″ Type L copper", or "0.75 in bore copper" for a typed diameter. */
export function describePipe(pipe: SizedPipe): Phrase {
  const isTyped = pipe.sizeId === null && pipe.diameterIn !== null;
  const kind = isTyped ? `bore ${formatMaterialName(pipe.materialId)}` : formatPipeTypeName(pipe);
  return phrase`${describeSize(pipe)} ${kind}`;
}

/** The customary metric names of inch sizes that are not meter sizes. */
const METRIC_SIZE_LABELS = new Map([
  [0.375, '10 mm'],
  [0.5, '15 mm'],
  [1.25, '32 mm'],
  [2.5, '65 mm'],
]);

/** A meter size, or a trade size from a code table: "3/4″", in SI "20 mm". */
export function describeNominalSize(sizeIn: number): Phrase {
  const us = formatInchSize(sizeIn);
  const si = findMeter(sizeIn)?.metricLabel ?? METRIC_SIZE_LABELS.get(sizeIn);
  return { us, si: si ?? createAmount('diameter', sizeIn) };
}

/** "Rise of 22 ft" or "Drop of 50 ft". */
export function describeRise(riseFt: number): Phrase {
  return phrase`${riseFt < 0 ? 'Drop' : 'Rise'} of ${createAmount('length', Math.abs(riseFt))}`;
}

/** "up 10 ft" or "down 50 ft". Null for a level pipe. */
export function describeLevelChange(riseFt: number): Phrase | null {
  if (riseFt === 0) return null;
  return phrase`${riseFt < 0 ? 'down' : 'up'} ${createAmount('length', Math.abs(riseFt))}`;
}

/** "21.4 fixture units". */
export function describeFixtureUnits(fixtureUnits: number): Phrase {
  return phrase`${createAmount('ratio', fixtureUnits)} fixture ${fixtureUnits === 1 ? 'unit' : 'units'}`;
}

function pluralizeNoun(noun: string): string {
  if (noun.endsWith('s')) return noun;
  return noun.endsWith('ory') ? `${noun.slice(0, -1)}ies` : `${noun}s`;
}

/** "Shower, water closet, 2 lavatories". Variants of one fixture are counted together. */
export function describeFixtures(fixtureCounts: Readonly<Record<string, number>>): string {
  const countsByNoun = new Map<string, number>();
  for (const [id, count] of Object.entries(fixtureCounts)) {
    const noun = findFixture(id)
      ?.label.split(/,| \(| with/)[0]
      ?.toLowerCase();
    if (noun && count > 0) countsByNoun.set(noun, (countsByNoun.get(noun) ?? 0) + count);
  }
  const items = [...countsByNoun].map(([noun, count]) =>
    count === 1 ? noun : `${count} ${pluralizeNoun(noun)}`,
  );
  return capitalizeText(items.join(', '));
}

function describeDemandColumn({ hasFlushometers }: Demand): string {
  return hasFlushometers ? 'flushometer column' : 'flush tank column';
}

export const DEMAND_BOUND_TEXTS = {
  lower: 'raised to the largest fixture’s flow',
  upper: 'limited to the sum of the fixtures’ flows',
} as const;

/** "11.4 fixture units, row 12, flush tank column", or the bound that replaced the table's flow. */
export function describeDemand(demand: Demand): Phrase {
  const { fixtureUnits, tableRowUnits, bound } = demand;
  if (fixtureUnits === null) return 'From the fixtures’ flows and chances of use';
  if (bound) return phrase`${describeFixtureUnits(fixtureUnits)}, ${DEMAND_BOUND_TEXTS[bound]}`;
  const row = tableRowUnits !== null && phrase`row ${createAmount('ratio', tableRowUnits)}`;
  return joinPhrases([describeFixtureUnits(fixtureUnits), row, describeDemandColumn(demand)], ', ');
}
