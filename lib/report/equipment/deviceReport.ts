import type { Finding } from '../../hydraulics/findings';
import type { Phrase } from '../../units/phrase';
import { listMissingInputs } from '../checks';
import type { EquipmentReport, Notice } from '../model';
import type { SystemIndex } from '../systemIndex';

/** What differs between kinds of device. `notices` holds only advice that no finding gives. */
export type DeviceDetails = Pick<
  EquipmentReport,
  'primaryRow' | 'summary' | 'explanation' | 'keyRows' | 'notices' | 'calculationRows'
> & {
  /** The badge of a device without a finding: "Reaches cut-out". */
  passLabel: string | null;
};

export function createNote(id: string, title: Phrase, body: Phrase): Notice {
  return { id, tone: 'note', title, body, action: null };
}

/** A note with an action for each input among `causes` that the system lacks. */
export function listMissingInputNotes(
  index: SystemIndex,
  causes: readonly Finding['cause'][],
): Notice[] {
  const findings = causes.flatMap(
    (cause) => index.findings.find((item) => item.cause === cause) ?? [],
  );
  return listMissingInputs(findings, index).map(({ text, action }, noteIndex) => ({
    ...createNote(`missing-input-${noteIndex}`, 'An input is missing', text),
    action,
  }));
}
