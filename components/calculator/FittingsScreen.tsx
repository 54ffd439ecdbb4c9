import type { ReactElement } from 'react';

import { MATERIALS } from '../../lib/catalog/materials';
import { isBlank } from '../../lib/form/quantity';
import { locateField } from '../../lib/form/parseCalculatorForm';
import { resetOverrides } from '../../lib/form/segmentEdits';
import { formatFieldText } from '../../lib/units/formatNumber';
import { LENGTH_UNITS } from '../../lib/units/units';
import { useCalculatorForm, useSelectedSegment } from '../../providers/CalculatorFormProvider';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldPair } from '../ui/FieldPair';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Caption } from '../ui/Text';
import { DoneButton } from './DoneButton';
import { FittingList } from './FittingList';
import { FormQuantityField } from './FormFields';

const DIRECTION_OPTIONS = [
  { value: false, label: 'Rise' },
  { value: true, label: 'Drop' },
];

function RiseCard(): ReactElement {
  const { editSegment } = useCalculatorForm();
  const { segment, path } = useSelectedSegment();
  return (
    <Card>
      <SegmentedControl
        label="Rise or drop"
        options={DIRECTION_OPTIONS}
        value={segment.isDrop}
        onChange={(isDrop) => editSegment((current) => ({ ...current, isDrop }))}
      />
      <FormQuantityField
        path={`${path}.elevation`}
        label={segment.isDrop ? 'Drop' : 'Rise'}
        isInline
        placeholder="0"
        units={LENGTH_UNITS}
        value={segment.elevation}
        onChange={(elevation) => editSegment((current) => ({ ...current, elevation }))}
        helperText={`How much ${segment.isDrop ? 'lower' : 'higher'} this pipe ends than it starts.`}
      />
    </Card>
  );
}

function ExtraLengthCard(): ReactElement {
  const { editSegment } = useCalculatorForm();
  const { segment, path } = useSelectedSegment();
  return (
    <Card>
      <FormQuantityField
        path={`${path}.extraLength`}
        label="Extra equivalent length"
        isInline
        placeholder="0"
        units={LENGTH_UNITS}
        value={segment.extraLength}
        onChange={(extraLength) => editSegment((current) => ({ ...current, extraLength }))}
        helperText="For anything not listed, such as push-fit or expansion fittings."
      />
    </Card>
  );
}

function OldPipeCard(): ReactElement {
  const { editSegment, decimalSeparator } = useCalculatorForm();
  const { segment, path } = useSelectedSegment();
  const material = MATERIALS[segment.materialId];
  return (
    <Card title="Old pipe">
      <Caption>
        Scale lowers C, which Hazen-Williams uses, and raises the roughness, which Darcy-Weisbach
        uses. If it has narrowed the pipe, type the smaller diameter too.
      </Caption>
      <FieldPair>
        <FormQuantityField
          path={`${path}.cValue`}
          label="C value"
          hasNextField
          placeholder={String(material.c)}
          value={segment.cValue}
          onChange={(cValue) => editSegment((current) => ({ ...current, cValue }))}
        />
        <FormQuantityField
          path={`${path}.roughness`}
          label="Roughness"
          placeholder={formatFieldText(material.roughnessMm, decimalSeparator)}
          value={segment.roughness}
          onChange={(roughness) => editSegment((current) => ({ ...current, roughness }))}
        />
      </FieldPair>
      {!(isBlank(segment.cValue) && isBlank(segment.roughness)) && (
        <Button
          label="Reset to new pipe"
          icon="rotate-ccw"
          variant="secondary"
          onPress={() => editSegment(resetOverrides)}
        />
      )}
    </Card>
  );
}

export function FittingsScreen(): ReactElement {
  const { path } = useSelectedSegment();
  const isOnScreen = (errorPath: string): boolean =>
    errorPath.startsWith(`${path}.`) && locateField(errorPath).screen === 'fittings';
  return (
    <Screen footer={<DoneButton isOnScreen={isOnScreen} />}>
      <RiseCard />
      <FittingList />
      <ExtraLengthCard />
      <OldPipeCard />
    </Screen>
  );
}
