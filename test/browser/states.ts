import type { Page } from '@playwright/test';

import {
  findField,
  openApp,
  openMaterialSheet,
  openTab,
  pressButton,
  selectOption,
  swipeRow,
} from './actions';

type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  scenario: string;
  steps: Step[];
  /** Text that shows once the state is reached. */
  text: string | RegExp;
}

const press =
  (name: string | RegExp): Step =>
  (page) =>
    pressButton(page, name);
const select =
  (name: string): Step =>
  (page) =>
    selectOption(page, name);
const fill =
  (name: string, text: string): Step =>
  (page) =>
    findField(page, name).fill(text);
const tab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);
const swipe =
  (distance: number): Step =>
  (page) =>
    swipeRow(page, /^Well to barn/, distance);
const calculate = press('Calculate');
const openUpgrade = [tab('Settings'), press('Upgrade to Pro')];
const openDetail = [tab('History'), press(/^Riser A/)];
const save: Step = (page) => page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
const selectMeters: Step = (page) => page.getByLabel('Length unit').selectOption('m');
const openPump = [calculate, press('Booster pump')];
const openValve = [calculate, press('Pressure reducing valve')];
const openTank = [calculate, press('Pressure tank')];

const LONG_NAME = 'Building C north riser, floors 3–9 <b>as built</b> 🚿 שלום';
const LONG_NOTES =
  'Checked on site against the approved drawings.\nRecheck after the meter is replaced. '.repeat(5);

function createState(scenario: string, steps: Step[], text: string | RegExp): ScreenState {
  return { scenario, steps, text };
}

