import type { ReactElement } from 'react';

import { formatRow } from '../../lib/report/formatRow';
import type { ReportRow, ReportSection } from '../../lib/report/model';
import type { DisplayFormat } from '../../lib/units/amount';
import { formatPhrase } from '../../lib/units/phrase';
import { Card } from '../ui/Card';
import { RowList } from '../ui/RowList';

export function ReportRows({
  rows,
  format,
}: {
  rows: readonly ReportRow[];
  format: DisplayFormat;
}): ReactElement {
  return <RowList rows={rows.map((row) => formatRow(row, format))} />;
}

export function SectionCard({
  section,
  format,
}: {
  section: ReportSection;
  format: DisplayFormat;
}): ReactElement {
  return (
    <Card title={formatPhrase(section.title, format)}>
      <ReportRows rows={section.rows} format={format} />
    </Card>
  );
}
