import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createSampleForm, SHORT_RUN_FORM } from '../../dev/sampleData';
import { SCENARIOS } from '../../dev/scenarios';
import { COPPER_PIPE, renderFilledForm, renderResult } from '../../test/support/screenSetups';
import {
  doublePressButton,
  fillFields,
  getButton,
  getField,
  navigateBack,
  pressButton,
  saveResult,
} from '../../test/support/userActions';

const RED_BANNER = 'Velocity is above 8 ft/s';

function renderPipeResult(overrides: Partial<typeof COPPER_PIPE>) {
  return renderResult({ draft: createSampleForm([{ ...COPPER_PIPE, ...overrides }]) });
}

describe('velocity and sizes', () => {
  it.each([
    ['3/4 PEX', { materialId: 'pex' }, '9.07', '20.90'],
    ['3/8 PEX', { materialId: 'pex', sizeIn: 0.375, flowGpm: 2.5, lengthFt: 20 }, '8.34', '7.61'],
    ['3/4 Type L copper', {}, '6.63', '11.07'],
  ] as const)('calculates %s with its true bore', async (_, pipe, velocityFps, lossPsi) => {
    await renderPipeResult(pipe);

    expect(screen.getByLabelText(`Velocity: ${velocityFps} ft/s`, { exact: false })).toBeVisible();
    expect(screen.getByLabelText(`Pressure loss: ${lossPsi} psi`)).toBeVisible();
  });

  it('applies the advised size to the result and the form', async () => {
    await renderPipeResult({ materialId: 'pex' });
    expect(screen.getByText(RED_BANNER)).toBeOnTheScreen();

    await pressButton(/^Use 1″ pipe/);
    expect(screen.queryByText(RED_BANNER)).toBeNull();

    await navigateBack();
    expect(getField('Internal diameter')).toHaveDisplayValue('0.862');
  });

  it('re-runs with a size from Other sizes', async () => {
    await renderResult();
    await pressButton(/^1″, /);

    expect(screen.getByLabelText('Internal diameter: 1.025 in')).toBeOnTheScreen();
  });

  it('says when no size is large enough', async () => {
    await renderPipeResult({ materialId: 'pex', flowGpm: 500 });

    expect(screen.getByText(/No size of PEX .* is large enough/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Use .* pipe/ })).toBeNull();
  });

  it('warns of erosion in copper at 130 °F, with no "Within limit"', async () => {
    await renderPipeResult({});
    await navigateBack();
    await fillFields({ 'Water temperature': '130' });
    await pressButton('Calculate');

    expect(screen.getByText('Erosion risk in hot copper')).toBeOnTheScreen();
    expect(screen.queryByText('Within limit')).toBeNull();
  });

  it('shows only finite numbers at the limits of every input', async () => {
    await renderResult(SCENARIOS.extreme);

    expect(screen.getByText('Friction loss is above 80 psi')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|Infinity|undefined|\de\+/)).toBeNull();
  });
});

describe('a run of several pipes', () => {
  it('names the pipe in the red banner', async () => {
    await renderResult({
      draft: createSampleForm([COPPER_PIPE, { ...COPPER_PIPE, materialId: 'pex' }]),
    });

    expect(screen.getByText(/pipe 2\b.*PEX.* is undersized/)).toBeOnTheScreen();
  });

  it('fixes a short run with Size this run, and Undo reverts it', async () => {
    await renderResult({ draft: SHORT_RUN_FORM });
    await pressButton('Size this run');
    const label = screen.getByLabelText(/^Pressure at the fixture/).props['aria-label'];
    expect(parseFloat(label.split(': ')[1])).toBeGreaterThanOrEqual(20);

    await pressButton('Undo');
    expect(screen.getByLabelText('Pressure at the fixture: 15.08 psi')).toBeOnTheScreen();
  });

  it('changes the size of the expanded pipe only', async () => {
    await renderResult({ draft: SHORT_RUN_FORM });
    await pressButton(/^Pipe 2, 3\/4″ PEX/);
    await pressButton(/^1″, /);

    expect(getButton(/^Pipe 1, 1″ Type K/)).toBeOnTheScreen();
    expect(getButton(/^Pipe 2, 1″ PEX/)).toBeOnTheScreen();
  });

  it('says when the rise alone uses the pressure', async () => {
    await renderResult(SCENARIOS.well);

    expect(screen.getByText(/No pipe size can fix this/)).toBeOnTheScreen();
    expect(screen.getByText('Water will not get there at this flow')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Size this run' })).toBeNull();
  });
});

describe('methods', () => {
  const draft = createSampleForm([
    { ...COPPER_PIPE, nominalSizeIn: null, diameter: { text: '0.75', unit: 'in' } },
  ]);

  it('compares both methods and switches to the other', async () => {
    await renderResult({ draft });
    await pressButton('Compare method');
    expect(screen.getByLabelText('Head loss: 31.91 ft')).toBeOnTheScreen();
    expect(screen.getByLabelText('Head loss: 29.47 ft')).toBeOnTheScreen();

    await pressButton('Use Darcy-Weisbach');
    expect(screen.getByLabelText('Method: Darcy-Weisbach')).toBeOnTheScreen();
  });

  it('offers Darcy-Weisbach outside the Hazen-Williams temperature range', async () => {
    await renderResult({ draft: { ...draft, temperature: { text: '90', unit: 'f' } } });
    await pressButton('Use Darcy-Weisbach');

    expect(screen.getByLabelText(/^Reynolds number/)).toBeOnTheScreen();
    expect(screen.queryByText(/Outside the Hazen-Williams/)).toBeNull();
  });
});

describe('Copy', () => {
  it('puts a summary on the clipboard', async () => {
    await renderResult();
    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining('11.07 psi'));
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Simulated clipboard failure'));
    await renderResult();
    await pressButton('Copy');

    expect(screen.getByText('Could not copy')).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  it('includes the saved name, escaped', async () => {
    const { exportedPdfs } = await renderResult({ isPro: true });
    await saveResult({ Name: 'Riser <b>A</b>' });
    await pressButton('Export PDF');

    expect(exportedPdfs[0].html).toMatch(/Riser &(lt|#60);b&(gt|#62);A/);
  });

  it('reports a failure and can be tried again', async () => {
    await renderResult(SCENARIOS['failing-pdf']);
    await pressButton('Export PDF');

    expect(screen.getByText(/Could not export the PDF/)).toBeOnTheScreen();
    expect(getButton('Export PDF')).toBeEnabled();
  });

  it('exports once on a double tap', async () => {
    const { exportedPdfs } = await renderResult({ isPro: true });
    await doublePressButton('Export PDF');

    expect(exportedPdfs).toHaveLength(1);
  });
});

it('shows SI beside the US values', async () => {
  await renderResult(SCENARIOS.si);

  expect(screen.getByLabelText(/^Pressure loss: 11\.07 psi \(76\.3\d* kPa\)/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Head loss: 25\.56 ft \(7\.79 m\)/)).toBeOnTheScreen();
});

it('opens once when Calculate is double-tapped', async () => {
  await renderFilledForm();
  await doublePressButton('Calculate');
  await navigateBack();

  expect(getButton('Calculate')).toBeOnTheScreen();
});
