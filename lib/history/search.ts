import { createDefaultTitle } from '../report/summaries';
import type { DisplayFormat } from '../units/amount';
import { normalizePunctuation } from '../units/normalizePunctuation';
import { formatPhrase } from '../units/phrase';
import { findProject, type HistoryContent, type HistoryEntry } from './historyIndex';
import type { Project } from './project';

type SearchedContent = Pick<HistoryContent, 'entries' | 'projects'>;

export function getEntryTitle(
  { name, summary }: Pick<HistoryEntry, 'name' | 'summary'>,
  format: DisplayFormat,
): string {
  return name ?? formatPhrase(createDefaultTitle(summary), format);
}

/** Ignores case, accents, spacing, and whether quotes are straight, curly or primes. */
function normalizeForSearch(text: string): string {
  const unaccented = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return normalizePunctuation(unaccented).toLowerCase();
}

function joinProjectText(project: Project | null): string {
  return project ? `${project.name} ${project.address} ${project.client}` : '';
}

/** Normalizes the searched text once. The returned function matches words in any order. */
export function createSearch(
  content: HistoryContent,
  format: DisplayFormat,
): (query: string) => SearchedContent {
  const entryTexts = content.entries.map((entry) => {
    const projectText = joinProjectText(findProject(content, entry.projectId));
    return normalizeForSearch(
      `${getEntryTitle(entry, format)} ${entry.notes ?? ''} ${projectText}`,
    );
  });
  const projectTexts = content.projects.map(({ project }) =>
    normalizeForSearch(joinProjectText(project)),
  );

  return (query) => {
    const words = query.split(/\s+/).map(normalizeForSearch);
    const isMatch = (text = ''): boolean => words.every((word) => text.includes(word));
    return {
      entries: content.entries.filter((_, index) => isMatch(entryTexts[index])),
      projects: content.projects.filter((_, index) => isMatch(projectTexts[index])),
    };
  };
}
