import { MAX_BACKUP_MB } from '../../lib/export/backup/backupFile';
import type { PlannedItem, RestoreProblem } from '../../lib/history/planRestore';
import { formatCount } from '../../lib/units/formatNumber';

interface Message {
  title: string;
  body: string;
}

export function describeRestoreProblem({ problem, name }: RestoreProblem): Message {
  const subject = name ? `“${name}”` : 'Something in it';
  const askAgain = 'Make or ask for a new copy.';
  switch (problem) {
    case 'too-large':
      return {
        title: `This file is over ${MAX_BACKUP_MB} MB`,
        body: 'Truebore makes no file that large. Check that you picked the right one.',
      };
    case 'read-failed':
      return {
        title: 'Could not open this file',
        body: 'If it is in cloud storage, download it to this phone first.',
      };
    case 'empty':
      return { title: 'This file is empty', body: `It may not have downloaded. ${askAgain}` };
    case 'not-ours':
      return {
        title: 'This is not a Truebore file',
        body: 'Pick a .json file made with Back up or Send.',
      };
    case 'truncated':
      return { title: 'This file is incomplete', body: `It was cut short or changed. ${askAgain}` };
    case 'newer':
      return {
        title: 'This file is from a newer Truebore',
        body: 'Update Truebore, then restore it again.',
      };
    case 'damaged':
      return { title: 'This file is damaged', body: `Part of it is missing or wrong. ${askAgain}` };
    case 'broken-tree':
      return {
        title: 'This file has a broken pipe layout',
        body: `${subject} has parts that do not connect to the source. ${askAgain}`,
      };
    case 'out-of-range':
      return {
        title: 'This file has values out of range',
        body: `${subject} has a value outside Truebore’s limits. ${askAgain}`,
      };
    case 'storage-failed':
      return {
        title: 'Could not read your history',
        body: 'The file is fine. Try again, or reopen Truebore.',
      };
  }
}

/** "3 calculations" for the planned items of `kind`, or null if there are none. */
export function formatItemCount(
  items: readonly PlannedItem[],
  kind: PlannedItem['kind'],
): string | null {
  const itemCount = items.filter((item) => item.kind === kind).length;
  if (itemCount === 0) return null;
  return formatCount(itemCount, kind === 'unreadable' ? 'unreadable record' : kind);
}
