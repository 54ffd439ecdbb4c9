import { ONE_PIPE } from '../dev/samples/documents';
import { createScenarioStore } from '../dev/scenarioStore';
import { DRAFT_KEY } from '../lib/calculation/draft';
import { advanceTime, renderApp } from '../test/support/renderApp';
import { changeAppState, fillFields } from '../test/support/userActions';

it('writes a burst of keystrokes once', async () => {
  const { store } = await renderApp();
  const setItem = jest.spyOn(store, 'setItem');

  for (const text of ['1', '12', '125']) await fillFields({ Flow: text });
  await advanceTime(1000);

  expect(setItem.mock.calls.filter(([key]) => key === DRAFT_KEY)).toHaveLength(1);
});

it('writes the last keystroke when the app leaves the foreground', async () => {
  const { store } = await renderApp();
  await fillFields({ Flow: '125' });

  await changeAppState('background');

  expect(store.items.get(DRAFT_KEY)).toContain('"125"');
});

it('keeps a draft that could not be read at launch, after a keystroke', async () => {
  const keyValueStore = createScenarioStore({ draft: ONE_PIPE });
  const storedText = keyValueStore.items.get(DRAFT_KEY);
  keyValueStore.failsRead = (key) => key === DRAFT_KEY;
  await renderApp({}, { keyValueStore });
  keyValueStore.failsRead = () => false;

  await fillFields({ Flow: '5' });
  await advanceTime(1000);

  expect([...keyValueStore.items.values()]).toContain(storedText);
});
