import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceDocument } from '../../lib/calculation/document';
import type { EquipmentReport, Notice } from '../../lib/report/model';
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
import { isInPressureCard, lacksPressure, PressureCard } from './PressureCard';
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
  const { document, device, isPreview, isUnnecessaryPreview, applyEdit } = state;
  const closeScreen = useCloseScreen();
  const removeDevice = useRemoveDevice();
  const noun = device.lossKind === 'meter' ? 'meter' : NOUNS[device.kind];
  const name = getDeviceName(device, document.system.sourceKind);

  function addPreviewedDevice(): void {
    applyEdit(`Add ${name}`, (current) => current);
    closeScreen();
  }

  function removeAndClose(): void {
    closeScreen();
    removeDevice(device.id, name);
  }

  function getSecondaryAction(): { label: string; onPress: () => void } {
    if (!isPreview) return { label: `Remove ${noun}`, onPress: removeAndClose };
    return isUnnecessaryPreview
      ? { label: 'Add anyway', onPress: addPreviewedDevice }
      : { label: 'Not now', onPress: closeScreen };
  }

  return (
    <View style={layout.spread}>
      <TextButton {...getSecondaryAction()} isGuarded style={styles.secondaryButton} />
      <View style={styles.mainButton}>
        {isPreview && !isUnnecessaryPreview ? (
          <Button label={`Add ${noun}`} isGuarded onPress={addPreviewedDevice} />
        ) : (
          <DoneButton isOnScreen={(_, { ownerId }) => ownerId === device.id} />
        )}
      </View>
    </View>
  );
}

function listNotices(report: EquipmentReport, state: DeviceState): Notice[] {
  return report.notices.flatMap((notice) => {
    const { tone, action } = notice;
    // The failures of a preview are not failures of the system.
    if (state.isUnnecessaryPreview && tone !== 'note') return [];
    if (tone === 'note' && action && isInPressureCard(action, state)) return [];
    // Actions that edit the system are offered on Result.
    const isSelf = action?.kind === 'edit-device' && action.deviceId === report.deviceId;
    return action && isScreenTarget(action) && !isSelf ? notice : { ...notice, action: null };
  });
}

interface Props extends PropsWithChildren {
  state: DeviceState;
  /** Above the summary: the selector of the task. */
  header?: ReactNode;
  /** The selected task. A change of it resets the summary's height. */
  task?: string;
  /** See `DeviceSummary`. */
  prompt?: string;
  /** Output that is placed under the fields. */
  details?: ReactNode;
}

/**
 * The frame of every device screen. `children` are the device's fields. Output of variable height
 * is placed under the fields, so that a keystroke does not move the focused one.
 */
export function DeviceLayout({
  state,
  header,
  task,
  prompt,
  details,
  children,
}: Props): ReactElement {
  const openTarget = useOpenTarget();
  const [isPressureFirst] = useState(() => lacksPressure(state));
  const { format } = state;
  const report = prompt === undefined ? state.report : null;

  return (
    <Screen footer={<DeviceFooter state={state} />}>
      {header}
      {isPressureFirst && <PressureCard state={state} />}
      <DeviceSummary key={task} state={state} prompt={prompt} />
      {children}
      {!isPressureFirst && <PressureCard state={state} />}
      {report && (
        <Notices
          notices={listNotices(report, state)}
          format={format}
          onAction={(target) => isScreenTarget(target) && openTarget(target)}
        />
      )}
      {details}
      {report && report.calculationRows.length > 0 && (
        <SectionCard
          section={{ title: 'Calculation', rows: report.calculationRows }}
          format={format}
        />
      )}
      <PlacementCard state={state} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  mainButton: { flexGrow: 8 },
});
