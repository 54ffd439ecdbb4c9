import type { Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../lib/theme/metrics';
import { findField, openApp, openTab, pressButton, selectOption, swipeRow } from './actions';

export type Step = (page: Page) => Promise<unknown>;

/** A designed state of a screen, and how a user reaches it. */
export interface ScreenState {
  scenario: string;
  steps: Step[];
  /** Text that shows once the state is reached. */
  text: string | RegExp;
  /** Pro turns on the dark theme, so a state that only a free user reaches has no dark version. */
  isFreeOnly?: boolean;
}

export function createState(scenario: string, steps: Step[], text: string | RegExp): ScreenState {
  return { scenario, steps, text };
}

export function createFreeState(...parameters: Parameters<typeof createState>): ScreenState {
  return { ...createState(...parameters), isFreeOnly: true };
}

export function press(name: string | RegExp): Step {
  return (page) => pressButton(page, name);
}

/** Waits first, since a sheet's button can be at the position of the control that opened it. */
export function pressInSheet(name: string | RegExp): Step {
  return async (page) => {
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    await page.getByRole('dialog').getByRole('button', { name }).first().click();
  };
}

export function select(name: string): Step {
  return (page) => selectOption(page, name);
}

export function fill(name: string, text: string): Step {
  return (page) => findField(page, name).fill(text);
}

export function tab(name: string): Step {
  return (page) => openTab(page, name);
}

export function swipe(name: RegExp, distance: number): Step {
  return (page) => swipeRow(page, name, distance);
}

export const calculate = press('Calculate');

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
