import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildSubjectReport, OUTDATED_NOTICE } from '../../lib/export/subject';
import {
  HIGH_VELOCITY_NOTICE_ID,
  type Notice,
  type Report,
  type ReportSource,
} from '../../lib/report/model';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { EquipmentList } from '../equipment/EquipmentList';
import { SavedEquipment } from '../equipment/SavedEquipment';
import { Card } from '../ui/Card';
import { Deferred } from '../ui/Deferred';
import { layout } from '../ui/layout';
import { FlowRangeCard } from './FlowRangeCard';
import { InputCards } from './InputCards';
import { Notices } from './Notices';
import type { ReportProps, ResultControls } from './reportProps';
import { assignSizeAdvice, hasUnstatedCause } from './sizing/sizeAdvice';
import { SizeTable } from './sizing/SizeTable';
import { SizingCard } from './sizing/SizingCard';
import { SizingButton, UnchangedNote } from './sizing/SizingPrompt';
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
        {controls && summaryLabel !== null ? (
          <SizingButton label={summaryLabel} format={format} onAction={controls.runAction} />
        ) : (
          pipeCount > 1 && sizing && <UnchangedNote text={sizing.report.text} format={format} />
        )}
      </SummaryCard>
      <Notices
        {...actionProps}
        notices={notices.filter((notice) => notice.tone !== 'note' && !isAboveSummary(notice))}
      />
      {controls && sizing && pipeCount === 1 && hasUnstatedCause(sizing.outcome) && (
        <SizingCard report={sizing.report} format={format} onAction={controls.runAction} />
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
        <SizingCard report={sizing.report} format={format} onAction={controls.runAction} />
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
      <InputCards {...reportProps} />
    </>
  );
}

interface Props extends ReportSource {
  /** Absent on Detail, which shows a saved record and offers no edits. */
  controls?: ResultControls;
  /** A saved record that the current solver disagrees with. Its status is never green. */
  isOutdated?: boolean;
}

/** Detail renders its own notice for an outdated record, with the action to recalculate. */
function buildScreenReport(source: ReportSource, isOutdated: boolean): Report {
  const report = buildSubjectReport({ ...source, isOutdated });
  return { ...report, notices: report.notices.filter((notice) => notice !== OUTDATED_NOTICE) };
}

/** The cards of Result and Detail. The details render second, so that a tap shows the result at once. */
export const ResultContent = memo(function ResultContent({
  document,
  result,
  controls,
  isOutdated = false,
}: Props): ReactElement {
  const format = useDisplayFormat(document.units);
  const source = useMemo(() => ({ document, result }), [document, result]);
  const report = useMemo(() => buildScreenReport(source, isOutdated), [source, isOutdated]);
  const props = { source, format, report, controls };
  // Until their second render, the details can contradict the new status.
  const hasStaleDetails = useDeferredValue(report.status.tone) !== report.status.tone;
  return (
    <>
      <PrimaryResult {...props} />
      <View style={[layout.stack, hasStaleDetails && styles.stale]}>
        <Deferred>
          <ResultDetails {...props} />
        </Deferred>
      </View>
    </>
  );
});

const styles = StyleSheet.create({ stale: { opacity: 0.25 } });
