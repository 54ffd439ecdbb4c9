import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Method } from '../../../lib/hydraulics/pipeLoss';
import { buildMethodComparison } from '../../../lib/report/comparison';
import { Button } from '../../ui/Button';
import { NoticeCard } from '../../ui/NoticeCard';
import { Sheet } from '../../ui/Sheet';
import { Notices } from '../Notices';
import type { ReportProps } from '../reportProps';
import { ComparisonColumn, comparisonStyles } from './ComparisonColumn';

interface Props extends ReportProps {
  onSelect: (method: Method) => void;
  onClose: () => void;
}

export function MethodSheet({ source, format, onSelect, onClose }: Props): ReactElement {
  const comparison = useMemo(() => buildMethodComparison(source), [source]);
  const other = comparison?.columns.find(({ isCurrent }) => !isCurrent);

  return (
    <Sheet
      title="Compare methods"
      onClose={onClose}
      footer={
        other && (
          <Button
            label={`Use ${other.title}`}
            variant="secondary"
            isGuarded
            onPress={() => onSelect(other.method)}
          />
        )
      }
    >
      {comparison ? (
        <>
          <View style={comparisonStyles.columns}>
            {comparison.columns.map((column) => (
              <ComparisonColumn key={column.method} column={column} format={format} />
            ))}
          </View>
          <Notices notices={[comparison.conclusion]} format={format} />
        </>
      ) : (
        <NoticeCard tone="note" title="The other method gives no result for this system" />
      )}
    </Sheet>
  );
}
