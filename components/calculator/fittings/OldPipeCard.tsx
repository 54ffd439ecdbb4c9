import type { ReactElement } from 'react';

import { clearFields } from '../../../lib/calculation/edits/fieldEdits';
import { MATERIALS } from '../../../lib/catalog/materials';
import { formatFieldText } from '../../../lib/units/formatNumber';
import { useDocument, useDocumentActions } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldPair } from '../../ui/FieldPair';
import { Caption } from '../../ui/Text';
import { usePipeValue } from '../usePipeValue';

export function OldPipeCard({ pipeId }: { pipeId: string }): ReactElement | null {
  const { editDocument } = useDocumentActions();
  const decimalSeparator = useDocument((document) => document.decimalSeparator);
  const material = usePipeValue(pipeId, (pipe) => MATERIALS[pipe.materialId]);
  const hasOverride = usePipeValue(pipeId, ({ fields }) =>
    Boolean(fields.cValue ?? fields.roughness),
  );
  if (!material) return null;

  return (
    <Card title="Old pipe">
      <Caption>
        Scale lowers C, which Hazen-Williams uses, and raises the roughness, which Darcy-Weisbach
        uses. With only one of them entered, this pipe uses the method that reads it. If scale has
        narrowed the pipe, type the smaller diameter too.
      </Caption>
      <FieldPair>
        <DocumentField ownerId={pipeId} name="cValue" hasNextField placeholderValue={material.c} />
        <DocumentField
          ownerId={pipeId}
          name="roughness"
          placeholder={formatFieldText(material.roughnessMm, decimalSeparator)}
        />
      </FieldPair>
      {hasOverride && (
        <Button
          label="Reset to new pipe"
          icon="rotate-ccw"
          variant="secondary"
          isGuarded
          onPress={() =>
            editDocument('Reset to new pipe', (document) =>
              clearFields(document, pipeId, ['cValue', 'roughness']),
            )
          }
        />
      )}
    </Card>
  );
}
