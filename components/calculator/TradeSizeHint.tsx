import type { ReactElement } from 'react';

import { formatInchSize, formatPipeTypeName } from '../../lib/catalog/pipeNames';
import { findPipeType, listPipeTypes } from '../../lib/catalog/pipeSizes';
import type { SegmentFormValues } from '../../lib/form/formValues';
import { findTypedTradeSize, selectSize } from '../../lib/form/segmentEdits';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { useCalculatorForm } from '../../providers/CalculatorFormProvider';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Offers the true bore when the typed diameter equals a trade size. */
export function TradeSizeHint({ segment }: { segment: SegmentFormValues }): ReactElement | null {
  const styles = useStyles();
  const { editSegment, decimalSeparator } = useCalculatorForm();
  const size = findTypedTradeSize(segment, decimalSeparator);
  if (!size) return null;

  const applySize = (current: SegmentFormValues): SegmentFormValues =>
    selectSize(current, size.nominalSizeIn, decimalSeparator);
  const { text, unit } = applySize(segment).diameter;
  const typeName =
    listPipeTypes(segment.materialId).length > 1
      ? findPipeType(segment.pipeTypeId)?.shortLabel
      : formatPipeTypeName(segment);
  const fact = `${formatInchSize(size.nominalSizeIn)} ${typeName} is ${text} ${unit} inside.`;
  const action = `Use ${text}`;

  return (
    <Touchable
      label={`${fact} ${action}`}
      onPress={() => editSegment(applySize)}
      style={[layout.row, styles.hint]}
    >
      <Icon name="info" size={18} />
      <Text variant="detail" style={layout.fill}>
        {fact}{' '}
        <Text variant="labelStrong" color="primary">
          {action}
        </Text>
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.primarySurface,
  },
}));
