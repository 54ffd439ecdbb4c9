import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addHotSide, canAddHotSide } from '../../lib/calculation/edits/hotSide';
import { getLastPipe, isSeries } from '../../lib/calculation/tree';
import { getSourceName } from '../../lib/report/names';
import { layOutPipes, listBranchIds } from '../../lib/report/outlineLayout';
import { SPACING } from '../../lib/theme/metrics';
import { formatCount } from '../../lib/units/formatNumber';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { ButtonPair, type PairAction } from '../calculator/ButtonPair';
import { CalculateButton } from '../calculator/CalculateButton';
import { CalculatorActions } from '../calculator/CalculatorActions';
import { PipeSheet } from '../calculator/PipeSheet';
import { StatusFooter } from '../calculator/StatusFooter';
import { useAddPipe } from '../calculator/useAddPipe';
import { useFocusedEvaluation } from '../calculator/useFocusedEvaluation';
import { useAppNavigation } from '../navigation/routes';
import type { MenuItem } from '../ui/Menu';
import { Screen } from '../ui/Screen';
import { OutlineHeader } from './OutlineHeader';
import { listOutlinePipes } from './outlineItems';
import { PipeRow, type OutlineContext } from './PipeRow';
import { useScrollToAddedPipe } from './useScrollToAddedPipe';

const NO_IDS: ReadonlySet<string> = new Set();

/** The Calculator while the system has two or more pipes. */
export function Outline(): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { editDocument, getState } = useDocumentActions();
  const { addAfter } = useAddPipe('push');
  const evaluation = useFocusedEvaluation();
  const { document } = evaluation;
  const format = useDisplayFormat(document.units);
  const [foldedIds, setFoldedIds] = useState(NO_IDS);
  const [isFeedSheetOpen, setIsFeedSheetOpen] = useState(false);

  const context = useMemo<OutlineContext>(() => {
    const pipes = listOutlinePipes(evaluation);
    const pipesById = new Map(pipes.map((item) => [item.pipe.id, item]));
    return { document: evaluation.document, format, pipes, pipesById };
  }, [evaluation, format]);
  const orderedPipes = useMemo(() => context.pipes.map(({ pipe }) => pipe), [context]);
  const nodes = useMemo(() => layOutPipes(orderedPipes, foldedIds), [orderedPipes, foldedIds]);
  const listRef = useScrollToAddedPipe(orderedPipes, nodes);

  const openPipe = useCallback(
    (pipeId: string) => navigation.navigate('Pipe', { pipeId }),
    [navigation],
  );
  const toggleFold = useCallback((pipeId: string) => {
    setFoldedIds((ids) => {
      const toggledIds = new Set(ids);
      if (!toggledIds.delete(pipeId)) toggledIds.add(pipeId);
      return toggledIds;
    });
  }, []);

  function addPipe(): void {
    if (isSeries(document)) addAfter(getLastPipe(document).id);
    else setIsFeedSheetOpen(true);
  }

  function addHotPipes(): void {
    if (!editDocument('Add hot side', addHotSide)) return;
    const addedCount = getState().document.pipes.length - document.pipes.length;
    showToast(
      addedCount > 0
        ? `Added ${formatCount(addedCount, 'pipe')}. Check the hot side’s lengths.`
        : 'Connected the fixtures to the hot pipes',
    );
  }

  const addActions: PairAction[] = [{ label: 'Add a pipe', icon: 'plus', onPress: addPipe }];
  if (canAddHotSide(document))
    addActions.push({ label: 'Add hot side', icon: 'flame', onPress: addHotPipes });

  const menuItems: MenuItem[] = [
    ...addActions,
    {
      label: 'All lengths',
      icon: 'ruler',
      onPress: () => navigation.navigate('Lengths', { includesMeasured: true }),
    },
  ];
  if (nodes.some(({ isFolded }) => isFolded))
    menuItems.push({
      label: 'Unfold all',
      icon: 'chevron-down',
      onPress: () => setFoldedIds(NO_IDS),
    });
  else if (nodes.some(({ isFoldable, isBranch }) => isFoldable && isBranch))
    menuItems.push({
      label: 'Fold branches',
      icon: 'chevron-right',
      onPress: () => setFoldedIds(new Set(listBranchIds(orderedPipes))),
    });

  return (
    <Screen
      title="Calculator"
      titleAccessory={<CalculatorActions items={menuItems} />}
      footer={<StatusFooter button={<CalculateButton />} />}
      isScrollable={false}
    >
      <FlashList
        ref={listRef}
        data={nodes}
        keyExtractor={(node) => node.pipeId}
        renderItem={({ item, index }) => (
          <PipeRow
            node={item}
            context={context}
            isLast={index === nodes.length - 1}
            onOpen={openPipe}
            onToggleFold={toggleFold}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<OutlineHeader evaluation={evaluation} format={format} />}
        ListFooterComponent={
          <View style={styles.buttons}>
            <ButtonPair actions={addActions} />
          </View>
        }
      />
      {isFeedSheetOpen && (
        <PipeSheet
          title="Add a pipe after"
          document={document}
          pipes={orderedPipes}
          nullOption={{
            title: getSourceName(document.system.sourceKind),
            subtitle: 'Straight from the source',
          }}
          selectedId={undefined}
          onSelect={addAfter}
          onClose={() => setIsFeedSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  buttons: { paddingTop: SPACING.md },
});
