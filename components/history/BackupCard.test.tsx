import { screen } from '@testing-library/react-native';

import { failWriteAt } from '../../test/support/historyBuilders';
import { listRowTitles } from '../../test/support/historyQueries';
import { renderTab } from '../../test/support/screenSetups';
import { countRecords } from '../../test/support/storeHelpers';
import { doublePressButton, getField, openTab, pressButton } from '../../test/support/userActions';

const PREPARER = { name: 'Dana Reyes', company: '', licenseNumber: '' };

it('carries records and Prepared by to another phone, past the free limit', async () => {
  const oldPhone = await renderTab('Settings', {
    recordCount: 12,
    isPro: true,
    settings: { preparedBy: PREPARER },
  });
  await doublePressButton(/^Back up/);
  const [file, ...otherFiles] = oldPhone.files.sharedFiles;
  expect(otherFiles).toEqual([]);
  expect(file.fileName).toMatch(/^Truebore backup \d{4}-\d\d-\d\d\.json$/);
  screen.unmount();

  const { files, store } = await renderTab('Settings');
  files.setPickedText(file.text);
  await pressButton(/^Restore from file/);
  expect(screen.getByText('12 calculations')).toBeOnTheScreen();
  expect(countRecords(store)).toBe(0);

  await pressButton('Add to History');
  await pressButton('Done');
  await pressButton(/^Prepared by/);
  expect(countRecords(store)).toBe(12);
  expect(getField('Name')).toHaveDisplayValue('Dana Reyes');
});

it('keeps this phone’s Prepared by', async () => {
  const preparedBy = { ...PREPARER, name: 'Lee' };
  await renderTab('Settings', { pickedFile: 'backup', settings: { preparedBy } });
  await pressButton(/^Restore from file/);
  await pressButton('Add to History');
  await pressButton('Done');
  await pressButton(/^Prepared by/);

  expect(getField('Name')).toHaveDisplayValue('Lee');
});

it.each([
  ['a record', 3],
  ['Prepared by', 6],
])('reports a failed write of %s, and completes on Try again', async (_title, writeIndex) => {
  const { store } = await renderTab('History', { pickedFile: 'backup' });
  await pressButton('Restore from file');
  failWriteAt(store, writeIndex);
  await pressButton('Add to History');
  expect(screen.getByText('Could not restore everything')).toBeOnTheScreen();

  await pressButton('Try again');
  await pressButton('Done');
  expect(listRowTitles()).toHaveLength(4);
});

it('names the cause of a refused file', async () => {
  await renderTab('Settings', { pickedFile: 'truncated' });
  await pressButton(/^Restore from file/);

  expect(screen.getByText('This file is incomplete')).toBeOnTheScreen();
});

it('shows the reminder until a backup is shared', async () => {
  const shareFile = jest.fn().mockResolvedValueOnce('canceled').mockResolvedValue('shared');
  const { restart } = await renderTab('History', { recordCount: 1 }, { shareFile });
  await pressButton('Back up');
  expect(screen.getByText('Not backed up yet')).toBeOnTheScreen();

  await pressButton('Back up');
  await restart();
  await openTab('History');
  expect(screen.queryByText('Saved work is only on this phone')).toBeNull();
});
