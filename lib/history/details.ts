import type { CalculationDetails } from '../calculation/record';
import type { Project } from './project';

/** A record's name, notes and project as a form holds them. */
export interface TypedDetails {
  name: string;
  notes: string;
  /** Undefined until the user selects one, so that an unreadable project is not unassigned. */
  selectedProject?: Project | null;
}

export function createTypedDetails(record: CalculationDetails | null): TypedDetails {
  return { name: record?.name ?? '', notes: record?.notes ?? '' };
}

export function createRecordDetails(
  { name, notes, selectedProject }: TypedDetails,
  currentProjectId: string | null,
): CalculationDetails {
  return {
    name: name.trim() || null,
    notes: notes.trim() || null,
    projectId: selectedProject === undefined ? currentProjectId : (selectedProject?.id ?? null),
  };
}
