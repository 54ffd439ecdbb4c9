import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { addDevice } from '../../lib/calculation/edits/deviceEdits';
import { evaluateDocument } from '../../lib/calculation/evaluateDocument';
import { findDevice } from '../../lib/calculation/tree';
import { buildEquipmentReport } from '../../lib/report/equipment/equipmentReports';
import type { EquipmentKind, EquipmentReport, Report, ReportSource } from '../../lib/report/model';
import { getEquipmentTitle } from '../../lib/report/names';
import { formatPhrase, type Phrase } from '../../lib/units/phrase';
import type { ReportProps, RunAction } from '../result/reportProps';
import { usePaging } from '../result/usePaging';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { StatusIcon } from '../ui/StatusBadge';
import { getDeviceIcon } from './deviceIcons';

export const INITIAL_DEVICE_COUNT = 6;

const PREVIEW_DEVICE_ID = 'preview';

const PROMPTS: Record<EquipmentKind, string> = {
  pump: 'Size one, or check a maker’s curve',
  valve: 'Check whether one is required',
  tank: 'Size for this flow',
};

function describePreview({ document }: ReportSource, kind: EquipmentKind): Phrase {
  // Any flow gives a tank size, which would read as advice to install one.
  if (kind === 'tank') return PROMPTS.tank;
  const preview = evaluateDocument(addDevice(document, { id: PREVIEW_DEVICE_ID, kind }));
  const { result } = preview;
  const device = result?.devices.find(({ id }) => id === PREVIEW_DEVICE_ID);
  const isDetermined =
    (device?.kind === 'pump' && device.boostPsi !== null) ||
    (device?.kind === 'valve' && device.isRequired !== null);
  if (!result || !isDetermined) return PROMPTS[kind];
  return buildEquipmentReport({ ...preview, result }, PREVIEW_DEVICE_ID)?.summary ?? PROMPTS[kind];
}

function listPreviews(source: ReportSource): { kind: EquipmentKind; summary: Phrase }[] {
  const { system, devices } = source.document;
  const kinds: EquipmentKind[] =
    system.sourceKind === 'loop' ? ['pump'] : ['pump', 'valve', 'tank'];
  return kinds
    .filter((kind) => !devices.some((device) => device.kind === kind))
    .map((kind) => ({ kind, summary: describePreview(source, kind) }));
}

export function BadgeIcon({ report: { badge } }: { report: EquipmentReport }): ReactElement | null {
  return badge && <StatusIcon tone={badge.tone} size={20} />;
}

/** The system's devices, then a preview of each kind of equipment that it lacks. */
export function EquipmentList({
  source,
  format,
  report,
  onAction,
}: ReportProps & { report: Report; onAction: RunAction }): ReactElement {
  const { document } = source;
  const previews = useMemo(() => listPreviews(source), [source]);
  const { visibleItems, moreButton } = usePaging(report.equipment, INITIAL_DEVICE_COUNT, 'devices');

  return (
    <>
      {visibleItems.length > 0 && (
        <ListCard title="Equipment">
          {visibleItems.map((equipment) => {
            const { deviceId, title, summary, badge } = equipment;
            const subtitle = formatPhrase(summary, format);
            return (
              <ListRow
                key={deviceId}
                label={[title, subtitle, badge && formatPhrase(badge.label, format)]
                  .filter(Boolean)
                  .join(', ')}
                title={title}
                subtitle={subtitle}
                leading={
                  <IconTile name={getDeviceIcon(findDevice(document, deviceId) ?? equipment)} />
                }
                trailing={
                  <View style={layout.row}>
                    <BadgeIcon report={equipment} />
                    <Icon name="chevron-right" color="textSecondary" />
                  </View>
                }
                isGuarded
                onPress={() => onAction({ kind: 'edit-device', deviceId })}
              />
            );
          })}
          {moreButton}
        </ListCard>
      )}
      {previews.length > 0 && (
        <ListCard title="Size equipment" caption="Not in this system">
          {previews.map(({ kind, summary }) => (
            <ListRow
              key={kind}
              title={getEquipmentTitle(kind, document.system.sourceKind)}
              subtitle={formatPhrase(summary, format)}
              leading={<IconTile name={getDeviceIcon({ kind })} />}
              isGuarded
              onPress={() => onAction({ kind: 'add-equipment', equipmentKind: kind })}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
