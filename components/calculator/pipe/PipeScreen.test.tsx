import { screen } from '@testing-library/react-native';

import { ONE_PIPE } from '../../../dev/samples/documents';
import { createSampleDocument, type SamplePipe } from '../../../dev/samples/sampleDocument';
import { createTree } from '../../../test/support/documentBuilders';
import { listOutlineLabels, listOutlineLinks } from '../../../test/support/outlineQueries';
import { advanceTime, renderApp } from '../../../test/support/renderApp';
import { getFocusedLabel } from '../../../test/support/screenQueries';
import {
  doublePressButton,
  fillFields,
  getField,
  getMaterialPicker,
  getOption,
  navigateBack,
  pressButton,
  pressElement,
  selectOption,
} from '../../../test/support/userActions';

/** A, B and C in series, 10, 20 and 30 ft long. */
const RUN_PIPES: SamplePipe[] = ['A', 'B', 'C'].map((name, index) => ({
  id: name,
  name,
  sizeId: '3/4',
  values: { flow: 10, length: 10 * (index + 1) },
}));
const RUN = createSampleDocument({ pipes: RUN_PIPES });

async function renderPipe(name: string, draft = RUN) {
  const app = await renderApp({ draft });
  await pressButton(new RegExp(`^${name}, `));
  return app;
}

async function selectMenuItem(name: string | RegExp): Promise<void> {
  await pressButton('More');
  await pressButton(name);
}

describe('adding', () => {
  // 10 gpm is above 8 ft/s in 3/4 PEX, so Auto picks 1.
  it('starts one new pipe on Auto, with its parent’s material and flow', async () => {
    const pipe = { materialId: 'pex', sizeId: '1', values: { flow: 10, length: 100 } } as const;
    await renderApp({ draft: createSampleDocument({ pipes: [pipe] }) });
    await doublePressButton(/^Add another pipe/);

    expect(getMaterialPicker()).toHaveTextContent(/^PEX/);
    expect(getOption('Auto')).toBeChecked();
    expect(screen.getByText('Auto picks 1″')).toBeOnTheScreen();
    expect(getField('Flow')).toHaveProp('placeholder', '10');
    await pressButton('Done');
    expect(listOutlineLinks()).toEqual(['Pipe 1<Supply', 'Pipe 2<Pipe 1']);
  });

  it('adds a named pipe beside another', async () => {
    await renderPipe('B');
    await pressButton('Add beside');
    await fillFields({ Name: 'Yard' });
    await pressButton('Done');

    expect(listOutlineLinks()).toEqual(['A<Supply', 'B<A', 'C<B', 'Yard<A']);
  });

  it('duplicates a branch once on a double tap', async () => {
    await renderPipe('B');
    await pressButton('More');
    await doublePressButton(/^Duplicate/);

    expect(listOutlineLinks()).toEqual(['A<Supply', 'B<A', 'C<B', 'B 2<A', 'C<B 2']);
  });

  it('keeps the size that Auto picked', async () => {
    await renderApp({ draft: ONE_PIPE });
    await pressButton(/^Add another pipe/);
    await pressElement(screen.getByRole('switch', { name: 'Keep size' }));

    expect(getOption('3/4')).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Keep size' })).toBeChecked();
  });
});

describe('moving', () => {
  it('moves a branch to a pipe outside it', async () => {
    await renderPipe('B');
    await pressButton('Fed by A');
    expect(screen.queryByRole('radio', { name: /^[BC], / })).toBeNull();

    await selectOption(/^Supply, /);
    await navigateBack();
    expect(listOutlineLinks()).toEqual(['A<Supply', 'B<Supply', 'C<B']);
  });

  it('moves a pipe along its run', async () => {
    await renderPipe('A');
    await selectMenuItem('Move toward the fixture');

    expect(listOutlineLinks()).toEqual(['B<Supply', 'A<B', 'C<A']);
  });
});

describe('deleting', () => {
  it('deletes one pipe on a double tap, and Undo restores it', async () => {
    await renderPipe('B');
    await pressButton('More');
    await doublePressButton(/^Delete this pipe/);
    expect(listOutlineLinks()).toEqual(['A<Supply', 'C<A']);

    await pressButton('Undo');
    expect(listOutlineLinks()).toEqual(['A<Supply', 'B<A', 'C<B']);
  });

  it('states that a meter is deleted with a pipe that feeds several others', async () => {
    await renderPipe('Main', createTree({ devices: [{ kind: 'loss', lossKind: 'meter' }] }));
    await pressButton('More');
    expect(screen.getByText('With 1 device on it. What it feeds is kept')).toBeOnTheScreen();
  });

  it('returns to the form when one pipe is left', async () => {
    await renderPipe('B');
    await selectMenuItem(/^Delete the whole branch/);

    expect(getField('Length')).toHaveDisplayValue('10');
    expect(screen.getByRole('heading', { name: 'Calculator' })).toBeOnTheScreen();
  });
});

describe('errors', () => {
  it('marks a pipe in the outline until its error is fixed', async () => {
    await renderPipe('C');
    await fillFields({ Length: '0' });
    await navigateBack();
    expect(listOutlineLabels()[2]).toMatch(/Check length/);

    await pressButton('Calculate');
    await advanceTime(1000);
    expect(screen.getByText(/1 to 100,000 ft/)).toBeOnTheScreen();
    expect(getFocusedLabel()).toBe('Length');

    await fillFields({ Length: '5' });
    await pressButton('Done');
    expect(listOutlineLabels()[2]).not.toMatch(/Check/);
  });

  it('shows and focuses the flow of an end pipe that has no fixtures', async () => {
    const draft = createSampleDocument({
      pipes: ['A', 'B', 'C'].map((id) => ({
        id,
        parentId: id === 'A' ? null : 'A',
        sizeId: '3/4',
        values: { length: 10 },
      })),
      outlets: [{ pipeId: 'B', values: { 'fixture:lavatory-private': 1 } }],
    });
    await renderApp({ draft });
    await pressButton('Calculate');
    await advanceTime(1000);

    expect(screen.getByText(/Enter a flow, or add the fixtures/)).toBeOnTheScreen();
    expect(getFocusedLabel()).toBe('Flow');
  });
});
