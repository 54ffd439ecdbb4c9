import type { ReactElement } from 'react';

import { SYSTEM_ID } from '../../lib/calculation/document';
import { updateSystem } from '../../lib/calculation/edits/update';
import { METHODS } from '../../lib/hydraulics/pipeLoss';
import { METHOD_NAMES } from '../../lib/report/names';
import { useDocument, useDocumentActions } from '../../providers/DocumentProvider';
import { DocumentField } from '../fields/DocumentField';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';

const METHOD_OPTIONS = METHODS.map((value) => ({ value, label: METHOD_NAMES[value] }));

/** The friction method and the water temperature. */
export function MethodCard({ title }: { title?: string }): ReactElement {
  const { editDocument } = useDocumentActions();
  const selectedMethod = useDocument(({ system }) => system.method);
  const hasHeater = useDocument(({ devices }) => devices.some(({ kind }) => kind === 'heater'));

  return (
    <Card title={title} isCompact={title === undefined}>
      <SegmentedControl
        label="Method"
        options={METHOD_OPTIONS}
        value={selectedMethod}
        onChange={(method) =>
          editDocument(`Use ${METHOD_NAMES[method]}`, (document) =>
            updateSystem(document, { method }),
          )
        }
      />
      <DocumentField
        ownerId={SYSTEM_ID}
        name="temperature"
        isInline
        helperText={
          hasHeater ? 'Of the cold pipes. The water heater sets the hot side.' : undefined
        }
      />
    </Card>
  );
}
