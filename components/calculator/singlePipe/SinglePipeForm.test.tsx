import { fireEvent, screen } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';

import { SCENARIOS } from '../../../dev/scenarios';
import { renderApp } from '../../../test/support/renderApp';
import { renderFilledForm } from '../../../test/support/screenSetups';
import {
  fillFields,
  getField,
  getOption,
  navigateBack,
  pressButton,
  selectMaterial,
  selectOption,
  selectUnit,
} from '../../../test/support/userActions';

/** The unit that the field's picker shows. */
function expectUnit(symbol: string, count: number): void {
  expect(screen.getAllByText(symbol, { includeHiddenElements: true })).toHaveLength(count);
}

describe('changing a unit', () => {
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

  it('reads a typed 60 as 60 °C, which is hot enough to erode copper', async () => {
    await renderFilledForm();
    await fillFields({ 'Water temperature': '6' });
    await fillFields({ 'Water temperature': '60' });
    await selectUnit('Water temperature', '°C');

    expect(screen.getByLabelText(/^Velocity: 6\.63 ft\/s, Erosion risk/)).toBeOnTheScreen();
  });

  it('converts a stored length, and reverses that on Undo', async () => {
    await renderFilledForm();
    await selectUnit('Length', 'm');
    expect(getField('Length')).toHaveDisplayValue('30.48');

    await pressButton('Undo');
    expect(getField('Length')).toHaveDisplayValue('100');
  });

  // 3 m is 9.84 ft.
  it('reads a rise in the unit picked for the length', async () => {
    await renderFilledForm();
    await selectUnit('Length', 'm');
    await pressButton(/^Fittings and rise/);
    await fillFields({ Rise: '3' });
    await pressButton('Done');

    expect(screen.getByLabelText('Fittings and rise, Up 3 m')).toBeOnTheScreen();
  });

  it('reads the required pressure in the unit picked for the supply', async () => {
    await renderFilledForm();
    await pressButton(/^Supply pressure/);
    await fillFields({ 'Supply pressure': '400' });
    await selectUnit('Supply pressure', 'kPa');
    await fillFields({ 'Pressure needed': '100' });
    await pressButton('Done');

    expect(screen.getByLabelText('Supply pressure, 400 kPa · needs 100 kPa')).toBeOnTheScreen();
  });

  it('states a limit in the selected unit', async () => {
    await renderApp();
    await selectUnit('Internal diameter', 'mm');
    await fillFields({ 'Internal diameter': '1' });

    expect(screen.getByText(/6\.35 to 1,219\.2 mm/)).toBeOnTheScreen();
  });

  it('keeps the selected units when the form is cleared', async () => {
    await renderFilledForm();
    await selectUnit('Water temperature', '°C');
    await pressButton('Clear');

    expect(getField('Water temperature')).toHaveDisplayValue('15.6');
  });
});

describe('typed units and sizes', () => {
  it('selects the unit typed with a number', async () => {
    await renderFilledForm();
    await fillFields({ Length: '30.48 m' });
    expectUnit('m', 1);

    await pressButton('Calculate');
    expect(screen.getByLabelText('Pressure loss: 11.07 psi')).toBeOnTheScreen();
  });

  // 11.07 psi per 100 ft, over 12.5 ft.
  it('reads feet and inches', async () => {
    await renderFilledForm();
    await fillFields({ Length: `12' 6"` });
    await pressButton('Calculate');

    expect(screen.getByLabelText('Pressure loss: 1.38 psi')).toBeOnTheScreen();
  });

  it('reads 3/4 typed for PEX as the trade size', async () => {
    await renderApp();
    await selectMaterial('PEX');
    await fillFields({ Flow: '10', 'Internal diameter': '3/4', Length: '100' });
    expect(getOption('3/4')).toBeChecked();

    await pressButton('Calculate');
    expect(screen.getByLabelText('Pressure loss: 20.90 psi')).toBeOnTheScreen();
  });
});

describe('in SI', () => {
  // 18 L/min is 0.3 L/s.
  it('gives a first result from two numbers, a chip and Calculate', async () => {
    await renderApp(SCENARIOS.si);
    await fillFields({ Flow: '18', Length: '10' });
    await selectOption('22 mm');
    expect(getField('Internal diameter')).toHaveDisplayValue('20.2');

    await pressButton('Calculate');
    expect(screen.getByLabelText(/^Pressure loss: 5\.93 kPa/)).toBeOnTheScreen();
  });

  it('offers the true diameter for a typed 22', async () => {
    await renderApp(SCENARIOS.si);
    await fillFields({ 'Internal diameter': '22' });
    await pressButton(/^22 mm Table X is 20\.2 mm inside/);

    expect(getOption('22 mm')).toBeChecked();
  });

  it('calculates 25 mm PE100 SDR 11 at its true diameter', async () => {
    await renderApp(SCENARIOS.si);
    await selectMaterial('HDPE');
    await selectOption('25 mm');
    await fillFields({ Flow: '0.5 L/s', Length: '50' });
    await pressButton('Calculate');

    expect(screen.getByLabelText(/^Pressure loss: 64\.09 kPa/)).toBeOnTheScreen();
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

  it('reads and shows numbers with a comma', async () => {
    await renderApp();
    await fillFields({ Flow: '0,3 L/s', Length: '10,0' });
    await selectOption('22 mm');
    expect(getField('Internal diameter')).toHaveDisplayValue('20,2');

    await pressButton('Calculate');
    expect(screen.getByLabelText(/^Pressure loss: 5,93 kPa/)).toBeOnTheScreen();
  });

  it('reads 6.000 fixture units as thousands, although that is above the limit', async () => {
    await renderApp();
    await pressButton('From fixtures');
    fireEvent.changeText(getField('Fixture units'), '6.000');
    await pressButton('Done');

    expect(screen.getByText(/0 to 5\.000/)).toBeOnTheScreen();
  });
});
