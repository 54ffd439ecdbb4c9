import type { SystemDocument } from '../calculation/document';
import type { SavedCalculation } from '../calculation/record';
import type { StoredText } from '../storage/readBatch';
import type { HistoryItem, UnreadableCause } from './historyItem';
import { getProjectTitle, type Project } from './project';

/** What History holds of a record. Its size does not depend on the number of pipes. */
export interface HistoryEntry extends Omit<SavedCalculation, 'document' | 'result'> {
  units: SystemDocument['units'];
}

export interface ProjectEntry {
  project: Project;
  calculationCount: number;
  /** The latest change to the project or to one of its calculations. */
  updatedAt: string;
}

export interface HistoryContent {
  /** Newest first. */
  entries: readonly HistoryEntry[];
  /** Most recently changed first. */
  projects: readonly ProjectEntry[];
  projectsById: ReadonlyMap<string, Project>;
  /** Drafts that were copied to a preserved key after a failed read, and can now be read. */
  preservedDrafts: readonly StoredText[];
  unreadable: readonly { key: string; cause: UnreadableCause }[];
}

export type IndexItem =
  { kind: 'entry'; entry: HistoryEntry } | Exclude<HistoryItem, { kind: 'calculation' }>;

export function createIndexItem(item: HistoryItem): IndexItem {
  if (item.kind !== 'calculation') return item;
  const { document, result: _result, ...fields } = item.calculation;
  return { kind: 'entry', entry: { ...fields, units: document.units } };
}

/** ISO timestamps and version 7 UUIDs both sort by time as plain strings. */
function compareNewestFirst(a: HistoryEntry, b: HistoryEntry): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

function listProjectEntries(
  projects: readonly Project[],
  entries: readonly HistoryEntry[],
): ProjectEntry[] {
  const projectEntriesById = new Map<string | null, ProjectEntry>(
    projects.map((project) => [
      project.id,
      { project, calculationCount: 0, updatedAt: project.updatedAt },
    ]),
  );
  for (const { projectId, updatedAt } of entries) {
    const projectEntry = projectEntriesById.get(projectId);
    if (!projectEntry) continue;
    projectEntry.calculationCount += 1;
    if (updatedAt > projectEntry.updatedAt) projectEntry.updatedAt = updatedAt;
  }
  return Array.from(projectEntriesById.values()).sort((a, b) =>
    a.updatedAt < b.updatedAt ? 1 : -1,
  );
}

export function buildHistoryContent(itemsByKey: ReadonlyMap<string, IndexItem>): HistoryContent {
  const entries: HistoryEntry[] = [];
  const projects: Project[] = [];
  const preservedDrafts: StoredText[] = [];
  const unreadable: HistoryContent['unreadable'][number][] = [];
  itemsByKey.forEach((item, key) => {
    if (item.kind === 'entry') entries.push(item.entry);
    else if (item.kind === 'project') projects.push(item.project);
    else if (item.kind === 'unreadable') unreadable.push({ key, cause: item.cause });
    else if (!item.isEmpty) preservedDrafts.push({ key, text: item.text });
  });
  return {
    entries: entries.sort(compareNewestFirst),
    projects: listProjectEntries(projects, entries),
    projectsById: new Map(projects.map((project) => [project.id, project])),
    preservedDrafts,
    unreadable,
  };
}

/** Null also for the id of a project that was deleted. */
export function findProject(
  { projectsById }: Pick<HistoryContent, 'projectsById'>,
  projectId: string | null,
): Project | null {
  return projectId === null ? null : (projectsById.get(projectId) ?? null);
}

export function findProjectTitle(content: HistoryContent, entry: HistoryEntry): string | null {
  const project = findProject(content, entry.projectId);
  return project && getProjectTitle(project);
}
