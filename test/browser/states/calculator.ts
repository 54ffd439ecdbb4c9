import { openMaterialSheet } from '../actions';
import { calculate, createState, fill, press, pressInSheet, select } from '../steps';

const openMenu = press('More');
const openFixtures = press('From fixtures');
const openSupply = press(/^Supply pressure/);
const openMasterBath = press(/^Master bath/);

// prettier-ignore
export const CALCULATOR_STATES = {
  'calculator-first-launch': createState('', [], 'Internal diameter'),
  'calculator-filled': createState('one-pipe', [], 'Within limit'),
  'calculator-errors': createState('', [fill('Flow', '12abc'), fill('Internal diameter', '0'), calculate], /^Enter .* to 48 in|^Enter .* mm/),
  'calculator-hint': createState('one-pipe', [fill('Internal diameter', '0.75')], 'Use 0.785'),
  'calculator-found-flow': createState('gravity-line', [], 'Finding the flow'),
  'calculator-extreme': createState('extreme', [], 'Too fast'),
  'calculator-material-sheet': createState('one-pipe', [openMaterialSheet], 'Asbestos cement'),
  'calculator-undo-history': createState('one-pipe', [fill('Length', '80'), select('Type K'), press('Clear'), press('Undo'), openMenu, pressInSheet('Undo history')], 'Undo 2 edits'),
  'fittings-one-pipe': createState('one-pipe', [press(/^Fittings and rise/)], 'Old pipe'),
  'fittings-pex': createState('short-run', [press(/^Pipe 2/), press(/^Fittings/)], 'Expansion (F1960)'),
  'supply-one-pipe': createState('one-pipe', [openSupply], 'More settings'),
  'supply-fixture-sheet': createState('one-pipe', [openSupply, press('Pick by fixture')], 'Drinking fountain'),
  'supply-find-flow': createState('gravity-line', [openSupply], 'At the pressure needed'),
  'supply-system': createState('house', [press(/^Supply, /)], 'Design velocity'),
  'supply-loop-error': createState('house', [press(/^Supply, /), select('Closed loop')], 'A loop is one circuit'),
  'outlet-empty': createState('', [openFixtures], 'Count the fixtures'),
  'outlet-counted': createState('', [openFixtures, fill('Bathroom group, flush tank', '2'), press('Add one Kitchen sink')], '8.6 fixture units'),
  'outlet-unlisted': createState('', [openFixtures, select('IAPMO'), press('Add one Lavatory'), select('Public'), press('Add one Bar sink, public')], 'IAPMO covers only'),
  'outlet-linked': createState('house', [openMasterBath, press(/cold and hot/i)], 'Hot water from'),
  'outlet-reference': createState('reference-list', [press(/^Pipe 1/), press(/^3 bathtubs/)], 'add no flow'),
  'outline-two-pipes': createState('short-run', [], 'Pipe 2'),
  'outline-house': createState('house', [], 'Master bath'),
  'outline-missing-length': createState('one-pipe', [press(/^Add another pipe/), press('Add beside'), press('Done')], 'Enter lengths'),
  'outline-apartments': createState('apartments', [], '×3'),
  'outline-large': createState('large-system', [], 'Supply'),
  'outline-folded': createState('large-system', [openMenu, pressInSheet('Fold branches')], 'pipes folded'),
  'outline-menu': createState('house', [openMenu], 'Undo history'),
  'pipe-fixtures': createState('house', [openMasterBath], 'Fed by'),
  'pipe-new': createState('one-pipe', [press(/^Add another pipe/)], 'Auto picks'),
  'pipe-well': createState('pump-curve', [press(/^Add another pipe/), press('Done'), press(/^Pipe 1/)], 'Drop pipe length'),
  'pipe-menu': createState('short-run', [press(/^Pipe 1/), openMenu], 'Delete the whole branch'),
  'pipe-moving': createState('house', [openMasterBath, press(/^Fed by/)], 'moves with it'),
};
