import { calculateTankDrawdownGal, sizePressureTank } from './pressureTank';

const TANK = { tankVolumeGal: 85, prechargePsi: 28, cutInPsi: 30, cutOutPsi: 50 };

it('draws 25.1 gal from an 85 gal tank on a 30/50 switch', () => {
  expect(calculateTankDrawdownGal(TANK)).toBeCloseTo(25.1, 1);
});

it.each([
  [1, 38.8],
  [2, 77.5],
])('runs 10 gpm on 40/60 for %d min with %d gal', (runTimeMin, expectedGal) => {
  const tank = sizePressureTank({
    pumpFlowGpm: 10,
    runTimeMin,
    prechargePsi: 38,
    cutInPsi: 40,
    cutOutPsi: 60,
    existingVolumeGal: null,
  });
  expect(tank.minVolumeGal).toBeCloseTo(expectedGal, 1);
});

it.each([{ prechargePsi: 31 }, { cutOutPsi: 30 }])('throws for %j', (pressures) => {
  expect(() => calculateTankDrawdownGal({ ...TANK, ...pressures })).toThrow(RangeError);
});
