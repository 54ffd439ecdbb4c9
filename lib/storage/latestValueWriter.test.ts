import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { createForm } from '../../test/support/formBuilders';
import { createLatestValueWriter } from './latestValueWriter';
import { DRAFT, readValue } from './storedValues';

function createWriter() {
  const store = createMemoryStore();
  const onFailure = jest.fn();
  const writer = createLatestValueWriter(store, DRAFT, onFailure);
  return {
    store,
    onFailure,
    writer,
    writeFlow: (text: string) => writer.write(createForm({ flow: { text, unit: 'gpm' } })),
    readFlow: async () => (await readValue(store, DRAFT)).segments[0].flow.text,
  };
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

it('collapses values that arrive during a write into the latest', async () => {
  const { store, writeFlow, readFlow } = createWriter();
  const setItem = jest.spyOn(store, 'setItem');
  ['1', '12', '12.', '12.5'].forEach(writeFlow);
  await flushPromises();
  expect(await readFlow()).toBe('12.5');
  expect(setItem).toHaveBeenCalledTimes(2);
});

it('reports each series of failures once', async () => {
  const { store, onFailure, writeFlow } = createWriter();
  for (const isFailing of [true, true, false, true]) {
    store.failsWrite = () => isFailing;
    writeFlow('1');
    await flushPromises();
  }
  expect(onFailure).toHaveBeenCalledTimes(2);
});

it('writes the latest failed value on retry', async () => {
  const { store, writer, writeFlow, readFlow } = createWriter();
  store.failsWrite = () => true;
  ['1', '12'].forEach(writeFlow);
  await flushPromises();
  store.failsWrite = () => false;
  writer.retry();
  await flushPromises();
  expect(await readFlow()).toBe('12');
});
