import { createResult } from '../../test/support/builders';
import { createEquipmentValues } from '../../test/support/formBuilders';
import type { EquipmentFormValues } from './formValues';
import { collectEquipment, parseEquipment } from './parseEquipment';

const RESULT = createResult({}, { supplyPressurePsi: 25, requiredPressurePsi: 20 });

function createPsiField(text: string) {
  return { text, unit: 'psi' } as const;
}

function parseValues(values: EquipmentFormValues, result = RESULT) {
  return parseEquipment({ values, result, decimalSeparator: '.' });
}

it('starts from the run and the defaults', () => {
  expect(parseValues(createEquipmentValues())).toMatchObject({
    pump: { value: { boostPsi: expect.closeTo(6.07, 2), efficiencyPercent: 60 } },
    valve: { value: { highestSupplyPsi: 25, falloffPsi: 10 } },
    tank: { value: { prechargePsi: 38, runTimeMin: 1, minVolumeGal: expect.closeTo(38.8, 1) } },
  });
});

it('asks only for the pressures that the run lacks', () => {
  const { pump, valve } = parseValues(
    createEquipmentValues(),
    createResult({}, { requiredPressurePsi: 20 }),
  );
  expect(pump).toMatchObject({ errors: [{ path: 'supplyPressure' }] });
  expect(valve).toMatchObject({ errors: [{ path: 'highestSupply' }] });
});

it('gives the drawdown of an existing tank', () => {
  const values = createEquipmentValues(
    { tankVolume: { text: '85', unit: 'gal' } },
    { switchSetting: '30/50', isExistingTank: true },
  );
  expect(parseValues(values).tank).toMatchObject({
    value: { existingDrawdownGal: expect.closeTo(25.1, 1) },
  });
});

it('accepts a precharge that equals cut-in in another unit', () => {
  const values = createEquipmentValues({ precharge: { text: '275.7904', unit: 'kpa' } });
  expect(parseValues(values).tank).toHaveProperty('value');
});

it.each([
  [
    'pump',
    'efficiency',
    { efficiency: { text: '0', unit: 'percent' } },
    'Enter a value from 1 to 100 %.',
  ],
  [
    'valve',
    'highestSupply',
    { highestSupply: createPsiField('24') },
    'Enter at least this run’s lowest supply pressure, 25 psi.',
  ],
  ['tank', 'cutOut', { cutOut: createPsiField('30') }, 'Cut-out must be above cut-in, 30 psi.'],
  [
    'tank',
    'precharge',
    { precharge: createPsiField('31') },
    'Precharge cannot be above cut-in, 30 psi.',
  ],
  ['tank', 'cutIn', { cutIn: createPsiField('') }, 'Enter a value from 0 to 500 psi.'],
  ['tank', 'cutIn', { cutIn: createPsiField('30/50') }, '“30/50” is not a single number.'],
] as const)('reports one %s error on %s for %j', (kind, path, fields, message) => {
  const values = createEquipmentValues(
    { cutIn: createPsiField('30'), cutOut: createPsiField('50'), ...fields },
    { switchSetting: 'custom' },
  );
  expect(parseValues(values)[kind]).toEqual({ errors: [{ path, message }] });
});

it('collects only equipment that is included and valid', () => {
  const values = createEquipmentValues(
    { precharge: createPsiField('99') },
    { includedKinds: ['pump', 'tank'] },
  );
  const equipment = collectEquipment({ values, result: RESULT, decimalSeparator: '.' });
  expect(Object.keys(equipment).sort()).toEqual(['entries', 'pump']);
});
