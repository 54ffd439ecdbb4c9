import { getLocales } from 'expo-localization';

import { createNumberLocale, type NumberLocale } from './numberLocale';
import type { UnitSystem } from './units';

export type PaperSize = 'letter' | 'a4';

/** Source: Unicode CLDR, supplementalData.xml, `paperSize` and `measurementSystem`. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const US_UNIT_REGIONS = ['US', 'LR'];

function getRegionCode(): string {
  return getLocales()[0].regionCode ?? 'US';
}

export function getNumberLocale(): NumberLocale {
  const { decimalSeparator, digitGroupingSeparator } = getLocales()[0];
  return createNumberLocale(decimalSeparator, digitGroupingSeparator);
}

/** The `uk` measurement system maps to SI, since British plumbing is metric. */
export function getDeviceUnitSystem(): UnitSystem {
  const { measurementSystem } = getLocales()[0];
  const isUs = measurementSystem
    ? measurementSystem === 'us'
    : US_UNIT_REGIONS.includes(getRegionCode());
  return isUs ? 'us' : 'si';
}

export function getPaperSize(): PaperSize {
  return LETTER_REGIONS.includes(getRegionCode()) ? 'letter' : 'a4';
}
