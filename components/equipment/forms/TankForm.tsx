import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SWITCH_SETTINGS, type Edit } from '../../../lib/calculation/document';
import { updateDevice } from '../../../lib/calculation/edits/update';
import { DEFAULT_RUN_TIME_MIN } from '../../../lib/hydraulics/defaults';
import {
  createAmount,
  formatAmountValue,
  getDisplayUnit,
  type DisplayFormat,
} from '../../../lib/units/amount';
import { DocumentField } from '../../fields/DocumentField';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { SegmentedControl, type SegmentOption } from '../../ui/SegmentedControl';
import { Label } from '../../ui/Text';
import { DeviceLayout } from '../DeviceLayout';
import type { DeviceState } from '../useDeviceState';

const TASK_OPTIONS = [
  { value: false, label: 'Size a tank' },
  { value: true, label: 'Existing tank' },
];

type SwitchChoice = (typeof SWITCH_SETTINGS)[number] | 'auto';

function listSwitchOptions(format: DisplayFormat): SegmentOption<SwitchChoice>[] {
  const formatPsi = (psi: string): string =>
    formatAmountValue(createAmount('pressureSetting', Number(psi)), format);
  return [
    { value: 'auto', label: 'Auto' },
    ...SWITCH_SETTINGS.map((value) => ({
      value,
      label: value === 'custom' ? 'Custom' : value.split('/').map(formatPsi).join('/'),
    })),
  ];
}

export function TankForm({ state }: { state: DeviceState }): ReactElement {
  const { device, format, binding } = state;
  const tank = state.result?.kind === 'tank' ? state.result : null;
  // Selecting "Existing tank" changes the document only once there is a volume to check.
  const [isAwaitingVolume, setIsAwaitingVolume] = useState(false);
  const isExisting = device.isExistingTank === true || isAwaitingVolume;
  if (device.isExistingTank && isAwaitingVolume) setIsAwaitingVolume(false);
  const prepareVolume: Edit = (document) =>
    updateDevice(binding.prepare(document), device.id, { isExistingTank: true });

  function selectTask(isExistingTank: boolean): void {
    const hasVolume = device.fields.tankVolume !== undefined;
    setIsAwaitingVolume(isExistingTank && !hasVolume);
    if (hasVolume || (device.isExistingTank && !isExistingTank))
      state.updateDevice(isExistingTank ? 'Check a tank' : 'Size a tank', { isExistingTank });
  }

  return (
    <DeviceLayout
      state={state}
      header={
        <>
          <SegmentedControl
            label="New or existing tank"
            options={TASK_OPTIONS}
            value={isExisting}
            onChange={selectTask}
            isOnBackground
          />
          {isExisting && (
            <Card isCompact>
              <DocumentField
                ownerId={device.id}
                name="tankVolume"
                prepare={prepareVolume}
                isInline
              />
            </Card>
          )}
        </>
      }
      prompt={isAwaitingVolume ? 'Enter the tank’s total volume to check it.' : undefined}
    >
      <Card isCompact>
        <View style={layout.tightStack}>
          <Label>Switch setting, {getDisplayUnit('pressureSetting', format)}</Label>
          <SegmentedControl<SwitchChoice>
            label="Switch setting"
            options={listSwitchOptions(format)}
            value={device.switchSetting ?? 'auto'}
            onChange={(value) =>
              state.updateDevice('Change switch setting', {
                switchSetting: value === 'auto' ? undefined : value,
              })
            }
          />
        </View>
        {device.switchSetting === 'custom' && (
          <>
            <DocumentField {...binding} name="cutIn" isInline hasNextField />
            <DocumentField {...binding} name="cutOut" isInline />
          </>
        )}
        <DocumentField {...binding} name="pumpFlow" isInline placeholderValue={tank?.pumpFlowGpm} />
        <DocumentField
          {...binding}
          name="runTime"
          isInline
          placeholderValue={DEFAULT_RUN_TIME_MIN}
        />
        <DocumentField
          {...binding}
          name="precharge"
          isInline
          placeholderValue={tank?.prechargePsi}
        />
      </Card>
    </DeviceLayout>
  );
}
