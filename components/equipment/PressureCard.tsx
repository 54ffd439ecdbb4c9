import type { ReactElement } from 'react';

import { SYSTEM_ID } from '../../lib/calculation/document';
import { updateSystem } from '../../lib/calculation/edits/update';
import { getLastPipe, isSeries } from '../../lib/calculation/tree';
import type { ActionTarget } from '../../lib/report/model';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { RequiredPressureField } from '../calculator/RequiredPressureField';
import { DocumentField } from '../fields/DocumentField';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Caption } from '../ui/Text';
import type { DeviceState } from './useDeviceState';

const SOURCE_OPTIONS = [
  { value: 'main', label: 'City main' },
  { value: 'open', label: 'Well or tank' },
] as const;

function readsPressures({ document, device }: DeviceState): boolean {
  return (
    document.system.sourceKind !== 'loop' && (device.kind === 'pump' || device.kind === 'valve')
  );
}

export function isInPressureCard({ kind }: ActionTarget, state: DeviceState): boolean {
  const isShown = kind === 'edit-supply' || (kind === 'edit-outlet' && isSeries(state.document));
  return isShown && readsPressures(state);
}

/** True if the device cannot be sized until a field of `PressureCard` is filled in. */
export function lacksPressure(state: DeviceState): boolean {
  if (!readsPressures(state)) return false;
  const { document, device, source } = state;
  const { sourceKind, fields } = document.system;
  const supply = device.kind === 'valve' ? fields.highestPressure : fields.lowestPressure;
  if (sourceKind === 'main' && supply === undefined) return true;
  const hasTarget =
    document.devices.some(({ kind }) => kind === 'tank') ||
    source?.result.connections.some(({ requiredPsi }) => requiredPsi !== null);
  return hasTarget === false && isSeries(document);
}

/** The document's own supply and required pressures, on the screens whose result depends on them. */
export function PressureCard({ state }: { state: DeviceState }): ReactElement | null {
  const { document, device } = state;
  const { editDocument } = useDocumentActions();
  if (!readsPressures(state)) return null;

  const { sourceKind } = document.system;
  const isValve = device.kind === 'valve';

  return (
    <Card title="Supply and pressure">
      {!isValve && (
        <SegmentedControl
          label="Source"
          options={SOURCE_OPTIONS}
          value={sourceKind}
          onChange={(kind) =>
            editDocument('Change source', (current) => updateSystem(current, { sourceKind: kind }))
          }
        />
      )}
      {sourceKind === 'main' ? (
        <>
          {isValve && (
            <DocumentField
              ownerId={SYSTEM_ID}
              name="highestPressure"
              helperText="With nothing running. It is often highest at night."
            />
          )}
          <DocumentField
            ownerId={SYSTEM_ID}
            name="lowestPressure"
            helperText="The lowest at the source."
          />
        </>
      ) : (
        <Caption>
          The source has no pressure of its own. In a well, the drop pipe’s rise starts at the
          pumping water level.
        </Caption>
      )}
      {isSeries(document) && <RequiredPressureField pipeId={getLastPipe(document).id} />}
    </Card>
  );
}
