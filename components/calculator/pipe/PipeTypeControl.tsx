import type { ReactElement } from 'react';

import { selectPipeType } from '../../../lib/calculation/edits/pipeEdits';
import type { MaterialId } from '../../../lib/catalog/materials';
import { findPipeType, getDefaultPipeTypeId, listPipeTypes } from '../../../lib/catalog/pipeSizes';
import { useDocumentActions } from '../../../providers/DocumentProvider';
import { SegmentedControl, type SegmentOption } from '../../ui/SegmentedControl';
import { Caption } from '../../ui/Text';

interface Props {
  pipeId: string;
  materialId: MaterialId;
  pipeTypeId: string | null;
}

const OTHER_SYSTEMS = {
  us: { unitSystem: 'si', label: 'Metric' },
  si: { unitSystem: 'us', label: 'Inch' },
} as const;

/** The types sold in the selected type's unit system, then one option that leads to the others. */
function listTypeOptions({ materialId, pipeTypeId }: Props): SegmentOption<string>[] {
  const unitSystem = findPipeType(pipeTypeId)?.unitSystem ?? 'us';
  const options = listPipeTypes(materialId, unitSystem)
    .filter((type) => type.unitSystem === unitSystem)
    .map(({ id, shortLabel, label }) => ({ value: id, label: shortLabel, hint: label }));
  const other = OTHER_SYSTEMS[unitSystem];
  const otherType = findPipeType(getDefaultPipeTypeId(materialId, other.unitSystem));
  return otherType?.unitSystem === other.unitSystem
    ? [...options, { value: otherType.id, label: other.label, hint: `${other.label} pipe types` }]
    : options;
}

export function PipeTypeControl(props: Props): ReactElement {
  const { pipeId, pipeTypeId } = props;
  const { editDocument } = useDocumentActions();
  const options = listTypeOptions(props);
  const pipeType = findPipeType(pipeTypeId);

  if (!pipeType)
    return (
      <Caption>Sizes fill in the nominal diameter. Check the actual bore of your pipe.</Caption>
    );
  if (options.length === 1) return <Caption>{`${pipeType.label} · ${pipeType.standard}`}</Caption>;
  return (
    <SegmentedControl
      label="Pipe type"
      options={options}
      value={pipeTypeId}
      onChange={(id) =>
        editDocument('Change pipe type', (document) => selectPipeType(document, pipeId, id))
      }
    />
  );
}
