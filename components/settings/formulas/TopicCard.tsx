import type { ReactElement } from 'react';

import { listSymbols } from '../../../lib/report/formulas/equations';
import type { FormulaTopic } from '../../../lib/report/formulas/topics';
import { Card, Divider } from '../../ui/Card';
import { RowList } from '../../ui/RowList';
import { Text } from '../../ui/Text';
import { EquationView } from './EquationView';
import { SymbolList } from './SymbolList';

export function TopicCard({ topic }: { topic: FormulaTopic }): ReactElement {
  const { title, summary, equations, rows, remarks } = topic;
  const symbols = listSymbols(equations.map(({ equation }) => equation));
  return (
    <Card title={title}>
      <Text>{summary}</Text>
      {equations.map(({ equation, caption }) => (
        <EquationView key={equation.spokenText} equation={equation} caption={caption} />
      ))}
      {symbols.length > 0 && <SymbolList symbols={symbols} />}
      <Divider />
      {rows && <RowList rows={rows} />}
      {remarks.map((remark) => (
        <Text key={remark} variant="detail" color="textSecondary">
          {remark}
        </Text>
      ))}
    </Card>
  );
}
