import { PUMP_CURVE } from '../../../dev/samples/documents';
import { createSeries, createTree } from '../../../test/support/documentBuilders';
import { listPipeDevices } from '../tree';
import {
  addDevice,
  countCurveRows,
  placeDevice,
  removeCurvePoint,
  removeDevice,
  reorderDevice,
} from './deviceEdits';

function addKinds(document, kinds) {
  return kinds.reduce((edited, kind) => addDevice(edited, { id: kind, kind }), document);
}

function listIds(document, pipeId) {
  return listPipeDevices(document, pipeId).map(({ id }) => id);
}

it.each([[['pump', 'tank', 'valve']], [['valve', 'tank', 'pump']]])(
  'orders the meter, pump, tank and valve on a main when added as %j',
  (kinds) => {
    expect(listIds(addKinds(createSeries(), kinds), 'a')).toEqual([
      'meter',
      'pump',
      'tank',
      'valve',
    ]);
  },
);

it('puts a well pump before a loss', () => {
  const well = createSeries({ system: { sourceKind: 'open' } });

  expect(listIds(addKinds(well, ['pump']), 'a')).toEqual(['pump', 'meter']);
});

it('puts a well’s tank just before the first branch', () => {
  const well = createTree({ system: { sourceKind: 'open' } });

  expect(addKinds(well, ['tank']).devices).toMatchObject([{ pipeId: 'main', position: 'end' }]);
});

it('puts a well’s valve after its tank', () => {
  const well = createSeries({ system: { sourceKind: 'open' }, devices: [] });

  expect(listIds(addKinds(well, ['pump', 'tank', 'valve']), 'c')).toEqual(['tank', 'valve']);
});

it('removes nothing the second time', () => {
  const removed = removeDevice(addKinds(createSeries(), ['pump']), 'meter');

  expect(removeDevice(removed, 'meter')).toBe(removed);
});

it('moves a device to another pipe', () => {
  const moved = placeDevice(createSeries(), 'meter', { pipeId: 'b', position: 'end' });

  expect(listIds(moved, 'b')).toEqual(['meter']);
});

it('exchanges neighboring devices', () => {
  expect(listIds(reorderDevice(addKinds(createSeries(), ['pump']), 'pump', -1), 'a')).toEqual([
    'pump',
    'meter',
  ]);
});

it('moves later curve points up when one is removed', () => {
  const [pump] = removeCurvePoint(PUMP_CURVE, 'pump', 1).devices;

  expect([countCurveRows(pump), pump.fields['curveFlow:1']?.text]).toEqual([2, '14']);
});
