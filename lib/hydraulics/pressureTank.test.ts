import { calculateTankDrawdownGal } from './pressureTank';

const TANK = { tankVolumeGal: 85, prechargePsi: 28, cutInPsi: 30, cutOutPsi: 50 };

it('draws 25.1 gal from an 85 gal tank on a 30/50 switch', () => {
  expect(calculateTankDrawdownGal(TANK)).toBeCloseTo(25.1, 1);
});

it.each([{ prechargePsi: 31 }, { cutOutPsi: 30 }])('throws for %j', (pressures) => {
  expect(() => calculateTankDrawdownGal({ ...TANK, ...pressures })).toThrow(RangeError);
});
