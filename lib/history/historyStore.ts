import type { CalculationRepository } from '../storage/calculationRepository';
import type { SavedCalculation } from '../storage/calculationSchema';
import { compareNewestFirst, createHistoryEntry, type HistoryEntry } from './historyEntries';

export interface HistorySnapshot {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /** Newest first. While loading, these are the newest records only. */
  entries: readonly HistoryEntry[];
  unreadableCount: number;
}

export type SaveOutcome = 'saved' | 'limit-reached' | 'failed';

/** The saved calculations in memory. It changes only after the matching write has succeeded. */
export class HistoryStore {
  private readonly entriesById = new Map<string, HistoryEntry>();
  /** Ids saved or removed through this store. A batch read before that write holds a stale copy. */
  private readonly writtenIds = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private snapshot: HistorySnapshot = { status: 'idle', entries: [], unreadableCount: 0 };

  constructor(private readonly repository: CalculationRepository) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getSnapshot = (): HistorySnapshot => this.snapshot;

  findCalculation(id: string): SavedCalculation | undefined {
    return this.entriesById.get(id)?.calculation;
  }

  /** Does nothing while loading or once loaded. The first batch is published early. */
  async load(): Promise<void> {
    if (this.snapshot.status === 'loading' || this.snapshot.status === 'ready') return;
    this.publish({ status: 'loading', unreadableCount: 0 });

    let unreadableCount = 0;
    let isFirstBatch = true;
    const publishEntries = (status: HistorySnapshot['status']): void => {
      const entries = Array.from(this.entriesById.values()).sort(compareNewestFirst);
      this.publish({ status, entries, unreadableCount });
    };

    try {
      await this.repository.readAll((batch) => {
        for (const calculation of batch.calculations) {
          if (this.writtenIds.has(calculation.id)) continue;
          this.entriesById.set(calculation.id, createHistoryEntry(calculation));
        }
        unreadableCount += batch.unreadableCount;
        if (isFirstBatch) publishEntries('loading');
        isFirstBatch = false;
      });
      publishEntries('ready');
    } catch {
      publishEntries('failed');
    }
  }

  /** Adds or replaces a record. `maxCount` limits new records only; null is no limit. */
  async save(calculation: SavedCalculation, maxCount: number | null): Promise<SaveOutcome> {
    const outcome = await this.repository
      .write(calculation, maxCount)
      .catch(() => 'failed' as const);
    if (outcome === 'saved') this.replaceEntry(calculation.id, createHistoryEntry(calculation));
    return outcome;
  }

  async remove(id: string): Promise<'removed' | 'failed'> {
    try {
      await this.repository.remove(id);
    } catch {
      return 'failed';
    }
    this.replaceEntry(id, null);
    return 'removed';
  }

  /** Keeps the list in order without sorting it again. A null `entry` removes the record. */
  private replaceEntry(id: string, entry: HistoryEntry | null): void {
    const entries = this.snapshot.entries.slice();
    const previous = this.entriesById.get(id);
    const previousIndex = previous ? entries.indexOf(previous) : -1;
    if (previousIndex !== -1) entries.splice(previousIndex, 1);

    if (entry) {
      const olderIndex = entries.findIndex((other) => compareNewestFirst(entry, other) < 0);
      entries.splice(olderIndex === -1 ? entries.length : olderIndex, 0, entry);
      this.entriesById.set(id, entry);
    } else {
      this.entriesById.delete(id);
    }
    this.writtenIds.add(id);
    this.publish({ entries });
  }

  private publish(changes: Partial<HistorySnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
