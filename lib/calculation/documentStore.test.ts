import { createLargeSystem, HOUSE, ONE_PIPE } from '../../dev/samples/documents';
import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { createSeries } from '../../test/support/documentBuilders';
import { clearDocument } from './createDocument';
import { createDocumentStore, EVALUATION_DELAY_MS } from './documentStore';
import { selectMaterial, selectSize } from './edits/pipeEdits';
import { addPipeAfter, reorderPipe } from './edits/treeEdits';
import { getFieldQuantity } from './fieldValues';

const FLOW = { ownerId: 'pipe-1', name: 'flow' } as const;
const LENGTH = { ownerId: 'pipe-1', name: 'length' } as const;
const TEMPERATURE = { ownerId: 'system', name: 'temperature' } as const;

function createStore(document = ONE_PIPE, recordId: string | null = null) {
  return createDocumentStore({ document, recordId });
}

function getQuantity(store, { ownerId, name }) {
  return getFieldQuantity(store.getState().document, ownerId, name);
}

describe('undo', () => {
  it('reverses the keystrokes in one field as one step', () => {
    const store = createStore();
    for (const text of ['1', '12', '125']) store.typeField(FLOW, text);

    store.undo();

    expect(store.getState().document).toBe(ONE_PIPE);
  });

  it('keeps the keystrokes of an earlier visit to the field', () => {
    const store = createStore();
    store.typeField(FLOW, '12');
    store.finishTyping();
    store.typeField(FLOW, '125');

    store.undo();

    expect(getQuantity(store, FLOW).text).toBe('12');
  });

  it('reverses a move and keeps the size that was applied before it', () => {
    const store = createStore(createSeries());
    store.editDocument('Size', (document) => selectSize(document, 'a', '2'));
    store.editDocument('Move', (document) => reorderPipe(document, 'a', 1));

    store.undo();

    const { pipes } = store.getState().document;
    expect(pipes.map(({ id, sizeId }) => `${id} ${sizeId}`)).toEqual(['a 2', 'b 1', 'c 1']);
  });

  it('restores the C value and type that a change of material replaced', () => {
    const aged = createSampleDocument({
      pipes: [{ pipeTypeId: 'copper-type-k', values: { cValue: 100 } }],
    });
    const store = createStore(aged);
    store.editDocument('Material', (document) => selectMaterial(document, 'pipe-1', 'pex', 'us'));

    store.undo();

    expect(store.getState().document).toBe(aged);
  });

  it('restores the form after Clear is applied twice', () => {
    const store = createStore();
    const applyClear = () =>
      store.replaceDocument('Clear', clearDocument(store.getState().document, 'us'), null);
    applyClear();
    applyClear();

    store.undo();

    expect(store.getState().document).toBe(ONE_PIPE);
  });

  it('restores the link to the record that a load replaced', () => {
    const store = createStore(ONE_PIPE, 'first');
    store.replaceDocument('Load', HOUSE, 'second');

    store.undo();

    expect(store.getState().recordId).toBe('first');
  });

  it('keeps the link of a save when an earlier edit is reversed', () => {
    const store = createStore();
    store.typeField(FLOW, '12');
    store.linkRecord('saved');

    store.undo();

    expect(store.getState().recordId).toBe('saved');
  });

  it('is reversed by redo', () => {
    const store = createStore(ONE_PIPE, 'first');
    store.replaceDocument('Load', HOUSE, 'second');
    store.undo();

    store.redo();

    expect(store.getState()).toMatchObject({ document: HOUSE, recordId: 'second' });
  });

  it('leaves nothing to redo after a new edit', () => {
    const store = createStore();
    store.typeField(FLOW, '12');
    store.undo();

    store.typeField(LENGTH, '5');

    expect(store.getState().future).toEqual([]);
  });
});

