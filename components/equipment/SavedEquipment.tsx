import type { ReactElement } from 'react';

import { EQUIPMENT_TITLES } from '../../lib/report/equipmentReport';
import { listEquipmentReports } from '../../lib/report/reportSections';
import type { SavedCalculation } from '../../lib/storage/calculationSchema';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { Card, Divider } from '../ui/Card';
import { IconTile, RowContent } from '../ui/ListRow';
import { NoticeCard } from '../ui/NoticeCard';
import { RowList } from '../ui/RowList';
import { EQUIPMENT_ICONS } from './equipmentIcons';

/** The equipment of a saved calculation, with its working. */
export function SavedEquipment({ calculation }: { calculation: SavedCalculation }): ReactElement[] {
  return listEquipmentReports(calculation, calculation.equipment, useUnitSystem()).map(
    ({ kind, summary, workingRows, notices }) => (
      <Card key={kind}>
        <RowContent
          title={EQUIPMENT_TITLES[kind]}
          subtitle={summary}
          leading={<IconTile name={EQUIPMENT_ICONS[kind]} />}
        />
        <Divider />
        <RowList rows={workingRows} />
        {notices.map((notice) => (
          <NoticeCard key={notice.title} {...notice} />
        ))}
      </Card>
    ),
  );
}
