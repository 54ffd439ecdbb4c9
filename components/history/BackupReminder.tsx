import type { ReactElement } from 'react';

import { countChangesSinceBackup } from '../../lib/history/backupStatus';
import type { HistoryContent } from '../../lib/history/historyIndex';
import { formatCount } from '../../lib/units/formatNumber';
import { TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { useIsNarrow, useIsSingleColumn } from '../ui/layout';
import { IconTile, RowContent } from '../ui/ListRow';
import { useBackupStatus } from './useBackupStatus';

interface Props {
  content: HistoryContent;
  onBackUp: () => void;
}

export function BackupReminder({ content, onBackUp }: Props): ReactElement | null {
  const status = useBackupStatus();
  const isNarrow = useIsNarrow();
  const isStacked = useIsSingleColumn();
  const changeCount = status ? countChangesSinceBackup(content, status) : 0;
  if (!status || changeCount === 0) return null;
  const button = <TextButton label="Back up" isGuarded onPress={onBackUp} />;
  return (
    <Card isCompact>
      <RowContent
        title={
          status.lastBackupAt === null
            ? 'Not backed up yet'
            : `${formatCount(changeCount, 'change')} since your last backup`
        }
        subtitle="Saved work is only on this phone"
        leading={!isNarrow && <IconTile name="archive" />}
        trailing={!isStacked && button}
      />
      {isStacked && button}
    </Card>
  );
}
