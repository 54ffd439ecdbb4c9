import { memo, type ReactElement } from 'react';

import { formatTradeSize } from '../../lib/catalog/pipeNames';
import { findPipeType, listPipeSizes, listPipeTypes } from '../../lib/catalog/pipeSizes';
import type { SegmentFormValues } from '../../lib/form/formValues';
import { selectPipeType, selectSize } from '../../lib/form/segmentEdits';

import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { ChipStrip } from '../ui/ChipStrip';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Caption } from '../ui/Text';

type Props = Pick<SegmentFormValues, 'materialId' | 'pipeTypeId' | 'nominalSizeIn'>;

function describeOnlyType(pipeTypeId: string | null): string {
  const pipeType = findPipeType(pipeTypeId);
  return pipeType
    ? `${pipeType.label} · ${pipeType.standard}`
    : 'Sizes fill in the nominal diameter. Check the actual bore of your pipe.';
}

/** The pipe type, and the trade sizes made in it. */
export const SizePicker = memo(function SizePicker({
  materialId,
  pipeTypeId,
  nominalSizeIn,
}: Props): ReactElement {
  const { editSegment, decimalSeparator } = useCalculatorForm();
  const pipeTypes = listPipeTypes(materialId);

  return (
    <>
      {pipeTypes.length > 1 ? (
        <SegmentedControl
          label="Pipe type"
          options={pipeTypes.map(({ id, shortLabel, label }) => ({
            value: id,
            label: shortLabel,
            hint: label,
          }))}
          value={pipeTypeId}
          onChange={(id) => editSegment((segment) => selectPipeType(segment, id, decimalSeparator))}
        />
      ) : (
        <Caption>{describeOnlyType(pipeTypeId)}</Caption>
      )}
      <ChipStrip
        key={pipeTypeId}
        label="Trade size in inches"
        options={listPipeSizes(pipeTypeId).map((size) => ({
          value: size.nominalSizeIn,
          label: formatTradeSize(size.nominalSizeIn),
          hint: 'Trade size in inches',
        }))}
        value={nominalSizeIn}
        onChange={(sizeIn) =>
          editSegment((segment) => selectSize(segment, sizeIn, decimalSeparator))
        }
      />
    </>
  );
});
