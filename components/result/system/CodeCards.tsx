import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { hasFixtureDemand } from '../../../lib/hydraulics/planCheck/demandComparison';
import type { CheckReport, Report } from '../../../lib/report/model';
import { buildPlanCheckReport } from '../../../lib/report/planCheck';
import { buildUpcTableReport } from '../../../lib/report/upcTable';
import type { DisplayFormat } from '../../../lib/units/amount';
import { attachUnits } from '../../../lib/units/formatNumber';
import { formatPhrase } from '../../../lib/units/phrase';
import { Card, ListCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { IconTile, ListRow } from '../../ui/ListRow';
import { NoticeCard } from '../../ui/NoticeCard';
import { Caption, Text } from '../../ui/Text';
import { Disclosure } from '../Disclosure';
import type { ReportProps } from '../reportProps';
import { ReportRows } from '../SectionCard';
import { StatusText } from '../StatusLine';
import { TableView } from '../TableView';

function UpcTableCard({ source, format }: ReportProps): ReactElement | null {
  const report = buildUpcTableReport(source);
  if (!report) return null;
  const { section, tone } = report;
  const text = formatPhrase(report.text, format);
  return (
    <Card title={formatPhrase(section.title, format)}>
      {section.rows.length > 0 && <ReportRows rows={section.rows} format={format} />}
      {tone === 'note' ? (
        <Text variant="detail" color="textSecondary">
          {text}
        </Text>
      ) : (
        <NoticeCard tone={tone} title="The table and the calculation differ" body={text} />
      )}
    </Card>
  );
}

function CheckRow({ check, format }: { check: CheckReport; format: DisplayFormat }): ReactElement {
  const { title, outcome, tone } = check;
  const rule = formatPhrase(check.rule, format);
  return (
    <View accessible role="group" aria-label={`${title} check: ${outcome}. ${rule}`}>
      <View style={layout.spread}>
        <Text variant="bodyStrong">{title}</Text>
        <StatusText tone={tone} label={outcome} />
      </View>
      <Caption>{attachUnits(rule)}</Caption>
    </View>
  );
}

interface Props extends ReportProps {
  report: Report;
  onCompareCodes?: () => void;
}

/** What a plan checker reads: the code's table, the friction allowance and the checks. */
export const CodeCards = memo(function CodeCards({
  source,
  format,
  report,
  onCompareCodes,
}: Props): ReactElement {
  const planCheck = buildPlanCheckReport(source);
  return (
    <>
      <UpcTableCard source={source} format={format} />
      <ListCard title="For the inspector">
        {planCheck && (
          <Disclosure
            title={formatPhrase(planCheck.section.title, format)}
            subtitle="Developed length and allowable loss"
            leading={<IconTile name="ruler" />}
            isInitiallyExpanded={report.connections.length > 1}
          >
            <ReportRows rows={planCheck.section.rows} format={format} />
            {planCheck.note !== null && (
              <Caption>{attachUnits(formatPhrase(planCheck.note, format))}</Caption>
            )}
          </Disclosure>
        )}
        {planCheck && planCheck.capacityTables.length > 0 && (
          <Disclosure
            title="Capacity by size"
            subtitle="What each size carries at that loss"
            leading={<IconTile name="table" />}
          >
            {planCheck.capacityTables.map((table, index) => (
              <TableView key={index} table={table} format={format} />
            ))}
          </Disclosure>
        )}
        <Disclosure
          title="Checks"
          subtitle="Each rule and its source"
          leading={<IconTile name="list-checks" />}
        >
          {report.checks.map((check) => (
            <CheckRow key={check.id} check={check} format={format} />
          ))}
          {report.citations.map((citation) => (
            <Caption key={citation}>{citation}</Caption>
          ))}
        </Disclosure>
        {onCompareCodes && hasFixtureDemand(source.result) && (
          <ListRow
            title="Compare codes"
            subtitle="Sizes under IPC, UPC and IAPMO"
            leading={<IconTile name="columns-2" />}
            isGuarded
            onPress={onCompareCodes}
          />
        )}
      </ListCard>
    </>
  );
});