/** Every designed state of every screen, and how a user reaches it. */
// prettier-ignore
export const STATES = {
  'calculator-first-launch': createState('', [], 'Internal diameter'),
  'calculator-filled': createState('one-pipe', [], '6.63'),
  'calculator-errors': createState('', [fill('Flow', '12abc'), fill('Internal diameter', '0'), fill('Length', '30 m'), calculate], 'not meters'),
  'calculator-hint': createState('one-pipe', [fill('Internal diameter', '3/4')], 'Use 0.785'),
  'calculator-convert': createState('one-pipe', [selectMeters], 'to 30.48 m'),
  'calculator-several-pipes': createState('short-run', [select('Pipe 2')], 'At the fixture'),
  'calculator-material-sheet': createState('one-pipe', [openMaterialSheet], 'Asbestos cement'),
  'calculator-fittings': createState('short-run', [select('Pipe 2'), press('Fittings and rise')], '18.9 ft'),
  'calculator-supply': createState('short-run', [press('Supply pressure')], 'Meter loss'),
  'calculator-fixture-sheet': createState('short-run', [press('Supply pressure'), press('Pick by fixture')], 'Drinking fountain'),
  'calculator-fixtures': createState('', [press('From fixtures'), fill('Bathroom group, flush tank', '2'), press('Add one Kitchen sink')], '8.6 fixture units'),

  'result-within-limit': createState('one-pipe,no-ad', [calculate], 'Within limit'),
  'result-ad': createState('one-pipe', [calculate], 'Test ad'),
  'result-red-banner': createState('one-pipe,no-ad', [fill('Flow', '14'), calculate], 'Velocity is above 8 ft/s'),
  'result-amber-warning': createState('one-pipe,no-ad', [fill('Water temperature', '130'), calculate], 'Erosion risk in hot copper'),
  'result-notes': createState('one-pipe,no-ad', [fill('Flow', '0.3'), select('Darcy-Weisbach'), calculate], 'Laminar flow'),
  'result-si': createState('one-pipe,no-ad,si', [calculate], '76.33 kPa'),
  'result-compare': createState('one-pipe,no-ad', [fill('Water temperature', '160'), calculate, press('Compare method')], 'safe one for sizing'),
  'result-pressure-short': createState('short-run,no-ad', [calculate], /psi.* short/),
  'result-pressure-met': createState('short-run,no-ad', [calculate, press('Size this run')], /^Met/),
  'result-pipe-expanded': createState('short-run,no-ad', [calculate, press(/^Pipe 2/)], 'Other sizes'),
  'result-extreme': createState('extreme,no-ad', [calculate], 'large enough'),
  'result-save-sheet': createState('one-pipe,no-ad', [calculate, press('Save'), fill('Name', 'Riser A')], 'Save calculation'),
  'result-saved': createState('one-pipe,no-ad', [calculate, press('Save'), save], 'Saved to History'),
  'result-could-not-save': createState('one-pipe,no-ad,failing-writes', [calculate, press('Save'), fill('Name', 'Riser A'), save], 'Could not save'),
  'result-copied': createState('one-pipe,no-ad', [calculate, press('Copy')], 'Copied'),
  'result-exporting': createState('one-pipe,slow-pdf', [calculate, press('Export PDF')], 'PDF'),
  'result-export-failed': createState('one-pipe,failing-pdf', [calculate, press('Export PDF')], 'Could not export'),

  'result-with-pump': createState('well,no-ad', [calculate, press('Size a pump'), press('Done')], 'Met only with the pump'),

  'pump-needed': createState('well', openPump, 'System curve'),
  'pump-not-needed': createState('one-pipe', [...openPump, fill('Supply pressure', '60'), fill('Pressure needed', '20')], 'No pump needed'),
  'pump-missing-input': createState('one-pipe', openPump, 'to see the answer'),
  'valve-needed': createState('one-pipe', [...openValve, fill('Highest supply pressure', '150'), fill('Pressure needed', '20')], 'Set the valve to'),
  'valve-not-needed': createState('short-run', openValve, 'No valve needed'),
  'valve-no-setting': createState('one-pipe', [...openValve, fill('Highest supply pressure', '150'), fill('Pressure needed', '70')], 'No setting works'),
  'tank-new': createState('well', openTank, 'at least this total volume'),
  'tank-existing': createState('well', [...openTank, select('Existing tank'), fill('Tank volume', '20')], 'short-cycle'),
  'tank-errors': createState('well', [...openTank, select('Custom'), fill('Cut-in', '40'), fill('Cut-out', '30'), fill('Precharge', '45')], 'Cut-out must be above'),

  'history-loading': createState('slow-reads', [tab('History')], 'History'),
  'history-empty': createState('', [tab('History')], 'No saved calculations yet'),
  'history-list': createState('history', [tab('History')], 'Riser A'),
  'history-no-match': createState('history', [tab('History'), fill('Search by name', 'boiler')], 'No matches'),
  'history-swiped': createState('history', [tab('History'), swipe(90)], 'Well to barn'),
  'history-undo': createState('history', [tab('History'), swipe(260)], 'Undo'),
  'history-full': createState('full-history', [tab('History')], '10 saved'),
  'history-unreadable': createState('unreadable-record', [tab('History')], 'could not be read'),
  'history-load-failed': createState('failing-reads', [tab('History')], 'Retry'),

  'detail-view': createState('history', openDetail, 'Load into calculator'),
  'detail-edit': createState('history', [...openDetail, press('Edit')], 'Edit name and notes'),
  'detail-delete': createState('history', [...openDetail, press('Delete')], 'Delete this calculation?'),
  'detail-long-text': createState('history', [...openDetail, press('Edit'), fill('Name', LONG_NAME), fill('Notes', LONG_NOTES), save], 'as built'),

  'settings-free': createState('', [tab('Settings'), select('System')], 'System stays light'),
  'settings-pro': createState('pro', [tab('Settings')], 'Truebore Pro'),
  'settings-restoring': createState('slow-purchase', [tab('Settings'), press('Restore purchase')], 'Asking the store'),
  'settings-nothing-to-restore': createState('', [tab('Settings'), press('Restore purchase')], 'No previous purchase found'),
  'settings-prepared-by': createState('', [tab('Settings'), press('Prepared by')], 'License number'),
  'settings-formulas': createState('', [tab('Settings'), press('About formulas')], 'Swamee'),

  'upgrade-loading-price': createState('slow-price', openUpgrade, 'Getting the price'),
  'upgrade-ready': createState('', openUpgrade, 'Buy for $4.99'),
  'upgrade-buying': createState('slow-purchase', [...openUpgrade, press(/^Buy/)], 'Waiting for the store'),
  'upgrade-pending': createState('pending-purchase', [...openUpgrade, press(/^Buy/)], 'Purchase pending'),
  'upgrade-failed': createState('failed-purchase', [...openUpgrade, press(/^Buy/)], 'declined'),
  'upgrade-unavailable': createState('offline', openUpgrade, 'Store unavailable'),
  'upgrade-purchased': createState('', [...openUpgrade, press(/^Buy/)], 'yours to keep'),

  'app-error': createState('one-pipe,crash', [calculate], 'Something went wrong'),
};

/** `extraScenario` is added to the state's own, for example `dark` or `si`. */
export async function reachState(
  page: Page,
  { scenario, steps, text }: ScreenState,
  extraScenario = '',
) {
  await openApp(page, [scenario, extraScenario].filter(Boolean).join(','));
  for (const step of steps) await step(page);
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}
