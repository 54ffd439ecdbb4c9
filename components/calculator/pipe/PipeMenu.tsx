import type { ReactElement } from 'react';

import type { Edit, SystemDocument } from '../../../lib/calculation/document';
import {
  deleteBranch,
  deletePipe,
  duplicateBranch,
  reorderPipe,
} from '../../../lib/calculation/edits/treeEdits';
import { findPipe, listBranch, listChildren } from '../../../lib/calculation/tree';
import { formatCount } from '../../../lib/units/formatNumber';
import { useDocumentActions, useEvaluation } from '../../../providers/DocumentProvider';
import { useShowToast } from '../../../providers/ToastProvider';
import { useCloseScreen } from '../../navigation/routes';
import { Menu, type MenuItem } from '../../ui/Menu';
import { findPipeName } from '../pipeNames';

function getMoveLabels(document: SystemDocument, pipeId: string): [string, string] {
  const siblingCount = listChildren(document, findPipe(document, pipeId)?.parentId ?? null).length;
  return siblingCount > 1
    ? ['Move up the list', 'Move down the list']
    : ['Move toward the source', 'Move toward the fixture'];
}

/** The subtitle of Delete, which counts the devices that `deletePipe` cannot move to another pipe. */
function describeDeletion(
  document: SystemDocument,
  pipeId: string,
  fedCount: number,
): string | undefined {
  if (fedCount === 0) return undefined;
  const deletedCount = document.devices.length - deletePipe(document, pipeId).devices.length;
  return deletedCount > 0
    ? `With ${formatCount(deletedCount, 'device')} on it. What it feeds is kept`
    : 'What it feeds is kept';
}

/** Duplicates, reorders and deletes a pipe. Each action returns to the outline, which shows it. */
export function PipeMenu({
  pipeId,
  onClose,
}: {
  pipeId: string;
  onClose: () => void;
}): ReactElement {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const { editDocument, getState } = useDocumentActions();
  const { document } = useEvaluation();
  const name = findPipeName(document, pipeId);
  const fedCount = listBranch(document, pipeId).length - 1;
  const fedPipes = formatCount(fedCount, 'pipe');
  const branchText = `With ${fedPipes} after it`;
  const [earlierLabel, laterLabel] = getMoveLabels(document, pipeId);

  function applyEdit(verb: string, message: string, edit: Edit): void {
    // The first tap of a double tap has already changed the document that this menu describes.
    if (getState().document !== document) return;
    if (!editDocument(`${verb} ${name}`, edit)) return;
    closeScreen();
    showToast(message);
  }

  const createMoveItem = (label: string, step: -1 | 1): MenuItem => ({
    label,
    icon: step < 0 ? 'arrow-up' : 'arrow-down',
    isDisabled: reorderPipe(document, pipeId, step) === document,
    onPress: () =>
      applyEdit('Move', `Moved ${name}`, (current) => reorderPipe(current, pipeId, step)),
  });

  const items: MenuItem[] = [
    {
      label: 'Duplicate',
      subtitle: fedCount > 0 ? branchText : undefined,
      icon: 'copy',
      onPress: () =>
        applyEdit('Duplicate', `Duplicated ${name}`, (current) => duplicateBranch(current, pipeId)),
    },
    createMoveItem(earlierLabel, -1),
    createMoveItem(laterLabel, 1),
    {
      label: 'Delete this pipe',
      subtitle: describeDeletion(document, pipeId, fedCount),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () =>
        applyEdit('Delete', `Deleted ${name}`, (current) => deletePipe(current, pipeId)),
    },
  ];
  if (fedCount > 0)
    items.push({
      label: 'Delete the whole branch',
      subtitle: branchText,
      icon: 'trash-2',
      isDestructive: true,
      onPress: () =>
        applyEdit('Delete the branch of', `Deleted ${name} and ${fedPipes}`, (current) =>
          deleteBranch(current, pipeId),
        ),
    });

  return <Menu title={name} items={items} onClose={onClose} />;
}
