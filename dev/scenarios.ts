import type { CalculatorFormValues } from '../lib/form/formValues';
import type { Settings } from '../lib/storage/storedValues';
import type { FakeBillingScript } from './fakes/fakeBilling';
import { createSampleForm, SHORT_RUN_FORM, type SamplePipe } from './sampleData';

/** How the fakes behave and what storage holds at launch. */
export interface Scenario {
  isPro?: boolean;
  billing?: FakeBillingScript;
  isAdOffline?: boolean;
  /** The ad adapter returns a banner that throws, to reach the error screen. */
  isAdBroken?: boolean;
  pdf?: 'slow' | 'failing';
  settings?: Partial<Settings>;
  draft?: CalculatorFormValues;
  recordCount?: number;
  hasUnreadableRecord?: boolean;
  storageFault?: 'write' | 'read' | 'slow-read';
}

const SLOW_MS = 120_000;
const PIPE: SamplePipe = { materialId: 'copper', sizeIn: 0.75, flowGpm: 10, lengthFt: 100 };

/** Selected by the launch URL: `?scenario=dark,history` combines two. */
export const SCENARIOS: Record<string, Scenario> = {
  pro: { isPro: true },
  dark: { isPro: true, settings: { theme: 'dark' } },
  si: { settings: { unitSystem: 'si' } },

  'one-pipe': { draft: createSampleForm([PIPE]) },
  'short-run': { draft: SHORT_RUN_FORM },
  'fifty-pipes': {
    draft: createSampleForm(
      Array.from({ length: 50 }, (_, index) => ({
        ...PIPE,
        sizeIn: 1,
        flowGpm: 22 - index * 0.25,
        lengthFt: 8,
      })),
      { supplyPsi: 60, requiredPsi: 35 },
    ),
  },
  well: {
    draft: createSampleForm(
      [{ materialId: 'pvc', sizeIn: 1, flowGpm: 10, lengthFt: 460, riseFt: 460 }],
      { supplyPsi: 0, requiredPsi: 60 },
    ),
  },
  extreme: {
    draft: createSampleForm([
      {
        ...PIPE,
        sizeIn: 0.375,
        flowGpm: 10_000,
        lengthFt: 100_000,
        riseFt: 2000,
        fittingCounts: { 'globe-valve': '999' },
      },
    ]),
  },

  history: { recordCount: 5 },
  'full-history': { recordCount: 10 },
  'medium-history': { recordCount: 1000, isPro: true },
  'large-history': { recordCount: 10_000, isPro: true },
  'unreadable-record': { recordCount: 4, hasUnreadableRecord: true },
  'failing-writes': { storageFault: 'write' },
  'failing-reads': { recordCount: 5, storageFault: 'read' },
  'slow-reads': { recordCount: 5, storageFault: 'slow-read' },

  offline: { billing: { isOffline: true }, isAdOffline: true },
  'slow-price': { billing: { queryDelayMs: SLOW_MS } },
  'slow-purchase': { billing: { buyDelayMs: SLOW_MS, restoreDelayMs: SLOW_MS } },
  'pending-purchase': { billing: { buyOutcome: 'pending' } },
  'failed-purchase': { billing: { buyOutcome: 'failed' } },
  'cancelled-purchase': { billing: { buyOutcome: 'cancelled' } },
  restorable: { billing: { isOwned: true, queryDelayMs: SLOW_MS } },

  'no-ad': { isAdOffline: true },
  'slow-pdf': { isPro: true, pdf: 'slow' },
  'failing-pdf': { isPro: true, pdf: 'failing' },
  crash: { isAdBroken: true },
};

/** Null when the URL names no scenario. */
export function parseScenario(url: string | null): Scenario | null {
  const names = new URLSearchParams(url?.split('?')[1]).get('scenario')?.split(',');
  if (!names) return null;
  return names.reduce<Scenario>((combined, name) => {
    const scenario = SCENARIOS[name];
    if (!scenario)
      throw new Error(
        `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
      );
    return { ...combined, ...scenario, settings: { ...combined.settings, ...scenario.settings } };
  }, {});
}
