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
  private status: HistorySnapshot['status'] = 'idle';
  private unreadableCount = 0;
  /** Built on demand, so that a save does no work per record while no list is showing. */
  private snapshot: HistorySnapshot | null = null;

  constructor(private readonly repository: CalculationRepository) {}

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getSnapshot = (): HistorySnapshot => {
    this.snapshot ??= {
      status: this.status,
      entries: Array.from(this.entriesById.values()).sort(compareNewestFirst),
      unreadableCount: this.unreadableCount,
    };
    return this.snapshot;
  };

  findCalculation(id: string): SavedCalculation | undefined {
    return this.entriesById.get(id)?.calculation;
  }

  /** Does nothing while loading or once loaded. The first batch is published early. */
  async load(): Promise<void> {
    if (this.status === 'loading' || this.status === 'ready') return;
    this.status = 'loading';
    this.unreadableCount = 0;
    this.publish();

    let batchCount = 0;
    try {
      await this.repository.readAll(({ calculations, unreadableCount }) => {
        for (const calculation of calculations) {
          if (!this.writtenIds.has(calculation.id))
            this.entriesById.set(calculation.id, createHistoryEntry(calculation));
        }
        this.unreadableCount += unreadableCount;
        batchCount += 1;
        if (batchCount === 1) this.publish();
      });
      this.status = 'ready';
    } catch {
      this.status = 'failed';
    }
    this.publish();
  }

  /** Adds or replaces a record. `maxCount` limits new records only; null is no limit. */
  async save(calculation: SavedCalculation, maxCount: number | null): Promise<SaveOutcome> {
    const outcome = await this.repository
      .write(calculation, maxCount)
      .catch(() => 'failed' as const);
    if (outcome === 'saved') {
      this.writtenIds.add(calculation.id);
      this.entriesById.set(calculation.id, createHistoryEntry(calculation));
      this.publish();
    }
    return outcome;
  }

  async remove(id: string): Promise<'removed' | 'failed'> {
    try {
      await this.repository.remove(id);
    } catch {
      return 'failed';
    }
    this.writtenIds.add(id);
    this.entriesById.delete(id);
    this.publish();
    return 'removed';
  }

  private publish(): void {
    this.snapshot = null;
    this.listeners.forEach((listener) => listener());
  }
}
