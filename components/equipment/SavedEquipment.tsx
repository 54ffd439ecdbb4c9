import type { ReactElement } from 'react';

import type { EquipmentReport } from '../../lib/report/model';
import type { DisplayFormat } from '../../lib/units/amount';
import { formatPhrase } from '../../lib/units/phrase';
import { Disclosure } from '../result/Disclosure';
import { Notices } from '../result/Notices';
import { ReportRows } from '../result/SectionCard';
import { usePaging } from '../result/usePaging';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/ListRow';
import { BadgeIcon, INITIAL_DEVICE_COUNT } from './EquipmentList';
import { getDeviceIcon } from './deviceIcons';

/** The devices of a saved record. A pump, valve or tank starts expanded to its calculation. */
export function SavedEquipment({
  reports,
  format,
}: {
  reports: EquipmentReport[];
  format: DisplayFormat;
}): ReactElement | null {
  const { visibleItems, moreButton } = usePaging(reports, INITIAL_DEVICE_COUNT, 'devices');
  if (reports.length === 0) return null;
  return (
    <ListCard title="Equipment">
      {visibleItems.map((report) => (
        <Disclosure
          key={report.deviceId}
          title={report.title}
          subtitle={formatPhrase(report.summary, format)}
          leading={<IconTile name={getDeviceIcon(report)} />}
          trailing={<BadgeIcon report={report} />}
          isInitiallyExpanded={['pump', 'valve', 'tank'].includes(report.kind)}
        >
          <ReportRows rows={report.calculationRows} format={format} />
          <Notices notices={report.notices.filter(({ tone }) => tone === 'note')} format={format} />
        </Disclosure>
      ))}
      {moreButton}
    </ListCard>
  );
}
