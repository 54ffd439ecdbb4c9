import { v5 as createHashUuid } from 'uuid';

import { MAX_NAME_LENGTH } from '../calculation/limits';
import { createCanonicalJson } from '../storage/canonicalJson';
import type { StoredText } from '../storage/readBatch';
import { decodeItem, encodeCalculation, encodeProject, type HistoryItem } from './historyItem';
import { getProjectTitle } from './project';

const COPY_NAMESPACE = '6f1d5a0e-3c7b-4b8e-9a41-52d0c8e7f3b6';
const COPY_SUFFIX = ' (from file)';
/** The characters of a version 7 UUID that hold its time. */
const UUID_TIME_LENGTH = 14;

/** Equal for values that differ only in format version, key order or `updatedAt`. */
function serializeContent(item: HistoryItem, text: string): string {
  if (item.kind === 'calculation')
    return createCanonicalJson({ ...item.calculation, updatedAt: null });
  if (item.kind === 'project') return createCanonicalJson({ ...item.project, updatedAt: null });
  return text;
}

export function hasSameContent(a: StoredText, b: StoredText): boolean {
  return (
    a.text === b.text ||
    serializeContent(decodeItem(a), a.text) === serializeContent(decodeItem(b), b.text)
  );
}

function createCopyName(name: string): string {
  const characters = Array.from(name).slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length);
  return characters.join('').trimEnd() + COPY_SUFFIX;
}

/**
 * The copy to store when the key of `storedText` already holds other content. Its key depends only
 * on the content, so a second restore finds it and adds nothing.
 */
export function createConflictCopy(storedText: StoredText): StoredText {
  const item = decodeItem(storedText);
  const hash = createHashUuid(serializeContent(item, storedText.text), COPY_NAMESPACE);
  const createCopyId = (id: string): string =>
    id.slice(0, UUID_TIME_LENGTH) + hash.slice(UUID_TIME_LENGTH);

  if (item.kind === 'calculation') {
    const { id, name } = item.calculation;
    const copyName = createCopyName(name ?? 'Calculation');
    return encodeCalculation({ ...item.calculation, id: createCopyId(id), name: copyName });
  }
  if (item.kind === 'project') {
    const name = createCopyName(getProjectTitle(item.project));
    return encodeProject({ ...item.project, id: createCopyId(item.project.id), name });
  }
  return { key: `${storedText.key}-${hash}`, text: storedText.text };
}
