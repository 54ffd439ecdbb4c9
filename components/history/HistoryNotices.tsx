import { useState, type ReactElement } from 'react';

import { getStoredDraft } from '../../lib/calculation/draft';
import { FREE_HISTORY_LIMIT } from '../../lib/history/calculations';
import type { HistoryContent } from '../../lib/history/historyIndex';
import { decodeValue } from '../../lib/storage/format';
import type { StoredText } from '../../lib/storage/readBatch';
import { formatCount } from '../../lib/units/formatNumber';
import { getNumberLocale } from '../../lib/units/locale';
import { useEntitlement } from '../../providers/EntitlementProvider';
import { useHistory } from '../../providers/HistoryProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useOpenUpgrade } from '../../providers/UpgradeProvider';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { NoticeCard } from '../ui/NoticeCard';
import { useLoadDocument } from './useLoadDocument';
import { useRemoveWithUndo } from './useRemoveWithUndo';

function UnreadableNotice({ unreadable }: Pick<HistoryContent, 'unreadable'>): ReactElement {
  const { store } = useHistory();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const countText = formatCount(unreadable.length, 'record');
  const hasReadFailure = unreadable.some(({ cause }) => cause === 'read-failed');
  const advice = unreadable.some(({ cause }) => cause === 'newer')
    ? 'Update Truebore to open work from a newer version.'
    : 'An update may be able to open what is stored.';
  const deleteAction = { label: 'Delete', isGuarded: true, onPress: () => setIsConfirming(true) };

  async function discardItems(): Promise<void> {
    setIsConfirming(false);
    const isDeleted = await store.discardItems(unreadable.map(({ key }) => key));
    showToast(isDeleted ? `Deleted ${countText}` : 'Could not delete. Try again.');
  }

  return (
    <>
      <NoticeCard
        tone="warning"
        title={`${countText} could not be read`}
        body={`Nothing was deleted. ${advice}`}
        action={
          hasReadFailure ? { label: 'Try again', onPress: () => store.reload() } : deleteAction
        }
        secondaryAction={hasReadFailure ? deleteAction : undefined}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${formatCount(unreadable.length, 'unreadable record')}?`}
          body={`This cannot be undone, and a later version of Truebore might have recovered the work. ${
            hasReadFailure
              ? 'A record that this phone cannot read at all is in no new backup.'
              : 'Back up first to keep a copy.'
          }`}
          confirmLabel="Delete for good"
          isDestructive
          onConfirm={discardItems}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function PreservedDraftNotice({ draft }: { draft: StoredText }): ReactElement {
  const { store } = useHistory();
  const loadDocument = useLoadDocument();
  const removeWithUndo = useRemoveWithUndo();
  const title = 'Earlier entries';

  function loadDraft(): void {
    const { format } = getStoredDraft(getNumberLocale().decimalSeparator);
    const outcome = decodeValue(format, draft.text);
    if (outcome.status === 'read') loadDocument(title, outcome.value.document, null);
  }

  return (
    <NoticeCard
      tone="note"
      title="Earlier entries were recovered"
      body="The Calculator could not read them at one launch, so they were kept here."
      action={{ label: 'Load', onPress: loadDraft }}
      secondaryAction={{
        label: 'Delete',
        isGuarded: true,
        onPress: () => removeWithUndo(title, store.removeItems([draft.key])),
      }}
    />
  );
}

export function HistoryNotices({ content }: { content: HistoryContent }): ReactElement {
  const { isPro } = useEntitlement();
  const openUpgrade = useOpenUpgrade();
  const { entries, unreadable, preservedDrafts } = content;
  return (
    <>
      {unreadable.length > 0 && <UnreadableNotice unreadable={unreadable} />}
      {preservedDrafts.map((draft) => (
        <PreservedDraftNotice key={draft.key} draft={draft} />
      ))}
      {!isPro && entries.length >= FREE_HISTORY_LIMIT && (
        <NoticeCard
          tone="note"
          title="History is full"
          body={`The free version keeps ${FREE_HISTORY_LIMIT}. Delete some to make room, or keep every job with Pro.`}
          action={{ label: 'Upgrade to Pro', onPress: () => openUpgrade({}) }}
        />
      )}
    </>
  );
}
