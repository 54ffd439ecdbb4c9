import { screen } from '@testing-library/react-native';

import { ONE_PIPE } from '../../../dev/samples/documents';
import { createSampleDocument } from '../../../dev/samples/sampleDocument';
import { SYSTEM_ID } from '../../../lib/calculation/document';
import { setFieldValue } from '../../../lib/calculation/edits/fieldEdits';
import { SETTINGS } from '../../../lib/settings/settings';
import { loadValue } from '../../../lib/storage/storedValue';
import { createTree } from '../../../test/support/documentBuilders';
import { renderApp } from '../../../test/support/renderApp';
import { renderResult } from '../../../test/support/screenSetups';
import {
  fillFields,
  getField,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../test/support/userActions';

async function renderSupply(draft = ONE_PIPE) {
  const app = await renderApp({ draft });
  await pressButton(/^Supply( pressure)?, /);
  return app;
}

it('meets the required pressure at the end of the house run', async () => {
  await renderSupply(
    createSampleDocument({
      pipes: [
        { pipeTypeId: 'copper-type-k', sizeId: '1', values: { flow: 12, length: 60 } },
        { materialId: 'pex', sizeId: '3/4', values: { flow: 8, length: 45, rise: 22 } },
      ],
    }),
  );
  await pressButton('Add meter');
  await fillFields({ 'Supply pressure': '45', 'Meter loss': '6', 'Pressure needed': '20' });

  expect(
    screen.getByLabelText('Status: Met, Static pressure not checked, 20.31 psi at the fixture'),
  ).toBeOnTheScreen();
});

it('fills in the required pressure from a fixture', async () => {
  await renderSupply();
  await pressButton('Pick by fixture');
  await selectOption(/^Shower, pressure-balanced/);

  expect(getField('Pressure needed')).toHaveDisplayValue('20');
});

it('opens on Calculate when a pressure is out of range', async () => {
  await renderResult({ draft: setFieldValue(ONE_PIPE, SYSTEM_ID, 'lowestPressure', 501) });

  expect(screen.getByText(/0 to 500 psi/)).toBeOnTheScreen();
});

it('finds the flow in place of a typed one, until a flow is typed again', async () => {
  await renderSupply(
    createSampleDocument({
      system: { values: { lowestPressure: 50 } },
      pipes: [{ sizeId: '1/2', values: { flow: 3, length: 25 } }],
    }),
  );
  await toggleSwitch('Find the flow');
  await pressButton('Done');
  expect(getField('Flow')).toHaveProp('placeholder', '18.29');

  await fillFields({ Flow: '3' });
  expect(screen.getByLabelText(/^Velocity: 4\.13 ft\/s/)).toBeOnTheScreen();
});

it('shows an error when a system with branches is set to a loop', async () => {
  await renderSupply(createTree());
  await selectOption('Closed loop');

  expect(screen.getByText(/A loop is one circuit/)).toBeOnTheScreen();
});

it('warns above a design velocity limit', async () => {
  await renderSupply();
  await pressButton(/^More settings/);
  await fillFields({ 'Cold velocity limit': '6' });

  expect(screen.getByLabelText(/^Status: Over your velocity limit/)).toBeOnTheScreen();
});

it('stores the demand method as the default', async () => {
  const { store } = await renderSupply(createTree());
  await selectOption('UPC');

  expect((await loadValue(store, SETTINGS)).value.demandMethod).toBe('upc');
});
