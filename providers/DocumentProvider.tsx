import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { createDocument } from '../lib/calculation/createDocument';
import type { Edit, SystemDocument } from '../lib/calculation/document';
import {
  createDocumentStore,
  type DocumentState,
  type DocumentStore,
} from '../lib/calculation/documentStore';
import { getStoredDraft, type Draft } from '../lib/calculation/draft';
import { applyUnitSystem } from '../lib/calculation/edits/fieldEdits';
import type { Evaluation } from '../lib/calculation/evaluateDocument';
import { localizeDocument } from '../lib/calculation/localizeDocument';
import type { Settings } from '../lib/settings/settings';
import { createLatestValueWriter } from '../lib/storage/latestValueWriter';
import type { LoadedValue } from '../lib/storage/storedValue';
import { getNumberLocale } from '../lib/units/locale';
import type { UnitSystem } from '../lib/units/units';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';
import { useShowToast } from './ToastProvider';
import { useAppStateChange } from './useAppStateChange';

interface DocumentActions extends Omit<DocumentStore, 'editDocument' | 'setState'> {
  /** False if the edit changed nothing or was refused. A refusal is shown as a toast. */
  editDocument(label: string, edit: Edit): boolean;
  applyUnitSystem(unitSystem: UnitSystem): void;
}

interface Props extends PropsWithChildren {
  initialDraft: LoadedValue<Draft>;
  initialSettings: Settings;
}

/** Edits within this time of each other reach storage as one write. */
const WRITE_DELAY_MS = 300;

const [DocumentContext, useDocumentActions] =
  createRequiredContext<DocumentActions>('DocumentProvider');
export { useDocumentActions };

/** Renders again only when the selected value changes. */
export function useDocumentState<Selected>(select: (state: DocumentState) => Selected): Selected {
  return useStore(useDocumentActions(), select);
}

export function useDocument<Selected>(select: (document: SystemDocument) => Selected): Selected {
  return useDocumentState((state) => select(state.document));
}

export function useEvaluation(): Evaluation {
  return useDocumentState((state) => state.evaluation);
}

function createInitialDraft({ initialDraft, initialSettings }: Props): Draft {
  const { decimalSeparator } = getNumberLocale();
  const { status, value } = initialDraft;
  return status === 'read'
    ? { ...value, document: localizeDocument(value.document, decimalSeparator) }
    : { document: createDocument({ ...initialSettings, decimalSeparator }), recordId: null };
}

/** Holds the calculation for every screen that shows or edits it, and stores it as the draft. */
export function DocumentProvider(props: Props): ReactElement {
  const { keyValueStore } = useServices();
  const showToast = useShowToast();
  const [store] = useState(() => createDocumentStore(createInitialDraft(props)));
  const [writer] = useState(() =>
    createLatestValueWriter(keyValueStore, getStoredDraft(getNumberLocale().decimalSeparator), {
      readStatus: props.initialDraft.status,
      delayMs: WRITE_DELAY_MS,
      onFailure: () => showToast('Could not keep your entries for next time'),
    }),
  );

  useEffect(() => {
    const unsubscribe = store.subscribe(({ document, recordId }, previous) => {
      if (document !== previous.document || recordId !== previous.recordId)
        writer.write({ document, recordId });
    });
    return () => {
      unsubscribe();
      writer.flush();
    };
  }, [store, writer]);
  useAppStateChange(() => writer.flush());

  const actions = useMemo<DocumentActions>(
    () => ({
      ...store,
      editDocument(label, edit) {
        const outcome = store.editDocument(label, edit);
        if (outcome.status === 'refused') showToast(outcome.message);
        return outcome.status === 'applied';
      },
      applyUnitSystem(unitSystem) {
        store.editDocument('Change units', (document) => applyUnitSystem(document, unitSystem));
      },
    }),
    [store, showToast],
  );

  return <DocumentContext value={actions}>{props.children}</DocumentContext>;
}
