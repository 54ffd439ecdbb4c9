import { useMemo, useState } from 'react';
import { v7 as createUuid } from 'uuid';

import type { SystemDocument } from '../../lib/calculation/document';
import { localizeDocument } from '../../lib/calculation/localizeDocument';
import {
  createRecord,
  createSummary,
  updateRecord,
  type SavedCalculation,
} from '../../lib/calculation/record';
import { isSameOutcome } from '../../lib/calculation/summary';
import { getFirstPipe } from '../../lib/calculation/tree';
import { updateCalculations } from '../../lib/history/calculations';
import {
  createRecordDetails,
  createTypedDetails,
  type TypedDetails,
} from '../../lib/history/details';
import type { Project } from '../../lib/history/project';
import { getEntryTitle } from '../../lib/history/search';
import type { SystemResult } from '../../lib/hydraulics/result';
import { createCanonicalJson } from '../../lib/storage/canonicalJson';
import { useDocumentActions, useDocumentState } from '../../providers/DocumentProvider';
import { useHistory } from '../../providers/HistoryProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';
import type { DetailsSheetProps, SaveAction } from './DetailsSheet';
import { useStoredCalculation } from './useStoredCalculation';

interface SaveState {
  /** True if the record already holds this document and this outcome. */
  isSaved: boolean;
  /** The record that the document was saved as or loaded from. It may since have been edited. */
  savedCalculation: (SavedCalculation & { project: Project | null }) | null;
  openSaveSheet: () => void;
  /** Null while the sheet is closed. */
  sheetProps: DetailsSheetProps | null;
}

function isSameDocument(saved: SystemDocument, document: SystemDocument): boolean {
  const localized = localizeDocument(saved, document.decimalSeparator);
  return createCanonicalJson(localized) === createCanonicalJson(document);
}

export function useSaveCalculation(source: {
  document: SystemDocument;
  result: SystemResult;
}): SaveState {
  const { document, result } = source;
  const { store, addCalculation, unsavedDetails } = useHistory();
  const { linkRecord } = useDocumentActions();
  const showToast = useShowToast();
  const format = useDisplayFormat(document.units);
  const recordId = useDocumentState((state) => state.recordId);
  const { stored } = useStoredCalculation(recordId);
  // One id for every attempt in a sheet, so that a second tap or a retry rewrites the same record.
  const [newId, setNewId] = useState<string | null>(null);

  const record = stored?.calculation ?? null;
  const isSaved = useMemo(
    () =>
      record !== null &&
      isSameOutcome(record.result, result) &&
      isSameDocument(record.document, document),
    [record, document, result],
  );
  const detailsKey = `${recordId} ${getFirstPipe(document).id}`;
  const projectId = record?.projectId ?? null;

  function createAddAction(label: string, id: string): SaveAction {
    return {
      label,
      async save(details, maxCount) {
        const created = createRecord(source, createRecordDetails(details, projectId), new Date());
        const outcome = await addCalculation({ ...created, id }, maxCount);
        if (outcome === 'saved') {
          linkRecord(id);
          showToast('Saved to History');
        } else unsavedDetails.set(detailsKey, details);
        return outcome;
      },
    };
  }

  function createUpdateAction(id: string): SaveAction {
    return {
      label: 'Update',
      async save(details) {
        const updatedCount = await updateCalculations(store, [id], (current) =>
          updateRecord(
            current,
            source,
            createRecordDetails(details, current.projectId),
            new Date(),
          ),
        );
        if (updatedCount === 1) showToast('Updated in History');
        else unsavedDetails.set(detailsKey, details);
        return updatedCount === 1 ? 'saved' : 'failed';
      },
    };
  }

  /** Text typed over a record's name is kept only if a save of it was refused or failed. */
  function closeSheet(details: TypedDetails | null): void {
    if (!details) unsavedDetails.delete(detailsKey);
    else if (!record || unsavedDetails.has(detailsKey)) unsavedDetails.set(detailsKey, details);
    setNewId(null);
  }

  function createSheetProps(id: string): DetailsSheetProps {
    return {
      title: 'Save calculation',
      caption: record
        ? `Update replaces “${getEntryTitle(record, format)}”. Save as new keeps both.`
        : undefined,
      namePlaceholder: getEntryTitle({ name: null, summary: createSummary(result) }, format),
      initialDetails: unsavedDetails.get(detailsKey) ?? createTypedDetails(record),
      currentProject: stored?.project ?? null,
      actions: record
        ? [createUpdateAction(record.id), createAddAction('Save as new', id)]
        : [createAddAction('Save', id)],
      onClose: closeSheet,
    };
  }

  return {
    isSaved,
    savedCalculation: record && { ...record, project: stored?.project ?? null },
    openSaveSheet: () => setNewId((id) => id ?? createUuid()),
    sheetProps: newId !== null && stored ? createSheetProps(newId) : null,
  };
}
