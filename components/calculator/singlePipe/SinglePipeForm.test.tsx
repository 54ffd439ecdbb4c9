import { fireEvent, screen, within } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';
import { StyleSheet } from 'react-native';

import { SCENARIOS } from '../../../dev/scenarios';
import { advanceTime, renderApp } from '../../../test/support/renderApp';
import { findAncestor } from '../../../test/support/screenQueries';
import { renderFilledForm } from '../../../test/support/screenSetups';
import {
  fillFields,
  getField,
  getOption,
  navigateBack,
  pressButton,
  selectOption,
  selectUnit,
} from '../../../test/support/userActions';

/** Types `text` one character at a time, leaves the field, and returns the text and unit it shows. */
async function typeKeystrokes(label: string, text: string): Promise<string> {
  const field = getField(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, '');
  for (const character of text) fireEvent.changeText(field, field.props.value + character);
  fireEvent(field, 'blur');
  await advanceTime();

  const frame = findAncestor(field, ({ style }) => StyleSheet.flatten(style)?.borderWidth > 0);
  const unit = within(frame).getByText(/./, { includeHiddenElements: true });
  return `${field.props.value} ${unit.props.children}`;
}

describe('units', () => {
  it('keeps a number that was just typed, and converts it once the field is left', async () => {
    await renderFilledForm();
    await fillFields({ Flow: '37.85' });
    await selectUnit('Flow', 'L/min');
    expect(getField('Flow')).toHaveDisplayValue('37.85');

    await pressButton('Calculate');
    await navigateBack();
    await selectUnit('Flow', 'L/s');
    expect(Number(getField('Flow').props.value)).toBeCloseTo(0.631, 3);
  });

  it('reads each form that is typed key by key', async () => {
    await renderFilledForm();
    expect(await typeKeystrokes('Flow', '2 m3/h')).toBe('2 m³/h');
    expect(await typeKeystrokes('Flow', '2000 gph')).toBe('2000 GPH');
    expect(await typeKeystrokes('Flow', '100 m³/h')).toBe('100 m³/h');
    expect(await typeKeystrokes('Flow', '30LPM')).toBe('30 L/min');
    // DN 50 is the 2 in trade size, whose Type L diameter is 1.985 in.
    expect(await typeKeystrokes('Internal diameter', 'DN 50')).toBe('50.42 mm');
    expect(await typeKeystrokes('Internal diameter', '1-inch')).toBe('1 in');
    expect(await typeKeystrokes('Length', '30.48 m')).toBe('30.48 m');
    expect(await typeKeystrokes('Length', `12' 6"`)).toBe(`12' 6" ft`);
    await pressButton(/^Supply pressure/);
    expect(await typeKeystrokes('Supply pressure', '2 bar')).toBe('2 bar');

    // 30 L/min through 12.5 ft of 1 in bore loses 0.28 psi by Hazen-Williams, of 29.01 psi.
    expect(screen.getByLabelText(/^Status: .* 28\.73 psi at the fixture/)).toBeOnTheScreen();
  });
});

describe('in SI', () => {
  it('offers the true diameter for a typed 22', async () => {
    await renderApp(SCENARIOS.si);
    await fillFields({ 'Internal diameter': '22' });
    await pressButton(/^22 mm Table X is 20\.2 mm inside/);

    expect(getOption('22 mm')).toBeChecked();
  });
});

describe('on a metric phone with a decimal comma', () => {
  const usLocales = getLocales();
  const germanLocale = {
    languageTag: 'de-DE',
    regionCode: 'DE',
    measurementSystem: 'metric',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
  } as Locale;

  beforeEach(() => jest.mocked(getLocales).mockReturnValue([germanLocale]));
  afterEach(() => jest.mocked(getLocales).mockReturnValue(usLocales));

  it('gives a first result from two numbers, a chip and Calculate', async () => {
    await renderApp();
    // 18 L/min is 0.3 L/s.
    await fillFields({ Flow: '18', Length: '10,0' });
    await selectOption('22 mm');
    expect(getField('Internal diameter')).toHaveDisplayValue('20,2');

    await pressButton('Calculate');
    expect(screen.getByLabelText(/^Pressure loss: 5,93 kPa/)).toBeOnTheScreen();
  });

  it('reads a point before three digits as thousands, whatever the limit', async () => {
    await renderApp();
    expect(await typeKeystrokes('Flow', '1.000 L/s')).toBe('1.000 L/s');
    expect(screen.getByText(/up to 630,9\d* L\/s/)).toBeOnTheScreen();

    await pressButton('From fixtures');
    expect(await typeKeystrokes('Fixture units', '6.000')).toBe('6.000 wsfu');
    expect(screen.getByText(/0 to 5\.000/)).toBeOnTheScreen();
  });
});
