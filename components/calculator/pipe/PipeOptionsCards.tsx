import type { ReactElement } from 'react';

import { updatePipe } from '../../../lib/calculation/edits/update';
import { findPipe } from '../../../lib/calculation/tree';
import { useDocument, useDocumentActions } from '../../../providers/DocumentProvider';
import { DocumentStepper } from '../../fields/DocumentStepper';
import { useAppNavigation } from '../../navigation/routes';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { describeDevices, describeFittings } from '../summaries';
import { useHasError } from '../useHasError';
import { usePipeValue } from '../usePipeValue';
import { useSummary } from '../useSummary';

/** The rows that open the pipe's fittings and equipment. */
export function PipePartsCard({ pipeId }: { pipeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const fittings = useSummary((document) => {
    const pipe = findPipe(document, pipeId);
    return pipe && describeFittings(document, pipe);
  });
  const devices = useSummary((document) => describeDevices(document, pipeId));
  return (
    <ListCard>
      <ListRow
        title="Fittings"
        subtitle={fittings ?? 'Elbows, tees, valves, old pipe'}
        hasError={useHasError(pipeId, ({ screen }) => screen === 'Fittings')}
        onPress={() => navigation.navigate('Fittings', { pipeId })}
      />
      <ListRow
        title="Equipment on this pipe"
        subtitle={devices ?? 'Add a meter, filter, heater, valve or pump'}
        hasError={useHasError(pipeId, ({ screen }) => screen === 'Device')}
        onPress={() => navigation.navigate('Devices', { pipeId })}
      />
    </ListCard>
  );
}

/** The pipe's repeat count, and its `isService` and `isDwelling` flags. */
export function PipeRoleCard({ pipeId }: { pipeId: string }): ReactElement {
  const { editDocument } = useDocumentActions();
  const isIapmo = useDocument(({ system }) => system.demandMethod === 'iapmo');
  const isService = usePipeValue(pipeId, (pipe) => pipe.isService) ?? false;
  const isDwelling = usePipeValue(pipeId, (pipe) => pipe.isDwelling) ?? false;
  return (
    <ListCard>
      <DocumentStepper
        ownerId={pipeId}
        name="repeatCount"
        label="Copies"
        caption="Identical branches"
      />
      <SwitchRow
        title="Building service"
        subtitle="Checks the code’s minimum service size"
        value={isService}
        onChange={(value) =>
          editDocument('Change Building service', (document) =>
            updatePipe(document, pipeId, { isService: value }),
          )
        }
      />
      {isIapmo && (
        <SwitchRow
          title="One dwelling"
          subtitle="This branch is one home or apartment. IAPMO counts them."
          value={isDwelling}
          onChange={(value) =>
            editDocument('Change One dwelling', (document) =>
              updatePipe(document, pipeId, { isDwelling: value }),
            )
          }
        />
      )}
    </ListCard>
  );
}
