import { v7 as createUuid } from 'uuid';
import * as v from 'valibot';

import { systemResultSchema, type SystemResult } from '../hydraulics/result';
import type { StoredFormat } from '../storage/format';
import { documentSchema, type SystemDocument } from './document';
import { findStructureProblem } from './findStructureProblem';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, countCharacters } from './limits';
import { migrateRecordFromV1 } from './migrations/recordV1';
import { parseDocument } from './parseDocument';
import { createSummary, summarySchema } from './summary';

export { createSummary, type CalculationSummary } from './summary';

const timestamp = v.pipe(v.string(), v.isoTimestamp());

const recordSchema = v.object({
  /** Part of a storage key. */
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  name: v.nullable(v.string()),
  notes: v.nullable(v.string()),
  projectId: v.nullable(v.string()),
  createdAt: timestamp,
  updatedAt: timestamp,
  summary: summarySchema,
  document: documentSchema,
  /** As calculated when saved, with the catalog values that were used. */
  result: systemResultSchema,
});

export type SavedCalculation = v.InferOutput<typeof recordSchema>;
export type CalculationDetails = Pick<SavedCalculation, 'name' | 'notes' | 'projectId'>;

/** A document with its result. */
export interface Calculation {
  document: SystemDocument;
  result: SystemResult;
}

export const CALCULATION_FORMAT: StoredFormat<SavedCalculation> = {
  version: 2,
  schema: recordSchema,
  migrations: { 1: migrateRecordFromV1 },
};

/** Replaces the calculation and the details, and keeps the id and the creation time. */
export function updateRecord(
  { id, createdAt }: Pick<SavedCalculation, 'id' | 'createdAt'>,
  { document, result }: Calculation,
  { name, notes, projectId }: CalculationDetails,
  now: Date,
): SavedCalculation {
  const updatedAt = now.toISOString();
  const summary = createSummary(result);
  return { id, name, notes, projectId, createdAt, updatedAt, summary, document, result };
}

/** The id is a version 7 UUID, so that ids sort by creation time. */
export function createRecord(
  calculation: Calculation,
  details: CalculationDetails,
  now: Date,
): SavedCalculation {
  const identity = { id: createUuid({ msecs: now.getTime() }), createdAt: now.toISOString() };
  return updateRecord(identity, calculation, details, now);
}

function hasParallelIds(first: { id: string }[], second: { id: string }[]): boolean {
  return first.length === second.length && first.every(({ id }, index) => id === second[index]?.id);
}

/** Checks what the schema cannot, in a record that comes from outside the app. */
export function findRecordProblem(record: SavedCalculation): 'broken-tree' | 'out-of-range' | null {
  const { document, result } = record;
  if (findStructureProblem(document)) return 'broken-tree';

  const { input, errors } = parseDocument(document);
  const pipeIds = new Set(input.pipes.map(({ id }) => id));
  const isResultOfDocument =
    hasParallelIds(input.pipes, result.input.pipes) &&
    hasParallelIds(input.pipes, result.pipes) &&
    hasParallelIds(input.devices, result.input.devices) &&
    hasParallelIds(input.devices, result.devices) &&
    input.pipes.every(({ parentId }, index) => parentId === result.input.pipes[index]?.parentId) &&
    [...result.input.devices, ...result.input.outlets, ...result.connections].every(({ pipeId }) =>
      pipeIds.has(pipeId),
    );
  if (!isResultOfDocument) return 'broken-tree';

  const isTextTooLong =
    countCharacters(record.name ?? '') > MAX_NAME_LENGTH ||
    countCharacters(record.notes ?? '') > MAX_NOTES_LENGTH;
  return isTextTooLong || errors.length > 0 ? 'out-of-range' : null;
}
