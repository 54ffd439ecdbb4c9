import { expect, test, type Page } from '@playwright/test';

import {
  findButton,
  findField,
  openApp,
  openMaterialSheet,
  openTab,
  pressButton,
  selectOption,
  swipeRow,
} from './actions';

async function enterPipe(
  page: Page,
  pipe: { flow: string; material?: string; size: string; length: string },
) {
  await findField(page, 'Flow').fill(pipe.flow);
  if (pipe.material) {
    await openMaterialSheet(page);
    await selectOption(page, pipe.material);
  }
  await selectOption(page, pipe.size);
  await findField(page, 'Length').fill(pipe.length);
}

async function enterRise(page: Page, riseFt: string) {
  await pressButton(page, 'Fittings and rise');
  await findField(page, 'Rise').fill(riseFt);
  await pressButton(page, 'Done');
}

async function saveResult(page: Page, name: string) {
  await pressButton(page, 'Save');
  await findField(page, 'Name').fill(name);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await findButton(page, 'Saved').waitFor();
  // The footer lies under the sheet's Save, so a press there within 400 ms counts as a double tap.
  await page.waitForTimeout(400);
}

async function addEquipment(page: Page, title: string, buttonName: string) {
  await pressButton(page, title);
  await pressButton(page, buttonName);
}

/** Types the space-separated `numbers` from the focused field on, with Next between them. */
async function typeWithNext(page: Page, numbers: string) {
  const [firstText, ...texts] = numbers.split(' ');
  await page.keyboard.type(firstText);
  for (const text of texts) {
    await page.keyboard.press('Enter');
    await expect(page.locator('input:focus')).toHaveValue('');
    await page.keyboard.type(text);
  }
}

function findValue(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true }).first();
}

const COPPER_PIPE = { flow: '10', size: '3/4', length: '100' };

