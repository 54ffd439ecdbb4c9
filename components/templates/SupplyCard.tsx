import type { ReactElement } from 'react';

import { SYSTEM_ID } from '../../lib/calculation/document';
import { useDocument } from '../../providers/DocumentProvider';
import { MeterSizePicker } from '../equipment/forms/MeterSizePicker';
import { DocumentField } from '../fields/DocumentField';
import { Card } from '../ui/Card';
import { FieldPair } from '../ui/FieldPair';
import { Label } from '../ui/Text';

/** The inputs, other than lengths, that a template does not set. `onSubmit` moves on to the first pipe. */
export function SupplyCard({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const isMain = useDocument(({ system }) => system.sourceKind === 'main');
  const meter = useDocument(({ devices }) => devices.find((device) => device.meterSizeIn));
  return (
    <Card isCompact title={isMain ? 'Supply' : undefined}>
      {isMain && (
        <FieldPair>
          <DocumentField
            ownerId={SYSTEM_ID}
            name="lowestPressure"
            label="Lowest pressure"
            hasNextField
          />
          <DocumentField ownerId={SYSTEM_ID} name="highestPressure" hasNextField />
        </FieldPair>
      )}
      {meter && (
        <>
          <Label>Meter size</Label>
          <MeterSizePicker device={meter} />
        </>
      )}
      <DocumentField
        ownerId={SYSTEM_ID}
        name="fittingAllowance"
        isInline
        placeholder="0"
        helperText="Added to each length for elbows, tees and valves."
        hasNextField
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}
