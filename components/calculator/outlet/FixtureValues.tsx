import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SYSTEM_ID } from '../../../lib/calculation/document';
import { formatFixtureName, getFixture } from '../../../lib/catalog/fixtures';
import { listAdjustableFixtures, listUnlistedFixtureIds } from '../../../lib/demand/fixtureValues';
import { DEMAND_METHOD_LABELS } from '../../../lib/demand/types';
import { SPACING } from '../../../lib/theme/metrics';
import { useDocument } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import { Card } from '../../ui/Card';
import { Caption } from '../../ui/Text';
import { useFixtureIds } from './useFixtureIds';

// A fixture's own value belongs to the system, so it applies at every outlet.

/** Asks for the value of a fixture, or of its parts, that the demand method does not list. */
export function UnlistedFixtureFields({ fixtureId }: { fixtureId: string }): ReactElement[] {
  const method = useDocument(({ system }) => system.demandMethod);
  const isIapmo = method === 'iapmo';
  const helperText = isIapmo
    ? 'IAPMO covers only dwelling fixtures. Enter the flow of one, which is added in full.'
    : `The ${DEMAND_METHOD_LABELS[method]} table here has no row for it. Enter the total units of one, from your code.`;

  return listUnlistedFixtureIds([fixtureId], method).map((id) => (
    <View key={id} style={styles.unlisted}>
      <DocumentField
        ownerId={SYSTEM_ID}
        name={`${method}Value:${id}`}
        label={`${isIapmo ? 'Flow' : 'Fixture units'} of one ${formatFixtureName(getFixture(id))}`}
        helperText={helperText}
      />
    </View>
  ));
}

/** The flows of the counted fixtures, which IAPMO lets the user lower. */
export function FixtureFlowCard({ outletId }: { outletId: string }): ReactElement | null {
  const isIapmo = useDocument(({ system }) => system.demandMethod === 'iapmo');
  const fixtures = listAdjustableFixtures(useFixtureIds(outletId));
  if (!isIapmo || fixtures.length === 0) return null;

  return (
    <Card title="Lower flows">
      <Caption>
        For low-flow fixtures. A flow applies to that fixture throughout the system.
      </Caption>
      {fixtures.map(({ fixtureId, maxFlowGpm }) => (
        <DocumentField
          key={fixtureId}
          ownerId={SYSTEM_ID}
          name={`iapmoValue:${fixtureId}`}
          label={`Flow of one ${formatFixtureName(getFixture(fixtureId))}`}
          isInline
          placeholderValue={maxFlowGpm}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  unlisted: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
