import type { ReactElement } from 'react';

import { AUTO_SIZE_ID } from '../../../lib/calculation/document';
import { selectPipeType, selectSize } from '../../../lib/calculation/edits/pipeEdits';
import { readPipeSize } from '../../../lib/calculation/fieldValues';
import { findPipeType, listPipeSizes, listPipeTypes } from '../../../lib/catalog/pipeSizes';
import { useDocumentActions } from '../../../providers/DocumentProvider';
import { useUnitSystem } from '../../../providers/SettingsProvider';
import { ChipStrip } from '../../ui/ChipStrip';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Caption } from '../../ui/Text';
import { usePipeValue } from '../usePipeValue';

interface Props {
  pipeId: string;
  /** A pipe that is already on Auto shows that chip regardless. */
  hasAutoChip: boolean;
}

const AUTO_OPTION = {
  value: AUTO_SIZE_ID,
  label: 'Auto',
  hint: 'The smallest size within its limits',
};

function describeOnlyType(pipeTypeId: string | null): string {
  const pipeType = findPipeType(pipeTypeId);
  return pipeType
    ? `${pipeType.label} · ${pipeType.standard}`
    : 'Sizes fill in the nominal diameter. Check the actual bore of your pipe.';
}

/** The pipe type, and the trade sizes made in it. */
export function SizePicker({ pipeId, hasAutoChip }: Props): ReactElement | null {
  const unitSystem = useUnitSystem();
  const { editDocument } = useDocumentActions();
  const materialId = usePipeValue(pipeId, (pipe) => pipe.materialId);
  const pipeTypeId = usePipeValue(pipeId, (pipe) => pipe.pipeTypeId) ?? null;
  const sizeId = usePipeValue(pipeId, (pipe) => pipe.sizeId ?? readPipeSize(pipe)?.id) ?? null;
  if (!materialId) return null;

  const pipeTypes = listPipeTypes(materialId, unitSystem);
  const isAutoOffered = sizeId === AUTO_SIZE_ID || (hasAutoChip && pipeTypeId !== null);
  const sizeOptions = listPipeSizes(pipeTypeId).map(({ id, chipLabel, label }) => ({
    value: id,
    label: chipLabel,
    hint: `Trade size ${label}`,
  }));

  return (
    <>
      {pipeTypes.length > 1 ? (
        <SegmentedControl
          label="Pipe type"
          options={pipeTypes.map(({ id, shortLabel, label }) => ({
            value: id,
            label: shortLabel,
            hint: label,
          }))}
          value={pipeTypeId}
          onChange={(id) =>
            editDocument('Change pipe type', (document) => selectPipeType(document, pipeId, id))
          }
        />
      ) : (
        <Caption>{describeOnlyType(pipeTypeId)}</Caption>
      )}
      <ChipStrip
        key={pipeTypeId}
        label="Trade size"
        options={isAutoOffered ? [AUTO_OPTION, ...sizeOptions] : sizeOptions}
        value={sizeId}
        onChange={(id) =>
          editDocument('Change size', (document) => selectSize(document, pipeId, id))
        }
      />
    </>
  );
}
