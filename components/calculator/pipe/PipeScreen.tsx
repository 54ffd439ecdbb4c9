import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  useDocument,
  useDocumentActions,
  useEvaluation,
} from '../../../providers/DocumentProvider';
import { useEndOutlet } from '../../../providers/useEndOutlet';
import { useAppNavigation, type StackParams } from '../../navigation/routes';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Deferred } from '../../ui/Deferred';
import { Screen } from '../../ui/Screen';
import { ButtonPair } from '../ButtonPair';
import { DoneButton } from '../DoneButton';
import { findPipeName } from '../pipeNames';
import { RequiredPressureField } from '../RequiredPressureField';
import { UndoButton } from '../UndoButton';
import { useAddPipe } from '../useAddPipe';
import { WithPipe } from '../WithPipe';
import { PipeFooter } from './PipeFooter';
import { PipeLoadCard } from './PipeLoadCard';
import { PipeMenu } from './PipeMenu';
import { PipeNameCard } from './PipeNameCard';
import { PipePartsCard, PipeRoleCard } from './PipeOptionsCards';
import { PipeSizeCard } from './PipeSizeCard';
import { RatingCard } from './RatingCard';

/** Keeps the pipe's name and its actions in the header. */
function PipeHeader({ pipeId }: { pipeId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { finishTyping } = useDocumentActions();
  const title = findPipeName(useEvaluation().document, pipeId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useLayoutEffect(() => {
    function openMenu(): void {
      finishTyping();
      setIsMenuOpen(true);
    }
    navigation.setOptions({
      title,
      headerRight: () => (
        <View style={styles.actions}>
          <UndoButton />
          <IconButton label="More" icon="ellipsis" isGuarded onPress={openMenu} />
        </View>
      ),
    });
  }, [navigation, title, finishTyping]);

  return isMenuOpen ? <PipeMenu pipeId={pipeId} onClose={() => setIsMenuOpen(false)} /> : null;
}

function PipeForm({ pipeId }: { pipeId: string }): ReactElement {
  const { addAfter, addBeside } = useAddPipe('replace');
  const isLoop = useDocument(({ system }) => system.sourceKind === 'loop');
  const { outletId } = useEndOutlet(pipeId);
  const doneButton = (
    <DoneButton
      isOnScreen={({ screen }, { ownerId, name }) =>
        ownerId === pipeId
          ? screen !== 'Fittings' || name === 'rise' || name === 'rating'
          : ownerId === outletId && name === 'requiredPressure'
      }
    />
  );

  return (
    <Screen footer={<PipeFooter pipeId={pipeId} button={doneButton} />}>
      <PipeHeader pipeId={pipeId} />
      <PipeNameCard pipeId={pipeId} />
      <PipeLoadCard pipeId={pipeId} />
      <PipeSizeCard pipeId={pipeId} />
      <Deferred>
        <PipePartsCard pipeId={pipeId} />
        <ButtonPair
          actions={[
            { label: 'Add after', icon: 'corner-down-right', onPress: () => addAfter(pipeId) },
            ...(isLoop
              ? []
              : [
                  {
                    label: 'Add beside',
                    icon: 'git-fork',
                    onPress: () => addBeside(pipeId),
                  } as const,
                ]),
          ]}
        />
        {!isLoop && (
          <Card>
            <RequiredPressureField pipeId={pipeId} />
          </Card>
        )}
        <PipeRoleCard pipeId={pipeId} />
        <RatingCard pipeId={pipeId} />
      </Deferred>
    </Screen>
  );
}

export function PipeScreen({ route }: NativeStackScreenProps<StackParams, 'Pipe'>): ReactElement {
  const { pipeId } = route.params;
  return (
    <WithPipe pipeId={pipeId}>
      <PipeForm key={pipeId} pipeId={pipeId} />
    </WithPipe>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
