import { screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import * as fc from 'fast-check';

import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { SummaryCard } from '../../components/result/SummaryCard';
import { renderResult } from '../support/screenSetups';
import { pressButton } from '../support/userActions';

const arbitraryRun = fc
  .record({
    sizeIds: fc.array(fc.constantFrom('3/4', '1', '1-1/4'), { minLength: 1, maxLength: 3 }),
    flow: fc.integer({ min: 4, max: 12 }),
    rise: fc.integer({ min: -20, max: 30 }),
    temperature: fc.constantFrom(60, 60, 130),
    lowestPressure: fc.integer({ min: 30, max: 100 }),
    kinds: fc.subarray(['loss', 'pump', 'tank', 'valve'] as const),
  })
  .map(({ sizeIds, flow, rise, temperature, lowestPressure, kinds }) =>
    createSampleDocument({
      system: { values: { temperature, lowestPressure } },
      pipes: sizeIds.map((sizeId) => ({ sizeId, values: { flow, rise, length: 60 } })),
      devices: kinds.map((kind) => ({ kind, values: kind === 'loss' ? { loss: 5 } : {} })),
      outlets: [{ values: { requiredPressure: 25 } }],
    }),
  );

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

async function readOutputs(draft: ReturnType<typeof createSampleDocument>) {
  const { exportedPdfs } = await renderResult({ draft, isPro: true });
  const card = within(screen.UNSAFE_getByType(SummaryCard));
  const { tone, label } = card.UNSAFE_getByType(StatusBadge).props;
  const [primaryRow] = card.getAllByLabelText(/: /);
  const row = normalizeSpaces(primaryRow.props['aria-label']);
  await pressButton('Copy');
  await pressButton('Export PDF');
  screen.unmount();
  return {
    shown: { tone, label: normalizeSpaces(label), row, figure: row.split(': ')[1].split(' ')[0] },
    copied: normalizeSpaces(jest.mocked(setStringAsync).mock.lastCall![0]),
    html: normalizeSpaces(exportedPdfs[0].html),
  };
}

it('shows the same status, color and figure on screen, in Copy and in the PDF', async () => {
  const tones = new Set<string>();

  for (const draft of fc.sample(fc.noBias(arbitraryRun), { seed: 10, numRuns: 12 })) {
    const { shown, copied, html } = await readOutputs(draft);

    expect(copied).toContain(`Status: ${shown.label}`);
    expect(copied).toContain(shown.row);
    expect(html).toContain(`class="badge ${shown.tone}">${shown.label}<`);
    expect(html).toContain(`>${shown.figure}<`);
    tones.add(shown.tone);
  }

  expect([...tones].sort()).toEqual(['danger', 'success', 'warning']);
});
