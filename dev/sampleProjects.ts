import { v7 as createUuid } from 'uuid';

import type { SystemDocument } from '../lib/calculation/document';
import { setFieldValue } from '../lib/calculation/edits/fieldEdits';
import { createRecord, type SavedCalculation } from '../lib/calculation/record';
import { getFirstPipe } from '../lib/calculation/tree';
import { encodeBackup } from '../lib/export/backup/backupFile';
import { encodeCalculation, encodeProject } from '../lib/history/historyItem';
import type { Project, ProjectDetails } from '../lib/history/project';
import { HOUSE, ONE_PIPE, PUMP_CURVE, SHORT_RUN, WELL } from './samples/documents';
import { calculateSample } from './samples/sampleDocument';

const DAY_MS = 86_400_000;

function getPastDate(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

function createSampleProject(details: ProjectDetails, ageDays: number): Project {
  const date = getPastDate(ageDays);
  const createdAt = date.toISOString();
  return { id: createUuid({ msecs: date.getTime() }), ...details, createdAt, updatedAt: createdAt };
}

export function createSampleProjects(): { projects: Project[]; calculations: SavedCalculation[] } {
  const house = createSampleProject(
    { name: '14 Alder Street', address: '14 Alder Street, Eugene, OR', client: 'M. Peña' },
    5,
  );
  const well = createSampleProject({ name: 'Ridge Road well', address: '', client: '' }, 6);
  const jobs: [string, string | null, SystemDocument, Project, number][] = [
    ['Whole house', 'Permit set. Repipe in PEX above the slab.', HOUSE, house, 0],
    ['Upstairs bath', null, SHORT_RUN, house, 1],
    ['Pump check', 'Curve from the maker’s sheet.', PUMP_CURVE, well, 4],
    ['Drop pipe', null, WELL, well, 4.001],
  ];
  const calculations = jobs.map(([name, notes, document, { id }, ageDays]) =>
    createRecord(calculateSample(document), { name, notes, projectId: id }, getPastDate(ageDays)),
  );
  return { projects: [house, well], calculations };
}

/** A record whose saved result is for 100 ft, and whose document is for 110 ft. */
export function createOutdatedRecord(): SavedCalculation {
  const details = { name: 'Older job', notes: null, projectId: null };
  const record = createRecord(calculateSample(ONE_PIPE), details, getPastDate(400));
  return {
    ...record,
    document: setFieldValue(ONE_PIPE, getFirstPipe(ONE_PIPE).id, 'length', 110),
    summary: { ...record.summary, isOutdated: true },
  };
}

export function createSampleBackup(): string {
  const { projects, calculations } = createSampleProjects();
  return encodeBackup({
    scope: 'all',
    createdAt: new Date().toISOString(),
    preparedBy: { name: 'Dana Reyes', company: 'Reyes Plumbing', licenseNumber: 'MP-1042' },
    projectTexts: projects.map((project) => encodeProject(project).text),
    calculationTexts: calculations.map((calculation) => encodeCalculation(calculation).text),
    unreadable: [],
  });
}
