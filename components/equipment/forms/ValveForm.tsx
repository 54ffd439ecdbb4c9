import type { ReactElement } from 'react';

import { DEFAULT_FALLOFF_PSI } from '../../../lib/hydraulics/defaults';
import { DocumentField } from '../../fields/DocumentField';
import { Card } from '../../ui/Card';
import { DeviceLayout } from '../DeviceLayout';
import type { DeviceState } from '../useDeviceState';

export function ValveForm({ state }: { state: DeviceState }): ReactElement {
  const { result, binding } = state;
  return (
    <DeviceLayout state={state}>
      <Card isCompact>
        <DocumentField
          {...binding}
          name="setting"
          isInline
          placeholderValue={result?.kind === 'valve' ? result.settingPsi : null}
          helperText="Leave it empty for the highest that the code allows."
        />
        <DocumentField
          {...binding}
          name="falloff"
          isInline
          placeholderValue={DEFAULT_FALLOFF_PSI}
          helperText="Its drop at this flow, from the maker’s chart."
        />
      </Card>
    </DeviceLayout>
  );
}
