import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DEMAND_TOPICS } from '../../../lib/report/formulas/demandTopics';
import { createEquations } from '../../../lib/report/formulas/equations';
import { PIPE_TOPICS } from '../../../lib/report/formulas/pipeTopics';
import { DATA_SOURCES } from '../../../lib/report/formulas/sources';
import { SYSTEM_TOPICS } from '../../../lib/report/formulas/systemTopics';
import type { FormulaTopic } from '../../../lib/report/formulas/topic';
import { attachUnits } from '../../../lib/units/formatNumber';
import { formatPhrase } from '../../../lib/units/phrase';
import { useDisplayFormat } from '../../../providers/useDisplayFormat';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Caption, Text } from '../../ui/Text';
import { MaterialTable } from './MaterialTable';
import { TopicCard } from './TopicCard';

export function FormulasScreen(): ReactElement {
  const format = useDisplayFormat();
  const equations = createEquations(format);
  const renderTopic = (topic: FormulaTopic): ReactElement => (
    <TopicCard key={topic.title} topic={topic} equations={equations} format={format} />
  );
  return (
    <Screen>
      {PIPE_TOPICS.map(renderTopic)}
      <MaterialTable locale={format} />
      {DEMAND_TOPICS.map(renderTopic)}
      {SYSTEM_TOPICS.map(renderTopic)}
      <Card title="Data sources">
        {DATA_SOURCES.map(({ subject, description }) => (
          <View key={subject} accessible style={layout.tightStack}>
            <Text variant="labelStrong">{subject}</Text>
            <Text variant="detail" color="textSecondary">
              {attachUnits(formatPhrase(description, format))}
            </Text>
          </View>
        ))}
      </Card>
      <Caption style={layout.centeredText}>
        Code tables and standards come mostly from reprints. Check them against the edition in
        force.
      </Caption>
    </Screen>
  );
}
