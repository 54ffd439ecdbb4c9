import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { SYSTEM_ID } from '../../lib/calculation/document';
import type { FieldError } from '../../lib/calculation/fieldReader';
import {
  copyColdLengths,
  listUnmeasuredPipes,
  type LengthField,
} from '../../lib/calculation/templates/missingLengths';
import { formatCount } from '../../lib/units/formatNumber';
import { useDocumentForm } from '../../providers/DocumentFormProvider';
import {
  useDocument,
  useDocumentActions,
  useDocumentState,
} from '../../providers/DocumentProvider';
import { LiveFooter } from '../calculator/LiveFooter';
import { useCalculate } from '../calculator/useCalculate';
import { useAppNavigation, type StackParams } from '../navigation/routes';
import { useCloseWhen } from '../navigation/useCloseWhen';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { playErrorHaptic } from '../ui/haptics';
import { Screen } from '../ui/Screen';
import { Caption, Text } from '../ui/Text';
import { LengthRow } from './LengthRow';
import { listLengthRows } from './lengthRows';
import { SupplyCard } from './SupplyCard';

/** Rows are mounted this many at a time, so that a long list opens quickly. */
const PAGE_ROW_COUNT = 20;
/** The rows of the first render. The rest of the page follows in a deferred one. */
const INITIAL_ROW_COUNT = 4;
const SUPPLY_FIELD_NAMES = ['lowestPressure', 'highestPressure', 'fittingAllowance'];

function CopyColdButton(): ReactElement | null {
  const { editDocument } = useDocumentActions();
  const canCopy = useDocumentState(
    ({ evaluation: { document } }) => copyColdLengths(document) !== document,
  );
  return canCopy ? (
    <Button
      label="Use the cold lengths for hot pipes"
      icon="copy"
      variant="secondary"
      onPress={() => editDocument('Copy cold lengths', copyColdLengths)}
    />
  ) : null;
}

function LengthsFooter({ onCalculate }: { onCalculate: () => void }): ReactElement {
  const missingCount = useDocumentState(
    ({ evaluation }) => listUnmeasuredPipes(evaluation.document).length,
  );
  const text = missingCount === 0 ? 'All measured' : `${formatCount(missingCount, 'pipe')} to go`;
  return (
    <LiveFooter
      label={`Lengths: ${text}`}
      button={<Button label="Calculate" isGuarded onPress={onCalculate} />}
    >
      <Caption>Lengths</Caption>
      <Text variant="heading">{text}</Text>
    </LiveFooter>
  );
}

/** Asks for every missing length in outline order. The list is fixed when the screen opens. */
export function LengthsScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Lengths'>): ReactElement {
  const navigation = useAppNavigation();
  const revealOtherError = useCalculate();
  const { getState } = useDocumentActions();
  const { focusField, submit } = useDocumentForm();
  const [rows] = useState(() =>
    listLengthRows(getState().document, route.params?.includesMeasured === true),
  );
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const shownRowCount = useDeferredValue(rowCount, INITIAL_ROW_COUNT);
  // Undo can remove the listed pipes.
  useCloseWhen(
    useDocument(({ pipes }) => {
      const pipeIds = new Set(pipes.map(({ id }) => id));
      return rows.some(({ pipeId }) => !pipeIds.has(pipeId));
    }),
  );

  const focusRow = useCallback(
    (index: number, name: FieldError['name'] = 'length') => {
      const row = rows[index];
      if (!row) return Keyboard.dismiss();
      setRowCount((count) => (index < count ? count : index + PAGE_ROW_COUNT));
      focusField(row.pipeId, name);
    },
    [rows, focusField],
  );

  const focusNextField = useCallback(
    ({ ownerId, name }: LengthField) => {
      const index = rows.findIndex(({ pipeId }) => pipeId === ownerId);
      if (name === 'length' && rows[index]?.isRiseRequired) focusRow(index, 'rise');
      else focusRow(index + 1);
    },
    [rows, focusRow],
  );

  async function submitLengths(): Promise<void> {
    const [error] = await submit();
    if (!navigation.isFocused()) return;
    if (!error) {
      Keyboard.dismiss();
      return navigation.replace('Result');
    }
    const { ownerId, name } = error;
    const index = rows.findIndex(({ pipeId }) => pipeId === ownerId);
    if (index !== -1 && (name === 'length' || name === 'rise')) focusRow(index, name);
    else if (ownerId === SYSTEM_ID && SUPPLY_FIELD_NAMES.includes(name)) focusField(ownerId, name);
    else return revealOtherError();
    playErrorHaptic();
  }

  const shownRows = rows.slice(0, shownRowCount);
  const firstHotIndex = shownRows.findIndex(({ isHot }) => isHot);
  const splitIndex = firstHotIndex === -1 ? shownRows.length : firstHotIndex;
  const renderRows = (start: number, end?: number): ReactElement | false =>
    shownRows.slice(start, end).length > 0 && (
      <ListCard>
        {shownRows.slice(start, end).map((row) => (
          <LengthRow key={row.pipeId} row={row} onSubmit={focusNextField} />
        ))}
      </ListCard>
    );

  return (
    <Screen footer={<LengthsFooter onCalculate={() => void submitLengths()} />}>
      <SupplyCard onSubmit={() => focusRow(0)} />
      {renderRows(0, splitIndex)}
      <CopyColdButton />
      {renderRows(splitIndex)}
      {rowCount < rows.length && (
        <Button
          label="Show more pipes"
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Screen>
  );
}
