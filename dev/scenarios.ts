import type { SystemDocument } from '../lib/calculation/document';
import type { Settings } from '../lib/settings/settings';
import type { FakeBillingScript } from './fakes/fakeBilling';
import {
  APARTMENTS,
  createLargeSystem,
  EXTREME,
  GRAVITY_LINE,
  HOUSE,
  LOOP,
  ONE_PIPE,
  PUMP_CURVE,
  REFERENCE_LIST,
  SHORT_RUN,
  WELL,
} from './samples/documents';
import { HIGH_SUCTION, HOT_LOOP, OVER_RATING, SIPHON } from './samples/limitCases';

/** How the fakes behave and what storage holds at launch. */
export interface Scenario {
  isPro?: boolean;
  billing?: FakeBillingScript;
  isAdOffline?: boolean;
  /** The ad adapter returns a banner that throws, to reach the error screen. */
  isAdBroken?: boolean;
  pdf?: 'slow' | 'failing';
  settings?: Partial<Settings>;
  draft?: SystemDocument;
  recordCount?: number;
  hasUnreadableRecord?: boolean;
  /** Two projects with two calculations each, and a backup made two days ago. */
  hasProjects?: boolean;
  /** A record whose saved figure differs from the current solver's. */
  hasOutdatedRecord?: boolean;
  preservedDraft?: Scenario['draft'];
  /** Replaces the file chooser with a sample file. */
  pickedFile?: 'backup' | 'truncated';
  storageFault?: 'write' | 'read' | 'slow-read';
}

const SLOW_MS = 120_000;

/** Selected by the launch URL: `?scenario=dark,history` combines two. */
export const SCENARIOS: Record<string, Scenario> = {
  pro: { isPro: true },
  dark: { isPro: true, settings: { theme: 'dark' } },
  si: { settings: { unitSystem: 'si' } },

  'one-pipe': { draft: ONE_PIPE },
  'short-run': { draft: SHORT_RUN },
  well: { draft: WELL },
  'pump-curve': { draft: PUMP_CURVE },
  'gravity-line': { draft: GRAVITY_LINE },
  loop: { draft: LOOP },
  'hot-loop': { draft: HOT_LOOP },
  'over-rating': { draft: OVER_RATING },
  siphon: { draft: SIPHON },
  'high-suction': { draft: HIGH_SUCTION },
  house: { draft: HOUSE },
  apartments: { draft: APARTMENTS },
  'large-system': { draft: createLargeSystem(500) },
  extreme: { draft: EXTREME },
  'reference-list': { draft: REFERENCE_LIST },

  history: { recordCount: 5 },
  'full-history': { recordCount: 10 },
  'medium-history': { recordCount: 1000, isPro: true },
  'large-history': { recordCount: 10_000, isPro: true },
  'unreadable-record': { recordCount: 4, hasUnreadableRecord: true },
  projects: { hasProjects: true },
  'outdated-record': { hasOutdatedRecord: true },
  'preserved-draft': { preservedDraft: ONE_PIPE },
  'picked-backup': { pickedFile: 'backup' },
  'picked-truncated': { pickedFile: 'truncated' },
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
