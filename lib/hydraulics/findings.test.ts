import { createCheck, createFinding, getSystemStatus } from './findings';

const NO_SUPPLY = createFinding('no-supply');
const EROSION = createFinding('erosion', {}, 6, 5);

it.each([
  ['pass', []],
  ['not-checked', [NO_SUPPLY]],
  ['warn', [NO_SUPPLY, EROSION]],
  ['fail', [EROSION, createFinding('high-velocity', {}, 8.1, 8)]],
])('gives a check the worst level, %s', (expectedLevel, findings) => {
  expect(createCheck('velocity', findings).level).toBe(expectedLevel);
});

it("leads the status with a later check's worst failure over an earlier warning", () => {
  const shortfalls = [18, 12].map((pressurePsi) =>
    createFinding('outlet-short', {}, pressurePsi, 20),
  );
  expect(
    getSystemStatus([
      createCheck('velocity', [EROSION]),
      createCheck('outlet-pressure', shortfalls),
    ]),
  ).toEqual({
    level: 'fail',
    causes: ['outlet-short', 'erosion'],
    value: 12,
    limit: 20,
    isPressureMet: false,
    uncheckedIds: [],
  });
});

it('passes without claiming a check that was not made', () => {
  expect(
    getSystemStatus([createCheck('velocity', []), createCheck('outlet-pressure', [NO_SUPPLY])]),
  ).toMatchObject({
    level: 'pass',
    isPressureMet: false,
    uncheckedIds: ['outlet-pressure'],
  });
});

it('leads the status with a short outlet over a failing velocity', () => {
  const checks = [
    createCheck('velocity', [createFinding('high-velocity', {}, 9, 8)]),
    createCheck('outlet-pressure', [createFinding('outlet-short', {}, 12, 20)]),
  ];
  expect(getSystemStatus(checks).causes).toEqual(['outlet-short', 'high-velocity']);
});
