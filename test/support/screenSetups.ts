import { createSampleForm, type SamplePipe } from '../../dev/sampleData';
import type { Scenario } from '../../dev/scenarios';
import { renderApp, type RenderedApp, type ServiceOverrides } from './renderApp';
import { openTab, pressButton } from './userActions';

/** 10 gpm through 100 ft of 3/4 in Type L copper: 6.63 ft/s and 11.07 psi. */
export const COPPER_PIPE: SamplePipe = {
  materialId: 'copper',
  sizeIn: 0.75,
  flowGpm: 10,
  lengthFt: 100,
};

/** Opens the Calculator on the scenario's draft, by default `COPPER_PIPE`. */
export function renderFilledForm(
  scenario: Scenario = {},
  overrides?: ServiceOverrides,
): Promise<RenderedApp> {
  return renderApp({ draft: createSampleForm([COPPER_PIPE]), ...scenario }, overrides);
}

/** Opens Result for the scenario's draft, by default `COPPER_PIPE`. */
export async function renderResult(
  scenario?: Scenario,
  overrides?: ServiceOverrides,
): Promise<RenderedApp> {
  const app = await renderFilledForm(scenario, overrides);
  await pressButton('Calculate');
  return app;
}

export async function renderTab(
  name: 'History' | 'Settings',
  scenario?: Scenario,
  overrides?: ServiceOverrides,
): Promise<RenderedApp> {
  const app = await renderApp(scenario, overrides);
  await openTab(name);
  return app;
}
