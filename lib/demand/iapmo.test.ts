import * as fc from 'fast-check';

import { readCsvFixture } from '../../test/support/csv';
import { calculateIapmoDemandGpm, calculateUseProbability, type IapmoFixture } from './iapmo';

interface FixtureRow {
  fixture_id: string;
  probability_of_use: number;
  maximum_flow_gpm: number;
  multi_family_coefficient: number;
  multi_family_exponent: number;
  probability_20_or_more_apartments: number;
}

const FIXTURE_ROWS = readCsvFixture<FixtureRow>('iapmo_fixtures.csv');

/** The 99th percentile while water flows, over all 2ⁿ on-off states of the fixtures. */
function enumeratePercentileGpm(fixtures: IapmoFixture[]): number {
  let states = [{ flowGpm: 0, probability: 1 }];
  for (const fixture of fixtures.flatMap((item) => Array<IapmoFixture>(item.count).fill(item))) {
    states = states.flatMap(({ flowGpm, probability }) => [
      { flowGpm, probability: probability * (1 - fixture.probability) },
      { flowGpm: flowGpm + fixture.flowGpm, probability: probability * fixture.probability },
    ]);
  }
  const busyStates = states.slice(1).sort((a, b) => a.flowGpm - b.flowGpm);
  let remaining = 0.99 * busyStates.reduce((sum, state) => sum + state.probability, 0);
  return busyStates.find((state) => (remaining -= state.probability) <= 0)?.flowGpm ?? NaN;
}

describe('calculateIapmoDemandGpm', () => {
  it.each(
    readCsvFixture<{ case_id: string; fixture_counts: string; expected_demand_gpm: number }>(
      'iapmo_examples.csv',
    ),
  )('reproduces $case_id', (example) => {
    const counts = Object.fromEntries(
      example.fixture_counts.split(';').map((entry) => entry.split(':')),
    );
    const fixtures = FIXTURE_ROWS.map((row) => ({
      count: Number(counts[row.fixture_id] ?? 0),
      probability: row.probability_of_use,
      flowGpm: row.maximum_flow_gpm,
    }));
    expect(calculateIapmoDemandGpm(fixtures)).toBeCloseTo(example.expected_demand_gpm, 1);
  });

  it('is 0 without fixtures', () => {
    expect(calculateIapmoDemandGpm([])).toBe(0);
  });

  it('is at least the largest plus the third largest flow', () => {
    const fixtures = [3, 2, 1].map((flowGpm) => ({ count: 1, probability: 0.001, flowGpm }));
    expect(calculateIapmoDemandGpm(fixtures)).toBe(4);
  });

  it('agrees with an enumeration of every state', () => {
    const fixtureArbitrary = fc.record({
      count: fc.integer({ min: 1, max: 3 }),
      probability: fc.integer({ min: 4, max: 55 }).map((thousandths) => thousandths / 1000),
      flowGpm: fc.integer({ min: 100, max: 5500 }).map((thousandths) => thousandths / 1000),
    });
    const cases = fc.sample(fc.array(fixtureArbitrary, { minLength: 1, maxLength: 4 }), {
      seed: 12,
      numRuns: 200,
    });
    for (const fixtures of cases) {
      const [largestGpm = 0, , thirdGpm = 0] = fixtures
        .flatMap(({ count, flowGpm }) => Array<number>(count).fill(flowGpm))
        .sort((a, b) => b - a);
      expect(calculateIapmoDemandGpm(fixtures)).toBeCloseTo(
        Math.max(enumeratePercentileGpm(fixtures), largestGpm + thirdGpm),
        6,
      );
    }
    expect(cases).toHaveLength(200);
  });
});

describe('calculateUseProbability', () => {
  it.each(FIXTURE_ROWS)('gives $fixture_id its tabulated value from 20 dwellings', (row) => {
    const use = {
      probability: row.probability_of_use,
      flowGpm: row.maximum_flow_gpm,
      multiFamilyCoefficient: row.multi_family_coefficient,
      multiFamilyExponent: row.multi_family_exponent,
    };
    expect(calculateUseProbability(use, 1)).toBe(row.probability_of_use);
    expect(calculateUseProbability(use, 200)).toBeCloseTo(row.probability_20_or_more_apartments, 3);
  });
});
