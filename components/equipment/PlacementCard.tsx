import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { placeDevice, reorderDevice } from '../../lib/calculation/edits/deviceEdits';
import { listPipeDevices, listPipesInOrder } from '../../lib/calculation/tree';
import { getDeviceName } from '../../lib/report/names';
import { SPACING } from '../../lib/theme/metrics';
import { ControlError } from '../calculator/ControlError';
import { findPipeName } from '../calculator/pipeNames';
import { PipeSheet } from '../calculator/PipeSheet';
import { NameField } from '../fields/NameField';
import { TextButton } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import type { DeviceState } from './useDeviceState';

const POSITION_OPTIONS = [
  { value: 'inlet', label: 'Start of the pipe' },
  { value: 'end', label: 'End of the pipe' },
] as const;

function OrderControls({ state }: { state: DeviceState }): ReactElement | null {
  const { document, device, applyEdit } = state;
  const neighbors = listPipeDevices(document, device.pipeId).filter(
    ({ position }) => position === device.position,
  );
  if (neighbors.length < 2) return null;
  const index = neighbors.indexOf(device);
  const moveDevice = (step: -1 | 1): void =>
    applyEdit('Reorder devices', (current) => reorderDevice(current, device.id, step));

  return (
    <View>
      <Text variant="detail" color="textSecondary">
        {neighbors.map((neighbor, neighborIndex) => (
          <Text
            key={neighbor.id}
            variant={neighbor === device ? 'labelStrong' : 'detail'}
            color={neighbor === device ? 'text' : 'textSecondary'}
          >
            {neighborIndex > 0 && ' → '}
            {getDeviceName(neighbor, document.system.sourceKind)}
          </Text>
        ))}
      </Text>
      <View style={layout.spread}>
        <TextButton
          label="Move earlier"
          icon="arrow-up"
          isDisabled={index === 0}
          onPress={() => moveDevice(-1)}
        />
        <TextButton
          label="Move later"
          icon="arrow-down"
          isDisabled={index === neighbors.length - 1}
          onPress={() => moveDevice(1)}
        />
      </View>
    </View>
  );
}

/** A device's pipe, its position and order on that pipe, and its name. */
export function PlacementCard({ state }: { state: DeviceState }): ReactElement {
  const { document, device, binding, applyEdit } = state;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function moveDevice(pipeId: string, position = device.position): void {
    applyEdit('Move device', (current) => placeDevice(current, device.id, { pipeId, position }));
  }

  return (
    <Card title="Where it sits">
      {document.pipes.length > 1 && (
        <ListRow
          title={findPipeName(document, device.pipeId)}
          subtitle="The pipe that it is on"
          accessibilityHint="Moves it to another pipe"
          trailing={<Icon name="chevrons-up-down" color="textSecondary" />}
          onPress={() => setIsSheetOpen(true)}
          style={styles.pipeRow}
        />
      )}
      <SegmentedControl
        label="Position"
        options={POSITION_OPTIONS}
        value={device.position}
        onChange={(position) => moveDevice(device.pipeId, position)}
      />
      <ControlError ownerId={device.id} name="connection" />
      <OrderControls state={state} />
      <Divider />
      <NameField
        {...binding}
        label="Device name"
        placeholder={getDeviceName({ ...device, name: undefined }, document.system.sourceKind)}
      />
      {isSheetOpen && (
        <PipeSheet
          title="Move to"
          document={document}
          pipes={listPipesInOrder(document)}
          selectedId={device.pipeId}
          onSelect={(pipeId) => pipeId !== null && moveDevice(pipeId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pipeRow: { minHeight: 44, paddingHorizontal: 0, paddingVertical: SPACING.xs },
});
