import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { readBatch } from './readBatch';

const ITEMS = Object.entries({ a: '1', b: '2' });

beforeEach(() => jest.useFakeTimers());

it('separates failed keys, and omits absent ones', async () => {
  const store = createMemoryStore(ITEMS);
  store.failsRead = (key) => key === 'a';
  expect(await readBatch(store, ['a', 'b', 'c'])).toEqual({
    items: [{ key: 'b', text: '2' }],
    failedKeys: ['a'],
  });
});

it('rejects when every key times out', async () => {
  const store = createMemoryStore(ITEMS);
  store.stallsRead = () => true;
  const assertion = expect(readBatch(store, ['a', 'b'])).rejects.toThrow('timed out');
  await jest.advanceTimersByTimeAsync(10_000);
  await assertion;
});
