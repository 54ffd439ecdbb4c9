import { memo, type ReactElement } from 'react';

import { listInputSections } from '../../lib/report/inputs';
import type { Report, ReportSection } from '../../lib/report/model';
import { isAmount, type Phrase } from '../../lib/units/phrase';
import type { ReportProps } from './reportProps';
import { SectionCard } from './SectionCard';

function isSameAmount(first: Phrase, second: Phrase): boolean {
  return (
    isAmount(first) &&
    isAmount(second) &&
    first.kind === second.kind &&
    first.value === second.value
  );
}

/** The outputs that no other card shows, such as the Reynolds number. */
function buildOutputSection(report: Report, inputSections: ReportSection[]): ReportSection {
  const { row, keyRows } = report.primary;
  const shownValues = [row, ...keyRows, ...inputSections.flatMap(({ rows }) => rows)]
    .map(({ value }) => value)
    .concat(report.velocity.velocity);
  return {
    title: 'Calculation',
    rows: report.resultRows.filter(
      ({ value }) => !shownValues.some((shownValue) => isSameAmount(shownValue, value)),
    ),
  };
}

export const InputCards = memo(function InputCards({
  source,
  format,
  report,
}: ReportProps & { report: Report }): ReactElement[] {
  const inputSections = listInputSections(source);
  return [buildOutputSection(report, inputSections), ...inputSections]
    .filter(({ rows }) => rows.length > 0)
    .map((section, index) => <SectionCard key={index} section={section} format={format} />);
});
