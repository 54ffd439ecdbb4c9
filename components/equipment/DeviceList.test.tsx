import { screen } from '@testing-library/react-native';

import { createSampleDocument, type SampleSystem } from '../../dev/samples/sampleDocument';
import { renderFilledForm } from '../../test/support/screenSetups';
import {
  doublePressButton,
  getField,
  pressButton,
  selectOption,
} from '../../test/support/userActions';

async function renderSupply(devices: SampleSystem['devices'] = []): Promise<void> {
  const pipes = [{ sizeId: '1', values: { flow: 20, length: 100 } }];
  await renderFilledForm({ draft: createSampleDocument({ pipes, devices }) });
  await pressButton(/^Supply pressure/);
}

function listRemoveLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Remove / })
    .map((button) => button.props.accessibilityLabel);
}

const FILTER_AND_SOFTENER = [
  { kind: 'loss', lossKind: 'filter', values: { loss: 3 } },
  { kind: 'loss', lossKind: 'softener', values: { loss: 7 } },
] satisfies SampleSystem['devices'];

it('shows the loss of a 3/4 in meter at 20 gpm', async () => {
  await renderSupply();
  await pressButton('Add meter');
  await selectOption('3/4″');

  expect(getField('Meter loss').props.placeholder).toBe('6.67');
});

it('removes one device on a double tap', async () => {
  await renderSupply(FILTER_AND_SOFTENER);
  await doublePressButton('Remove Filter');

  expect(listRemoveLabels()).toEqual(['Remove Softener']);
});

it('lists a device after the one that it was moved past', async () => {
  await renderSupply(FILTER_AND_SOFTENER);
  await pressButton(/^Filter, /);
  await pressButton('Move later');
  await pressButton('Done');

  expect(listRemoveLabels()).toEqual(['Remove Softener', 'Remove Filter']);
});
