import { screen } from '@testing-library/react-native';

import { listRowTitles } from '../../test/support/historyQueries';
import { renderResult, renderTab } from '../../test/support/screenSetups';
import {
  fillFields,
  getButton,
  navigateBack,
  openTab,
  pressButton,
  pressElement,
  pressUndo,
  selectOption,
} from '../../test/support/userActions';

async function renderProject(isPro = false) {
  const app = await renderTab('History', { hasProjects: true, isPro });
  await pressButton(/^14 Alder Street, 2 calculations/);
  return app;
}

async function runProjectAction(name: string): Promise<void> {
  await pressButton('Project actions');
  await pressButton(name);
}

it('files a calculation under a project created in the Save sheet', async () => {
  const { exportedPdfs } = await renderResult({ isPro: true });
  await pressButton('Save');
  await pressButton('Project, No project');
  await pressButton('New project');
  await fillFields({ Address: '9 Oak Lane' });
  await pressButton('Create project');
  await pressButton('Save');
  await pressButton('Export PDF');
  await navigateBack();
  await openTab('History');

  expect(getButton('9 Oak Lane, 1 calculation · Today')).toBeOnTheScreen();
  expect(exportedPdfs[0].html).toContain('9 Oak Lane');
});

it('renames the project', async () => {
  await renderProject();
  await pressButton('Edit project');
  await fillFields({ 'Project name': 'Alder repipe' });
  await pressButton('Save');
  await navigateBack();

  expect(getButton(/^Whole house, Alder repipe · /)).toBeOnTheScreen();
});

it('moves the selected calculations to another project', async () => {
  await renderProject();
  await runProjectAction('Move calculations');
  await pressElement(screen.getByRole('checkbox', { name: /^Whole house/ }));
  await pressButton('Move 1 calculation');
  await selectOption('Ridge Road well');
  expect(listRowTitles()).toEqual(['Upstairs bath']);

  await navigateBack();
  expect(getButton(/^Ridge Road well, 3 calculations/)).toBeOnTheScreen();
});

it.each([
  ['Delete project only', 4],
  ['Delete with 2 calculations', 2],
])('after "%s" leaves %d records, until Undo', async (label, recordCount) => {
  await renderProject();
  await runProjectAction('Delete project');
  await pressButton(label);
  expect(listRowTitles()).toHaveLength(recordCount);
  expect(screen.queryByRole('button', { name: /Alder/ })).toBeNull();

  await pressUndo(/^Deleted/);
  expect(getButton(/^14 Alder Street, 2 calculations/)).toBeOnTheScreen();
});

it('exports one PDF with the project and its calculations, oldest first', async () => {
  const { exportedPdfs } = await renderProject(true);
  await pressButton('Export PDF');

  expect(exportedPdfs).toHaveLength(1);
  expect(exportedPdfs[0].html).toMatch(/M\. Peña[^]*Upstairs bath[^]*Whole house/);
  expect(exportedPdfs[0].html).not.toContain('Pump check');
});

it('sends the project and its calculations only', async () => {
  const { files } = await renderProject();
  await pressButton('Send');

  expect(JSON.parse(files.sharedFiles[0].text)).toMatchObject({
    preparedBy: null,
    projects: [{ name: '14 Alder Street' }],
    calculations: [{ name: 'Whole house' }, { name: 'Upstairs bath' }],
  });
});
