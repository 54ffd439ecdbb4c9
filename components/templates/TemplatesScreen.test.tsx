import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/support/renderApp';
import {
  doublePressButton,
  fillFields,
  getButton,
  getField,
  pressButton,
  selectOption,
} from '../../test/support/userActions';

async function openTemplates() {
  await renderApp();
  await pressButton(/^Start from a template/);
}

it('counts the pipes that the counts create', async () => {
  await openTemplates();

  await pressButton('Add one Full bathrooms');

  // The 17 pipes of a 2.5-bath house, and a cold and a hot one.
  expect(screen.getByText('19 pipes')).toBeOnTheScreen();
});

it('does not create a system from an invalid count', async () => {
  await openTemplates();

  await fillFields({ Stories: '40' });

  expect(getButton('Create')).toBeDisabled();
});

it('is reversed by one Undo, which closes Lengths, after a double tap on Create', async () => {
  await openTemplates();
  await selectOption('Gravity tank');
  await doublePressButton('Create');

  await pressButton('Undo');

  expect(getField('Flow')).toHaveDisplayValue('');
});
