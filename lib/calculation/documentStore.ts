import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unit } from '../units/units';
import type { Edit, SystemDocument } from './document';
import type { Draft } from './draft';
import { finishField, selectFieldUnit, setFieldText } from './edits/fieldEdits';
import { evaluateDocument, type Evaluation } from './evaluateDocument';
import { getFieldDefinition, getFieldKey, type FieldName } from './fields';
import { findCountError } from './limits';
import { localizeDocument } from './localizeDocument';

/** The state on the other side of an edit. */
export interface UndoStep {
  /** The edit, in the user's words. */
  label: string;
  document: SystemDocument;
  /** Present only if the edit replaced the whole calculation. */
  recordId?: string | null;
}

export interface DocumentState extends Draft {
  /** Of `document`, except just after a keystroke in a large system. */
  evaluation: Evaluation;
  /** Oldest first. */
  past: UndoStep[];
  /** The next step to redo is last. */
  future: UndoStep[];
}

/** `message` is for the user. */
export type EditOutcome =
  { status: 'applied' | 'unchanged' } | { status: 'refused'; message: string };

export interface FieldReference {
  ownerId: string;
  name: FieldName;
  /** Runs first, to create the owner if it does not exist yet. */
  prepare?: Edit;
}

export interface DocumentStore extends StoreApi<DocumentState> {
  editDocument(label: string, edit: Edit): EditOutcome;
  /** Consecutive calls with one `key` form one undo step. */
  typeText(key: string, label: string, edit: Edit): void;
  typeField(field: FieldReference, text: string, label?: string): void;
  /** Keeps a number typed since the field was entered, and converts any other. */
  selectUnit(field: FieldReference, unit: Unit): void;
  /** Tidies the text of a field that lost focus, within the undo step that typed it. */
  leaveField(field: FieldReference): void;
  /** Ends the current undo step, and brings the evaluation up to date. */
  finishTyping(): void;
  replaceDocument(label: string, document: SystemDocument, recordId: string | null): void;
  linkRecord(recordId: string | null): void;
  undo(stepCount?: number): void;
  redo(): void;
}

const MAX_UNDO_STEP_COUNT = 100;
/** Above this many pipes, a keystroke is evaluated only after `EVALUATION_DELAY_MS` without another. */
const MAX_IMMEDIATE_PIPE_COUNT = 25;
export const EVALUATION_DELAY_MS = 150;

/** Holds the document. Every change goes through `commit` or `travel`, which keep the history. */
export function createDocumentStore(draft: Draft): DocumentStore {
  const store = createStore<DocumentState>(() => ({
    ...draft,
    evaluation: evaluateDocument(draft.document),
    past: [],
    future: [],
  }));
  const { getState, setState } = store;
  /** The key of the text being typed, whose keystrokes share the latest undo step. */
  let typingKey: string | null = null;
  let evaluationTimer: ReturnType<typeof setTimeout> | undefined;

  function updateEvaluation(): void {
    clearTimeout(evaluationTimer);
    const { document, evaluation } = getState();
    if (evaluation.document !== document) setState({ evaluation: evaluateDocument(document) });
  }

  function publish(
    state: Partial<DocumentState> & Pick<Draft, 'document'>,
    isKeystroke = false,
  ): void {
    clearTimeout(evaluationTimer);
    if (isKeystroke && state.document.pipes.length > MAX_IMMEDIATE_PIPE_COUNT) {
      evaluationTimer = setTimeout(updateEvaluation, EVALUATION_DELAY_MS);
      setState(state);
    } else {
      setState({ ...state, evaluation: evaluateDocument(state.document) });
    }
  }

  function pushStep(step: UndoStep): Pick<DocumentState, 'past' | 'future'> {
    return { past: [...getState().past, step].slice(-MAX_UNDO_STEP_COUNT), future: [] };
  }

  function commit(label: string, edit: Edit, key: string | null = null): EditOutcome {
    const previous = getState().document;
    const document = edit(previous);
    if (document === previous) return { status: 'unchanged' };
    const message = findCountError(document);
    if (message) return { status: 'refused', message };

    const continuesStep = key !== null && key === typingKey;
    typingKey = key;
    publish(
      { document, ...(!continuesStep && pushStep({ label, document: previous })) },
      key !== null,
    );
    return { status: 'applied' };
  }

  /** Moves `stepCount` steps from one stack to the other, restoring each. */
  function travel(from: 'past' | 'future', to: 'past' | 'future', stepCount: number): void {
    const state = getState();
    const source = [...state[from]];
    const target = [...state[to]];
    let { document, recordId } = state;
    for (const step of source.splice(Math.max(0, source.length - stepCount)).reverse()) {
      const isReplacement = step.recordId !== undefined;
      target.push({ label: step.label, document, ...(isReplacement && { recordId }) });
      document = step.document;
      if (step.recordId !== undefined) recordId = step.recordId;
    }
    typingKey = null;
    if (source.length < state[from].length)
      publish({ document, recordId, [from]: source, [to]: target });
  }

  return {
    ...store,
    editDocument: (label, edit) => commit(label, edit),
    typeText: (key, label, edit) => void commit(label, edit, key),

    typeField({ ownerId, name, prepare }, text, label = getFieldDefinition(name).label) {
      commit(
        `Change ${label}`,
        (document) => setFieldText(prepare?.(document) ?? document, ownerId, name, text),
        getFieldKey(ownerId, name),
      );
    },

    selectUnit({ ownerId, name }, unit) {
      const keyBefore = typingKey;
      const isTyped = keyBefore === getFieldKey(ownerId, name);
      commit('Change unit', (document) => selectFieldUnit(document, ownerId, name, unit, isTyped));
      // The user may be correcting the unit that they named, so the number still counts as typed.
      if (isTyped) typingKey = keyBefore;
    },

    leaveField({ ownerId, name }) {
      const key = getFieldKey(ownerId, name);
      if (key === typingKey) commit('', (document) => finishField(document, ownerId, name), key);
      updateEvaluation();
    },

    finishTyping() {
      typingKey = null;
      updateEvaluation();
    },

    replaceDocument(label, replacement, recordId) {
      const previous = getState();
      if (replacement === previous.document && recordId === previous.recordId) return;
      typingKey = null;
      publish({
        document: localizeDocument(replacement, previous.document.decimalSeparator),
        recordId,
        ...pushStep({ label, document: previous.document, recordId: previous.recordId }),
      });
    },

    linkRecord: (recordId) => setState({ recordId }),
    undo: (stepCount = 1) => travel('past', 'future', stepCount),
    redo: () => travel('future', 'past', 1),
  };
}
