import { COLORS, resolveColorScheme, type ColorName } from './colors';

const BASE_SURFACES: ColorName[] = ['background', 'surface', 'field'];
const TINTED_SURFACES: ColorName[] = [
  'primarySurface',
  'dangerSurface',
  'warningSurface',
  'successSurface',
];
const SURFACES_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', [...BASE_SURFACES, ...TINTED_SURFACES, 'selectedSegment']],
  ['textSecondary', [...BASE_SURFACES, ...TINTED_SURFACES]],
  ['primary', [...BASE_SURFACES, ...TINTED_SURFACES]],
  ['accent', BASE_SURFACES],
  ['danger', [...BASE_SURFACES, 'dangerSurface']],
  ['warning', [...BASE_SURFACES, 'warningSurface']],
  ['success', [...BASE_SURFACES, 'successSurface']],
  ['onPrimary', ['primary']],
  ['onDangerFill', ['dangerFill']],
  ['onSummary', ['summarySurface']],
  ['onSummarySecondary', ['summarySurface']],
  ['summaryAccent', ['summarySurface']],
  ['onToast', ['toastSurface']],
  ['toastAction', ['toastSurface']],
];

/** WCAG 2.2 relative luminance of `#RRGGBB`. */
function calculateLuminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string): number {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  const pairs = SURFACES_BY_TEXT_COLOR.flatMap(([text, surfaces]) =>
    surfaces.map((surface) => [text, surface]),
  );

  it.each(pairs)('has a contrast of 4.5 for %s on %s', (text, surface) => {
    const colors = COLORS[scheme];
    expect(calculateContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each([
  ['dark', true, false, 'light'],
  ['system', true, false, 'light'],
  ['dark', false, true, 'dark'],
  ['light', true, true, 'light'],
  ['system', true, true, 'dark'],
  ['system', false, true, 'light'],
] as const)(
  'resolves %s (system dark: %s, Pro: %s) to %s',
  (preference, isSystemDark, isPro, expectedScheme) => {
    expect(resolveColorScheme(preference, isSystemDark, isPro)).toBe(expectedScheme);
  },
);
