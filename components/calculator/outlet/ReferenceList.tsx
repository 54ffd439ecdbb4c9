import type { ReactElement } from 'react';

import { activateOutlet, removeOutlet } from '../../../lib/calculation/edits/outletEdits';
import { findOutlet, listChildren } from '../../../lib/calculation/tree';
import { formatFixtureName, getFixture } from '../../../lib/catalog/fixtures';
import { createAmount, createMeasure, type Amount } from '../../../lib/units/amount';
import { useDocumentActions, useEvaluation } from '../../../providers/DocumentProvider';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldErrorText } from '../../ui/FieldErrorText';
import { NoticeCard } from '../../ui/NoticeCard';
import { RowList } from '../../ui/RowList';
import { Screen } from '../../ui/Screen';
import { readAmount, readCounts } from '../summaries';
import { useCalculationFormat } from '../useCalculationFormat';

const END_PIPE_BODY =
  'This list was saved by an earlier version, and the pipe keeps the flow that it had. Use the fixtures to edit them and have the flow follow.';
const FEEDING_PIPE_BODY = `${END_PIPE_BODY} They will then add to what this pipe feeds, so take out any that are counted further on.`;

/** A fixture list of storage format 1. It is read-only, because an edit would not change the flow. */
export function ReferenceList({ outletId }: { outletId: string }): ReactElement | null {
  const format = useCalculationFormat();
  const { editDocument } = useDocumentActions();
  const { document, errors } = useEvaluation();
  const outlet = findOutlet(document, outletId);
  if (!outlet) return null;

  const entries: [string, Amount | null][] = [
    ...Object.entries(readCounts(document, outlet, 'fixture')).map(
      ([id, count]): [string, Amount] => [
        formatFixtureName(getFixture(id)),
        createAmount('count', count),
      ],
    ),
    ['Fixture units', readAmount(document, outlet, 'ipcLoad', 'fixtureUnits')],
    ['Continuous flow', readAmount(document, outlet, 'continuousFlow', 'flow')],
  ];
  const rows = entries.flatMap(([label, amount]) =>
    amount ? { label, ...createMeasure(amount, format) } : [],
  );

  return (
    <Screen
      footer={
        <Button
          label="Use these fixtures"
          isGuarded
          onPress={() =>
            editDocument('Use these fixtures', (current) => activateOutlet(current, outletId))
          }
        />
      }
    >
      <NoticeCard
        tone="note"
        title="These fixtures add no flow"
        body={listChildren(document, outlet.pipeId).length > 0 ? FEEDING_PIPE_BODY : END_PIPE_BODY}
      />
      <Card title="Fixtures">
        <RowList rows={rows} />
        {errors.some(({ ownerId }) => ownerId === outletId) && (
          <FieldErrorText message="An entry of this list cannot be read. Use the fixtures to correct it, or remove the list." />
        )}
      </Card>
      <TextButton
        label="Remove this list"
        isGuarded
        onPress={() =>
          editDocument('Remove the fixture list', (current) => removeOutlet(current, outletId))
        }
      />
    </Screen>
  );
}
