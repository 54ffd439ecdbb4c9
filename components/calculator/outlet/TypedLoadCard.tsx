import type { ReactElement } from 'react';

import { updateOutlet } from '../../../lib/calculation/edits/update';
import { findOutlet } from '../../../lib/calculation/tree';
import { useDocument, useDocumentActions } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { OutletProps } from './outletProps';

const FLUSH_OPTIONS = [
  { value: false, label: 'Flush tanks' },
  { value: true, label: 'Flushometer valves' },
];

/** A load that is typed rather than counted: fixture units, or a flow under IAPMO. */
export function TypedLoadCard({ outletId, prepareLoad }: OutletProps): ReactElement {
  const { editDocument } = useDocumentActions();
  const method = useDocument(({ system }) => system.demandMethod);
  const outlet = useDocument((document) => findOutlet(document, outletId));
  const name = `${method}Load` as const;
  const isIapmo = method === 'iapmo';
  const hasFlushChoice =
    !isIapmo && outlet?.fields[name] !== undefined && outlet.supplyKind !== 'hot';

  return (
    <Card>
      <DocumentField
        key={name}
        ownerId={outletId}
        name={name}
        prepare={prepareLoad}
        isInline
        helperText={
          isIapmo
            ? 'The peak flow of anything not counted above. It is added in full.'
            : 'If you already know them. They add to any counted above.'
        }
      />
      {hasFlushChoice && (
        <SegmentedControl
          label="Type of flush"
          options={FLUSH_OPTIONS}
          value={outlet.hasFlushometers ?? false}
          onChange={(hasFlushometers) =>
            editDocument('Change type of flush', (document) =>
              updateOutlet(document, outletId, { hasFlushometers }),
            )
          }
        />
      )}
    </Card>
  );
}
