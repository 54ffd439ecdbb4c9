import {
  CALCULATION_FORMAT,
  findRecordProblem,
  type SavedCalculation,
} from '../calculation/record';
import type { Backup } from '../export/backup/backupFile';
import type { ReportProgress } from '../export/backup/files';
import { decodeJson } from '../storage/format';
import type { StoredText } from '../storage/readBatch';
import { getCalculationKey, getProjectKey, isHistoryKey } from './historyKeys';
import { isProjectValid, PROJECT_FORMAT } from './project';

export interface ContentProblem {
  problem: 'newer' | 'damaged' | 'broken-tree' | 'out-of-range';
  /** The name of the calculation or project at fault, where it is known. */
  name?: string | null;
}

/** A value of the file in its own format version, and the key to which it belongs. */
export interface IncomingItem extends StoredText {
  kind: 'calculation' | 'project' | 'unreadable';
  /** Null for an unreadable item. */
  updatedAt: string | null;
}

/** The longest time for which validation blocks rendering and input. */
const SLICE_MS = 40;

/** History sorts timestamps as strings, which requires the exact form of `toISOString`. */
function hasUtcTimestamps({
  createdAt,
  updatedAt,
}: Record<'createdAt' | 'updatedAt', string>): boolean {
  return [createdAt, updatedAt].every((timestamp) => new Date(timestamp).toJSON() === timestamp);
}

function validateProject(json: unknown): IncomingItem | ContentProblem {
  const outcome = decodeJson(PROJECT_FORMAT, json);
  if (outcome.status !== 'read')
    return { problem: outcome.status === 'newer' ? 'newer' : 'damaged' };
  const { id, updatedAt } = outcome.value;
  if (!hasUtcTimestamps(outcome.value)) return { problem: 'damaged' };
  if (!isProjectValid(outcome.value)) return { problem: 'out-of-range' };
  return { kind: 'project', key: getProjectKey(id), text: JSON.stringify(json), updatedAt };
}

function validateCalculation(json: unknown): IncomingItem | ContentProblem {
  const outcome = decodeJson<SavedCalculation>(CALCULATION_FORMAT, json);
  if (outcome.status !== 'read')
    return { problem: outcome.status === 'newer' ? 'newer' : 'damaged' };
  const { id, name, updatedAt } = outcome.value;
  if (!hasUtcTimestamps(outcome.value)) return { problem: 'damaged' };
  const problem = findRecordProblem(outcome.value);
  if (problem) return { problem, name };
  return { kind: 'calculation', key: getCalculationKey(id), text: JSON.stringify(json), updatedAt };
}

/** The key is checked, so that no file can write the entitlement or the settings. */
function validateUnreadable({ key, text }: StoredText): IncomingItem | ContentProblem {
  if (!isHistoryKey(key)) return { problem: 'damaged' };
  return { kind: 'unreadable', key, text, updatedAt: null };
}

/** Stops at the first problem. Projects come first, so no restored record is left without one. */
export async function validateBackup(
  { projects, calculations, unreadable }: Backup,
  onProgress: ReportProgress,
): Promise<{ items: IncomingItem[] } | ContentProblem> {
  const validators = [
    ...projects.map((json) => () => validateProject(json)),
    ...calculations.map((json) => () => validateCalculation(json)),
    ...unreadable.map((storedText) => () => validateUnreadable(storedText)),
  ];
  const items: IncomingItem[] = [];
  let sliceStartMs = Date.now();
  for (const validate of validators) {
    const outcome = validate();
    if ('problem' in outcome) return outcome;
    items.push(outcome);
    if (Date.now() - sliceStartMs > SLICE_MS) {
      onProgress(items.length / validators.length);
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartMs = Date.now();
    }
  }
  return { items };
}
