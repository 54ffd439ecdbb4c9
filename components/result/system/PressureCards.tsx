import { memo, useMemo, useState, type ReactElement } from 'react';

import { buildBudget } from '../../../lib/report/budget';
import { buildProfileChart } from '../../../lib/report/charts/profileChart';
import { describeConnection } from '../../../lib/report/connections';
import type { Report } from '../../../lib/report/model';
import { Caption } from '../../ui/Text';
import { BudgetCard } from '../BudgetCard';
import { ChartCard } from '../ChartView';
import type { ReportProps } from '../reportProps';
import { OutletList } from './OutletList';

/** The profile and the budget to the selected connection, which starts as the critical one. */
export const PressureCards = memo(function PressureCards({
  source,
  format,
  report,
}: ReportProps & { report: Report }): ReactElement {
  const { connections } = report;
  const [pressedId, setPressedId] = useState<string>();
  const connection = connections.find(({ id }) => id === pressedId) ?? connections[0];
  const selectedId = connection?.id;
  const hasSeveralPipes = source.result.pipes.length > 1;
  const hasSeveralConnections = connections.length > 1;
  const chart = useMemo(
    () => (hasSeveralPipes ? buildProfileChart(source, selectedId) : null),
    [source, selectedId, hasSeveralPipes],
  );
  const budget = buildBudget(source, selectedId);

  return (
    <>
      {chart && (
        <ChartCard chart={chart} format={format}>
          {connection && hasSeveralConnections && (
            <Caption>To {describeConnection(connection)}. Tap an outlet to see its path.</Caption>
          )}
        </ChartCard>
      )}
      {hasSeveralConnections && (
        <OutletList
          report={report}
          format={format}
          selectedId={selectedId}
          onSelect={setPressedId}
        />
      )}
      {budget && <BudgetCard budget={budget} format={format} />}
    </>
  );
});
