export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';

const LIGHT_COLORS = {
  background: '#F3F5F8',
  surface: '#FFFFFF',
  field: '#EEF2F6',
  selectedSegment: '#FFFFFF',
  text: '#0F1F2E',
  textSecondary: '#526374',
  border: '#DCE3EA',
  primary: '#0B5FC7',
  onPrimary: '#FFFFFF',
  primarySurface: '#E3EEFC',
  summarySurface: '#0E2A47',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#B5CAE0',
  summaryBorder: '#2B4663',
  summaryAccent: '#EDA36F',
  accent: '#A8561F',
  danger: '#B9221A',
  dangerSurface: '#FDECEA',
  dangerFill: '#B9221A',
  onDangerFill: '#FFFFFF',
  warning: '#855600',
  warningSurface: '#FFF3D6',
  success: '#146C43',
  successSurface: '#E2F4EA',
  toastSurface: '#0F1F2E',
  onToast: '#FFFFFF',
  toastAction: '#7AB8FF',
  fittings: '#4FA9D6',
  devices: '#8492A2',
  switchOn: '#2273DB',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(10, 18, 27, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0A121B',
  surface: '#15212E',
  field: '#1F2E3E',
  selectedSegment: '#3A5068',
  text: '#EAF0F6',
  textSecondary: '#9FB0C1',
  border: '#2A3B4D',
  primary: '#7AB8FF',
  onPrimary: '#06213F',
  primarySurface: '#16324F',
  summarySurface: '#12355A',
  summaryBorder: '#2E5075',
  accent: '#EDA36F',
  danger: '#FF9088',
  dangerSurface: '#43191A',
  warning: '#F3C565',
  warningSurface: '#3A2D10',
  success: '#6FD6A0',
  successSurface: '#123526',
  toastSurface: '#2A3B4D',
  fittings: '#3FB7B0',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Keyed by material id. */
export const MATERIAL_COLORS = {
  copper: { light: '#A8561F', dark: '#EDA36F' },
  pvc: { light: '#A9B6C4', dark: '#EAF0F6' },
  cpvc: { light: '#C9A44C', dark: '#E8D398' },
  pex: { light: '#0B5FC7', dark: '#7AB8FF' },
  hdpe: { light: '#16202B', dark: '#5B7CA3' },
  'galvanized-steel': { light: '#6F8A96', dark: '#A5C2CE' },
  'commercial-steel': { light: '#46566B', dark: '#8593AB' },
  'cast-iron': { light: '#4A3F3C', dark: '#9C8C87' },
  'wrought-iron': { light: '#7D2F22', dark: '#CF7868' },
  concrete: { light: '#9A9384', dark: '#C4BDAE' },
  'asbestos-cement': { light: '#6E8B6A', dark: '#9FBF9B' },
} satisfies Record<string, Record<ColorScheme, string>>;

/** Dark is a Pro feature, so a free user's scheme is light whatever the preference. */
export function resolveColorScheme(
  preference: ThemePreference,
  isSystemDark: boolean,
  isPro: boolean,
): ColorScheme {
  if (!isPro) return 'light';
  if (preference !== 'system') return preference;
  return isSystemDark ? 'dark' : 'light';
}
