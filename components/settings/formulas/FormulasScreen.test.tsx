import { fireEvent, screen } from '@testing-library/react-native';

import { MATERIAL_IDS } from '../../../lib/catalog/materials';
import { EQUATIONS } from '../../../lib/report/formulas/equations';
import { renderTab } from '../../../test/support/screenSetups';
import { pressButton } from '../../../test/support/userActions';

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
    expect(screen.getByLabelText('Copper, 100 to 140 °F: 5 ft/s (1.52 m/s)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Copper, over 140 °F: 3 ft/s (0.91 m/s)')).toBeOnTheScreen();
  });

  it('says when an equation is cut off', () => {
    layOutEquation(256, 420);
    expect(screen.getByText(SCROLL_HINT, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('gives no scroll hint for an equation that fits', () => {
    layOutEquation(256, 256);
    expect(screen.queryByText(SCROLL_HINT, { includeHiddenElements: true })).toBeNull();
  });
});
