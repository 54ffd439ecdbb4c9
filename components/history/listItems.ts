import type { HistoryEntry, ProjectEntry } from '../../lib/history/historyIndex';
import { getDayKey } from '../../lib/report/dates';

/** A row's position in its card, which sets its corners and divider. */
export interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem = { key: string } & (
  | { type: 'projects-heading' }
  | { type: 'day-heading'; date: Date }
  | ({ type: 'project'; projectEntry: ProjectEntry } & CardPosition)
  | ({ type: 'entry'; entry: HistoryEntry } & CardPosition)
);

/** Projects in one card, then one card of calculations for each day. */
export function buildListItems(
  projects: readonly ProjectEntry[],
  entries: readonly HistoryEntry[],
): ListItem[] {
  const items: ListItem[] = projects.map((projectEntry, index) => ({
    type: 'project',
    key: projectEntry.project.id,
    projectEntry,
    isFirst: index === 0,
    isLast: index === projects.length - 1,
  }));
  if (projects.length > 0) items.unshift({ type: 'projects-heading', key: 'projects' });

  const dayKeys = entries.map(({ createdAt }) => getDayKey(new Date(createdAt)));
  entries.forEach((entry, index) => {
    const isFirst = dayKeys[index - 1] !== dayKeys[index];
    const isLast = dayKeys[index + 1] !== dayKeys[index];
    if (isFirst)
      items.push({
        type: 'day-heading',
        key: `day ${dayKeys[index]}`,
        date: new Date(entry.createdAt),
      });
    items.push({ type: 'entry', key: `entry ${entry.id}`, entry, isFirst, isLast });
  });
  return items;
}
