import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../../lib/theme/metrics';
import type { DisplayFormat } from '../../../lib/units/amount';
import { formatPhrase, type Phrase } from '../../../lib/units/phrase';
import { Button } from '../../ui/Button';
import { createStyleHook } from '../../ui/createStyleHook';
import { Caption } from '../../ui/Text';
import type { RunAction } from '../reportProps';

/** Shared by the button and the note, so that the card keeps its height when sizing finishes. */
const MIN_HEIGHT = 52;

interface ButtonProps {
  label: Phrase;
  format: DisplayFormat;
  onAction: RunAction;
}

export function SizingButton({ label, format, onAction }: ButtonProps): ReactElement {
  return (
    <Button
      label={formatPhrase(label, format)}
      variant="onSummary"
      isGuarded
      style={useStyles().button}
      onPress={() => onAction({ kind: 'size-system' })}
    />
  );
}

/** Replaces `SizingButton` on the summary card where sizing finds nothing to change. */
export function UnchangedNote({
  text,
  format,
}: {
  text: Phrase;
  format: DisplayFormat;
}): ReactElement {
  return (
    <View style={useStyles().note}>
      <Caption color="onSummarySecondary">{formatPhrase(text, format)}</Caption>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { minHeight: MIN_HEIGHT, paddingHorizontal: SPACING.xs },
  note: {
    minHeight: MIN_HEIGHT,
    justifyContent: 'center',
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.summaryBorder,
  },
}));
