import { useMemo, type RefObject } from 'react';

import type { Edit } from '../../lib/calculation/document';
import { selectSize } from '../../lib/calculation/edits/pipeEdits';
import { applyRemedy, applySizeProposal } from '../../lib/calculation/edits/sizingEdits';
import { updateSystem } from '../../lib/calculation/edits/update';
import type { DemandMethod } from '../../lib/demand/types';
import type { Method } from '../../lib/hydraulics/pipeLoss';
import type { ActionTarget, ReportSource } from '../../lib/report/model';
import { DEMAND_METHOD_NAMES, METHOD_NAMES } from '../../lib/report/names';
import { useDocumentActions } from '../../providers/DocumentProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { announce } from '../ui/announce';
import { playSelectionHaptic } from '../ui/haptics';
import type { ScreenScrollView } from '../ui/Screen';
import type { ResultControls } from './reportProps';
import type { Sizing } from './sizing/useSizing';
import { isScreenTarget, useOpenTarget } from './useOpenTarget';

export type ResultSheet = 'proposal' | 'methods' | 'codes';

interface Options {
  source: ReportSource;
  sizing: Sizing;
  scrollRef: RefObject<ScreenScrollView | null>;
  setSheet: (sheet: ResultSheet | null) => void;
}

export interface ScreenControls extends ResultControls {
  applyProposal: () => void;
  selectMethod: (method: Method) => void;
  selectDemandMethod: (demandMethod: DemandMethod) => void;
}

/** Each edit is one undo step, and applies only to the document that its advice was made for. */
export function useResultControls({
  source,
  sizing,
  scrollRef,
  setSheet,
}: Options): ScreenControls {
  const { editDocument } = useDocumentActions();
  const { updateSettings } = useSettings();
  const openTarget = useOpenTarget();

  return useMemo(() => {
    const isOnePipe = source.result.pipes.length === 1;
    const proposal = sizing?.outcome.kind === 'proposed' ? sizing.outcome : null;

    function applyEdit(label: string, edit: Edit, shouldScroll = true): void {
      setSheet(null);
      if (
        !editDocument(label, (current) => (current === source.document ? edit(current) : current))
      )
        return;
      playSelectionHaptic();
      announce(`${label}: done. The result is updated.`);
      if (shouldScroll) scrollRef.current?.scrollTo({ y: 0 });
    }

    function applyProposal(): void {
      if (proposal) applyEdit('Apply sizes', (document) => applySizeProposal(document, proposal));
    }

    function selectMethod(method: Method): void {
      applyEdit(`Use ${METHOD_NAMES[method]}`, (document) => updateSystem(document, { method }));
    }

    function selectPipeSize(pipeId: string, sizeId: string, pipeTypeId?: string): void {
      const edit: Edit = (document) => selectSize(document, pipeId, sizeId, pipeTypeId);
      applyEdit('Change size', edit, isOnePipe);
    }

    function runAction(target: ActionTarget): void {
      if (isScreenTarget(target)) {
        setSheet(null);
        return openTarget(target);
      }
      switch (target.kind) {
        case 'size-system':
          // The button's label states the whole change only for one pipe with no new valve.
          return isOnePipe && proposal?.valves.length === 0
            ? applyProposal()
            : setSheet('proposal');
        case 'apply-remedy':
          return applyEdit('Apply the change', (document) => applyRemedy(document, target.remedy));
        case 'compare-methods':
          return setSheet('methods');
        case 'use-darcy-weisbach':
          return selectMethod('dw');
        case 'use-size':
          return selectPipeSize(target.pipeId, target.sizeId, target.pipeTypeId);
      }
    }

    return {
      sizing,
      runAction,
      applyProposal,
      selectMethod,
      selectSize: selectPipeSize,
      openCodeComparison: () => setSheet('codes'),
      selectDemandMethod(demandMethod) {
        const label = `Use ${DEMAND_METHOD_NAMES[demandMethod]}`;
        applyEdit(label, (document) => updateSystem(document, { demandMethod }));
        void updateSettings({ demandMethod });
      },
    };
  }, [source, sizing, scrollRef, setSheet, editDocument, updateSettings, openTarget]);
}
