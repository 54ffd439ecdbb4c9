import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { HOUSE, SHORT_RUN } from '../../dev/samples/documents';
import {
  createSampleDocument,
  type SamplePipe,
  type SampleSystem,
} from '../../dev/samples/sampleDocument';
import { SCENARIOS } from '../../dev/scenarios';
import { advanceTime } from '../../test/support/renderApp';
import { expectRow } from '../../test/support/screenQueries';
import { renderFilledForm, renderResult } from '../../test/support/screenSetups';
import {
  doublePressButton,
  fillFields,
  getButton,
  getField,
  navigateBack,
  pressButton,
} from '../../test/support/userActions';

const RED_BANNER = 'Velocity is above 8 ft/s';

function renderPipeResult({ values, ...pipe }: SamplePipe, rest: Omit<SampleSystem, 'pipes'> = {}) {
  const pipes = [{ sizeId: '3/4', ...pipe, values: { flow: 10, length: 100, ...values } }];
  return renderResult({ draft: createSampleDocument({ pipes, ...rest }) });
}

describe('one pipe', () => {
  it('says when no size is large enough', async () => {
    await renderPipeResult({ materialId: 'pex', values: { flow: 500 } });

    expect(screen.getByText(/No size of PEX .* is large enough/)).toBeOnTheScreen();
  });

  it('announces the red banner', async () => {
    await renderPipeResult({ materialId: 'pex' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining(RED_BANNER),
    );
  });

  it('applies the advised size to the result and the form', async () => {
    await renderPipeResult({ materialId: 'pex' });
    await pressButton(/^Use 1″ pipe/);
    expect(screen.queryByText(RED_BANNER)).toBeNull();

    await navigateBack();
    expect(getField('Internal diameter')).toHaveDisplayValue('0.862');
  });

  it('recalculates with a size from Other sizes', async () => {
    await renderResult();
    await pressButton(/^1″, /);

    expectRow('Internal diameter: 1.025 in');
  });

  it('shows only finite numbers at the limits of every input', async () => {
    await renderResult(SCENARIOS.extreme);

    expect(screen.getByText('Friction loss is above 80 psi')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|Infinity|undefined|\de\+/)).toBeNull();
  });

  it('leads with SI, beside the US values', async () => {
    await renderResult(SCENARIOS.si);

    expectRow('Pressure loss: 76.33 kPa (11.07 psi)');
    expectRow('Head loss: 7.79 m (25.56 ft)');
  });
});

describe('a system', () => {
  it('previews the proposal, then applies it', async () => {
    await renderResult({ draft: HOUSE });
    await pressButton(/^Size this system/);
    expectRow(/^Now: Weakest fixture 7\.78 psi/);

    await pressButton('Apply these sizes');
    expect(screen.getByText('Met')).toBeOnTheScreen();
    expect(screen.getByText(/^Nothing to change/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Size this system/ })).toBeNull();
  });

  it('reverts a double-tapped proposal with one Undo', async () => {
    await renderResult({ draft: SHORT_RUN });
    await pressButton(/^Size this system/);
    await doublePressButton('Apply these sizes');
    await pressButton('Undo');

    expectRow('Pressure at the fixture: 15.08 psi');
  });

  it('changes the size of the expanded pipe only', async () => {
    await renderResult({ draft: SHORT_RUN });
    await pressButton(/^Pipe 2, 3\/4″ PEX/);
    await pressButton(/^1″, /);

    expect(getButton(/^Pipe 1, 1″ Type K/)).toBeOnTheScreen();
    expect(getButton(/^Pipe 2, 1″ PEX/)).toBeOnTheScreen();
  });

  it('shows the budget to an outlet picked from the full list', async () => {
    await renderResult({ draft: HOUSE });
    await pressButton('Show all outlets');
    await pressButton(/^Kitchen, cold/);

    expect(screen.getByText('Pressure budget to Kitchen, cold')).toBeOnTheScreen();
  });

  it('makes a check once its missing input is entered', async () => {
    await renderResult({ draft: SHORT_RUN });
    await pressButton(/^Add the highest pressure/);
    await fillFields({ 'Highest pressure': '70' });
    await pressButton('Done');

    expect(screen.queryByText('Static pressure not checked')).toBeNull();
  });

  it('switches to the UPC from Compare codes and shows its table', async () => {
    await renderResult({ draft: HOUSE });
    await pressButton('Compare codes');
    await pressButton('Use UPC');

    expect(screen.getByRole('heading', { name: /Table 610\.4/ })).toBeOnTheScreen();
  });

  it('renders only the first rows of 500 pipes', async () => {
    await renderResult(SCENARIOS['large-system']);

    expect(screen.getAllByLabelText(/ GPM · .* ft\/s$/)).toHaveLength(6);
  });
});

describe('methods', () => {
  const typedPipe = { sizeId: undefined, values: { diameter: 0.75 } };

  it('compares both methods and switches to the other', async () => {
    await renderPipeResult(typedPipe);
    await pressButton('Compare method');
    expectRow('Head loss: 31.91 ft');
    expectRow('Head loss: 29.47 ft');

    await pressButton('Use Darcy-Weisbach');
    expectRow('Method: Darcy-Weisbach');
  });

  it('offers Darcy-Weisbach outside the Hazen-Williams temperature range', async () => {
    await renderPipeResult(typedPipe, { system: { values: { temperature: 90 } } });
    await pressButton('Use Darcy-Weisbach');

    expectRow(/^Reynolds number/);
    expect(screen.queryByText(/Outside the Hazen-Williams/)).toBeNull();
  });
});

it('leads to the field that an undo has emptied', async () => {
  await renderFilledForm({
    draft: createSampleDocument({ pipes: [{ sizeId: '3/4', values: { flow: 10 } }] }),
  });
  await fillFields({ Length: '100' });
  await pressButton('Calculate');
  await pressButton('Undo');
  await pressButton('Go to it');

  expect(getField('Length')).toHaveDisplayValue('');
});

it('opens once when Calculate is double-tapped', async () => {
  await renderFilledForm();
  await doublePressButton('Calculate');
  await navigateBack();

  expect(getButton('Calculate')).toBeOnTheScreen();
});

it('replaces a typed diameter that is too fast from the red banner', async () => {
  const pipes = [{ values: { flow: 12, diameter: 0.75, length: 100 } }];
  await renderResult({ draft: createSampleDocument({ pipes }) });
  await advanceTime(100);

  await pressButton(/^Use 3\/4″ for/);

  // 12 gpm in the 0.785 in of Type L.
  expect(screen.getAllByText(/7\.95/)[0]).toBeOnTheScreen();
});
