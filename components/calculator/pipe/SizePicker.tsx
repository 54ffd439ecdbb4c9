import type { ReactElement } from 'react';

import { AUTO_SIZE_ID } from '../../../lib/calculation/document';
import { selectSize } from '../../../lib/calculation/edits/pipeEdits';
import { readPipeSize } from '../../../lib/calculation/fieldValues';
import { listPipeSizes } from '../../../lib/catalog/pipeSizes';
import { useDocumentActions } from '../../../providers/DocumentProvider';
import { ChipStrip } from '../../ui/ChipStrip';
import { usePipeValue } from '../usePipeValue';
import { PipeTypeControl } from './PipeTypeControl';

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

/** The pipe type, and the trade sizes made in it. */
export function SizePicker({ pipeId, hasAutoChip }: Props): ReactElement | null {
  const { editDocument } = useDocumentActions();
  const materialId = usePipeValue(pipeId, (pipe) => pipe.materialId);
  const pipeTypeId = usePipeValue(pipeId, (pipe) => pipe.pipeTypeId) ?? null;
  const sizeId = usePipeValue(pipeId, (pipe) => pipe.sizeId ?? readPipeSize(pipe)?.id) ?? null;
  if (!materialId) return null;

  const isAutoOffered = sizeId === AUTO_SIZE_ID || (hasAutoChip && pipeTypeId !== null);
  const sizeOptions = listPipeSizes(pipeTypeId).map(({ id, chipLabel, label }) => ({
    value: id,
    label: chipLabel,
    hint: `Trade size ${label}`,
  }));

  return (
    <>
      <PipeTypeControl {...{ pipeId, materialId, pipeTypeId }} />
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
