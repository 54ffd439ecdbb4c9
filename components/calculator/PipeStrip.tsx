import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MaterialId } from '../../lib/catalog/materials';
import type { CalculatorFormValues } from '../../lib/form/formValues';
import { insertSegment, moveSegment, removeSegment } from '../../lib/form/runEdits';
import { SPACING } from '../../lib/theme/metrics';
import { useCalculatorForm, useFormSelector } from '../../providers/CalculatorFormProvider';
import { useHasErrorWithin } from '../../providers/FormErrorsProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { IconButton } from '../ui/Button';
import { ChipStrip } from '../ui/ChipStrip';
import { layout } from '../ui/layout';
import { Label } from '../ui/Text';
import { useInsertPipe } from './useInsertPipe';

/** Leaves out typed text, so that a keystroke does not render the strip again. */
function selectStrip({ segments, selectedIndex }: CalculatorFormValues): {
  materialIds: MaterialId[];
  selectedIndex: number;
} {
  return { materialIds: segments.map((segment) => segment.materialId), selectedIndex };
}

function describePosition(index: number, pipeCount: number): string {
  if (index === 0) return 'At the source';
  return index === pipeCount - 1 ? 'At the fixture' : `${index + 1} of ${pipeCount}`;
}

/** Selects, moves and removes the pipes of a run. A single pipe needs none of it. */
export function PipeStrip({ onAddPipe }: { onAddPipe: () => void }): ReactElement | null {
  const { form, editForm } = useCalculatorForm();
  const showToast = useShowToast();
  const insertPipe = useInsertPipe();
  const hasErrorWithin = useHasErrorWithin();
  const { materialIds, selectedIndex } = useFormSelector(selectStrip);
  const selectPipe = useCallback((index: number) => form.setValue('selectedIndex', index), [form]);
  const options = materialIds.map((materialId, index) => ({
    value: index,
    label: `Pipe ${index + 1}`,
    materialId,
    hasError: hasErrorWithin(`segments.${index}`),
  }));
  const pipeCount = materialIds.length;
  if (pipeCount === 1) return null;

  function movePipe(step: 1 | -1): void {
    editForm((values) => moveSegment(values, selectedIndex, selectedIndex + step));
  }

  function removePipe(): void {
    const segments = form.getValues('segments');
    const segment = segments[selectedIndex];
    // The second half of a double tap finds the pipe already gone.
    if (!segment || segments.length !== pipeCount) return;
    editForm((values) => removeSegment(values, selectedIndex));
    showToast(`Removed pipe ${selectedIndex + 1}`, () =>
      insertPipe((values) => insertSegment(values, selectedIndex, segment)),
    );
  }

  return (
    <View>
      <ChipStrip label="Pipes" options={options} value={selectedIndex} onChange={selectPipe} />
      <View style={[layout.spread, styles.toolbar]}>
        <Label>{describePosition(selectedIndex, pipeCount)}</Label>
        <View style={styles.buttons}>
          <Label aria-hidden>Move</Label>
          <IconButton
            label="Move toward the source"
            icon="arrow-left"
            isDisabled={selectedIndex === 0}
            onPress={() => movePipe(-1)}
          />
          <IconButton
            label="Move toward the fixture"
            icon="arrow-right"
            isDisabled={selectedIndex === pipeCount - 1}
            onPress={() => movePipe(1)}
          />
          <IconButton label="Remove this pipe" icon="trash-2" onPress={removePipe} />
          <IconButton label="Add a pipe" icon="plus" onPress={onAddPipe} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  toolbar: {
    paddingLeft: SPACING.xs,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
});
