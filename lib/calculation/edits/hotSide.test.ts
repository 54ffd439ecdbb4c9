import { HOUSE } from '../../../dev/samples/documents';
import {
  calculateSample,
  createSampleDocument,
  type SampleSystem,
} from '../../../dev/samples/sampleDocument';
import { createTree, describeTree } from '../../../test/support/documentBuilders';
import { findOutlet, findPipe, listHotPipeIds } from '../tree';
import { setFieldText } from './fieldEdits';
import { addHotSide, canAddHotSide } from './hotSide';
import { addOutlet } from './outletEdits';
import { deleteBranch } from './removePipes';
import { addPipeAfter } from './treeEdits';
import { updatePipe } from './update';

const COLD_HOUSE = deleteBranch(HOUSE, 'water-heater');

function listHotNames(document) {
  const hotIds = listHotPipeIds(document);
  return document.pipes.filter(({ id }) => hotIds.has(id)).map(({ name }) => name);
}

it('copies the branches under a new heater', () => {
  expect(describeTree(addHotSide(createTree())).slice(4)).toEqual([
    'Main > Water heater',
    'Water heater > Left',
    'Left > Tip',
    'Water heater > Right',
  ]);
});

it('leaves out the branches that serve only cold fixtures', () => {
  expect(listHotNames(addHotSide(COLD_HOUSE))).toEqual([
    'Kitchen',
    'Laundry',
    'Powder room',
    'Cold riser',
    'Hall bath',
    'Master bath',
  ]);
});

it('leaves the length of the heater’s pipe for the user', () => {
  const heated = addHotSide(createTree());

  expect(findPipe(heated, heated.devices[0].pipeId)?.fields).toEqual({});
});

it('does not count a fixture twice in the service', () => {
  const heated = addHotSide(COLD_HOUSE);
  const heaterPipeId = heated.devices.find(({ kind }) => kind === 'heater')!.pipeId;
  const { result } = calculateSample(setFieldText(heated, heaterPipeId, 'length', '8'));

  expect(result.pipes[0].demand?.fixtureUnits).toBeCloseTo(21.4);
});

it('changes nothing the second time', () => {
  const heated = addHotSide(createTree());

  expect(addHotSide(heated)).toBe(heated);
});

it('reuses the hot pipes on the way to an outlet that was added later', () => {
  let document = addPipeAfter(addHotSide(createTree()), 'left', 'bar');
  document = addOutlet(updatePipe(document, 'bar', { name: 'Bar' }), 'bar-outlet', 'bar');
  document = setFieldText(document, 'bar-outlet', 'fixture:lavatory-private', '1');

  expect(listHotNames(addHotSide(document))).toEqual(['Left', 'Tip', 'Right', 'Bar']);
});

it('copies PVC as CPVC', () => {
  const heated = addHotSide(
    createSampleDocument({
      pipes: [{}, { materialId: 'pvc' }],
      outlets: [{ id: 'sink', values: { 'fixture:lavatory-private': 1 } }],
    }),
  );

  expect(findPipe(heated, findOutlet(heated, 'sink')!.hotPipeId!)?.materialId).toBe('cpvc');
});

describe('the copy of a cold pipe', () => {
  const heated = addHotSide(
    createSampleDocument({
      pipes: [{}, { isDrop: true, values: { flow: 6, diameter: 0.9, length: 30, rise: 9 } }],
      outlets: [{ values: { 'fixture:lavatory-private': 1 } }],
    }),
  );
  const copy = heated.pipes.find(({ id }) => id === heated.outlets[0].hotPipeId);

  it('has the same drop', () => {
    expect(copy).toMatchObject({ isDrop: true, fields: { rise: { text: '9' } } });
  });

  it('has no typed flow or diameter', () => {
    expect(Object.keys(copy?.fields ?? {})).toEqual(['length', 'rise']);
  });
});

it('copies a branch’s reducing valve', () => {
  const heated = addHotSide(createTree({ devices: [{ kind: 'valve', pipeId: 'right' }] }));

  expect(heated.devices.filter(({ kind }) => kind === 'valve')).toHaveLength(2);
});

it('is not offered without a hot fixture', () => {
  const tree = createTree({ outlets: [{ values: { 'fixture:hose-bibb': 1 } }] });

  expect(canAddHotSide(tree)).toBe(false);
});

describe('for an outlet whose own pipe also feeds the heater', () => {
  const SINK = { id: 'sink', values: { 'fixture:lavatory-private': 1 } };
  const PIPE = { sizeId: '3/4', values: { length: 40 } };

  function calculateHeated(system: SampleSystem) {
    const heated = addHotSide(createSampleDocument(system));
    const measured = heated.pipes
      .filter(({ fields }) => !fields.length)
      .reduce((document, { id }) => setFieldText(document, id, 'length', '5'), heated);
    return calculateSample(measured).result;
  }

  it('counts the drop of a single pipe once', () => {
    const pipes = [{ ...PIPE, isDrop: true, values: { length: 40, rise: 30 } }];

    expect(calculateHeated({ pipes, outlets: [SINK] }).pipes.at(-1)?.elevationFt).toBe(-30);
  });

  it('counts the copies of a single pipe once', () => {
    const pipes = [{ ...PIPE, values: { length: 40, repeatCount: 3 } }];

    expect(calculateHeated({ pipes, outlets: [SINK] }).connections).toMatchObject([
      { count: 3 },
      { count: 3 },
    ]);
  });

  it('keeps the hot water downstream of a meter on that pipe', () => {
    const result = calculateHeated({
      system: { values: { lowestPressure: 60 } },
      pipes: [PIPE, PIPE],
      devices: [{ kind: 'loss', lossKind: 'meter', pipeId: 'pipe-2', values: { loss: 10 } }],
      outlets: [SINK],
    });

    expect(result.connections.find(({ side }) => side === 'hot')?.flowingPsi).toBeLessThan(50);
  });
});
