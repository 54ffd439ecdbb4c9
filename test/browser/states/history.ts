import {
  calculate,
  createFreeState,
  createState,
  fill,
  press,
  pressInSheet,
  swipe,
  tab,
  type Step,
} from '../steps';

const LONG_NAME = 'North wing riser to the third-floor laundry room, as built';
const LONG_NOTES = 'Measured on site with the owner. Recheck after the meter is replaced. '.repeat(
  7,
);

const history = tab('History');
const openDetail = [history, press(/^Riser A/)];
const openProject = [history, press(/^14 Alder Street/)];
const openSave = [calculate, press('Save')];
const save = pressInSheet(/^Save$/);
const runHistoryAction = (name: string) => [history, press('History actions'), pressInSheet(name)];
const runProjectAction = (name: string) => [
  ...openProject,
  press('Project actions'),
  pressInSheet(name),
];
const restore = runHistoryAction('Restore from file');
const checkRow =
  (name: RegExp): Step =>
  (page) =>
    page.getByRole('checkbox', { name }).click();

// prettier-ignore
export const HISTORY_STATES = {
  'history-loading': createState('slow-reads', [history], 'History'),
  'history-empty': createState('', [history], 'No saved calculations yet'),
  'history-list': createState('history', [history], 'Riser A'),
  'history-projects': createState('history,projects,outdated-record', [history], '14 Alder Street'),
  'history-search': createState('history,projects', [history, fill('Search history', 'well')], 'Well to barn'),
  'history-no-match': createState('history', [history, fill('Search history', 'boiler')], 'No matches'),
  'history-swiped': createState('history', [history, swipe(/^Kitchen branch/, 90), swipe(/^Well to barn/, 90)], 'Well to barn'),
  'history-undo': createState('history', [history, swipe(/^Kitchen branch/, 220)], 'Undo'),
  'history-full': createFreeState('full-history', [history], 'History is full'),
  'history-unreadable': createState('unreadable-record,preserved-draft', [history], 'could not be read'),
  'history-unreadable-delete': createState('unreadable-record', [history, press('Delete')], 'Delete for good'),
  'history-load-failed': createState('failing-reads', [history], 'Retry'),
  'history-menu': createState('history', [history, press('History actions')], 'New project'),
  'history-move': createState('history,projects', [...runHistoryAction('Move calculations'), checkRow(/^Riser A/)], 'Move 1 calculation'),
  'history-move-to': createState('history,projects', [...runHistoryAction('Move calculations'), checkRow(/^Riser A/), press('Move 1 calculation')], 'No project'),
  'history-backup-made': createState('history', runHistoryAction('Back up'), 'Backed up 5 calculations'),

  'restore-preview': createState('picked-backup', restore, 'It will add'),
  'restore-done': createState('picked-backup', [...restore, pressInSheet('Add to History')], 'Restored'),
  'restore-failed': createState('picked-backup,failing-writes', [...restore, pressInSheet('Add to History')], 'Could not restore everything'),
  'restore-refused': createState('picked-truncated', restore, 'This file is incomplete'),

  'project-view': createState('projects', openProject, 'M. Peña'),
  'project-new': createState('history', [...runHistoryAction('New project'), pressInSheet('Create project')], 'Enter a name'),
  'project-empty': createState('history', [...runHistoryAction('New project'), fill('Project name', 'Oak Lane'), pressInSheet('Create project')], 'Nothing in this project yet'),
  'project-add': createState('history,projects', [...runProjectAction('Add calculations'), checkRow(/^Riser A/)], 'Add 1 calculation'),
  'project-delete': createState('projects', runProjectAction('Delete project'), 'Delete this project?'),

  'detail-view': createState('history', openDetail, 'Load into calculator'),
  'detail-system': createState('projects', [history, press(/^Whole house/)], 'Permit set'),
  'detail-outdated': createState('outdated-record', [history, press(/^Older job/)], 'result is different'),
  'detail-edit': createState('history', [...openDetail, press('Edit')], 'Edit name and notes'),
  'detail-delete': createState('history', [...openDetail, press('Delete')], 'Delete this calculation?'),
  'detail-long-text': createState('history', [...openDetail, press('Edit'), fill('Name', LONG_NAME), fill('Notes', LONG_NOTES), save], 'as built'),

  'save-sheet': createState('one-pipe,no-ad', openSave, 'Save calculation'),
  'save-project': createState('one-pipe,no-ad,projects', [...openSave, press(/^Project, /)], 'Ridge Road well'),
  'save-update': createState('outdated-record,no-ad', [history, press(/^Older job/), press('Recalculate'), press('Save')], 'Save as new'),
};
