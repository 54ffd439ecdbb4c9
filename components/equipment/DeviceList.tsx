import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { DeviceDocument } from '../../lib/calculation/document';
import { listPipeDevices } from '../../lib/calculation/tree';
import { buildEquipmentReport } from '../../lib/report/equipment/equipmentReports';
import { getDeviceName } from '../../lib/report/names';
import { SPACING } from '../../lib/theme/metrics';
import { formatPhrase } from '../../lib/units/phrase';
import { useDocument, useEvaluation } from '../../providers/DocumentProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { DocumentField } from '../fields/DocumentField';
import { useAppNavigation } from '../navigation/routes';
import { IconButton } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { layout } from '../ui/layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { Caption } from '../ui/Text';
import { AddDeviceButtons } from './AddDeviceButtons';
import { getDeviceIcon } from './deviceIcons';
import { MeterSizePicker } from './forms/MeterSizePicker';
import { useRemoveDevice } from './useRemoveDevice';

const POSITION_LABELS = { inlet: 'At the start of the pipe', end: 'At the end of the pipe' };

function DeviceRow({ device }: { device: DeviceDocument }): ReactElement {
  const navigation = useAppNavigation();
  const removeDevice = useRemoveDevice();
  const { document, errors, result } = useEvaluation();
  const format = useDisplayFormat(document.units);
  const name = getDeviceName(device, document.system.sourceKind);
  const hasInlineField = device.kind === 'loss';
  const error = errors.find(
    (candidate) =>
      candidate.ownerId === device.id && !(hasInlineField && candidate.name === 'loss'),
  );
  // A row with an inline field has a constant subtitle, so that typing does not move the field.
  const report =
    result && !hasInlineField ? buildEquipmentReport({ document, result }, device.id) : null;
  const summary = report ? formatPhrase(report.summary, format) : POSITION_LABELS[device.position];
  const changePsi = result?.devices.find(({ id }) => id === device.id)?.changePsi ?? null;

  return (
    <View style={styles.device}>
      <View style={layout.row}>
        <ListRow
          title={name}
          subtitle={error?.message ?? summary}
          hasError={error !== undefined}
          leading={<IconTile name={getDeviceIcon(device)} />}
          isGuarded
          onPress={() => navigation.push('Device', { deviceId: device.id })}
          style={styles.row}
        />
        <IconButton
          label={`Remove ${name}`}
          icon="trash-2"
          color="textSecondary"
          isGuarded
          onPress={() => removeDevice(device.id, name)}
          style={styles.removeButton}
        />
      </View>
      {device.lossKind === 'meter' && <MeterSizePicker device={device} />}
      {hasInlineField && (
        <DocumentField
          ownerId={device.id}
          name="loss"
          label={`${name} loss`}
          isInline
          placeholderValue={changePsi === null ? null : -changePsi}
        />
      )}
    </View>
  );
}

/** The devices of one pipe in flow order, with a button to add each kind. */
export function DeviceList({
  pipeId,
  title = 'Equipment',
}: {
  pipeId: string;
  title?: string;
}): ReactElement {
  const devices = useDocument(useShallow((document) => listPipeDevices(document, pipeId)));
  return (
    <Card title={title}>
      <Caption>
        {devices.length === 0
          ? 'Add anything that the water passes through.'
          : 'In the order that the water reaches them. Take losses from the maker’s chart.'}
      </Caption>
      {devices.map((device) => (
        <Fragment key={device.id}>
          <DeviceRow device={device} />
          <Divider />
        </Fragment>
      ))}
      <AddDeviceButtons pipeId={pipeId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  device: { gap: SPACING.sm },
  row: { flex: 1, minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 },
  removeButton: { marginEnd: -SPACING.sm },
});
