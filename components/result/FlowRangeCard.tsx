import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SystemResult } from '../../lib/hydraulics/result';
import { buildLongestPipeReport, buildMaxFlowReport } from '../../lib/report/advice';
import { buildLossChart } from '../../lib/report/charts/lossChart';
import { formatRow } from '../../lib/report/formatRow';
import { attachUnits } from '../../lib/units/formatNumber';
import { formatPhrase } from '../../lib/units/phrase';
import { Card, Divider } from '../ui/Card';
import { layout } from '../ui/layout';
import { ValueRow } from '../ui/RowList';
import { Caption } from '../ui/Text';
import { ChartView } from './ChartView';
import type { ReportProps } from './reportProps';

interface Props extends ReportProps {
  /** Drawn as a second curve. */
  proposedResult?: SystemResult;
}

/** Loss against flow, the most flow within the limits and the longest pipe. Each solves again. */
export const FlowRangeCard = memo(function FlowRangeCard({
  source,
  format,
  proposedResult,
}: Props): ReactElement | null {
  const chart = buildLossChart(source, proposedResult);
  const reports = [buildMaxFlowReport(source), buildLongestPipeReport(source)].filter(
    (report) => report !== null,
  );
  if (!chart && reports.length === 0) return null;

  return (
    <Card title={chart?.title}>
      {chart && <ChartView chart={chart} format={format} />}
      {reports.map(({ row, text }, index) => (
        <Fragment key={index}>
          {(chart || index > 0) && <Divider />}
          <View style={layout.tightStack}>
            <ValueRow row={formatRow(row, format)} isStrong />
            <Caption>{attachUnits(formatPhrase(text, format))}</Caption>
          </View>
        </Fragment>
      ))}
    </Card>
  );
});
