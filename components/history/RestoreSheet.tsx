import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../lib/report/dates';
import { formatCount } from '../../lib/units/formatNumber';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { IconTile, RowContent } from '../ui/ListRow';
import { StatusNotice } from '../ui/NoticeCard';
import { Overlay } from '../ui/Overlay';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { describeRestoreProblem, formatItemCount } from './restoreMessages';
import type { Restore, RestoreChanges, RestoreState } from './useRestore';

type SheetContent = Pick<ComponentProps<typeof Sheet>, 'footer' | 'children'>;

function ChangeList({ changes: { plan, preparer } }: { changes: RestoreChanges }): ReactElement {
  const copyCount = plan.items.filter((item) => item.isCopy).length;
  const rows: { icon: IconName; title: string | null; subtitle?: string }[] = [
    { icon: 'calculator', title: formatItemCount(plan.items, 'calculation') },
    { icon: 'folder', title: formatItemCount(plan.items, 'project') },
    {
      icon: 'user-round',
      title: preparer && 'Prepared by',
      subtitle: preparer?.name || preparer?.company || preparer?.licenseNumber,
    },
    {
      icon: 'circle-alert',
      title: formatItemCount(plan.items, 'unreadable'),
      subtitle: 'Kept as found. An update may be able to open them.',
    },
    {
      icon: 'copy',
      title:
        copyCount > 0
          ? `${copyCount} of these ${copyCount === 1 ? 'differs' : 'differ'} from yours`
          : null,
      subtitle: 'Both are kept. The added one is marked “from file”.',
    },
  ];
  return (
    <View style={layout.stack}>
      {rows.map(
        ({ icon, title, subtitle }) =>
          title !== null && (
            <RowContent
              key={icon}
              title={title}
              subtitle={subtitle}
              leading={<IconTile name={icon} />}
            />
          ),
      )}
    </View>
  );
}

function buildPreview(changes: RestoreChanges, restore: Restore): SheetContent {
  const { items, existingCount, createdAt } = changes.plan;
  if (items.length === 0 && !changes.preparer) {
    return {
      children: (
        <StatusNotice
          tone="success"
          title="Nothing new to add"
          body="Everything in this file is already on this phone."
        />
      ),
      footer: <Button label="Done" isGuarded onPress={restore.closeSheet} />,
    };
  }
  const existingText =
    existingCount > 0 ? `Already on this phone: ${formatCount(existingCount, 'item')}. ` : '';
  return {
    children: (
      <>
        <Text color="textSecondary">
          This file was made on {formatDate(new Date(createdAt))}. It will add:
        </Text>
        <ChangeList changes={changes} />
        <Text variant="detail" color="textSecondary">
          {existingText}Nothing is deleted or replaced.
        </Text>
      </>
    ),
    footer: (
      <Button label="Add to History" isGuarded onPress={() => restore.applyChanges(changes)} />
    ),
  };
}

function buildContent(state: RestoreState, restore: Restore): SheetContent {
  switch (state.stage) {
    case 'checking':
      return {
        children: (
          <ProgressBar
            label="Checking the file"
            caption="Checking the file…"
            progress={state.progress}
          />
        ),
      };
    case 'restoring':
      return {
        children: (
          <ProgressBar
            label="Adding to History"
            progress={state.progress}
            caption="Adding to History… If this is interrupted, restore the same file again."
          />
        ),
      };
    case 'refused':
      return {
        children: (
          <>
            <StatusNotice tone="danger" {...describeRestoreProblem(state.problem)} />
            <Text variant="detail" color="textSecondary">
              Nothing on this phone was changed.
            </Text>
          </>
        ),
        footer: <Button label="Choose another file" onPress={restore.chooseFile} />,
      };
    case 'preview':
      return buildPreview(state.changes, restore);
    case 'failed':
      return {
        children: (
          <StatusNotice
            tone="danger"
            title="Could not restore everything"
            body={`${state.writtenCount} of ${formatCount(state.changes.plan.items.length, 'item')} added, and nothing was lost. Check the free space on this phone, then try again.`}
          />
        ),
        footer: (
          <Button label="Try again" isGuarded onPress={() => restore.applyChanges(state.changes)} />
        ),
      };
    case 'restored':
      return {
        children: (
          <>
            <StatusNotice tone="success" title="Restored" body="These are now on this phone." />
            <ChangeList changes={state.changes} />
          </>
        ),
        footer: <Button label="Done" isGuarded onPress={restore.closeSheet} />,
      };
  }
}

export function RestoreSheet({ restore }: { restore: Restore }): ReactElement | null {
  const { state, closeSheet } = restore;
  if (!state) return null;
  return (
    <Overlay>
      <Sheet title="Restore from file" onClose={closeSheet} {...buildContent(state, restore)} />
    </Overlay>
  );
}
