import {
  calculate,
  createFreeState,
  createState,
  fill,
  press,
  pressInSheet,
  select,
} from '../steps';

const save = pressInSheet('Save');
const openSizing = press(/^Size this system/);
const applySizes = [openSizing, press('Apply these sizes')];
const selectUpc = [calculate, press('Compare codes'), press('Use UPC')];
const openPump = [calculate, press(/^(Booster|Well) pump/)];
const openValve = [calculate, press(/^Pressure reducing valve/)];
const openTank = [calculate, press(/^Pressure tank/)];

// prettier-ignore
export const RESULT_STATES = {
  'result-within-limit': createState('one-pipe,no-ad', [calculate], 'Other sizes'),
  'result-ad': createFreeState('one-pipe', [calculate], 'Test ad'),
  'result-red-banner': createState('one-pipe,no-ad', [fill('Flow', '14'), calculate], /^Use 1″ pipe/),
  'result-amber-warning': createState('one-pipe,no-ad', [fill('Water temperature', '130'), calculate], 'Erosion risk'),
  'result-notes': createState('one-pipe,no-ad', [fill('Flow', '0.3'), select('Darcy-Weisbach'), calculate], 'Laminar flow'),
  'result-si': createState('one-pipe,no-ad,si', [calculate], '76.33'),
  'result-compare': createState('one-pipe,no-ad', [fill('Water temperature', '160'), calculate, press('Compare method')], 'safe one for sizing'),
  'result-pressure-short': createState('short-run,no-ad', [calculate], /psi.* short/),
  'result-pressure-met': createState('short-run,no-ad', [calculate, ...applySizes], /to\sspare$/),
  'result-pipe-expanded': createState('short-run,no-ad', [calculate, press(/^Pipe 2/)], 'Other sizes'),
  'result-extreme': createState('extreme,no-ad', [calculate], 'What to change'),
  'result-no-sizes-one-pipe': createState('well,no-ad', [calculate], 'No pipe size can fix this'),
  'result-found-flow': createState('gravity-line,no-ad', [calculate], 'Delivered flow'),
  'result-loop': createState('loop,no-ad', [calculate], 'Circulator head'),
  'result-hot-loop': createState('hot-loop,no-ad', [calculate], 'Too fast for a hot loop'),
  'result-over-rating': createState('over-rating,no-ad', [calculate], 'over its pressure rating'),
  'result-siphon': createState('siphon,no-ad', [calculate], 'runs as a siphon'),
  'result-high-suction': createState('high-suction,no-ad', [calculate], 'cannot be lifted that far'),
  'result-pump-stalled': createState('pump-curve,no-ad', [...openPump, fill('Head 3', '60'), fill('Head 2', '80'), fill('Head 1', '100'), press('Done')], 'No water reaches it'),
  'result-pump-curve': createState('pump-curve,no-ad', [calculate], 'Well pump'),
  'result-incomplete': createState('one-pipe,no-ad', [fill('Length', ''), fill('Flow', '12'), fill('Length', '50'), calculate, press('Undo')], 'No result yet'),
  'result-save-sheet': createState('one-pipe,no-ad', [calculate, press('Save'), fill('Name', 'Riser A')], 'Notes'),
  'result-saved': createState('one-pipe,no-ad', [calculate, press('Save'), save], 'Saved'),
  'result-could-not-save': createState('one-pipe,no-ad,failing-writes', [calculate, press('Save'), fill('Name', 'Riser A'), save], 'Could not save'),
  'result-copied': createState('one-pipe,no-ad', [calculate, press('Copy')], 'Copied'),
  'result-exporting': createState('one-pipe,slow-pdf', [calculate, press('Export PDF')], 'PDF'),
  'result-export-failed': createState('one-pipe,failing-pdf', [calculate, press('Export PDF')], 'Could not export'),

  'system-failing': createState('house,no-ad', [calculate], /changes$/),
  'system-proposal': createState('house,no-ad', [calculate, openSizing], 'Apply these sizes'),
  'system-met': createState('house,no-ad', [calculate, ...applySizes], '12 of 12 are met'),
  'system-outlets': createState('house,no-ad', [calculate, press('Show all outlets')], 'weakest first'),
  'system-no-sizes': createState('short-run,no-ad', [calculate, press('Booster pump'), fill('Supply pressure', '25'), press('Not now'), press(/^No sizes pass/)], 'Add a booster pump'),
  'system-compare-codes': createState('house,no-ad', [calculate, press('Compare codes')], 'Use UPC'),
  'system-code-table': createState('house,no-ad', [...selectUpc, press('Capacity by size'), press('Checks')], /Table 610.4/),
  'system-apartments': createState('apartments,no-ad', [calculate], 'Outlets'),
  'system-large': createState('large-system,no-ad', [calculate], 'Outlets'),

  'pump-needed': createState('well', openPump, 'Total dynamic head'),
  'pump-not-needed': createState('one-pipe', [...openPump, fill('Supply pressure', '60'), fill('Pressure needed', '20')], 'No pump needed'),
  'pump-missing-input': createState('one-pipe', openPump, 'Add pump'),
  'pump-no-curve': createState('well', [...openPump, select('Check a pump')], 'two or more points'),
  'pump-curve': createState('pump-curve', openPump, 'Reaches cut-out'),
  'pump-off-curve': createState('pump-curve', [...openPump, fill('Head 3', '100'), fill('Head 2', '160'), fill('Head 1', '230')], /cut-out/i),
  'pump-curve-errors': createState('pump-curve', [...openPump, fill('Head 2', '400'), press('Done')], 'Head must fall'),
  'pump-circulator': createState('loop', [calculate, press(/^Circulator/)], 'Add pump'),
  'valve-needed': createState('one-pipe', [...openValve, fill('Highest pressure', '150'), fill('Supply pressure', '120'), fill('Pressure needed', '20')], 'Set the valve to'),
  'valve-not-needed': createState('short-run', [...openValve, fill('Highest pressure', '70')], 'No valve needed'),
  'valve-no-setting': createState('one-pipe', [...openValve, fill('Highest pressure', '150'), fill('Supply pressure', '120'), fill('Pressure needed', '70')], 'No setting works'),
  'tank-new': createState('well', openTank, 'Smallest tank'),
  'tank-existing': createState('well', [...openTank, select('Existing tank'), fill('Tank volume', '20')], /short-cycle/i),
  'tank-errors': createState('well', [...openTank, select('Custom'), fill('Cut-in', '40'), fill('Cut-out', '30'), fill('Precharge', '45')], 'Cut-out must be above'),
  'device-meter': createState('house', [calculate, press(/^Meter/), select('3/4″')], 'Meter size'),
  'device-heater': createState('house', [calculate, press(/^Water heater, (?!.*ft\/s)/)], 'Hot water temperature'),
  'device-list': createState('house', [press(/^Service/), press(/^Equipment/), press('Add filter'), press('Add reducing valve'), press('Done')], 'Filter loss'),
};
