import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useState, type ReactElement } from 'react';

import { createId } from '../../../lib/calculation/createDocument';
import type { Edit, SystemDocument } from '../../../lib/calculation/document';
import { clearFields } from '../../../lib/calculation/edits/fieldEdits';
import { addOutlet, removeOutlet } from '../../../lib/calculation/edits/outletEdits';
import { hasOutletLoad } from '../../../lib/calculation/fieldValues';
import { findOutlet, listChildren, listPipeOutlets } from '../../../lib/calculation/tree';
import { useDocument, useDocumentActions } from '../../../providers/DocumentProvider';
import { DocumentField } from '../../fields/DocumentField';
import { NameField } from '../../fields/NameField';
import type { StackParams } from '../../navigation/routes';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { DemandMethodControl } from '../DemandMethodControl';
import { RequiredPressureField } from '../RequiredPressureField';
import { usePipeTitle } from '../usePipeTitle';
import { WithPipe } from '../WithPipe';
import { ConnectionCard } from './ConnectionCard';
import { DemandFooter } from './DemandFooter';
import { FixtureList } from './FixtureList';
import { FixtureFlowCard } from './FixtureValues';
import type { OutletProps } from './outletProps';
import { ReferenceList } from './ReferenceList';
import { TypedLoadCard } from './TypedLoadCard';

/** An outlet with fixtures comes before one that only states a required pressure. */
function findDefaultOutletId(document: SystemDocument, pipeId: string): string | undefined {
  const outlets = listPipeOutlets(document, pipeId);
  const loaded = outlets.filter(hasOutletLoad);
  return (loaded.find(({ isReference }) => !isReference) ?? loaded[0] ?? outlets[0])?.id;
}

function OutletForm(props: OutletProps): ReactElement {
  const { pipeId, outletId, prepare, prepareLoad } = props;
  const { editDocument } = useDocumentActions();
  const hasOutlet = useDocument((document) => findOutlet(document, outletId) !== undefined);
  const isNameable = useDocument(
    ({ pipes, outlets }) => pipes.length > 1 || outlets.some(({ name }) => name),
  );

  return (
    <Screen footer={<DemandFooter {...props} />}>
      <Card isCompact>
        <DemandMethodControl />
        <DocumentField
          ownerId={outletId}
          name="continuousFlow"
          prepare={prepareLoad}
          isInline
          placeholder="0"
          helperText="Irrigation and anything else that runs steadily."
        />
      </Card>
      <FixtureList {...props} />
      <FixtureFlowCard outletId={outletId} />
      <TypedLoadCard {...props} />
      <ConnectionCard {...props} />
      <Card>
        <RequiredPressureField pipeId={pipeId} outletId={outletId} />
        {isNameable && (
          <NameField
            ownerId={outletId}
            prepare={prepare}
            label="Name of these fixtures"
            placeholder="Same as the pipe"
          />
        )}
      </Card>
      <TextButton
        label="Clear fixtures"
        isGuarded
        isDisabled={!hasOutlet}
        onPress={() =>
          editDocument('Clear fixtures', (document) => removeOutlet(document, outletId))
        }
      />
    </Screen>
  );
}

function OutletContent({ pipeId, outletId: requestedId }: StackParams['Outlet']): ReactElement {
  const { getState } = useDocumentActions();
  // Fixed at first render, because the outlet can be linked to another pipe on this screen.
  const [outletId] = useState(
    () => requestedId ?? findDefaultOutletId(getState().document, pipeId) ?? createId(),
  );
  const isReference = useDocument((document) => findOutlet(document, outletId)?.isReference);
  const prepare = useCallback<Edit>(
    (document) => addOutlet(document, outletId, pipeId),
    [outletId, pipeId],
  );
  const prepareLoad = useCallback<Edit>(
    (document) =>
      listChildren(document, pipeId).length === 0
        ? clearFields(prepare(document), pipeId, ['flow'])
        : prepare(document),
    [prepare, pipeId],
  );

  return isReference ? (
    <ReferenceList outletId={outletId} />
  ) : (
    <OutletForm {...{ pipeId, outletId, prepare, prepareLoad }} />
  );
}

export function OutletScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Outlet'>): ReactElement {
  const { pipeId, outletId } = route.params;
  usePipeTitle(pipeId, 'Fixtures', 'From fixtures');
  return (
    <WithPipe pipeId={pipeId}>
      <OutletContent key={`${pipeId}/${outletId}`} {...route.params} />
    </WithPipe>
  );
}
