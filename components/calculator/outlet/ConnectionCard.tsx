import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getOutletLinks,
  linkOutlet,
  type OutletSide,
} from '../../../lib/calculation/edits/outletLinks';
import { updateOutlet } from '../../../lib/calculation/edits/update';
import { findOutlet, listHotPipeIds, listPipesInOrder } from '../../../lib/calculation/tree';
import type { SupplyKind } from '../../../lib/catalog/fixtures';
import { SUPPLY_KIND_LABELS } from '../../../lib/report/names';
import { SPACING } from '../../../lib/theme/metrics';
import { useDocumentActions, useEvaluation } from '../../../providers/DocumentProvider';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Label } from '../../ui/Text';
import { ControlError } from '../ControlError';
import { findPipeName } from '../pipeNames';
import { PipeSheet } from '../PipeSheet';
import type { OutletProps } from './outletProps';

const SUPPLY_KIND_OPTIONS = (['total', 'cold', 'hot'] as const).map((value) => ({
  value,
  label: SUPPLY_KIND_LABELS[value],
}));

const SIDE_TITLES: Record<OutletSide, string> = { cold: 'Cold water from', hot: 'Hot water from' };

/** The pipes that serve the outlet and, where that is one pipe, which water it carries. */
export function ConnectionCard({ pipeId, outletId, prepare }: OutletProps): ReactElement {
  const { editDocument } = useDocumentActions();
  const { document, errors } = useEvaluation();
  const [openSide, setOpenSide] = useState<OutletSide | null>(null);
  const outlet = findOutlet(document, outletId);
  const links = getOutletLinks(document, outlet ?? { pipeId });
  const hotIds = listHotPipeIds(document);
  const hasBothSides = outlet?.hotPipeId !== undefined;
  const hasError = errors.some(
    ({ ownerId, name }) => ownerId === outletId && name === 'connection',
  );
  const sides: OutletSide[] = [];
  if (document.pipes.length > 1) sides.push('cold');
  if (document.pipes.length > 1 && (hotIds.size > 0 || hasBothSides)) sides.push('hot');

  return (
    <>
      <ListCard>
        {sides.map((side) => (
          <ListRow
            key={side}
            title={SIDE_TITLES[side]}
            subtitle={links[side] === null ? 'Not connected' : findPipeName(document, links[side])}
            leading={
              side === 'hot' ? <Icon name="flame" color="accent" /> : <Icon name="droplets" />
            }
            trailing={<Icon name="chevrons-up-down" color="textSecondary" />}
            onPress={() => setOpenSide(side)}
          />
        ))}
        {hasError && (
          <View style={styles.section}>
            <ControlError ownerId={outletId} name="connection" />
          </View>
        )}
        {!hasBothSides && (
          <View style={styles.section}>
            <Label aria-hidden>Water that this pipe carries</Label>
            <SegmentedControl<SupplyKind>
              label="Water that this pipe carries"
              options={SUPPLY_KIND_OPTIONS}
              value={outlet?.supplyKind ?? 'total'}
              onChange={(kind) =>
                editDocument(`Count ${kind} water`, (current) =>
                  updateOutlet(prepare(current), outletId, {
                    supplyKind: kind === 'total' ? undefined : kind,
                  }),
                )
              }
            />
          </View>
        )}
      </ListCard>
      {openSide && (
        <PipeSheet
          title={SIDE_TITLES[openSide]}
          document={document}
          pipes={listPipesInOrder(document).filter(
            ({ id }) => hotIds.has(id) === (openSide === 'hot'),
          )}
          nullOption={
            hasBothSides || links[openSide] === null
              ? { title: 'Not connected', subtitle: 'These fixtures are on one pipe' }
              : undefined
          }
          selectedId={links[openSide]}
          onSelect={(linkedId) =>
            editDocument(`Connect the ${openSide} side`, (current) =>
              linkOutlet(prepare(current), outletId, openSide, linkedId),
            )
          }
          onClose={() => setOpenSide(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
