import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';

import { findRecordProblem } from '../../lib/calculation/record';
import type { StackParams } from '../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { DetailView } from './DetailView';
import { useStoredCalculation, type StoredCalculation } from './useStoredCalculation';

export function DetailScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Detail'>): ReactElement {
  const { stored, reload } = useStoredCalculation(route.params.id);
  // The last record read stays displayed during the closing transition after a delete.
  const [displayed, setDisplayed] = useState<StoredCalculation | null>(null);
  if (stored?.calculation && stored !== displayed) setDisplayed(stored);

  const calculation = displayed?.calculation;
  const isBroken = useMemo(
    () => calculation && findRecordProblem(calculation) === 'broken-tree',
    [calculation],
  );
  if (calculation && !isBroken)
    return <DetailView calculation={calculation} project={displayed.project} />;

  return (
    <Screen isScrollable={false}>
      {stored && (
        <EmptyState
          icon="circle-alert"
          title="Could not open this calculation"
          body="Nothing was deleted. Try again, or restore it from a backup."
        >
          <Button label="Try again" onPress={reload} />
        </EmptyState>
      )}
    </Screen>
  );
}
