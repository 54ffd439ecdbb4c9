import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { DocumentState } from '../../../lib/calculation/documentStore';
import { updatePipe } from '../../../lib/calculation/edits/update';
import { findPipe } from '../../../lib/calculation/tree';
import { FITTING_IDS, FITTINGS, type FittingId } from '../../../lib/catalog/fittings';
import { MATERIALS } from '../../../lib/catalog/materials';
import { formatJointType } from '../../../lib/catalog/pipeNames';
import { calculateFittingLengthFt } from '../../../lib/hydraulics/equivalentLength';
import { describePipe, type SizedPipe } from '../../../lib/report/descriptions';
import { SPACING } from '../../../lib/theme/metrics';
import { createAmount, formatAmount } from '../../../lib/units/amount';
import { formatPhrase, phrase } from '../../../lib/units/phrase';
import { useDocumentActions, useDocumentState } from '../../../providers/DocumentProvider';
import { DocumentStepper } from '../../fields/DocumentStepper';
import { ListCard } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Caption } from '../../ui/Text';
import { readAmount, readSizedPipe } from '../summaries';
import { useCalculationFormat } from '../useCalculationFormat';
import { usePipeValue } from '../usePipeValue';
import { useSummary } from '../useSummary';

function selectSizedPipe(
  { document, evaluation }: DocumentState,
  pipeId: string,
): SizedPipe | undefined {
  const pipe = findPipe(document, pipeId);
  const flow = evaluation.pipeFlows.find(({ id }) => id === pipeId);
  return pipe && readSizedPipe(document, pipe, flow);
}

/** The joint type and a stepper for each fitting, with its equivalent length at this size. */
export function FittingList({ pipeId }: { pipeId: string }): ReactElement | null {
  const format = useCalculationFormat();
  const { editDocument } = useDocumentActions();
  const pipe = useDocumentState(useShallow((state) => selectSizedPipe(state, pipeId)));
  const jointTypeId = usePipeValue(pipeId, (current) => current.jointTypeId) ?? null;
  const allowanceText = useSummary((document) => {
    const allowance = readAmount(document, document.system, 'fittingAllowance', 'percent');
    return allowance?.value
      ? phrase`Any count here replaces the system’s allowance of ${allowance} on this pipe.`
      : null;
  });
  if (!pipe) return null;

  const { materialId, pipeTypeId, sizeId, diameterIn } = pipe;
  const { jointTypeIds } = MATERIALS[materialId];

  function describeLength(id: FittingId): string {
    if (diameterIn === null) return 'Length depends on the size';
    const lengthFt = calculateFittingLengthFt(
      id,
      { materialId, pipeTypeId, jointTypeId },
      { sizeId, diameterIn },
    );
    return `${formatAmount(createAmount('equivalentLength', lengthFt), format)} each`;
  }

  return (
    <ListCard
      title="Fittings"
      caption={diameterIn === null ? 'No size yet' : formatPhrase(describePipe(pipe), format)}
    >
      <View style={styles.joints}>
        {jointTypeIds.length > 1 ? (
          <SegmentedControl
            label="Joint type"
            options={jointTypeIds.map((id) => ({
              value: id,
              label: formatJointType(materialId, id),
            }))}
            value={jointTypeId}
            onChange={(id) =>
              editDocument('Change joint type', (document) =>
                updatePipe(document, pipeId, { jointTypeId: id }),
              )
            }
          />
        ) : (
          <Caption>
            {jointTypeId ? `${formatJointType(materialId, jointTypeId)} joints. ` : ''}Each fitting
            counts as a length of straight pipe.
          </Caption>
        )}
        {allowanceText !== undefined && <Caption>{allowanceText}</Caption>}
      </View>
      {FITTING_IDS.map((id) => (
        <DocumentStepper
          key={id}
          ownerId={pipeId}
          name={`fitting:${id}`}
          label={FITTINGS[id].label}
          caption={describeLength(id)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  joints: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
