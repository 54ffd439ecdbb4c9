import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AUTO_SIZE_ID } from '../../../lib/calculation/document';
import { selectSize } from '../../../lib/calculation/edits/pipeEdits';
import { updatePipe } from '../../../lib/calculation/edits/update';
import { SPACING } from '../../../lib/theme/metrics';
import { useDocumentActions } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import { Card } from '../../ui/Card';
import { FieldPair } from '../../ui/FieldPair';
import { Icon } from '../../ui/Icon';
import { layout, useIsNarrow } from '../../ui/layout';
import { Label, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { usePipeFlowValue, usePipeValue } from '../usePipeValue';
import { DiameterField } from './DiameterField';
import { MaterialPicker } from './MaterialPicker';
import { DirectionControl, RiseField, RiseHelp } from './RiseField';
import { SizePicker } from './SizePicker';
import { TradeSizeHint } from './TradeSizeHint';
import { isDropPipe } from './riseLabels';

/** Locks the size against Size this system. On Auto it first takes the size that Auto picked. */
function KeepSizeToggle({
  pipeId,
  isRow,
}: {
  pipeId: string;
  isRow?: boolean;
}): ReactElement | null {
  const { editDocument } = useDocumentActions();
  const sizeId = usePipeValue(pipeId, (pipe) => pipe.sizeId);
  const isLocked = usePipeValue(pipeId, (pipe) => pipe.isSizeLocked) ?? false;
  const solvedSizeId = usePipeFlowValue(pipeId, (flow) => flow.sizeId);
  const keptSizeId = sizeId === AUTO_SIZE_ID ? solvedSizeId : sizeId;
  // A typed diameter is always kept.
  if (!keptSizeId) return null;

  const toggleLock = (): boolean =>
    editDocument(isLocked ? 'Stop keeping the size' : 'Keep size', (document) =>
      updatePipe(selectSize(document, pipeId, keptSizeId), pipeId, { isSizeLocked: !isLocked }),
    );
  return (
    <Touchable
      role="switch"
      label="Keep size"
      aria-checked={isLocked}
      accessibilityHint="Sizing leaves this pipe as it is"
      onPress={toggleLock}
      style={isRow ? [layout.row, styles.rowToggle] : styles.toggle}
    >
      <Icon
        name={isLocked ? 'lock' : 'lock-open'}
        size={18}
        color={isLocked ? 'accent' : 'primary'}
      />
      <Text variant={isRow ? 'label' : 'captionStrong'} color={isLocked ? 'accent' : 'primary'}>
        {isLocked ? 'Size kept' : 'Keep size'}
      </Text>
    </Touchable>
  );
}

/** Material, size, length and rise, on the Pipe screen. */
export function PipeSizeCard({ pipeId }: { pipeId: string }): ReactElement {
  const isNarrow = useIsNarrow();
  const isInWell = usePipeValue(pipeId, (pipe, document) => isDropPipe(document, pipe));
  return (
    <Card isCompact>
      <View style={layout.row}>
        <View style={layout.fill}>
          <MaterialPicker pipeId={pipeId} isCompact />
        </View>
        {!isNarrow && <KeepSizeToggle pipeId={pipeId} />}
      </View>
      <SizePicker pipeId={pipeId} hasAutoChip />
      {isNarrow && <KeepSizeToggle pipeId={pipeId} isRow />}
      <FieldPair>
        <DiameterField pipeId={pipeId} />
        <DocumentField
          ownerId={pipeId}
          name="length"
          label={isInWell ? 'Drop pipe length' : undefined}
          hasNextField
        />
      </FieldPair>
      <TradeSizeHint pipeId={pipeId} />
      <FieldPair>
        <View style={layout.tightStack}>
          <Label aria-hidden>Direction</Label>
          <View style={styles.direction}>
            <DirectionControl pipeId={pipeId} />
          </View>
        </View>
        <RiseField pipeId={pipeId} />
      </FieldPair>
      <RiseHelp pipeId={pipeId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', minWidth: 64, paddingLeft: SPACING.xs },
  rowToggle: { alignSelf: 'flex-start' },
  // Centers the control on the taller field beside it.
  direction: { paddingVertical: 3 },
});
