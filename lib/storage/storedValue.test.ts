import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { encodeNote, NOTE } from '../../test/support/storedNote';
import { createValueWriter, loadValue } from './storedValue';

afterEach(() => jest.useRealTimers());

describe('loadValue', () => {
  it('retries one rejected read', async () => {
    const store = createMemoryStore([['note', encodeNote('A')]]);
    store.failsRead = jest.fn().mockReturnValueOnce(true);
    expect(await loadValue(store, NOTE)).toEqual({ status: 'read', value: { text: 'A' } });
  });

  it('returns the default after a 5 s timeout', async () => {
    jest.useFakeTimers();
    const store = createMemoryStore();
    store.stallsRead = () => true;
    const loading = loadValue(store, NOTE);
    await jest.advanceTimersByTimeAsync(5000);
    expect(await loading).toEqual({ status: 'failed', value: { text: '' } });
  });
});

describe('createValueWriter', () => {
  it.each([
    ['unreadable', '{"schemaVersion":1,"te'],
    ['newer', '{"schemaVersion":2}'],
    ['failed', encodeNote('earlier')],
  ] as const)(
    'preserves the stored text once after a read with status %s',
    async (status, text) => {
      const store = createMemoryStore([['note', text]]);
      const writeNote = createValueWriter(store, NOTE, status);
      await writeNote({ text: 'A' });
      await writeNote({ text: 'B' });
      expect([...store.items]).toEqual([
        ['note', encodeNote('B')],
        [expect.stringMatching(/^note\/preserved\/./), text],
      ]);
    },
  );

  it('makes no copy of a value that was read', async () => {
    const store = createMemoryStore([['note', encodeNote('A')]]);
    await createValueWriter(store, NOTE, 'read')({ text: 'B' });
    expect([...store.items]).toEqual([['note', encodeNote('B')]]);
  });

  it.each(['failsRead', 'failsWrite'] as const)(
    'leaves the key unchanged when %s prevents the copy',
    async (fault) => {
      const store = createMemoryStore([['note', encodeNote('earlier')]]);
      store[fault] = (key) => fault === 'failsRead' || key !== 'note';
      await expect(createValueWriter(store, NOTE, 'failed')({ text: 'A' })).rejects.toThrow();
      expect([...store.items]).toEqual([['note', encodeNote('earlier')]]);
    },
  );
});
