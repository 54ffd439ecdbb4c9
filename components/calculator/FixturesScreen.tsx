import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXTURES, type Occupancy } from '../../lib/catalog/fixtures';
import { createEmptyFixtures } from '../../lib/form/emptyForm';
import { findErrorMessage } from '../../lib/form/fieldReader';
import type { FixturesFormValues } from '../../lib/form/formValues';
import { RANGES } from '../../lib/form/limits';
import { parseFixtures } from '../../lib/form/parseFixtures';
import { isBlank } from '../../lib/form/quantity';
import { SUPPLY_KIND_LABELS } from '../../lib/report/inputRows';
import { SPACING } from '../../lib/theme/metrics';
import { formatInUnit } from '../../lib/units/formatNumber';
import { useCalculatorForm, useSelectedSegment } from '../../providers/CalculatorFormProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { TextButton } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { QuantityField } from '../ui/QuantityField';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Label } from '../ui/Text';
import { CountStepper } from './CountStepper';
import { DemandFooter } from './DemandFooter';

const OCCUPANCY_OPTIONS = [
  { value: 'private', label: 'Private' },
  { value: 'public', label: 'Public' },
] as const;

const SUPPLY_KIND_OPTIONS = (['total', 'cold', 'hot'] as const).map((value) => ({
  value,
  label: SUPPLY_KIND_LABELS[value],
}));

const FLUSH_OPTIONS = [
  { value: false, label: 'Flush tanks' },
  { value: true, label: 'Flushometer valves' },
];

export function FixturesScreen(): ReactElement {
  const { form, editSegment, decimalSeparator } = useCalculatorForm();
  const showToast = useShowToast();
  const { fixtures } = useSelectedSegment().segment;
  const [occupancy, setOccupancy] = useState<Occupancy>('private');
  const parsed = parseFixtures(fixtures, decimalSeparator);

  // A counted fixture stays listed under the other occupancy, so that nothing counts unseen.
  const listedFixtures = FIXTURES.filter(
    (fixture) => [occupancy, 'any'].includes(fixture.occupancy) || fixtures.counts[fixture.id],
  );

  function editFixtures(changes: Partial<FixturesFormValues>): void {
    editSegment((segment) => ({ ...segment, fixtures: { ...segment.fixtures, ...changes } }));
  }

  function clearFixtures(): void {
    const index = form.getValues('selectedIndex');
    editFixtures(createEmptyFixtures());
    showToast('Fixtures cleared', () =>
      editSegment((segment) => ({ ...segment, fixtures }), index),
    );
  }

  return (
    <Screen footer={<DemandFooter parsed={parsed} />}>
      <Card isCompact>
        <Label>Water that this pipe carries</Label>
        <SegmentedControl
          label="Water that this pipe carries"
          options={SUPPLY_KIND_OPTIONS}
          value={fixtures.supplyKind}
          onChange={(supplyKind) => editFixtures({ supplyKind })}
        />
      </Card>
      <ListCard title="Fixtures" caption="IPC Table E103.3(2)">
        <View style={styles.occupancy}>
          <SegmentedControl
            label="Occupancy"
            options={OCCUPANCY_OPTIONS}
            value={occupancy}
            onChange={setOccupancy}
          />
        </View>
        {listedFixtures.map((fixture) => (
          <CountStepper
            key={fixture.id}
            label={
              [occupancy, 'any'].includes(fixture.occupancy)
                ? fixture.label
                : `${fixture.label}, ${fixture.occupancy}`
            }
            caption={`${formatInUnit(fixture.units[fixtures.supplyKind], 'wsfu')} each`}
            range={RANGES.fixtureCount}
            text={fixtures.counts[fixture.id] ?? ''}
            onChangeText={(text) =>
              editFixtures({ counts: { ...fixtures.counts, [fixture.id]: text } })
            }
            error={findErrorMessage(parsed, `counts.${fixture.id}`)}
          />
        ))}
      </ListCard>
      <Card>
        <QuantityField
          label="Fixture units"
          isInline
          placeholder="0"
          value={fixtures.extraUnits}
          onChange={(extraUnits) => editFixtures({ extraUnits })}
          error={findErrorMessage(parsed, 'extraUnits')}
          helperText="If you already know them. They add to any counted above."
        />
        {!isBlank(fixtures.extraUnits) && fixtures.supplyKind !== 'hot' && (
          <SegmentedControl
            label="Type of flush"
            options={FLUSH_OPTIONS}
            value={fixtures.hasExtraFlushometers}
            onChange={(hasExtraFlushometers) => editFixtures({ hasExtraFlushometers })}
          />
        )}
        <QuantityField
          label="Continuous flow"
          isInline
          placeholder="0"
          value={fixtures.continuousFlow}
          onChange={(continuousFlow) => editFixtures({ continuousFlow })}
          error={findErrorMessage(parsed, 'continuousFlow')}
          helperText="Hose bibbs, irrigation and anything else that runs steadily."
        />
      </Card>
      <TextButton label="Clear fixtures" onPress={clearFixtures} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  occupancy: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
