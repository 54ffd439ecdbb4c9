import { getDayKey } from '../report/dates';
import { getCalculationTitle } from '../report/descriptions';
import type { SavedCalculation } from '../storage/calculationSchema';
import { normalizePunctuation } from '../units/normalizePunctuation';

/** A record with what the list needs precomputed, so that a search only compares strings. */
export interface HistoryEntry {
  calculation: SavedCalculation;
  title: string;
  searchKey: string;
  dayKey: number;
}

/** Ignores case, accents, spacing, and whether quotes are straight, curly or primes. */
function normalizeForSearch(text: string): string {
  const unaccented = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return normalizePunctuation(unaccented).toLowerCase();
}

export function createHistoryEntry(calculation: SavedCalculation): HistoryEntry {
  const title = getCalculationTitle(calculation);
  return {
    calculation,
    title,
    searchKey: normalizeForSearch(title),
    dayKey: getDayKey(new Date(calculation.createdAt)),
  };
}

/** ISO timestamps and version 7 UUIDs both sort by time as plain strings. */
export function compareNewestFirst(
  { calculation: a }: HistoryEntry,
  { calculation: b }: HistoryEntry,
): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

export function searchEntries(
  entries: readonly HistoryEntry[],
  query: string,
): readonly HistoryEntry[] {
  const searchKey = normalizeForSearch(query);
  return searchKey === ''
    ? entries
    : entries.filter((entry) => entry.searchKey.includes(searchKey));
}
