import type { ReactElement } from 'react';

import type { DisplayFormat } from '../../lib/units/amount';
import { formatPhrase, type Phrase } from '../../lib/units/phrase';
import { NoticeCard } from '../ui/NoticeCard';

interface Props {
  /** The current solver's outcome, or null if the document no longer solves. */
  outcome: Phrase | null;
  format: DisplayFormat;
  onRecalculate: () => void;
}

export function RecalculationNotice({ outcome, format, onRecalculate }: Props): ReactElement {
  const currentText =
    outcome === null
      ? 'Truebore now needs a change to the inputs.'
      : `Truebore now gives ${formatPhrase(outcome, format)}.`;
  return (
    <NoticeCard
      tone="warning"
      title="Today’s result is different"
      body={`${currentText} The figures below are as saved.`}
      action={{ label: 'Recalculate', onPress: onRecalculate }}
    />
  );
}
