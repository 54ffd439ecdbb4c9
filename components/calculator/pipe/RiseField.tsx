import type { ReactElement } from 'react';

import { updatePipe } from '../../../lib/calculation/edits/update';
import { useDocumentActions } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Caption } from '../../ui/Text';
import { usePipeValue } from '../usePipeValue';
import { findRiseHelp, getRiseLabel } from './riseLabels';

const DIRECTION_OPTIONS = [
  { value: false, label: 'Rise' },
  { value: true, label: 'Drop' },
];

export function useSetDirection(pipeId: string): (isDrop: boolean) => void {
  const { editDocument } = useDocumentActions();
  return (isDrop) =>
    editDocument(isDrop ? 'Change to a drop' : 'Change to a rise', (document) =>
      updatePipe(document, pipeId, { isDrop }),
    );
}

/** The decimal pad of iOS has no minus key, so the direction is a choice. */
export function DirectionControl({ pipeId }: { pipeId: string }): ReactElement {
  const setDirection = useSetDirection(pipeId);
  return (
    <SegmentedControl
      label="Rise or drop"
      options={DIRECTION_OPTIONS}
      value={usePipeValue(pipeId, (pipe) => pipe.isDrop) ?? false}
      onChange={setDirection}
    />
  );
}

export function RiseField({
  pipeId,
  isInline,
}: {
  pipeId: string;
  isInline?: boolean;
}): ReactElement {
  const label = usePipeValue(pipeId, (pipe, document) => getRiseLabel(document, pipe));
  const isRequired = usePipeValue(pipeId, (pipe) => pipe.isRiseRequired);
  return (
    <DocumentField
      ownerId={pipeId}
      name="rise"
      label={label}
      isInline={isInline}
      placeholder={isRequired ? undefined : '0'}
    />
  );
}

export function RiseHelp({ pipeId }: { pipeId: string }): ReactElement | null {
  const text = usePipeValue(pipeId, (pipe, document) => {
    const defaultText = `How much ${pipe.isDrop ? 'lower' : 'higher'} this pipe ends than it starts.`;
    const isSinglePipeOnMain = document.pipes.length === 1 && document.system.sourceKind === 'main';
    return isSinglePipeOnMain ? defaultText : findRiseHelp(document, pipe);
  });
  return text === undefined ? null : <Caption>{text}</Caption>;
}
