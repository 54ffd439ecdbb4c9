import type { ReactElement } from 'react';

import { describeOverrides } from '../../lib/form/formSummaries';
import { findMissingSizeMessage } from '../../lib/form/parseSegment';
import { editDiameter } from '../../lib/form/segmentEdits';
import { DIAMETER_UNITS, LENGTH_UNITS } from '../../lib/units/units';
import { useCalculatorForm, useSelectedSegment } from '../../providers/CalculatorFormProvider';
import { Card } from '../ui/Card';
import { FieldPair } from '../ui/FieldPair';
import { FormQuantityField } from './FormFields';
import { MaterialPicker } from './MaterialPicker';
import { SizePicker } from './SizePicker';
import { TradeSizeHint } from './TradeSizeHint';

export function PipeCard(): ReactElement {
  const { editSegment, decimalSeparator } = useCalculatorForm();
  const { segment, path } = useSelectedSegment();
  const { materialId, pipeTypeId, nominalSizeIn } = segment;

  return (
    <Card isCompact>
      <MaterialPicker
        materialId={materialId}
        overrideText={describeOverrides(segment, decimalSeparator)}
      />
      <SizePicker materialId={materialId} pipeTypeId={pipeTypeId} nominalSizeIn={nominalSizeIn} />
      <FieldPair>
        <FormQuantityField
          path={`${path}.diameter`}
          label="Internal diameter"
          units={DIAMETER_UNITS}
          hasNextField
          value={segment.diameter}
          onChange={(diameter) =>
            editSegment((current) => editDiameter(current, diameter, decimalSeparator))
          }
          error={findMissingSizeMessage(segment)}
        />
        <FormQuantityField
          path={`${path}.length`}
          label="Length"
          units={LENGTH_UNITS}
          value={segment.length}
          onChange={(length) => editSegment((current) => ({ ...current, length }))}
        />
      </FieldPair>
      <TradeSizeHint segment={segment} />
    </Card>
  );
}
