import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useDocument } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import type { StackParams } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { DoneButton } from '../DoneButton';
import { PipeFooter } from '../pipe/PipeFooter';
import { RatingCard } from '../pipe/RatingCard';
import { DirectionControl, RiseField, RiseHelp } from '../pipe/RiseField';
import { usePipeTitle } from '../usePipeTitle';
import { WithPipe } from '../WithPipe';
import { FittingList } from './FittingList';
import { OldPipeCard } from './OldPipeCard';

/** For a single pipe this screen also holds the rise and the rating, which `Pipe` holds otherwise. */
export function FittingsScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Fittings'>): ReactElement {
  const { pipeId } = route.params;
  const isSinglePipe = useDocument(({ pipes }) => pipes.length === 1);
  usePipeTitle(pipeId, 'Fittings', 'Fittings and rise');
  const doneButton = (
    <DoneButton
      isOnScreen={({ screen }, error) => screen === 'Fittings' && error.ownerId === pipeId}
    />
  );

  return (
    <WithPipe pipeId={pipeId}>
      <Screen footer={<PipeFooter pipeId={pipeId} button={doneButton} />}>
        {isSinglePipe && (
          <Card isCompact>
            <DirectionControl pipeId={pipeId} />
            <RiseField pipeId={pipeId} isInline />
            <RiseHelp pipeId={pipeId} />
          </Card>
        )}
        <FittingList pipeId={pipeId} />
        <Card>
          <DocumentField
            ownerId={pipeId}
            name="extraLength"
            isInline
            placeholder="0"
            helperText="For anything not listed, such as push-fit fittings."
          />
        </Card>
        <OldPipeCard pipeId={pipeId} />
        {isSinglePipe && <RatingCard pipeId={pipeId} />}
      </Screen>
    </WithPipe>
  );
}
