import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeAdSlot } from '../dev/fakes/fakeAdSlot';
import { createMemoryStore } from '../dev/fakes/memoryStore';
import { SCENARIOS } from '../dev/scenarios';
import { advanceTime, renderApp } from '../test/support/renderApp';
import { queryUpgradeSheet } from '../test/support/screenQueries';
import { renderFilledForm, renderResult } from '../test/support/screenSetups';
import {
  buyPro,
  fillFields,
  getField,
  getMaterialPicker,
  pressAndroidBack,
  pressButton,
  pressElement,
  saveResult,
} from '../test/support/userActions';
import { AdBanner } from './result/AdBanner';

function createObservedAdSlot(script?: Parameters<typeof createFakeAdSlot>[0]) {
  const { requestConsent, load } = createFakeAdSlot(script);
  return { requestConsent: jest.fn(requestConsent), load: jest.fn(load) };
}

describe('ads', () => {
  it('asks for consent before the first ad only, across restarts', async () => {
    const adSlot = createObservedAdSlot();
    const { restart } = await renderFilledForm({}, { adSlot });
    expect(adSlot.requestConsent).not.toHaveBeenCalled();

    await pressButton('Calculate');
    await restart();
    await pressButton('Calculate');
    expect(adSlot.requestConsent).toHaveBeenCalledTimes(1);
    expect(adSlot.load).toHaveBeenLastCalledWith({ isPersonalized: true });
    expect(screen.getByText('Test ad')).toBeOnTheScreen();
  });

  it('loads a non-personalized ad when consent is declined', async () => {
    const adSlot = createObservedAdSlot({ consent: 'declined' });
    await renderResult({}, { adSlot });

    expect(adSlot.load.mock.calls).toEqual([[{ isPersonalized: false }]]);
  });

  it.each([
    ['the load fails', createFakeAdSlot({ isOffline: true })],
    ['there is no adapter', null],
  ])('renders no frame when %s', async (_, adSlot) => {
    await renderResult({}, { adSlot });

    expect(screen.UNSAFE_getByType(AdBanner).children).toEqual([]);
  });

  it('never calls the adapter for a Pro user', async () => {
    const adSlot = createObservedAdSlot();
    await renderResult({ isPro: true }, { adSlot });

    expect(adSlot.requestConsent).not.toHaveBeenCalled();
    expect(adSlot.load).not.toHaveBeenCalled();
  });

  it('removes the ad as soon as Pro is bought', async () => {
    await renderResult();
    await pressButton('Export PDF');
    await buyPro();

    expect(screen.queryByText('Test ad')).toBeNull();
  });
});

describe('sheets', () => {
  /** The back button on Android, and VoiceOver's escape gesture on iOS. */
  async function dismissSheet(title: string): Promise<void> {
    if (Platform.OS === 'android') return pressAndroidBack();
    fireEvent(screen.getByLabelText(title), 'accessibilityEscape');
    await advanceTime();
  }

  it('closes only the top sheet on going back', async () => {
    await renderResult({ recordCount: 10 });
    await saveResult({ Name: 'Riser B' });
    await dismissSheet('Truebore Pro');
    expect(queryUpgradeSheet()).toBeNull();
    expect(getField('Name')).toHaveDisplayValue('Riser B');

    await dismissSheet('Save calculation');
    expect(screen.getByLabelText('Pressure loss: 11.07 psi')).toBeOnTheScreen();
  });

  it('hides the screen under a sheet from screen readers', async () => {
    await renderApp();
    await pressElement(getMaterialPicker());

    expect(screen.queryByRole('button', { name: 'Calculate' })).toBeNull();
  });
});

it('recovers from a render error with the form intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderResult(SCENARIOS.crash);
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Back to the Calculator');
  expect(getField('Flow')).toHaveDisplayValue('10');
});

it('calculates when storage cannot be read at launch', async () => {
  const keyValueStore = createMemoryStore();
  keyValueStore.failsRead = () => true;
  await renderApp({}, { keyValueStore });
  expect(screen.getByText(/Could not read some saved data/)).toBeOnTheScreen();

  await fillFields({ Flow: '10', 'Internal diameter': '0.75', Length: '100' });
  await pressButton('Calculate');
  expect(screen.getByLabelText('Pressure loss: 13.82 psi')).toBeOnTheScreen();
});
