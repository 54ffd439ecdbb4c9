import type { ReactElement } from 'react';

import { AUTO_SIZE_ID } from '../../../lib/calculation/document';
import { findMissingSizeMessage } from '../../../lib/calculation/edits/pipeEdits';
import { findPipeSize } from '../../../lib/catalog/pipeSizes';
import { DocumentField } from '../../fields/DocumentField';
import { usePipeFlowValue, usePipeValue } from '../usePipeValue';

export function DiameterField({ pipeId }: { pipeId: string }): ReactElement {
  // A typed size is checked when the field is left, because "1/1" is on the way to "1/16".
  const error = usePipeValue(pipeId, (pipe) =>
    pipe.sizeId === undefined ? undefined : findMissingSizeMessage(pipe),
  );
  const isAuto = usePipeValue(pipeId, (pipe) => pipe.sizeId === AUTO_SIZE_ID);
  const pipeTypeId = usePipeValue(pipeId, (pipe) => pipe.pipeTypeId) ?? null;
  const solvedSizeId = usePipeFlowValue(pipeId, (flow) => flow.sizeId) ?? null;
  const autoSize = isAuto ? findPipeSize(pipeTypeId, solvedSizeId) : undefined;

  return (
    <DocumentField
      ownerId={pipeId}
      name="diameter"
      hasNextField
      placeholder={isAuto ? 'Auto' : undefined}
      helperText={autoSize && `Auto picks ${autoSize.label}`}
      error={error}
    />
  );
}
