import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FieldError } from '../../lib/calculation/fieldReader';
import { findFieldDefinition } from '../../lib/calculation/fields';
import { RADII, SPACING } from '../../lib/theme/metrics';
import { useRevealField } from '../calculator/useRevealField';
import { describeFieldError } from '../result/describeFieldError';
import { SummaryCard } from '../result/SummaryCard';
import { TextButton } from '../ui/Button';
import { createStyleHook } from '../ui/createStyleHook';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { getDeviceIcon } from './deviceIcons';
import type { DeviceState } from './useDeviceState';

/** The height of a summary card with a one-line caption and no key figures. */
const MIN_HEIGHT = 150;

interface Props {
  state: DeviceState;
  /** Replaces the figure: the input that the selected task still requires. */
  prompt?: string;
}

function describeError({ document, device }: DeviceState, error: FieldError): string {
  if (error.ownerId !== device.id) return describeFieldError(document, error);
  const label = findFieldDefinition(error.name)?.label.toLowerCase();
  if (label === undefined || error.isMissing) return error.message;
  return `Correct the ${label} to see the answer.`;
}

function PromptCard({ state, prompt }: Props): ReactElement {
  const { device, errors } = state;
  const styles = useStyles();
  const revealField = useRevealField();
  const error = errors.find(({ ownerId }) => ownerId === device.id) ?? errors[0];
  const isElsewhere = prompt === undefined && error !== undefined && error.ownerId !== device.id;
  return (
    <View style={styles.prompt}>
      <Icon name={getDeviceIcon(device)} color="summaryAccent" size={32} />
      <Text variant="bodyMedium" color="onSummary" style={layout.centeredText}>
        {prompt ?? (error && describeError(state, error))}
      </Text>
      {isElsewhere && (
        <TextButton
          label="Go to it"
          color="summaryAccent"
          onPress={() => revealField(error.ownerId, error.name)}
        />
      )}
    </View>
  );
}

/** A device's primary figure. It never shrinks, so the fields under it stay in place during typing. */
export function DeviceSummary({ state, prompt }: Props): ReactElement {
  const styles = useStyles();
  const [minHeight, setMinHeight] = useState(MIN_HEIGHT);
  const { report, format } = state;
  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => {
        const { height } = nativeEvent.layout;
        // Layout rounds to device pixels, and feeding that rounding back would grow the card.
        if (height > minHeight + 1) setMinHeight(height);
      }}
    >
      {report && prompt === undefined ? (
        <SummaryCard
          primary={{ row: report.primaryRow, caption: report.explanation, keyRows: report.keyRows }}
          status={state.isUnnecessaryPreview ? null : report.badge}
          format={format}
          style={styles.summary}
        />
      ) : (
        <PromptCard state={state} prompt={prompt} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  summary: { flexGrow: 1 },
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.summary,
    backgroundColor: colors.summarySurface,
  },
}));
