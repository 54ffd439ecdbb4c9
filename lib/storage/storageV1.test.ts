import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { readFixtureText } from '../../test/support/csv';
import { getParsedValue } from '../../test/support/formBuilders';
import { createFormValues } from '../form/createFormValues';
import { parseCalculatorForm } from '../form/parseCalculatorForm';
import { HistoryStore } from '../history/historyStore';
import { buildClipboardText } from '../report/clipboardText';
import { createCalculationRepository, getCalculationKey } from './calculationRepository';
import type { SavedCalculation } from './calculationSchema';
import { loadLaunchState } from './launchState';
import { AD_CONSENT, readValue } from './storedValues';

const VALUES_BY_KEY = JSON.parse(readFixtureText('storage-v1.json'));

function createVersion1Store() {
  return createMemoryStore(
    Object.entries(VALUES_BY_KEY).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

async function loadCalculations(): Promise<SavedCalculation[]> {
  const history = new HistoryStore(createCalculationRepository(createVersion1Store()));
  await history.load();
  return history.getSnapshot().entries.map((entry) => entry.calculation);
}

it('loads the settings, entitlement and draft', async () => {
  expect(await loadLaunchState(createVersion1Store())).toMatchObject({
    settings: { unitSystem: 'si', theme: 'dark', preparedBy: { licenseNumber: 'MP-1042' } },
    entitlement: { purchased: true, transactionId: 'transaction-1' },
    draft: {
      selectedIndex: 1,
      segments: [{ fixtureDemand: { demandGpm: 16 } }, { length: { text: '45.' } }],
    },
  });
});

it('loads the ad consent', async () => {
  expect(await readValue(createVersion1Store(), AD_CONSENT)).toEqual({ consent: 'declined' });
});

it('loads all four calculations with every field', async () => {
  const calculations = await loadCalculations();
  expect(calculations).toHaveLength(4);
  for (const calculation of calculations) {
    expect({ ...calculation, schemaVersion: 1 }).toEqual(
      VALUES_BY_KEY[getCalculationKey(calculation.id)],
    );
  }
});

it.each([
  [null, 'Pressure loss: 11.07 psi'],
  ['Top-floor bath 🚿', 'Pressure at the fixture: 15.08 psi'],
  ['House main', 'Peak demand, flush tank column: 16.0 GPM'],
  ['Well', 'Total dynamic head: 623.8 ft'],
  ['Well', 'Drawdown: 25.1 gal'],
])('reports the record named %s with "%s"', async (name, expectedLine) => {
  const [calculation] = (await loadCalculations()).filter((record) => record.name === name);
  expect(buildClipboardText(calculation, 'us')).toContain(expectedLine);
});

it('loads each calculation into a valid form', async () => {
  for (const calculation of await loadCalculations()) {
    const form = createFormValues(calculation, calculation.equipment, '.');
    const { segments } = getParsedValue(parseCalculatorForm(form, '.'));
    expect(calculation.segments).toMatchObject(segments);
  }
});
