import type { ReactElement } from 'react';

import type { AdSlot } from '../lib/ads/adSlot';
import type { Billing } from '../lib/billing/billing';
import type { ExportPdf } from '../lib/export/pdf/pdfDocument';
import type { PickFile, ShareFile } from '../lib/export/backup/files';
import type { KeyValueStore } from '../lib/storage/keyValueStore';
import { createRequiredContext } from './requiredContext';

/** What differs between the release, the dev entry and a test. Each entry point passes its own. */
export interface Services {
  billing: Billing;
  /** Null shows no ad and asks for no consent. */
  adSlot: AdSlot<ReactElement> | null;
  keyValueStore: KeyValueStore;
  exportPdf: ExportPdf;
  shareFile: ShareFile;
  pickFile: PickFile;
}

export const [ServicesProvider, useServices] = createRequiredContext<Services>('ServicesProvider');
