import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LengthField } from '../../lib/calculation/templates/missingLengths';
import { SPACING } from '../../lib/theme/metrics';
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
  riseLabel: string;
  riseHelperText: string | undefined;
}

interface Props {
  row: LengthRowData;
  /** Moves to the next required field after this one. */
  onSubmit: (field: LengthField) => void;
}

export const LengthRow = memo(function LengthRow({ row, onSubmit }: Props): ReactElement {
  const { pipeId, name, feedName, isHot, isRiseRequired, riseLabel, riseHelperText } = row;
  const fullName = isHot ? `${name}, hot` : name;
  const renderField = (fieldName: LengthField['name'], label: string): ReactElement => (
    <DocumentField
      ownerId={pipeId}
      name={fieldName}
      label={label}
      accessibilityHint={fullName}
      placeholder={fieldName === 'rise' && !isRiseRequired ? '0' : undefined}
      hasNextField
      onSubmitEditing={() => onSubmit({ ownerId: pipeId, name: fieldName })}
    />
  );

  return (
    <View role="group" aria-label={fullName} style={styles.row}>
      <View style={layout.spread}>
        <Text variant="bodyStrong" style={layout.shrink}>
          {name}
          {isHot && (
            <Text variant="label" color="accent">
              {' '}
              hot
            </Text>
          )}
        </Text>
        <Caption>From {feedName}</Caption>
      </View>
      <FieldPair>
        {renderField('length', 'Length')}
        {renderField('rise', riseLabel)}
      </FieldPair>
      {riseHelperText !== undefined && <Caption>{riseHelperText}</Caption>}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
