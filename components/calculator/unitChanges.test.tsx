import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { renderApp } from '../../test/support/renderApp';
import { fillFields, getField, pressButton, selectUnit } from '../../test/support/userActions';

beforeEach(() => renderApp(SCENARIOS['one-pipe']));

it('keeps the typed number when its unit changes', async () => {
  await selectUnit('Length', 'm');

  expect(getField('Length')).toHaveDisplayValue('100');
});

it('converts the typed number on request', async () => {
  await selectUnit('Length', 'm');
  await pressButton('Convert 100 ft to 30.48 m');

  expect(getField('Length')).toHaveDisplayValue('30.48');
});

it('stops offering to convert once another number is typed', async () => {
  await selectUnit('Length', 'm');
  await fillFields({ Length: '25' });

  expect(screen.queryByText(/^Convert/)).toBeNull();
});

it('keeps the selected units when the form is cleared', async () => {
  await selectUnit('Water temperature', '°C');
  await pressButton('Clear');

  expect(getField('Water temperature')).toHaveDisplayValue('15.6');
});
