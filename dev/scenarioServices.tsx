import type { ReactElement } from 'react';

import type { PickFile } from '../lib/export/backup/files';
import type { ExportPdf } from '../lib/export/pdf/pdfDocument';
import type { KeyValueStore } from '../lib/storage/keyValueStore';
import type { Services } from '../providers/ServicesProvider';
import { createFakeAdSlot } from './fakes/fakeAdSlot';
import { createFakeBilling, type FakeBilling } from './fakes/fakeBilling';
import { createPickedFile } from './fakes/fakeFiles';
import { createSampleBackup } from './sampleProjects';
import type { Scenario } from './scenarios';

const PDF_FAULTS: Record<NonNullable<Scenario['pdf']>, ExportPdf> = {
  slow: () => new Promise(() => undefined),
  failing: () => Promise.reject(new Error('Simulated PDF export failure')),
};

const SAMPLE_PICKERS: Record<NonNullable<Scenario['pickedFile']>, PickFile> = {
  backup: async () => createPickedFile(createSampleBackup()),
  truncated: async () => createPickedFile(createSampleBackup().slice(0, 2000)),
};

function BrokenBanner(): ReactElement {
  throw new Error('Simulated render failure in the ad banner');
}

export function createScenarioServices(
  scenario: Scenario,
  keyValueStore: KeyValueStore,
  exportPdf: ExportPdf,
  { shareFile, pickFile }: Pick<Services, 'shareFile' | 'pickFile'>,
): Services & { billing: FakeBilling } {
  const adSlot = createFakeAdSlot({ isOffline: scenario.isAdOffline });
  return {
    billing: createFakeBilling({ isOwned: scenario.isPro, ...scenario.billing }),
    adSlot: scenario.isAdBroken ? { ...adSlot, load: async () => <BrokenBanner /> } : adSlot,
    keyValueStore,
    exportPdf: scenario.pdf ? PDF_FAULTS[scenario.pdf] : exportPdf,
    shareFile,
    pickFile: scenario.pickedFile ? SAMPLE_PICKERS[scenario.pickedFile] : pickFile,
  };
}
