import type { ReactElement } from 'react';

import { SYSTEM_ID } from '../../../lib/calculation/document';
import { updateSystem } from '../../../lib/calculation/edits/update';
import type { SourceKind } from '../../../lib/hydraulics/input';
import { useDocument, useDocumentActions } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import { Card } from '../../ui/Card';
import { FieldPair } from '../../ui/FieldPair';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Caption } from '../../ui/Text';
import { ControlError } from '../ControlError';

const SOURCE_OPTIONS = [
  { value: 'main', label: 'Main' },
  { value: 'open', label: 'Well or tank' },
  { value: 'loop', label: 'Closed loop' },
] as const;

const SOURCE_CAPTIONS: Record<SourceKind, string> = {
  main: 'The supply at its lowest decides what reaches the fixtures. The highest, often at night, is checked for too much pressure.',
  open: 'A well, pond or gravity tank has no pressure at its surface. Measure the first pipe’s rise or drop from there: in a well, from the pumping water level.',
  loop: 'A hot-water return or a pool circuit. The rises cancel, and the result is the head that the circulator needs.',
};

export function SourceCard(): ReactElement {
  const { editDocument } = useDocumentActions();
  const selectedKind = useDocument(({ system }) => system.sourceKind);
  return (
    <Card>
      <SegmentedControl
        label="Kind of source"
        options={SOURCE_OPTIONS}
        value={selectedKind}
        onChange={(sourceKind) =>
          editDocument('Change the source', (document) => updateSystem(document, { sourceKind }))
        }
      />
      <ControlError ownerId={SYSTEM_ID} name="sourceKind" />
      {selectedKind === 'main' && (
        <FieldPair>
          <DocumentField ownerId={SYSTEM_ID} name="lowestPressure" hasNextField />
          <DocumentField ownerId={SYSTEM_ID} name="highestPressure" />
        </FieldPair>
      )}
      <Caption>{SOURCE_CAPTIONS[selectedKind]}</Caption>
    </Card>
  );
}
