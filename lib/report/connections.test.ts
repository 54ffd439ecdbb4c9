import { createSource, formatText } from '../../test/support/reportQueries';
import {
  createOutlet,
  createPipe,
  createSystem,
  solveRun,
  solveSystem,
} from '../../test/support/systemBuilders';
import { buildReport } from './buildReport';
import { describeConnection, listConnectionReports } from './connections';

describe('an outlet whose typed fixture units have no required pressure', () => {
  const outlets = [
    createOutlet({ typedFixtureUnits: 4, fixtureCounts: { 'lavatory-private': 1 } }),
  ];

  it.each([
    [60, 'neutral'],
    [10, 'danger'],
  ])('at a supply of %d psi is %s, never green', (lowestPsi, expectedTone) => {
    const [connection] = listConnectionReports(
      solveRun([{ flowGpm: null }], { lowestPsi, outlets }),
    );
    expect(connection?.tone).toBe(expectedTone);
  });
});

describe('a hot side without a heater', () => {
  const result = solveSystem(
    createSystem({
      pipes: ['cold', 'hot'].map((id) => createPipe({ id, flowGpm: null })),
      outlets: [
        createOutlet({
          name: 'Bath',
          pipeId: 'cold',
          hotPipeId: 'hot',
          fixtureCounts: { 'lavatory-private': 1 },
        }),
      ],
    }),
  );

  it('is still named as the hot side', () => {
    expect(listConnectionReports(result).map(describeConnection).sort()).toEqual([
      'Bath, cold',
      'Bath, hot',
    ]);
  });

  it('has a notice that opens the hot pipe', () => {
    const [notice] = buildReport(createSource(result)).notices;
    expect([formatText(notice?.body), notice?.action]).toMatchObject([
      expect.stringContaining('Bath, hot'),
      { pipeId: 'hot' },
    ]);
  });
});
