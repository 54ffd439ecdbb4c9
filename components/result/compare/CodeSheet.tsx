import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMethodInputs } from '../../../lib/calculation/methodInputs';
import type { DemandMethod } from '../../../lib/demand/types';
import { iterateDemandComparison } from '../../../lib/hydraulics/planCheck/demandComparison';
import type { DemandComparison } from '../../../lib/hydraulics/planCheck/types';
import { buildCodeComparison } from '../../../lib/report/codeComparison';
import type { ReportSource } from '../../../lib/report/model';
import { formatPhrase } from '../../../lib/units/phrase';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { NoticeCard } from '../../ui/NoticeCard';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import type { ReportProps } from '../reportProps';
import { TableView } from '../TableView';
import { useSlicedTask } from '../useSlicedTask';
import { ComparisonColumn, comparisonStyles } from './ComparisonColumn';

interface Props extends ReportProps {
  onSelect: (demandMethod: DemandMethod) => void;
  onClose: () => void;
}

function iterateComparison({
  document,
  result,
}: ReportSource): Generator<number, DemandComparison[]> {
  return iterateDemandComparison(result, listMethodInputs(document));
}

/** The demand and the sizes under each demand method. Sizing runs when the sheet opens. */
export function CodeSheet({ source, format, onSelect, onClose }: Props): ReactElement {
  const { output, progress } = useSlicedTask(iterateComparison, source);
  const comparison = useMemo(() => output && buildCodeComparison(source, output), [source, output]);
  const columns = comparison?.columns ?? [];
  const solvedColumns = columns.filter(({ primaryRow }) => primaryRow !== null);
  const otherColumns = columns.filter(({ isCurrent }) => !isCurrent);

  return (
    <Sheet
      title="Compare codes"
      onClose={onClose}
      footer={
        comparison && (
          <View style={layout.spread}>
            {otherColumns.map(({ demandMethod, title }) => (
              <Button
                key={demandMethod}
                label={`Use ${title}`}
                variant="secondary"
                isGuarded
                onPress={() => onSelect(demandMethod)}
                style={styles.button}
              />
            ))}
          </View>
        )
      }
    >
      {comparison ? (
        <>
          <View style={comparisonStyles.columns}>
            {solvedColumns.map((column) => (
              <ComparisonColumn
                key={column.demandMethod}
                column={column}
                format={format}
                isCompact={solvedColumns.length > 2}
              />
            ))}
          </View>
          {columns.map(
            ({ demandMethod, title, problem }) =>
              problem !== null && (
                <NoticeCard
                  key={demandMethod}
                  tone="note"
                  title={title}
                  body={formatPhrase(problem, format)}
                />
              ),
          )}
          <TableView table={comparison.sizeTable} format={format} />
        </>
      ) : (
        <ProgressBar label="Comparing" progress={progress} caption="Sizing under each code" />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
