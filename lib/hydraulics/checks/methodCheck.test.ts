import { getCheck, getPipe, solveRun } from '../../../test/support/systemBuilders';

const CAST_IRON = { materialId: 'cast-iron', sizeId: '2', flowGpm: 60, lengthFt: 500 } as const;
const WROUGHT_IRON = {
  materialId: 'wrought-iron',
  sizeId: '1',
  flowGpm: 15,
  lengthFt: 200,
} as const;
const PRESSURES = { lowestPsi: 40, requiredPsi: 20 };

it('warns that cast iron is 4.23 psi short by Darcy-Weisbach', () => {
  expect(solveRun([CAST_IRON], PRESSURES).status).toMatchObject({
    level: 'warn',
    causes: ['other-method-short'],
    value: expect.closeTo(20 - 4.23, 2),
    limit: 20,
  });
});

it('includes the equivalent length in the friction by the other method', () => {
  const pipe = { ...CAST_IRON, lengthFt: 200, extraLengthFt: 300 };
  expect(solveRun([pipe], PRESSURES).status.value).toBeCloseTo(20 - 4.23, 2);
});

it("reports the selected method's pressure after trying the other", () => {
  // 10.44 × 500 × 60^1.852 / (130^1.852 × 2^4.8655) = 42.77 ft.
  expect(getPipe(solveRun([CAST_IRON], PRESSURES)).flowingPsi).toBeCloseTo(40 - 42.77 * 0.4331, 2);
});

it.each([
  ['the other method meets the pressure too', CAST_IRON, { ...PRESSURES, lowestPsi: 45 }],
  ['the pressure is not met', CAST_IRON, { ...PRESSURES, lowestPsi: 30 }],
  [
    'the other method is less than 20% higher',
    {},
    { lowestPsi: 30.5, requiredPsi: 20, method: 'dw' },
  ],
  ['one override selects the method', { ...CAST_IRON, cValue: 130 }, PRESSURES],
  ['Hazen-Williams is outside its range', WROUGHT_IRON, { ...PRESSURES, method: 'dw', tempF: 80 }],
] as const)('is omitted where %s', (_title, pipe, options) => {
  expect(getCheck(solveRun([pipe], options), 'method')).toBeUndefined();
});

it('warns by Hazen-Williams within its range', () => {
  expect(getCheck(solveRun([WROUGHT_IRON], { ...PRESSURES, method: 'dw' }), 'method')?.level).toBe(
    'warn',
  );
});
