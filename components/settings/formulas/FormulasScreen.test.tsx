import { fireEvent, screen } from '@testing-library/react-native';

import { MATERIAL_IDS } from '../../../lib/catalog/materials';
import { createEquations } from '../../../lib/report/formulas/equations';
import { US_FORMAT } from '../../../test/support/exportSubjects';
import { renderTab } from '../../../test/support/screenSetups';
import { pressButton } from '../../../test/support/userActions';

const EQUATIONS = createEquations(US_FORMAT);
const SCROLL_HINT = 'Scroll sideways for the rest';

function layOutEquation(panelWidth: number, contentWidth: number): void {
  const equation = screen.getByRole('img', { name: EQUATIONS.swameeJain.spokenText });
  fireEvent(equation, 'layout', { nativeEvent: { layout: { width: panelWidth } } });
  fireEvent(equation, 'contentSizeChange', contentWidth, 100);
}

describe('FormulasScreen', () => {
  beforeEach(async () => {
    await renderTab('Settings');
    await pressButton('About formulas');
  });

  it('shows every equation once, with its spoken label', () => {
    const labels = screen.getAllByRole('img').map((equation) => equation.props['aria-label']);
    const expectedLabels = Object.values(EQUATIONS).map(({ spokenText }) => spokenText);
    expect(labels.sort()).toEqual(expectedLabels.sort());
  });

  it('reads a symbol with its meaning and unit', () => {
    expect(screen.getByLabelText('h sub f: head loss (m)')).toBeOnTheScreen();
  });

  it('lists every material with its C and roughness', () => {
    expect(screen.getAllByLabelText(/: C \d+ · roughness/)).toHaveLength(MATERIAL_IDS.length);
  });

  it('gives the velocity limits for hot copper', () => {
    expect(screen.getByLabelText('Copper, 100 °F to 140 °F: 5 ft/s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Copper, over 140 °F: 3 ft/s')).toBeOnTheScreen();
  });

  it('covers the three demand methods', () => {
    expect(
      screen.getAllByRole('heading', { name: /^Peak demand by the (IPC|UPC|IAPMO)/ }),
    ).toHaveLength(3);
  });

  it('keeps an equation left to right on a right-to-left phone', () => {
    const equation = screen.getByRole('img', { name: EQUATIONS.swameeJain.spokenText });
    const [termRow] = equation.findAll(
      (node) => typeof node.type === 'string' && node !== equation,
    );
    expect(termRow).toHaveStyle({ direction: 'ltr' });
  });

  it('shows the scroll hint only while an equation is cut off', () => {
    layOutEquation(256, 256);
    expect(screen.queryByText(SCROLL_HINT, { includeHiddenElements: true })).toBeNull();

    layOutEquation(256, 420);
    expect(screen.getByText(SCROLL_HINT, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('FormulasScreen in SI', () => {
  it('leads with metric units', async () => {
    await renderTab('Settings', { settings: { unitSystem: 'si' } });
    await pressButton('About formulas');

    expect(screen.getByLabelText('Copper, over 60 °C: 0.91 m/s (3 ft/s)')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('d: internal diameter (mm)')).not.toHaveLength(0);
    expect(screen.queryByText(/\d\s(psi|GPM|°F)/)).toBeNull();
  });
});
