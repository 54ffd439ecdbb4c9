import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DATA_SOURCES } from '../../../lib/report/formulas/sources';
import { PIPE_TOPICS, RUN_TOPICS } from '../../../lib/report/formulas/topics';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Caption, Text } from '../../ui/Text';
import { MaterialTable } from './MaterialTable';
import { TopicCard } from './TopicCard';

export function FormulasScreen(): ReactElement {
  return (
    <Screen>
      {PIPE_TOPICS.map((topic) => (
        <TopicCard key={topic.title} topic={topic} />
      ))}
      <MaterialTable />
      {RUN_TOPICS.map((topic) => (
        <TopicCard key={topic.title} topic={topic} />
      ))}
      <Card title="Data sources">
        {DATA_SOURCES.map(({ subject, description }) => (
          <View key={subject} accessible style={layout.tightStack}>
            <Text variant="labelStrong">{subject}</Text>
            <Text variant="detail" color="textSecondary">
              {description}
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
