import { DOUBLE_TAP_INTERVAL_MS } from '../../../lib/theme/metrics';
import { calculate, createState, fill, press, select, type Step } from '../steps';

const openTemplates = press('Start from a template');
const create = press('Create');
/** Calculate appears where Create was, and ignores the second tap of a double tap. */
const waitForPressGuard: Step = (page) => page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
const typeColdLengths: Step = async (page) => {
  const fields = page.getByRole('textbox', { name: 'Length', exact: true });
  for (let index = 0; index < 10; index += 1) await fields.nth(index).fill('12');
};

// prettier-ignore
export const TEMPLATE_STATES = {
  'templates-house': createState('', [openTemplates], '17 pipes'),
  'templates-apartments': createState('', [openTemplates, select('Apartments')], 'Apartments per floor'),
  'templates-count-error': createState('', [openTemplates, fill('Stories', '40')], 'from 1 to 4'),
  'lengths-house': createState('', [openTemplates, create], '17 pipes to go'),
  'lengths-well': createState('', [openTemplates, select('Well'), create], 'Pumping water level'),
  'lengths-gravity': createState('', [openTemplates, select('Gravity tank'), create], 'measured from the water'),
  'lengths-copy-cold': createState('', [openTemplates, create, typeColdLengths], 'Use the cold lengths'),
  'lengths-errors': createState('', [openTemplates, create, waitForPressGuard, calculate], 'Enter a value from 1'),
};
