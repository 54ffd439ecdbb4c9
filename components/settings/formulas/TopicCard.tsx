import type { ReactElement } from 'react';

import { formatRow } from '../../../lib/report/formatRow';
import {
  listSymbols,
  type Equation,
  type EquationId,
} from '../../../lib/report/formulas/equations';
import type { FormulaTopic } from '../../../lib/report/formulas/topic';
import type { DisplayFormat } from '../../../lib/units/amount';
import { attachUnits } from '../../../lib/units/formatNumber';
import { formatPhrase, type Phrase } from '../../../lib/units/phrase';
import { Card, Divider } from '../../ui/Card';
import { RowList } from '../../ui/RowList';
import { Text } from '../../ui/Text';
import { EquationView } from './EquationView';
import { SymbolList } from './SymbolList';

interface TopicCardProps {
  topic: FormulaTopic;
  equations: Record<EquationId, Equation>;
  format: DisplayFormat;
}

export function TopicCard({ topic, equations, format }: TopicCardProps): ReactElement {
  const symbols = listSymbols(topic.equations.map(({ id }) => equations[id]));
  const formatText = (text: Phrase): string => attachUnits(formatPhrase(text, format));
  return (
    <Card title={topic.title}>
      <Text>{formatText(topic.summary)}</Text>
      {topic.equations.map(({ id, caption }) => (
        <EquationView key={id} equation={equations[id]} caption={caption && formatText(caption)} />
      ))}
      {symbols.length > 0 && <SymbolList symbols={symbols} />}
      <Divider />
      {topic.rows && <RowList rows={topic.rows.map((row) => formatRow(row, format))} />}
      {topic.remarks.map((remark, index) => (
        <Text key={index} variant="detail" color="textSecondary">
          {formatText(remark)}
        </Text>
      ))}
    </Card>
  );
}
