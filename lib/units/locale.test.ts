import { getLocales, type Locale } from 'expo-localization';

import { getDeviceUnitSystem, getNumberLocale, getPaperSize } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setLocale(locale: Partial<Locale>): void {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
}

it.each([
  ['US', 'us', 'us', 'letter'],
  ['US', 'metric', 'si', 'letter'],
  ['CA', 'metric', 'si', 'letter'],
  ['GB', 'uk', 'si', 'a4'],
  ['DE', null, 'si', 'a4'],
  ['US', null, 'us', 'letter'],
  [null, null, 'us', 'letter'],
] as const)(
  'maps region %s with system %s to %s and %s',
  (regionCode, measurementSystem, ...expected) => {
    setLocale({ regionCode, measurementSystem });
    expect([getDeviceUnitSystem(), getPaperSize()]).toEqual(expected);
  },
);

it('returns the separators of the first locale', () => {
  setLocale({ decimalSeparator: ',', digitGroupingSeparator: '.' });
  expect(getNumberLocale()).toEqual({ decimalSeparator: ',', groupSeparator: '.' });
});
