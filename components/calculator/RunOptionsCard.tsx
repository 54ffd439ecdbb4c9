import type { ReactElement } from 'react';

import { describeFittings, describeSupply } from '../../lib/form/formSummaries';
import { useCalculatorForm, useFormSelector } from '../../providers/CalculatorFormProvider';
import { useAppNavigation } from '../navigation/routes';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** The optional parts of a run. */
export function RunOptionsCard({ onAddPipe }: { onAddPipe: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { decimalSeparator } = useCalculatorForm();
  const fittingsSummary = useFormSelector((values) => describeFittings(values, decimalSeparator));
  const supplySummary = useFormSelector((values) =>
    describeSupply(values.supply, decimalSeparator),
  );

  return (
    <ListCard>
      <ListRow
        title="Fittings and rise"
        subtitle={fittingsSummary}
        onPress={() => navigation.navigate('Fittings')}
      />
      <ListRow
        title="Supply pressure"
        subtitle={supplySummary}
        onPress={() => navigation.navigate('Supply')}
      />
      <ListRow
        title="Add another pipe"
        subtitle="For a run that changes size, material or flow"
        trailing={<Icon name="plus" />}
        onPress={onAddPipe}
      />
    </ListCard>
  );
}
