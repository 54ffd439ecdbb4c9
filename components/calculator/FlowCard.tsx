import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { editFlow } from '../../lib/form/segmentEdits';
import { describeDemand } from '../../lib/report/inputRows';
import { SPACING } from '../../lib/theme/metrics';
import { FLOW_UNITS } from '../../lib/units/units';
import { useCalculatorForm, useSelectedSegment } from '../../providers/CalculatorFormProvider';
import { useAppNavigation } from '../navigation/routes';
import { TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormQuantityField } from './FormFields';

export function FlowCard(): ReactElement {
  const navigation = useAppNavigation();
  const { editSegment, decimalSeparator } = useCalculatorForm();
  const { segment, path } = useSelectedSegment();

  return (
    <Card isCompact>
      <FormQuantityField
        path={`${path}.flow`}
        label="Flow"
        units={FLOW_UNITS}
        hasNextField
        value={segment.flow}
        onChange={(flow) => editSegment((current) => editFlow(current, flow, decimalSeparator))}
        helperText={
          segment.fixtureDemand ? `From ${describeDemand(segment.fixtureDemand)}` : undefined
        }
        labelAccessory={
          <TextButton
            label="From fixtures"
            icon="shower-head"
            onPress={() => navigation.navigate('Fixtures')}
            style={styles.fixturesButton}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so that the label row stays compact.
  fixturesButton: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
});