test('a first result needs no scrolling', async ({ page }) => {
  await openApp(page);

  for (const control of [
    findField(page, 'Flow'),
    page.getByRole('radio', { name: '3/4', exact: true }),
    findField(page, 'Length'),
    findButton(page, 'Calculate'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});

test('an inspector finds an undersized PEX line and corrects it', async ({ page }) => {
  await openApp(page);
  await enterPipe(page, { ...COPPER_PIPE, material: 'PEX' });
  await pressButton(page, 'Calculate');
  await expect(findValue(page, 'Pressure loss: 20.90 psi')).toBeVisible();

  await pressButton(page, /^Use 1″ pipe/);

  await expect(page.getByText('Within limit').filter({ visible: true })).toBeVisible();
});

test('a facilities manager checks old galvanized pipe', async ({ page }) => {
  await openApp(page);
  await enterPipe(page, { flow: '8', material: 'Galvanized steel', size: '3/4', length: '60' });
  await findField(page, 'Internal diameter').fill('0.6');
  await pressButton(page, 'Fittings and rise');
  await findField(page, 'C value').fill('80');
  await pressButton(page, 'Done');
  await pressButton(page, 'Calculate');

  await expect(findValue(page, 'Pressure loss: 45.80 psi')).toBeVisible();
});

test('a well contractor sizes a pump and a tank', async ({ page }) => {
  await openApp(page);
  await enterPipe(page, { flow: '10', material: 'PVC', size: '1', length: '460' });
  await enterRise(page, '460');
  await pressButton(page, 'Supply pressure');
  await selectOption(page, 'Well or tank');
  await findField(page, 'Pressure needed').fill('20');
  await pressButton(page, 'Done');
  await pressButton(page, 'Calculate');
  await addEquipment(page, 'Well pump', 'Add pump');
  await pressButton(page, 'Pressure tank');
  await selectOption(page, '40/60');
  await pressButton(page, 'Done');

  await expect(findButton(page, 'Well pump')).toContainText('623.8 ft');
  await expect(findButton(page, 'Pressure tank')).toContainText('38.8 gal');
});

test('an engineer sizes a booster, buys Pro and exports the report', async ({ page }) => {
  await openApp(page);
  await enterPipe(page, { flow: '50', size: '2', length: '150' });
  await enterRise(page, '115');
  await pressButton(page, 'Supply pressure');
  await findField(page, 'Supply pressure').fill('40');
  await findField(page, 'Pressure needed').fill('20');
  await pressButton(page, 'Done');
  await pressButton(page, 'Calculate');
  await addEquipment(page, 'Booster pump', 'Add pump');
  await pressButton(page, 'Export PDF');
  const reportPromise = page.waitForEvent('popup');
  await pressButton(page, 'Buy for $4.99');

  await expect((await reportPromise).locator('body')).toContainText('Total dynamic head');
});

test('a plumber sizes, saves and exports a 2.5-bath house in at most 25 taps', async ({ page }) => {
  await openApp(page, 'pro');
  await page.evaluate(
    `window.tapCount = 0; addEventListener('pointerdown', () => tapCount++, true)`,
  );
  await pressButton(page, 'Start from a template');
  await pressButton(page, 'Create');
  await findField(page, 'Lowest pressure').click();
  await page.keyboard.type('44');
  await findField(page, 'Highest pressure').fill('70');
  await findField(page, 'Fitting allowance').focus();
  // The allowance, then 17 lengths, with a rise after the service, each riser and each bathroom.
  await typeWithNext(page, '30 60 4 12 10 22 14 10 12 16 10 12 6 24 6 8 14 10 12 16 10 12 6 24 6');
  await pressButton(page, 'Calculate');
  await pressButton(page, /^Size this system/);
  await pressButton(page, 'Apply these sizes');
  await expect(page.getByText(/These sizes meet the limits/)).toBeVisible();
  await saveResult(page, 'Alder Street');
  const reportPromise = page.waitForEvent('popup');
  await pressButton(page, 'Export PDF');

  await expect((await reportPromise).locator('body')).toContainText('Pipe schedule');
  expect(await page.evaluate('window.tapCount')).toBeLessThanOrEqual(25);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('a first metric result takes two numbers, a chip and Calculate', async ({ page }) => {
    await openApp(page, 'si');
    await enterPipe(page, { flow: '18', size: '22 mm', length: '10,0' });
    await pressButton(page, 'Calculate');

    await expect(
      page.getByRole('group', { name: /^Pressure loss: 5,93.kPa/ }).first(),
    ).toBeVisible();
  });
});

test('a downloaded backup restores on an empty phone', async ({ page }) => {
  await openApp(page, 'history');
  await openTab(page, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Back up');
  const backupPath = await (await downloadPromise).path();

  await openApp(page, 'pro');
  await openTab(page, 'Settings');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from file');
  await (await chooserPromise).setFiles(backupPath);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Restore|Add)/ })
    .click();
  await page.getByText('These are now on this phone').waitFor();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Close/ })
    .click();
  await openTab(page, 'History');

  await expect(findButton(page, /^Top-floor shower/)).toBeVisible();
});

test('a saved result reopens after a restart', async ({ page }) => {
  await openApp(page);
  await enterPipe(page, COPPER_PIPE);
  await pressButton(page, 'Calculate');
  await saveResult(page, 'Riser A');

  await openApp(page);
  await openTab(page, 'History');
  await pressButton(page, /^Riser A/);

  await expect(findValue(page, 'Pressure loss: 11.07 psi')).toBeVisible();
});

test('a half-typed form returns after a restart', async ({ page }) => {
  await openApp(page);
  await findField(page, 'Flow').fill('12.');
  await page.waitForFunction(() => localStorage['truebore/draft']);

  await openApp(page);

  await expect(findField(page, 'Flow')).toHaveValue('12.');
});

test('a long swipe deletes a row and Undo brings it back', async ({ page }) => {
  await openApp(page, 'history');
  await openTab(page, 'History');
  await swipeRow(page, /^Riser A/, 260);
  await expect(findButton(page, /^Riser A/)).toBeHidden();

  await pressButton(page, 'Undo');

  await expect(findButton(page, /^Riser A/)).toBeVisible();
});

test('a search reaches the oldest of 10,000 records', async ({ page }) => {
  await openApp(page, 'large-history');
  await openTab(page, 'History');
  await findField(page, 'Search history').fill('shower 2000');

  await expect(findButton(page, /^Top-floor shower 2000/)).toBeVisible({ timeout: 60_000 });
});
