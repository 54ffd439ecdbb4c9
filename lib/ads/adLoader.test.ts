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

it('requests no consent before the first load', () => {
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

it('requests consent once for concurrent loads', async () => {
  const { adSlot, loadAd } = createLoader('granted');
  await Promise.all([loadAd(), loadAd()]);
  expect(adSlot.requestConsent).toHaveBeenCalledTimes(1);
});

it('persists declined consent across launches', async () => {
  const firstLaunch = createLoader('declined');
  await firstLaunch.loadAd();
  const { adSlot, loadAd } = createLoader('granted', firstLaunch.store);
  await loadAd();
  expect(adSlot.requestConsent).not.toHaveBeenCalled();
  expect(adSlot.load).toHaveBeenCalledWith({ isPersonalized: false });
});

it('caches consent that could not be stored', async () => {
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

it('returns null for a failed load and retries on the next call', async () => {
  const { adSlot, loadAd } = createLoader('granted');
  adSlot.load.mockRejectedValueOnce(new Error('load failed'));
  expect([await loadAd(), await loadAd()]).toEqual([null, 'banner']);
});

it('requests no consent when the stored consent cannot be read', async () => {
  const { adSlot, store, loadAd } = createLoader('granted');
  store.failsRead = () => true;
  expect(await loadAd()).toBeNull();
  expect(adSlot.requestConsent).not.toHaveBeenCalled();
});
