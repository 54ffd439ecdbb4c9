import type { ReactElement } from 'react';

import { useServices } from '../../providers/ServicesProvider';
import { Card } from '../ui/Card';
import { NoticeCard } from '../ui/NoticeCard';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { AD_POLICY_SECTION, POLICY_SECTIONS, POLICY_SUMMARY } from './privacyPolicy';

export function PrivacyScreen(): ReactElement {
  const sections = useServices().adSlot
    ? [...POLICY_SECTIONS.slice(0, -1), AD_POLICY_SECTION, ...POLICY_SECTIONS.slice(-1)]
    : POLICY_SECTIONS;
  return (
    <Screen>
      <NoticeCard tone="success" title="Your work stays with you" body={POLICY_SUMMARY} />
      {sections.map(({ title, body }) => (
        <Card key={title} title={title}>
          <Text color="textSecondary">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
