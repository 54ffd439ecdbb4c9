import {
  createRunSource,
  createSource,
  formatLines,
  formatText,
} from '../../test/support/reportQueries';
import { createExampleHouse, createOutlet, solveSystem } from '../../test/support/systemBuilders';
import { buildUpcTableReport } from './upcTable';

it('gives the example house its meter, supply, range and column', () => {
  const report = buildUpcTableReport(createSource(solveSystem(createExampleHouse('upc'))));
  expect(formatLines(report?.section.rows ?? [])).toEqual(
    expect.arrayContaining([
      'Meter, by the table: 1″',
      'Building supply, by the table: 1-1/4″',
      'Pressure range: 30 to 45 psi',
      'Length column: 150 ft',
    ]),
  );
});

it('says why the table does not apply', () => {
  const outlets = [createOutlet({ typedFixtureUnits: 10 })];
  const source = createRunSource([{ flowGpm: null }], {
    demandMethod: 'upc',
    lowestPsi: 25,
    outlets,
  });
  expect(formatText(buildUpcTableReport(source)?.text)).toBe(
    'The table does not apply: 25 psi is left after devices and rise, and it starts at 30 psi.',
  );
});

it('is null under the IPC', () => {
  expect(buildUpcTableReport(createSource(solveSystem(createExampleHouse())))).toBeNull();
});
