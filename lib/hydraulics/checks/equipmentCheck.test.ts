import { createExampleHouse, getCheck, solveSystem } from '../../../test/support/systemBuilders';

it('warns of each hot side that has no heater upstream', () => {
  const check = getCheck(solveSystem({ ...createExampleHouse(), devices: [] }), 'equipment');
  expect(check?.findings.map(({ cause, pipeId }) => [cause, pipeId])).toEqual(
    ['kitchen', 'laundry', 'powder-room', 'hall-bath', 'master-bath'].map((room) => [
      'unheated-hot-side',
      `${room}-hot`,
    ]),
  );
});

it('does not apply to a heater and a stated loss', () => {
  expect(getCheck(solveSystem(createExampleHouse()), 'equipment')).toBeUndefined();
});
