import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LengthField } from '../../lib/calculation/templates/missingLengths';
import { appendSide } from '../../lib/report/names';
import { SPACING } from '../../lib/theme/metrics';
import { LabelButton } from '../calculator/LabelButton';
import { useSetDirection } from '../calculator/pipe/RiseField';
import { getRiseLabel } from '../calculator/pipe/riseLabels';
import { usePipeValue } from '../calculator/usePipeValue';
import { DocumentField } from '../fields/DocumentField';
import { FieldPair } from '../ui/FieldPair';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';

export interface LengthRowData {
  pipeId: string;
  name: string;
  feedName: string;
  isHot: boolean;
  isRiseRequired: boolean;
  isInWell: boolean;
  riseHelperText: string | undefined;
}

interface Props {
  row: LengthRowData;
  /** Moves to the next required field after this one. */
  onSubmit: (field: LengthField) => void;
}

/** Switches to the other direction, because the decimal pad of iOS has no minus key. */
function DirectionButton({ pipeId }: { pipeId: string }): ReactElement {
  const isDrop = usePipeValue(pipeId, (pipe) => pipe.isDrop) ?? false;
  const setDirection = useSetDirection(pipeId);
  return (
    <LabelButton
      label={isDrop ? 'Rise' : 'Drop'}
      icon={isDrop ? 'arrow-up' : 'arrow-down'}
      onPress={() => setDirection(!isDrop)}
    />
  );
}

export const LengthRow = memo(function LengthRow({ row, onSubmit }: Props): ReactElement {
  const { pipeId, name, feedName, isHot, isRiseRequired, isInWell, riseHelperText } = row;
  const riseLabel = usePipeValue(pipeId, (pipe, document) => getRiseLabel(document, pipe));
  const fullName = appendSide(name, isHot ? 'hot' : null);
  const renderField = (fieldName: LengthField['name'], label?: string): ReactElement => (
    <DocumentField
      ownerId={pipeId}
      name={fieldName}
      label={label}
      accessibilityHint={fullName}
      placeholder={fieldName === 'rise' && !isRiseRequired ? '0' : undefined}
      labelAccessory={
        fieldName === 'rise' && isRiseRequired && !isInWell && <DirectionButton pipeId={pipeId} />
      }
      hasNextField
      onSubmitEditing={() => onSubmit({ ownerId: pipeId, name: fieldName })}
    />
  );

  return (
    <View role="group" aria-label={fullName} style={styles.row}>
      <View style={layout.spread}>
        <Text variant="bodyStrong" style={layout.shrink}>
          {name}
          {fullName !== name && (
            <Text variant="label" color="accent">
              {' '}
              hot
            </Text>
          )}
        </Text>
        <Caption>From {feedName}</Caption>
      </View>
      <FieldPair isCompact={!isInWell}>
        {renderField('length')}
        {renderField('rise', riseLabel)}
      </FieldPair>
      {riseHelperText !== undefined && <Caption>{riseHelperText}</Caption>}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
