import type { ReactElement } from 'react';

import { updateSystem } from '../../lib/calculation/edits/update';
import { DEMAND_METHOD_LABELS, DEMAND_METHODS, type DemandMethod } from '../../lib/demand/types';
import { useDocument, useDocumentActions } from '../../providers/DocumentProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { SegmentedControl } from '../ui/SegmentedControl';

const OPTIONS = DEMAND_METHODS.map((value) => ({ value, label: DEMAND_METHOD_LABELS[value] }));

/** Sets the system's demand method, which also becomes the default of the next calculation. */
export function DemandMethodControl(): ReactElement {
  const { editDocument } = useDocumentActions();
  const { updateSettings } = useSettings();
  const selectedMethod = useDocument(({ system }) => system.demandMethod);

  function selectMethod(demandMethod: DemandMethod): void {
    editDocument(`Use ${DEMAND_METHOD_LABELS[demandMethod]}`, (document) =>
      updateSystem(document, { demandMethod }),
    );
    void updateSettings({ demandMethod });
  }

  return (
    <SegmentedControl
      label="Peak demand method"
      options={OPTIONS}
      value={selectedMethod}
      onChange={selectMethod}
    />
  );
}
