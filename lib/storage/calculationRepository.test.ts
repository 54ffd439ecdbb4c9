import * as fc from 'fast-check';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { extremeInput, PROPERTY_OPTIONS } from '../../test/support/arbitraries';
import { createSavedCalculation } from '../../test/support/builders';
import {
  createCalculationRepository,
  getCalculationKey,
  type CalculationBatch,
} from './calculationRepository';
import type { KeyValueStore } from './keyValueStore';

async function readRecords(store: KeyValueStore): Promise<CalculationBatch> {
  const records: CalculationBatch = { calculations: [], unreadableCount: 0 };
  await createCalculationRepository(store).readAll((batch) => {
    records.calculations.push(...batch.calculations);
    records.unreadableCount += batch.unreadableCount;
  });
  return records;
}

async function createFilledRepository(recordCount: number) {
  const store = createMemoryStore([['truebore/settings', '{}']]);
  const repository = createCalculationRepository(store);
  const calculations = Array.from({ length: recordCount }, () => createSavedCalculation());
  for (const calculation of calculations) await repository.write(calculation, null);
  return { store, repository, calculations };
}

it('reads every record, newest first', async () => {
  const { store, calculations } = await createFilledRepository(60);
  expect(await readRecords(store)).toEqual({
    calculations: calculations.reverse(),
    unreadableCount: 0,
  });
});

it('reads back a record of any input', async () => {
  await fc.assert(
    fc.asyncProperty(extremeInput, async (input) => {
      const { store, repository } = await createFilledRepository(0);
      const calculation = createSavedCalculation({}, input);
      await repository.write(calculation, null);
      expect((await readRecords(store)).calculations).toEqual([calculation]);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(['🚿 Riser', '"A" \\ \'B\'', '<b>Main</b>', 'صاعد أ'])(
  'keeps the name %s',
  async (name) => {
    const { store, repository } = await createFilledRepository(0);
    await repository.write(createSavedCalculation({ name }), null);
    expect((await readRecords(store)).calculations[0].name).toBe(name);
  },
);

it('writes one key and reads no record on a save', async () => {
  const { store, repository } = await createFilledRepository(5);
  const setItem = jest.spyOn(store, 'setItem');
  store.failsRead = () => true;
  const calculation = createSavedCalculation();
  await repository.write(calculation, 10);
  expect(setItem.mock.calls).toEqual([
    [`truebore/calculation/${calculation.id}`, expect.any(String)],
  ]);
});

describe('an unreadable record', () => {
  const record = { schemaVersion: 1, ...createSavedCalculation({ id: 'bad' }) };

  it.each([
    ['empty text', ''],
    ['truncated text', JSON.stringify(record).slice(0, 200)],
    ['null', 'null'],
    ['a newer version', JSON.stringify({ ...record, schemaVersion: 2 })],
    ['no version', JSON.stringify({ ...record, schemaVersion: undefined })],
    ['no pipes', JSON.stringify({ ...record, segments: [] })],
    ['a missing output', JSON.stringify({ ...record, pressureLossPsi: null })],
    ['an invalid date', JSON.stringify({ ...record, createdAt: 'yesterday' })],
    ['the id of another key', JSON.stringify({ ...record, id: 'other' })],
  ])('with %s is counted and left untouched', async (_title, text) => {
    const { store, calculations } = await createFilledRepository(2);
    store.items.set(getCalculationKey('bad'), text);
    expect(await readRecords(store)).toEqual({
      calculations: calculations.reverse(),
      unreadableCount: 1,
    });
    expect(store.items.get(getCalculationKey('bad'))).toBe(text);
  });
});

describe('the record limit', () => {
  it('admits only as many concurrent saves as fit', async () => {
    const { store, repository } = await createFilledRepository(8);
    const outcomes = await Promise.all(
      Array.from({ length: 4 }, () => repository.write(createSavedCalculation(), 10)),
    );
    expect(outcomes).toEqual(['saved', 'saved', 'limit-reached', 'limit-reached']);
    expect((await readRecords(store)).calculations).toHaveLength(10);
  });

  it('stores one record for two saves of the same id', async () => {
    const { store, repository } = await createFilledRepository(9);
    const calculation = createSavedCalculation();
    const outcomes = await Promise.all([1, 2].map(() => repository.write(calculation, 10)));
    expect(outcomes).toEqual(['saved', 'saved']);
    expect((await readRecords(store)).calculations).toHaveLength(10);
  });

  it('allows an edit above the limit', async () => {
    const { repository, calculations } = await createFilledRepository(12);
    expect(await repository.write({ ...calculations[0], name: 'Edited' }, 10)).toBe('saved');
  });

  it('counts unreadable records', async () => {
    const { store, repository } = await createFilledRepository(9);
    store.items.set(getCalculationKey('bad'), '{');
    expect(await repository.write(createSavedCalculation(), 10)).toBe('limit-reached');
  });

  it('rejects a save when the keys cannot be listed', async () => {
    const { store, repository } = await createFilledRepository(10);
    jest.spyOn(store, 'getAllKeys').mockRejectedValue(new Error('getAllKeys failed'));
    await expect(repository.write(createSavedCalculation(), 10)).rejects.toThrow('getAllKeys');
  });
});