describe('units', () => {
  it('keeps a number that was just typed', () => {
    const store = createStore();
    store.typeField(FLOW, '37.85');
    store.leaveField(FLOW);

    store.selectUnit(FLOW, 'lpm');

    expect(getQuantity(store, FLOW)).toEqual({ text: '37.85', unit: 'lpm' });
  });

  it('keeps the number while the user corrects the unit', () => {
    const store = createStore();
    store.typeField(FLOW, '37.85');
    store.selectUnit(FLOW, 'lps');

    store.selectUnit(FLOW, 'lpm');

    expect(getQuantity(store, FLOW)).toEqual({ text: '37.85', unit: 'lpm' });
  });

  it('converts the number after a calculation', () => {
    const store = createStore();
    store.typeField(FLOW, '37.85');
    store.selectUnit(FLOW, 'lpm');
    store.finishTyping();

    store.selectUnit(FLOW, 'lps');

    expect(Number(getQuantity(store, FLOW).text)).toBeCloseTo(0.631, 3);
  });

  it('reads a typed 60 as 60 °C', () => {
    const store = createStore();
    for (const text of ['6', '60']) store.typeField(TEMPERATURE, text);

    store.selectUnit(TEMPERATURE, 'c');

    expect(store.getState().evaluation.result?.input.tempF).toBeCloseTo(140);
  });

  it('reverses a conversion with undo', () => {
    const store = createStore();
    store.selectUnit(LENGTH, 'm');

    store.undo();

    expect(getQuantity(store, LENGTH)).toEqual({ text: '100', unit: 'ft' });
  });

  it('moves the empty rise to the unit of the length', () => {
    const store = createStore();
    store.selectUnit(LENGTH, 'm');

    store.typeField({ ownerId: 'pipe-1', name: 'rise' }, '3');

    expect(store.getState().evaluation.result?.input.pipes[0].riseFt).toBeCloseTo(9.843, 3);
  });

  it('selects a unit that is typed with the number', () => {
    const store = createStore();
    store.typeField(LENGTH, '30 m');

    store.leaveField(LENGTH);

    expect(getQuantity(store, LENGTH)).toEqual({ text: '30', unit: 'm' });
  });

  it('selects the size that a typed fraction names', () => {
    const store = createStore();
    const diameter = { ownerId: 'pipe-1', name: 'diameter' } as const;
    store.typeField(diameter, '1-1/4');

    store.leaveField(diameter);

    expect(getQuantity(store, diameter).text).toBe('1.265');
  });

  it('rewrites a loaded calculation for a decimal comma', () => {
    const store = createStore({ ...ONE_PIPE, decimalSeparator: ',' });
    const loaded = createSampleDocument({
      pipes: [{ sizeId: '1', values: { flow: 1.125, length: 10 } }],
    });

    store.replaceDocument('Load', loaded, null);

    expect(store.getState().evaluation.result?.pipes[0].flowGpm).toBe(1.125);
  });
});

describe('a system of 500 pipes', () => {
  const LARGE_SYSTEM = createLargeSystem(500);
  const LARGE_LENGTH = { ownerId: 'pipe-0', name: 'length' } as const;
  const getLengthFt = (store) => store.getState().evaluation.result.input.pipes[0].lengthFt;
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('refuses another pipe', () => {
    const store = createStore(LARGE_SYSTEM);

    expect(store.editDocument('Add', (document) => addPipeAfter(document, null, 'new'))).toEqual({
      status: 'refused',
      message: expect.stringContaining('at most 500 pipes'),
    });
  });

  it('is not solved on a keystroke', () => {
    const store = createStore(LARGE_SYSTEM);

    store.typeField(LARGE_LENGTH, '75');

    expect(getLengthFt(store)).toBe(60);
  });

  it('is solved once typing pauses', () => {
    const store = createStore(LARGE_SYSTEM);
    store.typeField(LARGE_LENGTH, '75');

    jest.advanceTimersByTime(EVALUATION_DELAY_MS);

    expect(getLengthFt(store)).toBe(75);
  });

  it('is solved at once when typing is finished', () => {
    const store = createStore(LARGE_SYSTEM);
    store.typeField(LARGE_LENGTH, '75');

    store.finishTyping();

    expect(getLengthFt(store)).toBe(75);
  });
});
