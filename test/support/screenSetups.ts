import { ONE_PIPE } from '../../dev/samples/documents';
import type { Scenario } from '../../dev/scenarios';
import { renderApp, type RenderedApp, type ServiceOverrides } from './renderApp';
import { openTab, pressButton } from './userActions';

/** Opens the Calculator on the scenario's draft, by default `ONE_PIPE`: 6.63 ft/s and 11.07 psi. */
export function renderFilledForm(
  scenario: Scenario = {},
  overrides?: ServiceOverrides,
): Promise<RenderedApp> {
  return renderApp({ draft: ONE_PIPE, ...scenario }, overrides);
}

/** Opens Result for the scenario's draft, by default `ONE_PIPE`. */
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
