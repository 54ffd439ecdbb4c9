import type { ReactElement } from 'react';

import { formatDate } from '../../lib/report/dates';
import { ListCard } from '../ui/Card';
import { IconTile, ListRow } from '../ui/ListRow';
import { RestoreSheet } from './RestoreSheet';
import { useBackupStatus } from './useBackupStatus';
import { useRestore } from './useRestore';
import { useShareRecords } from './useShareRecords';

export function BackupCard(): ReactElement {
  const lastBackupAt = useBackupStatus()?.lastBackupAt;
  const { shareBackup, isSharing, progressSheet } = useShareRecords();
  const restore = useRestore();
  return (
    <>
      <ListCard>
        <ListRow
          title="Back up"
          subtitle={
            lastBackupAt
              ? `Last backup: ${formatDate(new Date(lastBackupAt))}`
              : 'One file with all your saved work'
          }
          leading={<IconTile name="archive" />}
          aria-busy={isSharing}
          onPress={shareBackup}
        />
        <ListRow
          title="Restore from file"
          subtitle="A backup, or a job sent to you"
          leading={<IconTile name="archive-restore" />}
          onPress={restore.chooseFile}
        />
      </ListCard>
      {progressSheet}
      <RestoreSheet restore={restore} />
    </>
  );
}
