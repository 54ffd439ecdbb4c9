import { fireEvent, screen } from '@testing-library/react-native';

import { createLargeSystem, HOUSE } from '../../dev/samples/documents';
import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { clearFields } from '../../lib/calculation/edits/fieldEdits';
import { listOutlineLabels, listOutlineLinks } from '../../test/support/outlineQueries';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { getFocusedLabel } from '../../test/support/screenQueries';
import {
  doublePressButton,
  getField,
  pressButton,
  selectOption,
} from '../../test/support/userActions';
import * as outlineItems from './outlineItems';

const COLD_HOUSE = createSampleDocument({
  pipes: [
    { name: 'Service', sizeId: '1', values: { length: 40 } },
    { id: 'bath', name: 'Bath', sizeId: '1/2', values: { length: 10 } },
    { id: 'yard', name: 'Yard', parentId: 'pipe-1', sizeId: '1/2', values: { length: 20 } },
  ],
  outlets: [
    { pipeId: 'bath', values: { 'fixture:lavatory-private': 1 } },
    { pipeId: 'yard', values: { 'fixture:hose-bibb': 1 } },
  ],
});

afterEach(() => jest.restoreAllMocks());

it('reads a row as its name, pressure, size, status and feed', async () => {
  await renderApp({ draft: HOUSE });

  expect(listOutlineLabels()).toContainEqual(
    expect.stringMatching(
      /^Master bath, 7\.8 psi, 1\/2″ copper, .*12\.22 psi short, from Cold riser$/,
    ),
  );
});

it('counts the failing pipes of a folded branch', async () => {
  await renderApp({ draft: HOUSE });
  await pressButton('Fold Cold trunk');

  expect(listOutlineLinks()).not.toContain('Cold riser<Cold trunk');
  expect(screen.getByText(/^7 pipes folded, \d to look at/)).toBeOnTheScreen();
});

it('asks which pipe feeds a new one in a tree', async () => {
  await renderApp({ draft: COLD_HOUSE });
  await pressButton('Add a pipe');
  await selectOption(/^Bath, /);
  await pressButton('Done');

  expect(listOutlineLinks()).toEqual([
    'Service<Supply',
    'Bath<Service',
    'Pipe 3<Bath',
    'Yard<Service',
  ]);
});

it('adds one hot side, for the fixtures that draw hot water', async () => {
  await renderApp({ draft: COLD_HOUSE });
  await doublePressButton('Add hot side');

  expect(listOutlineLinks().slice(3)).toEqual(['Water heater<Service', 'Bath<Water heater']);
  expect(listOutlineLabels()[4]).toMatch(/^Bath, hot, /);
});

it('leads from Calculate to the Lengths screen while several are missing', async () => {
  const draft = ['bath', 'yard'].reduce(
    (edited, id) => clearFields(edited, id, ['length']),
    COLD_HOUSE,
  );
  await renderApp({ draft });
  expect(listOutlineLabels()[1]).toMatch(/Needs length/);

  await pressButton('Calculate');
  await advanceTime(1000);
  expect(screen.getAllByLabelText('Length')).toHaveLength(2);
  expect(getFocusedLabel()).toBe('Length');
  expect(screen.queryByText(/^Enter a value/)).toBeNull();
});

describe('with 500 pipes', () => {
  beforeEach(() => renderApp({ draft: createLargeSystem(500) }));

  it('refuses another pipe', async () => {
    await pressButton(/^Room 101, /);
    await pressButton('Add after');

    expect(screen.getByText(/at most 500 pipes/)).toBeOnTheScreen();
  });

  it('mounts few rows, and rebuilds none while a pipe is opened and edited', async () => {
    // FlashList mounts the rows beyond the viewport over the first frames.
    await advanceTime(1000);
    expect(listOutlineLabels().length).toBeLessThan(40);
    const describeRow = jest.spyOn(outlineItems, 'describeOutlinePipe');
    await pressButton(/^Room 101, /);
    fireEvent.changeText(getField('Length'), '77');
    await advanceTime(1000);
    expect(describeRow).not.toHaveBeenCalled();

    await pressButton('Done');
    expect(listOutlineLabels()).toContainEqual(expect.stringMatching(/^Room 101, .*77 ft/));
  });
});
