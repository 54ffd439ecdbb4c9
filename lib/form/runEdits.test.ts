import { createForm, createSegmentValues } from '../../test/support/formBuilders';
import { createEmptyForm } from './emptyForm';
import type { CalculatorFormValues } from './formValues';
import {
  addDevice,
  addSegment,
  editRequiredPressure,
  editTemperature,
  insertSegment,
  moveSegment,
  removeSegment,
  selectRequiredFixture,
} from './runEdits';

/** Pipes whose lengths are 1, 2, 3 and so on. */
function createRun(segmentCount: number): CalculatorFormValues {
  const segments = Array.from({ length: segmentCount }, (_, index) =>
    createSegmentValues({ length: { text: String(index + 1), unit: 'ft' } }),
  );
  return createForm({}, { segments });
}

function listLengths(form: CalculatorFormValues): string[] {
  return form.segments.map((segment) => segment.length.text);
}

describe('pipes', () => {
  it('starts a new pipe from the last one’s flow, material and units', () => {
    const form = addSegment(
      createForm({ materialId: 'pex', pipeTypeId: 'pex-sdr-9', length: { text: '9', unit: 'm' } }),
    );
    expect(form.selectedIndex).toBe(1);
    expect(form.segments[1]).toMatchObject({
      flow: { text: '10' },
      materialId: 'pex',
      nominalSizeIn: null,
      length: { text: '', unit: 'm' },
    });
  });

  it.each([0, 1, 2])('restores removed pipe %d to its index', (index) => {
    const form = createRun(3);
    const restored = insertSegment(removeSegment(form, index), index, form.segments[index]);
    expect(listLengths(restored)).toEqual(['1', '2', '3']);
  });

  it('keeps a moved pipe selected', () => {
    const form = moveSegment(createRun(3), 0, 1);
    expect(listLengths(form)).toEqual(['2', '1', '3']);
    expect(form.selectedIndex).toBe(1);
  });

  it('stops at 50', () => {
    expect(addSegment(createRun(50)).segments).toHaveLength(50);
  });

  it('moves one of 50', () => {
    expect(listLengths(moveSegment(createRun(50), 0, 49)).slice(-2)).toEqual(['50', '1']);
  });
});

it('stops at 20 devices', () => {
  let { supply } = createEmptyForm();
  for (let count = 0; count < 21; count += 1) supply = addDevice(supply, 'Filter');
  expect(supply.devices).toHaveLength(20);
});

it.each([
  ['60', 'f', 'c', '15.6'],
  ['15.6', 'c', 'f', '60'],
  ['50', 'f', 'c', '50'],
] as const)('changes a temperature of %s from %s to %s as %s', (text, from, unit, expectedText) => {
  expect(editTemperature({ text, unit: from }, { text, unit }, '.').text).toBe(expectedText);
});

describe('a pressure picked by fixture', () => {
  const supply = selectRequiredFixture(createEmptyForm().supply, 'bathtub-balanced', '.');

  it('converts to a new unit', () => {
    expect(editRequiredPressure(supply, { text: '20', unit: 'kpa' }, '.')).toMatchObject({
      required: { text: '137.9' },
      requiredFixtureId: 'bathtub-balanced',
    });
  });

  it('loses its fixture when typed over', () => {
    const edited = editRequiredPressure(supply, { text: '25', unit: 'psi' }, '.');
    expect(edited.requiredFixtureId).toBeNull();
  });
});
