import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { createAdLoader } from './adLoader';
import type { AdConsent } from './adSlot';

function createLoader(consent: AdConsent, store = createMemoryStore()) {
  const adSlot = {
    requestConsent: jest.fn(async () => consent),
    load: jest.fn(async () => 'banner'),
  };
  return { adSlot, store, loadAd: createAdLoader(adSlot, store) };
}

it('asks nothing before the first load', () => {
  expect(createLoader('granted').adSlot.requestConsent).not.toHaveBeenCalled();
});

it.each([
  ['granted', true],
  ['declined', false],
] as const)('with consent %s sets isPersonalized to %s', async (consent, isPersonalized) => {
  const { adSlot, loadAd } = createLoader(consent);
  expect(await loadAd()).toBe('banner');
  expect(adSlot.load).toHaveBeenCalledWith({ isPersonalized });
});

it('asks once for concurrent loads', async () => {
  const { adSlot, loadAd } = createLoader('granted');
  await Promise.all([loadAd(), loadAd()]);
  expect(adSlot.requestConsent).toHaveBeenCalledTimes(1);
});

it('remembers a refusal across launches', async () => {
  const firstLaunch = createLoader('declined');
  await firstLaunch.loadAd();
  const { adSlot, loadAd } = createLoader('granted', firstLaunch.store);
  await loadAd();
  expect(adSlot.requestConsent).not.toHaveBeenCalled();
  expect(adSlot.load).toHaveBeenCalledWith({ isPersonalized: false });
});

it('keeps an answer that could not be stored', async () => {
  const { adSlot, store, loadAd } = createLoader('declined');
  store.failsWrite = () => true;
  await loadAd();
  expect(await loadAd()).toBe('banner');
  expect(adSlot.requestConsent).toHaveBeenCalledTimes(1);
});

it('loads no ad when the consent request fails', async () => {
  const { adSlot, loadAd } = createLoader('granted');
  adSlot.requestConsent.mockRejectedValue(new Error('requestConsent failed'));
  expect(await loadAd()).toBeNull();
  expect(adSlot.load).not.toHaveBeenCalled();
});

it('gives null for a failed load and tries again next time', async () => {
  const { adSlot, loadAd } = createLoader('granted');
  adSlot.load.mockRejectedValueOnce(new Error('load failed'));
  expect([await loadAd(), await loadAd()]).toEqual([null, 'banner']);
});
