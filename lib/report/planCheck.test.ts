import {
  createRunSource,
  createSource,
  formatLines,
  formatText,
} from '../../test/support/reportQueries';
import { createExampleHouse, createFactory, solveSystem } from '../../test/support/systemBuilders';
import { buildPlanCheckReport } from './planCheck';

it('gives the factory example its pressure available for friction', () => {
  const rows = buildPlanCheckReport(createSource(solveSystem(createFactory())))?.section.rows ?? [];
  expect(formatLines(rows)).toContain('Available for friction: 9.29 psi');
});

it('lists terms that add up to the available pressure', () => {
  const rows =
    buildPlanCheckReport(createSource(solveSystem(createExampleHouse())))?.section.rows ?? [];
  expect(formatLines(rows).slice(1)).toEqual([
    'Lowest supply: 50.00 psi',
    'Meter and other devices: −6.00 psi',
    'Rise: −8.66 psi',
    'Needed at the fixture: −20.00 psi',
    'Available for friction: 15.34 psi',
    // Over 132 ft
    'Allowable loss per 100 ft: 11.62 psi',
  ]);
});

it('has no capacity table when no pressure is left for friction', () => {
  const report = buildPlanCheckReport(createRunSource([{}], { lowestPsi: 10, requiredPsi: 20 }));
  expect([report?.capacityTables, formatText(report?.note)]).toEqual([
    [],
    expect.stringContaining('No pressure is left'),
  ]);
});

it('is null without pressures', () => {
  expect(buildPlanCheckReport(createRunSource())).toBeNull();
});

it('states the stricter path’s rate under each capacity table', () => {
  const report = buildPlanCheckReport(createSource(solveSystem(createExampleHouse())));
  expect(formatText(report?.capacityTables[0]?.footnotes[0])).toContain('At 10.80 psi/100 ft');
});
