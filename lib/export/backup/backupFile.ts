import * as v from 'valibot';

import { decodeJson, encodeValue, type StoredFormat } from '../../storage/format';
import type { StoredText } from '../../storage/readBatch';
import { preparerSchema, type Preparer } from '../preparer';
import type { PickedFile, ReportProgress } from './files';

export const MAX_BACKUP_MB = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;
export const BACKUP_MIME_TYPE = 'application/json';

const FILE_TYPE = 'truebore-backup';

const headerSchema = v.object({
  fileType: v.literal(FILE_TYPE),
  /** `all` for a backup, `selection` for a calculation or project that was sent. */
  scope: v.picklist(['all', 'selection']),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  preparedBy: v.nullable(preparerSchema),
});

/** Each project and calculation has its own `schemaVersion`, and is validated by its owner. */
const backupSchema = v.object({
  ...headerSchema.entries,
  projects: v.array(v.unknown()),
  calculations: v.array(v.unknown()),
  unreadable: v.array(v.object({ key: v.string(), text: v.string() })),
});

export type Backup = v.InferOutput<typeof backupSchema>;

const HEADER_FORMAT: StoredFormat<v.InferOutput<typeof headerSchema>> = {
  version: 1,
  schema: headerSchema,
  migrations: {},
};
const BACKUP_FORMAT: StoredFormat<Backup> = { ...HEADER_FORMAT, schema: backupSchema };

export type FileProblem =
  'too-large' | 'read-failed' | 'empty' | 'not-ours' | 'truncated' | 'newer' | 'damaged';

export interface BackupContent {
  scope: Backup['scope'];
  createdAt: string;
  preparedBy: Preparer | null;
  /** JSON texts, exactly as stored. */
  projectTexts: string[];
  calculationTexts: string[];
  unreadable: StoredText[];
}

/** One value a line. The stored texts are embedded without being serialized again. */
export function encodeBackup({
  projectTexts,
  calculationTexts,
  unreadable,
  ...header
}: BackupContent): string {
  const encodeList = (name: string, texts: string[]): string =>
    `"${name}":[\n${texts.join(',\n')}\n]`;
  const members = [
    encodeValue(HEADER_FORMAT, { fileType: FILE_TYPE, ...header }).slice(1, -1),
    encodeList('projects', projectTexts),
    encodeList('calculations', calculationTexts),
    encodeList(
      'unreadable',
      unreadable.map((item) => JSON.stringify(item)),
    ),
  ];
  return `{${members.join(',\n')}}\n`;
}

function decodeBackup(text: string): { backup: Backup } | { problem: FileProblem } {
  // `trim` also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') return { problem: 'empty' };
  let json: unknown;
  try {
    json = JSON.parse(trimmedText);
  } catch {
    return { problem: trimmedText.includes(`"${FILE_TYPE}"`) ? 'truncated' : 'not-ours' };
  }
  if (!v.is(v.pick(headerSchema, ['fileType']), json)) return { problem: 'not-ours' };

  const outcome = decodeJson(BACKUP_FORMAT, json);
  if (outcome.status === 'read') return { backup: outcome.value };
  return { problem: outcome.status === 'newer' ? 'newer' : 'damaged' };
}

/** Refuses a file above `MAX_BACKUP_BYTES` without reading it. Never rejects. */
export async function readBackup(
  file: PickedFile,
  onProgress: ReportProgress,
): Promise<{ backup: Backup } | { problem: FileProblem }> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { problem: 'too-large' };
  try {
    const text = await file.readText(onProgress);
    return text === null ? { problem: 'not-ours' } : decodeBackup(text);
  } catch {
    return { problem: 'read-failed' };
  }
}
