import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../index';
import { advanceTime } from './support/renderApp';
import { fillFields, openTab, pressButton, selectOption } from './support/userActions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const [[ReleaseApp]] = jest.mocked(registerRootComponent).mock.calls;

beforeEach(async () => {
  jest.useFakeTimers();
  render(<ReleaseApp />);
  await advanceTime();
});

it('calculates with the release services and shows no ad', async () => {
  await fillFields({ Flow: '10', Length: '100' });
  await selectOption('3/4');
  await pressButton('Calculate');

  expect(screen.getByLabelText('Pressure loss: 11.07 psi')).toBeOnTheScreen();
  expect(screen.queryByText('Test ad')).toBeNull();
});

it('does not offer "No ads" without an ad adapter', async () => {
  await openTab('Settings');
  await pressButton('Upgrade to Pro');

  expect(screen.getByText('PDF export')).toBeOnTheScreen();
  expect(screen.queryByText('No ads')).toBeNull();
});

it('reports the store as unavailable without its native module', async () => {
  await openTab('Settings');
  await pressButton('Upgrade to Pro');

  expect(screen.getByText('Store unavailable — try again when online')).toBeOnTheScreen();
});
