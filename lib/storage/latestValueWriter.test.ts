import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { encodeNote, NOTE } from '../../test/support/storedNote';
import { createLatestValueWriter } from './latestValueWriter';

function createWriter(delayMs?: number) {
  const store = createMemoryStore();
  const onFailure = jest.fn();
  const writer = createLatestValueWriter(store, NOTE, { readStatus: 'absent', delayMs, onFailure });
  const writeTexts = (...texts: string[]) => texts.forEach((text) => writer.write({ text }));
  return { store, onFailure, writer, writeTexts };
}

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());

it('coalesces values that arrive during a write into the latest', async () => {
  const { store, writeTexts } = createWriter();
  const { setItem } = store;
  const writtenTexts: string[] = [];
  store.setItem = (key, text) => (writtenTexts.push(text), setItem(key, text));
  writeTexts('1', '12', '12.', '12.5');
  await advanceTime();
  expect(writtenTexts).toEqual([encodeNote('1'), encodeNote('12.5')]);
});

it('writes within delayMs during continuous typing', async () => {
  const { store, writeTexts } = createWriter(300);
  writeTexts('1');
  await advanceTime(200);
  writeTexts('12');
  expect(store.items.size).toBe(0);
  await advanceTime(100);
  expect(store.items.get('note')).toBe(encodeNote('12'));
});

it('writes a delayed value on flush', async () => {
  const { store, writer, writeTexts } = createWriter(300);
  writeTexts('1');
  writer.flush();
  await advanceTime();
  expect(store.items.get('note')).toBe(encodeNote('1'));
});

it('reports each series of failures once', async () => {
  const { store, onFailure, writeTexts } = createWriter();
  for (const isFailing of [true, true, false, true]) {
    store.failsWrite = () => isFailing;
    writeTexts('1');
    await advanceTime();
  }
  expect(onFailure).toHaveBeenCalledTimes(2);
});

it('writes the latest failed value on flush', async () => {
  const { store, writer, writeTexts } = createWriter();
  store.failsWrite = () => true;
  writeTexts('1', '12');
  await advanceTime();
  store.failsWrite = () => false;
  writer.flush();
  await advanceTime();
  expect(store.items.get('note')).toBe(encodeNote('12'));
});

it('writes the next value after a stalled write times out', async () => {
  const { store, writeTexts } = createWriter();
  store.stallsWrite = jest.fn().mockReturnValueOnce(true);
  writeTexts('1', '12');
  await advanceTime(5000);
  expect(store.items.get('note')).toBe(encodeNote('12'));
});
