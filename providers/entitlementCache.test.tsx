import { screen } from '@testing-library/react-native';

import { createScenarioStore } from '../dev/scenarioStore';
import { renderApp } from '../test/support/renderApp';
import { changeAppState, openTab } from '../test/support/userActions';

it('returns Pro to an offline user once a failed cache read succeeds', async () => {
  const store = createScenarioStore({ isPro: true });
  store.failsRead = () => true;
  await renderApp({ billing: { isOffline: true } }, { keyValueStore: store });
  await openTab('Settings');
  expect(screen.queryByText('Truebore Pro')).toBeNull();

  store.failsRead = () => false;
  await changeAppState('active');

  expect(screen.getByText('Truebore Pro')).toBeOnTheScreen();
});
