import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';

import type { Evaluation } from '../../lib/calculation/evaluateDocument';
import type { ReportSource } from '../../lib/report/model';
import { useDocumentState } from '../../providers/DocumentProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import { useRevealField } from '../calculator/useRevealField';
import { DetailsSheet } from '../history/DetailsSheet';
import { useSaveCalculation } from '../history/useSaveCalculation';
import { Button } from '../ui/Button';
import { Deferred } from '../ui/Deferred';
import { EmptyState } from '../ui/EmptyState';
import { Overlay } from '../ui/Overlay';
import { Screen, type ScreenScrollView } from '../ui/Screen';
import { AdBanner } from './AdBanner';
import { CodeSheet } from './compare/CodeSheet';
import { MethodSheet } from './compare/MethodSheet';
import { CsvButton } from './CsvButton';
import { describeFieldError } from './describeFieldError';
import { ResultContent } from './ResultContent';
import { ResultFooter } from './ResultFooter';
import { ProposalSheet } from './sizing/ProposalSheet';
import { useSizing } from './sizing/useSizing';
import { useResultControls, type ResultSheet } from './useResultControls';

function ResultView({ document, result }: ReportSource): ReactElement {
  const source = useMemo(() => ({ document, result }), [document, result]);
  const format = useDisplayFormat(document.units);
  const scrollRef = useRef<ScreenScrollView>(null);
  const [sheet, setSheet] = useState<ResultSheet | null>(null);
  const { sizing, progress } = useSizing(source);
  const controls = useResultControls({ source, sizing, scrollRef, setSheet });
  const { isSaved, savedCalculation, openSaveSheet, sheetProps } = useSaveCalculation(source);
  const { name = null, notes = null, createdAt = null, project = null } = savedCalculation ?? {};
  const subject = { ...source, name, notes, createdAt };
  const sharedProps = { format, onClose: () => setSheet(null) };

  return (
    <Screen
      scrollRef={scrollRef}
      banner={<AdBanner />}
      footer={
        <ResultFooter
          subject={subject}
          project={project}
          isSaved={isSaved}
          onSave={openSaveSheet}
          onCompare={() => setSheet('methods')}
        />
      }
    >
      <ResultContent {...source} controls={controls} />
      <Deferred>
        <CsvButton subject={subject} />
      </Deferred>
      {sheetProps && <DetailsSheet {...sheetProps} />}
      {sheet !== null && (
        <Overlay>
          {sheet === 'proposal' && (
            <ProposalSheet
              {...sharedProps}
              sizing={sizing}
              progress={progress}
              onAction={controls.runAction}
              onApply={controls.applyProposal}
            />
          )}
          {sheet === 'methods' && (
            <MethodSheet {...sharedProps} source={source} onSelect={controls.selectMethod} />
          )}
          {sheet === 'codes' && (
            <CodeSheet {...sharedProps} source={source} onSelect={controls.selectDemandMethod} />
          )}
        </Overlay>
      )}
    </Screen>
  );
}

/** Shown when an undo, or an edit on a screen opened from Result, leaves the document invalid. */
function IncompleteResult({ document, errors }: Evaluation): ReactElement {
  const revealField = useRevealField();
  const [error] = errors;
  return (
    <Screen isScrollable={false}>
      <EmptyState
        icon="pencil"
        title="No result yet"
        body={error ? describeFieldError(document, error) : ''}
      >
        {error && (
          <Button label="Go to it" onPress={() => revealField(error.ownerId, error.name)} />
        )}
      </EmptyState>
    </Screen>
  );
}

/** Keeps the last evaluation while the screen is covered, so keystrokes above it do not render it. */
function useFocusedEvaluation(): Evaluation | null {
  const isFocused = useIsFocused();
  const current = useDocumentState((state) => (isFocused ? state.evaluation : null));
  const [previous, setPrevious] = useState(current);
  if (current && current !== previous) setPrevious(current);
  return current ?? previous;
}

export function ResultScreen(): ReactElement | null {
  const evaluation = useFocusedEvaluation();
  if (!evaluation) return null;
  const { document, result } = evaluation;
  return result ? (
    <ResultView document={document} result={result} />
  ) : (
    <IncompleteResult {...evaluation} />
  );
}
