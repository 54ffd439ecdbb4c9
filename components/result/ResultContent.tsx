import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';

import { buildReport } from '../../lib/report/buildReport';
import { listInputSections } from '../../lib/report/inputs';
import {
  HIGH_VELOCITY_NOTICE_ID,
  type Notice,
  type Report,
  type ReportSource,
} from '../../lib/report/model';
import { formatPhrase } from '../../lib/units/phrase';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { EquipmentList } from '../equipment/EquipmentList';
import { SavedEquipment } from '../equipment/SavedEquipment';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FlowRangeCard } from './FlowRangeCard';
import { Notices } from './Notices';
import type { ReportProps, ResultControls } from './reportProps';
import { SectionCard } from './SectionCard';
import { assignSizeAdvice } from './sizing/sizeAdvice';
import { SizeTable } from './sizing/SizeTable';
import { SizingCard } from './sizing/SizingCard';
import { SummaryCard } from './SummaryCard';
import { CodeCards } from './system/CodeCards';
import { PipeList } from './system/PipeList';
import { PressureCards } from './system/PressureCards';
import { UncheckedCard } from './UncheckedCard';
import { VelocityGauge } from './VelocityGauge';

interface SectionProps extends ReportProps {
  report: Report;
  controls?: ResultControls;
}

function PrimaryResult({ source, format, report, controls }: SectionProps): ReactElement {
  const pipeCount = source.result.pipes.length;
  const sizing = controls?.sizing ?? null;
  const { notices, summaryLabel } = assignSizeAdvice(report, sizing, pipeCount);
  const actionProps = { format, onAction: controls?.runAction };
  const isAboveSummary = ({ id }: Notice): boolean =>
    pipeCount === 1 && id === HIGH_VELOCITY_NOTICE_ID;

  return (
    <>
      <Notices {...actionProps} notices={notices.filter(isAboveSummary)} />
      <SummaryCard primary={report.primary} status={report.status} format={format}>
        {controls && summaryLabel !== null && (
          <Button
            label={formatPhrase(summaryLabel, format)}
            variant="onSummary"
            isGuarded
            onPress={() => controls.runAction({ kind: 'size-system' })}
          />
        )}
      </SummaryCard>
      <Notices
        {...actionProps}
        notices={notices.filter((notice) => notice.tone !== 'note' && !isAboveSummary(notice))}
      />
      {controls && sizing?.outcome.kind === 'impossible' && (
        <SizingCard
          title="What to change"
          report={sizing.report}
          format={format}
          onAction={controls.runAction}
        />
      )}
    </>
  );
}

function OnePipeCards({ source, format, report, controls }: SectionProps): ReactElement {
  const sizing = controls?.sizing;
  return (
    <>
      <Card>
        <VelocityGauge report={report.velocity} format={format} />
      </Card>
      <PressureCards source={source} format={format} report={report} />
      {controls && (
        <SizeTable
          source={source}
          format={format}
          pipeId={report.velocity.pipeId}
          onSelect={controls.selectSize}
        />
      )}
      {controls && sizing?.outcome.kind === 'proposed' && report.status.tone === 'success' && (
        <SizingCard
          title="A smaller size works"
          report={sizing.report}
          format={format}
          onAction={controls.runAction}
        />
      )}
    </>
  );
}

function ResultDetails(props: SectionProps): ReactElement {
  const { source, format, report, controls } = props;
  const reportProps = { source, format, report };
  const actionProps = { format, onAction: controls?.runAction };
  const isOnePipe = source.result.pipes.length === 1;
  const outcome = controls?.sizing?.outcome;
  const uncheckedCard = <UncheckedCard {...actionProps} checks={report.unchecked} />;

  return (
    <>
      {isOnePipe ? (
        <>
          <OnePipeCards {...props} />
          {uncheckedCard}
        </>
      ) : (
        <>
          <PressureCards {...reportProps} />
          {uncheckedCard}
          <PipeList source={source} format={format} controls={controls} />
        </>
      )}
      <Notices {...actionProps} notices={report.notices.filter(({ tone }) => tone === 'note')} />
      {controls ? (
        <EquipmentList {...reportProps} onAction={controls.runAction} />
      ) : (
        <SavedEquipment reports={report.equipment} format={format} />
      )}
      {report.connections.length <= 1 && (
        <FlowRangeCard
          source={source}
          format={format}
          proposedResult={isOnePipe && outcome?.kind === 'proposed' ? outcome.result : undefined}
        />
      )}
      <CodeCards {...reportProps} onCompareCodes={controls?.openCodeComparison} />
      {listInputSections(source).map((section, index) => (
        <SectionCard key={index} section={section} format={format} />
      ))}
    </>
  );
}

interface Props extends ReportSource {
  /** Absent on Detail, which shows a saved record and offers no edits. */
  controls?: ResultControls;
}

/** The cards of Result and Detail. The details render second, so that the screen opens at once. */
export const ResultContent = memo(function ResultContent({
  document,
  result,
  controls,
}: Props): ReactElement {
  const format = useDisplayFormat(document.units);
  const source = useMemo(() => ({ document, result }), [document, result]);
  const report = useMemo(() => buildReport(source), [source]);
  const isFirstRender = useDeferredValue(false, true);
  const props = { source, format, report, controls };
  return (
    <>
      <PrimaryResult {...props} />
      {!isFirstRender && <ResultDetails {...props} />}
    </>
  );
});
