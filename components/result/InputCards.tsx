import type { ReactElement } from 'react';

import { getFirstSegment } from '../../lib/hydraulics/supplyRun';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { listConditionRows, listSegmentInputRows } from '../../lib/report/inputRows';
import { listFixtureSections } from '../../lib/report/reportSections';
import { buildSegmentRows } from '../../lib/report/resultRows';
import type { ReportSection } from '../../lib/report/rows';
import type { UnitSystem } from '../../lib/units/units';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { Card } from '../ui/Card';
import { RowList } from '../ui/RowList';

/** In a run of several pipes, each pipe's own rows are in `PipeList`. */
function listSections(result: CalculationResult, unitSystem: UnitSystem): ReportSection[] {
  const conditionRows = listConditionRows(result, unitSystem);
  if (result.segments.length > 1) return [{ title: 'Calculation', rows: conditionRows }];

  const segment = getFirstSegment(result);
  // Under Hazen-Williams the only coefficient is C, which is among the inputs.
  const coefficientRows =
    result.method === 'dw' ? buildSegmentRows(segment, unitSystem).coefficients : [];
  return [
    { title: 'Inputs', rows: listSegmentInputRows(segment, unitSystem) },
    ...listFixtureSections(segment, 'Fixtures', unitSystem),
    {
      title: 'Calculation',
      rows: [...conditionRows, ...coefficientRows],
    },
  ];
}

export function InputCards({ result }: { result: CalculationResult }): ReactElement[] {
  return listSections(result, useUnitSystem()).map(({ title, rows }) => (
    <Card key={title} title={title}>
      <RowList rows={rows} />
    </Card>
  ));
}
