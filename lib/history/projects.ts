import { readBatch, splitIntoBatches, type StoredText } from '../storage/readBatch';
import { updateCalculations } from './calculations';
import { decodeItem, encodeProject } from './historyItem';
import { getCalculationKey, getProjectKey, listHistoryKeys, PROJECT_PREFIX } from './historyKeys';
import type { HistoryStore } from './historyStore';
import { trimProjectDetails, type Project, type ProjectDetails } from './project';

/** Null if the project is absent or unreadable. */
export async function readProject(store: HistoryStore, id: string | null): Promise<Project | null> {
  const item = id === null ? null : await store.readItem(getProjectKey(id));
  return item?.kind === 'project' ? item.project : null;
}

/** The readable projects, newest first, without reading any calculation. Rejects on failure. */
export async function readProjects({ keyValueStore }: HistoryStore): Promise<Project[]> {
  const projects: Project[] = [];
  for (const keys of splitIntoBatches(await listHistoryKeys(keyValueStore, [PROJECT_PREFIX]))) {
    for (const item of (await readBatch(keyValueStore, keys)).items.map(decodeItem)) {
      if (item.kind === 'project') projects.push(item.project);
    }
  }
  return projects;
}

/** Resolves to null if the write fails. */
export async function addProject(
  store: HistoryStore,
  id: string,
  details: ProjectDetails,
  now: Date,
): Promise<Project | null> {
  const createdAt = now.toISOString();
  const project = { id, ...trimProjectDetails(details), createdAt, updatedAt: createdAt };
  return (await store.writeItems([encodeProject(project)])) === 1 ? project : null;
}

export async function updateProject(
  store: HistoryStore,
  id: string,
  details: ProjectDetails,
  now: Date,
): Promise<boolean> {
  const changes = { ...trimProjectDetails(details), updatedAt: now.toISOString() };
  const updatedCount = await store.updateItems([getProjectKey(id)], (item) =>
    item.kind === 'project' ? encodeProject({ ...item.project, ...changes }) : null,
  );
  return updatedCount === 1;
}

/** Resolves to the number of calculations moved. A null `projectId` is no project. */
export function moveCalculations(
  store: HistoryStore,
  ids: readonly string[],
  projectId: string | null,
  now: Date,
): Promise<number> {
  const updatedAt = now.toISOString();
  return updateCalculations(store, ids, (calculation) =>
    calculation.projectId === projectId ? calculation : { ...calculation, projectId, updatedAt },
  );
}

/**
 * Removes the project after the calculations in `calculationIds`. Its other calculations are not
 * written: a `projectId` without a project means no project, so keeping them is one atomic write.
 */
export function removeProject(
  store: HistoryStore,
  id: string,
  calculationIds: readonly string[],
): Promise<StoredText[] | null> {
  return store.removeItems([...calculationIds.map(getCalculationKey), getProjectKey(id)]);
}
