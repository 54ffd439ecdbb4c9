import { createLargeSystem, HOUSE } from '../../dev/samples/documents';
import { calculateSample } from '../../dev/samples/sampleDocument';
import { decodeValue, encodeValue } from '../storage/format';
import { setFieldText } from './edits/fieldEdits';
import { updateOutlet, updatePipe } from './edits/update';
import { CALCULATION_FORMAT, createRecord, findRecordProblem } from './record';

const DETAILS = { name: 'House', notes: null, projectId: null };
const createSampleRecord = (document) =>
  createRecord(calculateSample(document), DETAILS, new Date('2027-01-10T12:00:00Z'));
const RECORD = createSampleRecord(HOUSE);

it('reads back as it was written', () => {
  expect(decodeValue(CALCULATION_FORMAT, encodeValue(CALCULATION_FORMAT, RECORD))).toEqual({
    status: 'read',
    value: RECORD,
  });
});

it('summarizes the figure at the critical outlet', () => {
  expect(RECORD.summary.figure).toEqual({
    kind: 'outlet-pressure',
    value: expect.closeTo(7.78, 2),
  });
});

it('stores 500 pipes within half of the 2 MB that Android can read from one key', () => {
  const text = encodeValue(CALCULATION_FORMAT, createSampleRecord(createLargeSystem(500)));

  expect(text.length).toBeLessThan(1024 * 1024);
});

describe('findRecordProblem', () => {
  it('accepts a record that the app wrote', () => {
    expect(findRecordProblem(RECORD)).toBeNull();
  });

  it.each([
    ['a cycle', updatePipe(HOUSE, 'main', { parentId: 'cold-riser' })],
    ['an unknown parent', updatePipe(HOUSE, 'main', { parentId: 'absent' })],
    ['a repeated id', { ...HOUSE, pipes: [...HOUSE.pipes, HOUSE.pipes[1]] }],
    ['an outlet on an unknown pipe', updateOutlet(HOUSE, 'kitchen', { hotPipeId: 'absent' })],
    ['an unknown fixture', setFieldText(HOUSE, 'kitchen', 'fixture:absent', '1')],
    ['a type of another material', updatePipe(HOUSE, 'main', { pipeTypeId: 'pvc-sch-40' })],
    ['another tree than its result’s', updatePipe(HOUSE, 'hall-bath-cold', { parentId: 'main' })],
    ['no pipes', { ...HOUSE, pipes: [] }],
  ])('reports %s as a broken tree', (_case, document) => {
    expect(findRecordProblem({ ...RECORD, document })).toBe('broken-tree');
  });

  it('reports a length beyond the limit', () => {
    const document = setFieldText(HOUSE, 'main', 'length', '9999999');

    expect(findRecordProblem({ ...RECORD, document })).toBe('out-of-range');
  });
});
