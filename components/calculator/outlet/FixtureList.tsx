import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Edit } from '../../../lib/calculation/document';
import { findOutlet } from '../../../lib/calculation/tree';
import {
  FIXTURES,
  formatFixtureName,
  usesSupply,
  type Fixture,
  type SupplyKind,
} from '../../../lib/catalog/fixtures';
import { getFixtureUnits, getIapmoFlowGpm } from '../../../lib/demand/fixtureValues';
import { DEMAND_METHOD_LABELS, type DemandMethod } from '../../../lib/demand/types';
import { SPACING } from '../../../lib/theme/metrics';
import { createAmount } from '../../../lib/units/amount';
import { formatPhrase, phrase, type Phrase } from '../../../lib/units/phrase';
import { useDocument } from '../../../providers/DocumentProvider';
import { DocumentStepper } from '../../fields/DocumentStepper';
import { ListCard } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useCalculationFormat } from '../useCalculationFormat';
import { UnlistedFixtureFields } from './FixtureValues';
import type { OutletProps } from './outletProps';
import { useFixtureIds } from './useFixtureIds';

type FixtureGroup = 'common' | 'private' | 'public';

const GROUP_OPTIONS = [
  { value: 'common', label: 'Common' },
  { value: 'private', label: 'Private' },
  { value: 'public', label: 'Public' },
] as const;

const METHOD_SOURCES: Record<DemandMethod, string> = {
  ipc: 'IPC Table E103.3(2)',
  upc: 'UPC Table 610.3',
  iapmo: 'IAPMO method',
};

function isInGroup({ isCommon, occupancy }: Fixture, group: FixtureGroup): boolean {
  if (group === 'common') return isCommon;
  return occupancy === 'any' || (occupancy === 'private') === (group === 'private');
}

function describeFixture(fixture: Fixture, method: DemandMethod, side: SupplyKind): Phrase {
  if (!usesSupply(fixture, side)) return `Uses no ${side} water`;
  const unlisted = `Not listed by ${DEMAND_METHOD_LABELS[method]}`;
  if (method === 'iapmo') {
    const flowGpm = getIapmoFlowGpm(fixture.id, {});
    return flowGpm === null ? unlisted : phrase`Up to ${createAmount('flow', flowGpm)} each`;
  }
  const units = getFixtureUnits(fixture.id, { method, fixtureValues: {} });
  return units ? phrase`${createAmount('fixtureUnits', units[side])} each` : unlisted;
}

interface RowProps {
  fixture: Fixture;
  outletId: string;
  caption: string;
  isCounted: boolean;
  prepare: Edit;
}

const FixtureRow = memo(function FixtureRow(props: RowProps): ReactElement {
  const { fixture, outletId, caption, isCounted, prepare } = props;
  return (
    <>
      <DocumentStepper
        ownerId={outletId}
        name={`fixture:${fixture.id}`}
        prepare={prepare}
        label={formatFixtureName(fixture)}
        caption={caption}
      />
      {isCounted && <UnlistedFixtureFields fixtureId={fixture.id} />}
    </>
  );
});

export function FixtureList({ outletId, prepareLoad }: OutletProps): ReactElement {
  const format = useCalculationFormat();
  const method = useDocument(({ system }) => system.demandMethod);
  const side = useDocument((document) => {
    const outlet = findOutlet(document, outletId);
    return (outlet?.hotPipeId === undefined && outlet?.supplyKind) || 'total';
  });
  const countedIds = useFixtureIds(outletId);
  // A counted fixture is listed in every group, so that no count is hidden. `keptIds` holds its
  // row until the group changes, so that the next row does not move under a repeated tap on minus.
  const [{ group, keptIds }, setView] = useState({
    group: 'common' as FixtureGroup,
    keptIds: countedIds,
  });
  const fixtures = FIXTURES.filter(
    (fixture) =>
      isInGroup(fixture, group) || keptIds.includes(fixture.id) || countedIds.includes(fixture.id),
  );

  return (
    <ListCard title="Fixtures" caption={METHOD_SOURCES[method]}>
      <View style={styles.groups}>
        <SegmentedControl
          label="Fixtures shown"
          options={GROUP_OPTIONS}
          value={group}
          onChange={(selectedGroup) => setView({ group: selectedGroup, keptIds: countedIds })}
        />
      </View>
      {fixtures.map((fixture) => (
        <FixtureRow
          key={fixture.id}
          fixture={fixture}
          outletId={outletId}
          caption={formatPhrase(describeFixture(fixture, method, side), format)}
          isCounted={countedIds.includes(fixture.id)}
          prepare={prepareLoad}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  groups: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
