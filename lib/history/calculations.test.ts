import {
  APARTMENTS,
  EXTREME,
  GRAVITY_LINE,
  HOUSE,
  LOOP,
  PUMP_CURVE,
  WELL,
} from '../../dev/samples/documents';
import { calculateSample } from '../../dev/samples/sampleDocument';
import { createHistoryKeyValueStore, createTestRecord } from '../../test/support/historyBuilders';
import { createRecord } from '../calculation/record';
import { createCalculationAdder, readCalculation, updateCalculations } from './calculations';
import { getCalculationKey } from './historyKeys';
import { HistoryStore } from './historyStore';

function createHistory(recordCount: number) {
  const records = Array.from({ length: recordCount }, () => createTestRecord());
  const store = createHistoryKeyValueStore(...records);
  const history = new HistoryStore(store);
  return { store, history, records, addCalculation: createCalculationAdder(history) };
}

afterEach(() => jest.useRealTimers());

it.each(Object.entries({ HOUSE, APARTMENTS, WELL, PUMP_CURVE, GRAVITY_LINE, LOOP, EXTREME }))(
  'reads back a record of the sample %s',
  async (_sampleName, document) => {
    const { history, addCalculation } = createHistory(0);
    const details = { name: '🚿 "A" \\ <b>صاعد</b>', notes: 'One\nTwo', projectId: null };
    const record = createRecord(calculateSample(document), details, new Date());
    await addCalculation(record, null);
    // JSON has no negative zero.
    expect(await readCalculation(history, record.id)).toEqual(JSON.parse(JSON.stringify(record)));
  },
);

it('writes one key and reads no record on a save below the limit', async () => {
  const { store, addCalculation } = createHistory(5);
  const setItem = jest.spyOn(store, 'setItem');
  store.failsRead = () => true;
  const record = createTestRecord();
  await addCalculation(record, 10);
  expect(setItem.mock.calls).toEqual([[`truebore/calculation/${record.id}`, expect.any(String)]]);
});

it('lists no keys on a save without a limit', async () => {
  const { store, addCalculation } = createHistory(5);
  const getAllKeys = jest.spyOn(store, 'getAllKeys');
  await addCalculation(createTestRecord(), null);
  expect(getAllKeys).not.toHaveBeenCalled();
});

it('never updates a record that became unreadable', async () => {
  const { store, history, records } = createHistory(1);
  const key = getCalculationKey(records[0].id);
  store.items.set(key, '{"schemaVersion":3}');
  expect(await updateCalculations(history, [records[0].id], () => records[0])).toBe(0);
  expect(store.items.get(key)).toBe('{"schemaVersion":3}');
});

describe('the record limit', () => {
  it('admits only as many concurrent saves as fit', async () => {
    const { store, addCalculation } = createHistory(8);
    const outcomes = await Promise.all(
      Array.from({ length: 4 }, () => addCalculation(createTestRecord(), 10)),
    );
    expect(outcomes).toEqual(['saved', 'saved', 'limit-reached', 'limit-reached']);
    expect(store.items.size).toBe(10);
  });

  it('stores one record for two saves of the same id', async () => {
    const { store, addCalculation } = createHistory(9);
    const record = createTestRecord();
    const outcomes = await Promise.all([1, 2].map(() => addCalculation(record, 10)));
    expect(outcomes).toEqual(['saved', 'saved']);
    expect(store.items.size).toBe(10);
  });

  it('admits a save after a saved record is deleted', async () => {
    const { history, addCalculation } = createHistory(9);
    const record = createTestRecord();
    await addCalculation(record, 10);
    await history.removeItems([getCalculationKey(record.id)]);
    expect(await addCalculation(createTestRecord(), 10)).toBe('saved');
  });

  it('does not wait for a stalled save', async () => {
    jest.useFakeTimers();
    const { store, addCalculation } = createHistory(0);
    store.stallsWrite = jest.fn().mockReturnValueOnce(true);
    void addCalculation(createTestRecord(), 10);
    expect(await addCalculation(createTestRecord(), 10)).toBe('saved');
  });

  it('does not count a failed save while another is pending', async () => {
    jest.useFakeTimers();
    const { store, addCalculation } = createHistory(8);
    store.stallsWrite = jest.fn().mockReturnValueOnce(true);
    store.failsWrite = jest.fn().mockReturnValueOnce(true);
    void addCalculation(createTestRecord(), 10);
    expect(await addCalculation(createTestRecord(), 10)).toBe('failed');
    expect(await addCalculation(createTestRecord(), 10)).toBe('saved');
  });

  it('does not count an unreadable record', async () => {
    const { store, addCalculation } = createHistory(9);
    store.items.set(getCalculationKey('bad'), '{');
    expect(await addCalculation(createTestRecord(), 10)).toBe('saved');
    expect(await addCalculation(createTestRecord(), 10)).toBe('limit-reached');
  });

  it('reads one batch to refuse a save above the limit', async () => {
    const { store, addCalculation } = createHistory(80);
    const multiGet = jest.spyOn(store, 'multiGet');
    expect(await addCalculation(createTestRecord(), 10)).toBe('limit-reached');
    expect(multiGet).toHaveBeenCalledTimes(1);
  });

  it.each([10, 30])('fails a save when none of %d records can be read', async (recordCount) => {
    const { store, addCalculation } = createHistory(recordCount);
    store.failsRead = () => true;
    expect(await addCalculation(createTestRecord(), 10)).toBe('failed');
  });

  it('fails a save when the keys cannot be listed', async () => {
    const { store, addCalculation } = createHistory(10);
    jest.spyOn(store, 'getAllKeys').mockRejectedValue(new Error('getAllKeys failed'));
    expect(await addCalculation(createTestRecord(), 10)).toBe('failed');
  });
});
