import { useMemo } from 'react';

import type { DeviceDocument, Edit, SystemDocument } from '../../lib/calculation/document';
import { updateDevice } from '../../lib/calculation/edits/update';
import { evaluateDocument, type Evaluation } from '../../lib/calculation/evaluateDocument';
import { findDevice } from '../../lib/calculation/tree';
import type { DeviceResult } from '../../lib/hydraulics/result';
import { buildEquipmentReport } from '../../lib/report/equipment/equipmentReports';
import type { EquipmentReport, ReportSource } from '../../lib/report/model';
import type { DisplayFormat } from '../../lib/units/amount';
import { useDocument, useDocumentActions, useEvaluation } from '../../providers/DocumentProvider';
import { useDisplayFormat } from '../../providers/useDisplayFormat';

export interface DeviceState {
  /** Includes a previewed device. */
  document: SystemDocument;
  device: DeviceDocument;
  /** True until the device is in the stored document. */
  isPreview: boolean;
  /** True for a previewed pump or valve that the system does not require. */
  isUnnecessaryPreview: boolean;
  errors: Evaluation['errors'];
  /** `source`, `result` and `report` are null while the document has an error. */
  source: ReportSource | null;
  result: DeviceResult | null;
  report: EquipmentReport | null;
  format: DisplayFormat;
  /** Props that bind a `DocumentField` to the device. */
  binding: { ownerId: string; prepare: Edit };
  /** Adds a previewed device and applies `edit`, as one undo step. */
  applyEdit: (label: string, edit: Edit) => void;
  updateDevice: (label: string, changes: Partial<DeviceDocument>) => void;
}

const keepDocument: Edit = (document) => document;

function isUnnecessary(result: DeviceResult | null): boolean {
  if (result?.kind === 'pump') return result.boostPsi === 0;
  return result?.kind === 'valve' && result.isRequired === false;
}

/**
 * `prepare` adds the device if it is absent. Until an edit runs it on the stored document, the state
 * is that of a copy. Null when the device does not exist and there is no `prepare`.
 */
export function useDeviceState(deviceId: string, prepare = keepDocument): DeviceState | null {
  const { editDocument } = useDocumentActions();
  const storedDocument = useDocument((document) => document);
  const storedEvaluation = useEvaluation();
  const format = useDisplayFormat(storedDocument.units);
  const document = useMemo(() => prepare(storedDocument), [prepare, storedDocument]);

  const outputs = useMemo(() => {
    const prepared = prepare(storedEvaluation.document);
    const { errors, result } =
      prepared === storedEvaluation.document ? storedEvaluation : evaluateDocument(prepared);
    const source = result && { document: prepared, result };
    return {
      errors,
      source,
      result: result?.devices.find(({ id }) => id === deviceId) ?? null,
      report: source && buildEquipmentReport(source, deviceId),
    };
  }, [prepare, storedEvaluation, deviceId]);

  const device = findDevice(document, deviceId);
  if (!device) return null;
  const isPreview = document !== storedDocument;

  function applyEdit(label: string, edit: Edit): void {
    editDocument(label, (current) => edit(prepare(current)));
  }

  return {
    ...outputs,
    document,
    device,
    isPreview,
    isUnnecessaryPreview: isPreview && isUnnecessary(outputs.result),
    format,
    binding: { ownerId: deviceId, prepare },
    applyEdit,
    updateDevice: (label, changes) =>
      applyEdit(label, (current) => updateDevice(current, deviceId, changes)),
  };
}
