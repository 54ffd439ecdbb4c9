import { isDocumentEmpty } from '../calculation/createDocument';
import { getStoredDraft } from '../calculation/draft';
import { CALCULATION_FORMAT, type SavedCalculation } from '../calculation/record';
import { decodeValue, encodeValue } from '../storage/format';
import type { StoredText } from '../storage/readBatch';
import {
  CALCULATION_PREFIX,
  getCalculationKey,
  getProjectKey,
  PROJECT_PREFIX,
} from './historyKeys';
import { PROJECT_FORMAT, type Project } from './project';

export type UnreadableCause = 'damaged' | 'newer' | 'read-failed';

/** The decoded value of one history key. */
export type HistoryItem =
  | { kind: 'calculation'; calculation: SavedCalculation }
  | { kind: 'project'; project: Project }
  | { kind: 'draft'; text: string; isEmpty: boolean }
  | { kind: 'unreadable'; cause: UnreadableCause };

function createUnreadableItem({ status }: { status: string }): HistoryItem {
  return { kind: 'unreadable', cause: status === 'newer' ? 'newer' : 'damaged' };
}

/** A value whose id differs from its key is unreadable, since an edit would go to another key. */
export function decodeItem({ key, text }: StoredText): HistoryItem {
  if (key.startsWith(CALCULATION_PREFIX)) {
    const outcome = decodeValue(CALCULATION_FORMAT, text);
    return outcome.status === 'read' && getCalculationKey(outcome.value.id) === key
      ? { kind: 'calculation', calculation: outcome.value }
      : createUnreadableItem(outcome);
  }
  if (key.startsWith(PROJECT_PREFIX)) {
    const outcome = decodeValue(PROJECT_FORMAT, text);
    return outcome.status === 'read' && getProjectKey(outcome.value.id) === key
      ? { kind: 'project', project: outcome.value }
      : createUnreadableItem(outcome);
  }
  // Validity does not depend on the separator. `text` is decoded with the device's when it is loaded.
  const outcome = decodeValue(getStoredDraft('.').format, text);
  return outcome.status === 'read'
    ? { kind: 'draft', text, isEmpty: isDocumentEmpty(outcome.value.document) }
    : createUnreadableItem(outcome);
}

export function encodeCalculation(calculation: SavedCalculation): StoredText {
  return {
    key: getCalculationKey(calculation.id),
    text: encodeValue(CALCULATION_FORMAT, calculation),
  };
}

export function encodeProject(project: Project): StoredText {
  return { key: getProjectKey(project.id), text: encodeValue(PROJECT_FORMAT, project) };
}
