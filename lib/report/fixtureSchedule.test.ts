import { createRunSource, formatRecords } from '../../test/support/reportQueries';
import { createOutlet, type RunOptions } from '../../test/support/systemBuilders';
import type { OutletInput } from '../hydraulics/input';
import { buildFixtureSchedule } from './fixtureSchedule';

function listRecords(
  outlet: Partial<OutletInput>,
  options: RunOptions = {},
  repeatCount = 1,
): Record<string, string>[] {
  const source = createRunSource([{ flowGpm: null, repeatCount }], {
    ...options,
    outlets: [createOutlet(outlet)],
  });
  const schedule = buildFixtureSchedule(source);
  return schedule ? formatRecords(schedule) : [];
}

const TWO_LAVATORIES = { fixtureCounts: { 'lavatory-private': 2 } };

it('is null without fixtures', () => {
  expect(buildFixtureSchedule(createRunSource())).toBeNull();
});

it.each([
  ['ipc', { each: '0.7', units: '1.4' }],
  ['upc', { each: '1', units: '2' }],
  ['iapmo', { flow: '1.5' }],
] as const)('gives the values of the %s', (demandMethod, expectedCells) => {
  expect(listRecords(TWO_LAVATORIES, { demandMethod })).toMatchObject([expectedCells]);
});

it('reads the hot column for a hot outlet', () => {
  expect(listRecords({ ...TWO_LAVATORIES, supplyKind: 'hot' })).toMatchObject([
    { side: 'Hot', each: '0.5' },
  ]);
});

it('multiplies by the copies of the branch', () => {
  expect(listRecords(TWO_LAVATORIES, {}, 3)).toMatchObject([{ copies: '3', units: '4.2' }]);
});

it('lists typed fixture units and continuous flow', () => {
  expect(listRecords({ typedFixtureUnits: 24, continuousFlowGpm: 5 })).toMatchObject([
    { fixture: 'Typed fixture units', units: '24' },
    { fixture: 'Continuous flow', flow: '5' },
  ]);
});
