import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { listMoveTargets, moveBranch } from '../../../lib/calculation/edits/treeEdits';
import { findPipe } from '../../../lib/calculation/tree';
import { RADII, SPACING } from '../../../lib/theme/metrics';
import { useDocumentActions, useEvaluation } from '../../../providers/DocumentProvider';
import { NameField } from '../../fields/NameField';
import { Card } from '../../ui/Card';
import { FieldPair } from '../../ui/FieldPair';
import { createStyleHook } from '../../ui/createStyleHook';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Label, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { findPipeName } from '../pipeNames';
import { PipeSheet } from '../PipeSheet';

function FeedPicker({ pipeId }: { pipeId: string }): ReactElement {
  const styles = useStyles();
  const { editDocument } = useDocumentActions();
  const { document } = useEvaluation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const parentId = findPipe(document, pipeId)?.parentId ?? null;
  const parentName = findPipeName(document, parentId);

  function movePipe(targetId: string | null): void {
    editDocument(`Move ${findPipeName(document, pipeId)}`, (current) =>
      moveBranch(current, pipeId, targetId),
    );
  }

  return (
    <View style={layout.tightStack}>
      <Label aria-hidden>Fed by</Label>
      <Touchable
        label={`Fed by ${parentName}`}
        accessibilityHint="Moves this pipe and its branch"
        onPress={() => setIsSheetOpen(true)}
        style={styles.picker}
      >
        <Text variant="bodyMedium" numberOfLines={2} style={layout.fill}>
          {parentName}
        </Text>
        <Icon name="chevrons-up-down" size={18} />
      </Touchable>
      {isSheetOpen && (
        <PipeSheet
          title="Fed by"
          caption="Everything that this pipe feeds moves with it."
          document={document}
          pipes={listMoveTargets(document, pipeId)}
          nullOption={{ title: findPipeName(document, null), subtitle: 'Straight from the source' }}
          selectedId={parentId}
          onSelect={movePipe}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

export function PipeNameCard({ pipeId }: { pipeId: string }): ReactElement {
  return (
    <Card isCompact>
      <FieldPair>
        <NameField ownerId={pipeId} label="Name" placeholder="Optional" />
        <FeedPicker pipeId={pipeId} />
      </FieldPair>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  picker: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
}));
