import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceDocument } from '../../lib/calculation/document';
import type { Notice } from '../../lib/report/model';
import { getDeviceName } from '../../lib/report/names';
import { SPACING } from '../../lib/theme/metrics';
import { DoneButton } from '../calculator/DoneButton';
import { useCloseScreen } from '../navigation/routes';
import { Notices } from '../result/Notices';
import { SectionCard } from '../result/SectionCard';
import { isScreenTarget, useOpenTarget } from '../result/useOpenTarget';
import { Button, TextButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { DeviceSummary } from './DeviceSummary';
import { PlacementCard } from './PlacementCard';
import { lacksPressure, PressureCard } from './PressureCard';
import type { DeviceState } from './useDeviceState';
import { useRemoveDevice } from './useRemoveDevice';

const NOUNS: Record<DeviceDocument['kind'], string> = {
  loss: 'device',
  heater: 'heater',
  pump: 'pump',
  valve: 'valve',
  tank: 'tank',
};

function DeviceFooter({ state }: { state: DeviceState }): ReactElement {
  const { document, device, isPreview, applyEdit } = state;
  const closeScreen = useCloseScreen();
  const removeDevice = useRemoveDevice();
  const noun = device.lossKind === 'meter' ? 'meter' : NOUNS[device.kind];
  const name = getDeviceName(device, document.system.sourceKind);

  function addPreviewedDevice(): void {
    applyEdit(`Add ${name}`, (current) => current);
    closeScreen();
  }

  return (
    <View style={layout.spread}>
      <TextButton
        label={isPreview ? 'Not now' : `Remove ${noun}`}
        isGuarded
        onPress={() => {
          closeScreen();
          removeDevice(device.id, name);
        }}
        style={styles.secondaryButton}
      />
      <View style={styles.mainButton}>
        {isPreview ? (
          <Button label={`Add ${noun}`} isGuarded onPress={addPreviewedDevice} />
        ) : (
          <DoneButton isOnScreen={(_, { ownerId }) => ownerId === device.id} />
        )}
      </View>
    </View>
  );
}

/** Keeps the actions that open another screen. Result offers the ones that edit the system. */
function limitAction(notice: Notice, deviceId: string): Notice {
  const { action } = notice;
  const isSelf = action?.kind === 'edit-device' && action.deviceId === deviceId;
  return action && isScreenTarget(action) && !isSelf ? notice : { ...notice, action: null };
}

interface Props extends PropsWithChildren {
  state: DeviceState;
  /** Above the summary: the selector of the task. */
  header?: ReactNode;
  /** See `DeviceSummary`. */
  prompt?: string;
  /** Output that is placed under the fields. */
  details?: ReactNode;
}

/**
 * The frame of every device screen. `children` are the device's fields. Output of variable height
 * is placed under the fields, so that a keystroke does not move the focused one.
 */
export function DeviceLayout({ state, header, prompt, details, children }: Props): ReactElement {
  const openTarget = useOpenTarget();
  const [isPressureFirst] = useState(() => lacksPressure(state));
  const { device, format } = state;
  const report = prompt === undefined ? state.report : null;

  return (
    <Screen footer={<DeviceFooter state={state} />}>
      {header}
      {isPressureFirst && <PressureCard state={state} />}
      <DeviceSummary state={state} prompt={prompt} />
      {children}
      {!isPressureFirst && <PressureCard state={state} />}
      {report && (
        <Notices
          notices={report.notices.map((notice) => limitAction(notice, device.id))}
          format={format}
          onAction={(target) => isScreenTarget(target) && openTarget(target)}
        />
      )}
      {details}
      {report && report.calculationRows.length > 0 && (
        <SectionCard section={{ title: 'Working', rows: report.calculationRows }} format={format} />
      )}
      <PlacementCard state={state} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  mainButton: { flexGrow: 8 },
});
