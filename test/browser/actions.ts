import type { Page } from '@playwright/test';

export async function openApp(page: Page, scenario = '') {
  // An edit to the source during a test would otherwise reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await page.getByRole('button', { name: 'Calculate' }).waitFor({ timeout: 150_000 });
}

/** A row's name goes on after its title with a comma, so `title` matches both buttons and rows. */
function matchTitle(title: string | RegExp) {
  return typeof title === 'string'
    ? new RegExp(`^${title.replace(/[$.?()]/g, '\\$&')}(,|$)`)
    : title;
}

export function findButton(page: Page, title: string | RegExp) {
  return page.getByRole('button', { name: matchTitle(title) });
}

export async function openMaterialSheet(page: Page) {
  await page.getByRole('combobox', { name: 'Material' }).click();
}

export function findField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await findButton(page, name).first().click();
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name: matchTitle(name) }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Drags a History row to the left by `distance` pixels. */
export async function swipeRow(page: Page, name: RegExp, distance: number) {
  const box = (await findButton(page, name).boundingBox())!;
  const [x, y] = [box.x + box.width - 20, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - distance, y, { steps: 12 });
  await page.mouse.up();
}
