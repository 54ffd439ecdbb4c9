import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SystemDocument } from '../../../lib/calculation/document';
import { clearFields } from '../../../lib/calculation/edits/fieldEdits';
import { getFieldKey } from '../../../lib/calculation/fields';
import { hasOutletLoad } from '../../../lib/calculation/fieldValues';
import { findOutlet, findPipe, listPipeOutlets } from '../../../lib/calculation/tree';
import { describeDemand } from '../../../lib/report/descriptions';
import { readName } from '../../../lib/report/names';
import { SPACING } from '../../../lib/theme/metrics';
import { formatPhrase } from '../../../lib/units/phrase';
import { useDocumentForm } from '../../../providers/DocumentFormProvider';
import { useDocument, useDocumentActions } from '../../../providers/DocumentProvider';
import { useAppNavigation } from '../../navigation/routes';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile, ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Caption } from '../../ui/Text';
import { describeOutletLoad, describeRequiredPressure, joinParts } from '../summaries';
import { useCalculationFormat } from '../useCalculationFormat';
import { useHasError } from '../useHasError';
import { usePipeFlowValue, usePipeValue } from '../usePipeValue';
import { useSummary } from '../useSummary';
import { FlowField } from './FlowField';

const FLOW_OPTIONS = [
  { value: false, label: 'From fixtures' },
  { value: true, label: 'Typed flow' },
];

function OutletRow({ pipeId, outletId }: { pipeId: string; outletId: string }): ReactElement {
  const navigation = useAppNavigation();
  const outlet = useDocument((document) => findOutlet(document, outletId));
  const load = useSummary((document) => outlet && describeOutletLoad(document, outlet));
  const subtitle = useSummary((document) => {
    if (!outlet || outlet.isReference) return 'For reference. It adds no flow.';
    const side = outlet.hotPipeId
      ? 'cold and hot'
      : outlet.supplyKind && `${outlet.supplyKind} only`;
    const name = readName(outlet.name);
    const ownName = name !== readName(findPipe(document, pipeId)?.name) && name;
    return joinParts([ownName, side, describeRequiredPressure(document, outlet)]);
  });
  const hasError = useHasError(
    outlet?.pipeId ?? pipeId,
    (location) => location.screen === 'Outlet' && location.outletId === outletId,
  );
  return (
    <ListRow
      title={load ?? 'Fixtures'}
      subtitle={subtitle}
      hasError={hasError}
      leading={<IconTile name="bath" />}
      onPress={() => navigation.navigate('Outlet', { pipeId, outletId })}
    />
  );
}

/** The summed demand of the pipe's descendants. */
function DownstreamDemand({ pipeId }: { pipeId: string }): ReactElement {
  const format = useCalculationFormat();
  const text = usePipeFlowValue(
    pipeId,
    ({ demand }) => demand && formatPhrase(describeDemand(demand), format),
  );
  return <Caption>{`Adds up everything that this pipe feeds${text ? `: ${text}` : ''}.`}</Caption>;
}

function hasAnyLoad({ outlets }: SystemDocument): boolean {
  return outlets.some((outlet) => !outlet.isReference && hasOutletLoad(outlet));
}

/** The pipe's flow: added up from fixtures, or typed. */
export function PipeLoadCard({ pipeId }: { pipeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { editDocument, getState } = useDocumentActions();
  const isLoop = useDocument(({ system }) => system.sourceKind === 'loop');
  const hasChildren = useDocument(({ pipes }) => pipes.some(({ parentId }) => parentId === pipeId));
  const hasTypedFlow = usePipeValue(pipeId, ({ fields }) => fields.flow !== undefined) ?? false;
  const outletIds = useDocument(
    useShallow((document) =>
      listPipeOutlets(document, pipeId)
        .filter(hasOutletLoad)
        .map(({ id }) => id),
    ),
  );
  const isFlowRequested = useStore(
    useDocumentForm().focusRequest,
    (request) => request?.key === getFieldKey(pipeId, 'flow'),
  );
  const [isTyped, setIsTyped] = useState(() => !hasAnyLoad(getState().document));
  // The field stays once it is shown, so that it is not unmounted when its text is deleted.
  if (!isTyped && (hasTypedFlow || isFlowRequested)) setIsTyped(true);

  // Counting fixtures on the Outlet screen clears the typed flow.
  const hasOutlets = outletIds.length > 0;
  useFocusEffect(
    useCallback(() => {
      if (hasOutlets) setIsTyped(false);
    }, [hasOutlets]),
  );

  function selectFlowSource(isTypedSelected: boolean): void {
    if (!isTypedSelected)
      editDocument('Use the fixtures’ flow', (document) => clearFields(document, pipeId, ['flow']));
    setIsTyped(isTypedSelected);
  }

  return (
    <ListCard>
      <View style={styles.flow}>
        {!isLoop && (
          <SegmentedControl
            label="Source of the flow"
            options={FLOW_OPTIONS}
            value={isTyped}
            onChange={selectFlowSource}
          />
        )}
        {isTyped || isLoop ? (
          <FlowField pipeId={pipeId} />
        ) : (
          hasChildren && <DownstreamDemand pipeId={pipeId} />
        )}
      </View>
      {!isLoop && outletIds.map((id) => <OutletRow key={id} pipeId={pipeId} outletId={id} />)}
      {!isLoop && !isTyped && !hasOutlets && (
        <ListRow
          title="Add fixtures"
          subtitle="At the end of this pipe"
          leading={<IconTile name="bath" />}
          trailing={<Icon name="plus" />}
          onPress={() => navigation.navigate('Outlet', { pipeId })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  flow: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
