import type { ReactElement } from 'react';

import type { ReportAction } from '../../../lib/report/model';
import type { ProposalReport } from '../../../lib/report/proposal';
import type { DisplayFormat } from '../../../lib/units/amount';
import { attachUnits } from '../../../lib/units/formatNumber';
import { formatPhrase } from '../../../lib/units/phrase';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { RunAction } from '../reportProps';

interface ButtonsProps {
  actions: readonly ReportAction[];
  format: DisplayFormat;
  onAction: RunAction;
}

export function ActionButtons({ actions, format, onAction }: ButtonsProps): ReactElement[] {
  return actions.map((action, index) => (
    <Button
      key={index}
      label={formatPhrase(action.label, format)}
      variant="secondary"
      isGuarded
      onPress={() => onAction(action)}
    />
  ));
}

interface Props extends Omit<ButtonsProps, 'actions'> {
  report: ProposalReport;
}

/** A sizing outcome in one paragraph, with its proposal or its remedies. */
export function SizingCard({ report, ...props }: Props): ReactElement {
  const { text, buttonLabel, after, actions } = report;
  return (
    <Card title="What to change">
      <Text variant="detail">{attachUnits(formatPhrase(text, props.format))}</Text>
      <ActionButtons
        {...props}
        actions={after && buttonLabel ? [{ kind: 'size-system', label: buttonLabel }] : actions}
      />
    </Card>
  );
}
