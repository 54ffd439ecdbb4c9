import {
  calculate,
  createFreeState,
  createState,
  fill,
  press,
  pressInSheet,
  select,
  tab,
} from '../steps';

const openSettings = tab('Settings');
const openUpgrade = [openSettings, press('Upgrade to Pro')];
const buyPro = [...openUpgrade, press(/^Buy/)];

export const SETTINGS_STATES = {
  'settings-free': createFreeState('', [openSettings, select('System')], 'System stays light'),
  'settings-pro': createState('pro', [openSettings], 'Truebore Pro'),
  'settings-restoring': createState(
    'slow-purchase',
    [openSettings, press('Restore purchase')],
    'Asking the store',
  ),
  'settings-nothing-to-restore': createFreeState(
    '',
    [openSettings, press('Restore purchase')],
    'No previous purchase found',
  ),
  'settings-prepared-by': createState('', [openSettings, press('Prepared by')], 'License number'),
  'settings-prepared-by-failed': createState(
    'failing-writes',
    [openSettings, press('Prepared by'), fill('Name', 'Ada Reyes')],
    'Discard changes',
  ),
  'settings-formulas': createState('', [openSettings, press('About formulas')], 'Swamee'),
  'settings-privacy': createState(
    '',
    [openSettings, press('Privacy policy')],
    'Deleting your data',
  ),

  'upgrade-loading-price': createFreeState('slow-price', openUpgrade, 'Getting the price'),
  'upgrade-ready': createFreeState('', openUpgrade, 'Buy for $4.99'),
  'upgrade-save-limit': createFreeState(
    'one-pipe,full-history',
    [calculate, press('Save'), pressInSheet('Save')],
    'frees a save',
  ),
  'upgrade-buying': createFreeState('slow-purchase', buyPro, 'Waiting for the store'),
  'upgrade-pending': createFreeState('pending-purchase', buyPro, 'Purchase pending'),
  'upgrade-failed': createFreeState('failed-purchase', buyPro, 'declined'),
  'upgrade-unavailable': createFreeState('offline', openUpgrade, 'Store unavailable'),
  'upgrade-purchased': createFreeState('', buyPro, 'yours to keep'),

  'app-error': createFreeState('one-pipe,crash', [calculate], 'Something went wrong'),
  'field-fraction-keys': createState('', [fill('Length', '12'), press(/^Foot mark/)], 'space'),
};
