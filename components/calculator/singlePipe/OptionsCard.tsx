import type { ReactElement } from 'react';

import { isDocumentEmpty } from '../../../lib/calculation/createDocument';
import type { SystemDocument } from '../../../lib/calculation/document';
import { hasOutletLoad } from '../../../lib/calculation/fieldValues';
import { getFirstPipe } from '../../../lib/calculation/tree';
import { readName } from '../../../lib/report/names';
import { phrase, type Phrase } from '../../../lib/units/phrase';
import { useDocument } from '../../../providers/DocumentProvider';
import { useAppNavigation } from '../../navigation/routes';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import {
  describeFittings,
  describeRise,
  describeSupply,
  joinParts,
  readAmount,
} from '../summaries';
import { useAddPipe } from '../useAddPipe';
import { useHasError } from '../useHasError';
import { useSummary } from '../useSummary';

function describeFittingsAndRise(document: SystemDocument): Phrase | null {
  const pipe = getFirstPipe(document);
  const rating = readAmount(document, pipe, 'rating', 'pressureSetting');
  return joinParts([
    describeFittings(document, pipe),
    describeRise(document, pipe),
    rating && phrase`rated ${rating}`,
  ]);
}

/** The settings that only the Pipe screen edits, such as flags kept from a larger system. */
function describeDetails(document: SystemDocument): Phrase | null {
  const { name, fields, isService, isSizeLocked } = getFirstPipe(document);
  const listCount = document.outlets.filter(hasOutletLoad).length;
  return joinParts([
    readName(name),
    fields.repeatCount && `${fields.repeatCount.text} copies`,
    isService && 'Building service',
    isSizeLocked && 'Size kept',
    listCount > 1 && `${listCount} fixture lists`,
  ]);
}

/** The optional parts of a single pipe, and the rows that add pipes. */
export function OptionsCard({ pipeId }: { pipeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { addAfter } = useAddPipe('push');
  const isEmpty = useDocument(isDocumentEmpty);
  const details = useSummary(describeDetails);
  const hasDetailsError = useHasError(pipeId, ({ screen }) => screen === 'Pipe');

  return (
    <>
      <ListCard>
        <ListRow
          title="Fittings and rise"
          subtitle={useSummary(describeFittingsAndRise) ?? 'Elbows, valves, height, old pipe'}
          hasError={useHasError(pipeId, ({ screen }) => screen === 'Fittings')}
          onPress={() => navigation.navigate('Fittings', { pipeId })}
        />
        <ListRow
          title="Supply pressure"
          subtitle={
            useSummary((document) => describeSupply(document, pipeId)) ??
            'See what is left at the fixture'
          }
          hasError={useHasError(pipeId, ({ screen }) => screen === 'Supply' || screen === 'Device')}
          onPress={() => navigation.navigate('Supply')}
        />
        {details !== undefined && (
          <ListRow
            title="Pipe details"
            subtitle={details}
            hasError={hasDetailsError}
            onPress={() => navigation.navigate('Pipe', { pipeId })}
          />
        )}
      </ListCard>
      <ListCard>
        {isEmpty && (
          <ListRow
            title="Start from a template"
            subtitle="House, apartments, well or gravity tank"
            trailing={<Icon name="layout-template" />}
            onPress={() => navigation.navigate('Templates')}
          />
        )}
        <ListRow
          title="Add another pipe"
          subtitle="For a change of size, or a branch"
          trailing={<Icon name="plus" />}
          onPress={() => addAfter(pipeId)}
        />
      </ListCard>
    </>
  );
}
