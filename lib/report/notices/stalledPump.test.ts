import { PUMP_CURVE } from '../../../dev/samples/documents';
import { calculateSample } from '../../../dev/samples/sampleDocument';
import { setFieldText } from '../../calculation/edits/fieldEdits';
import { buildReport } from '../buildReport';

// The shutoff head of 100 ft is below the lift of 115 ft.
const pumpId = PUMP_CURVE.devices.find(({ kind }) => kind === 'pump')?.id ?? '';
const report = buildReport(
  calculateSample(
    ['100', '80', '60'].reduce(
      (document, headText, index) => setFieldText(document, pumpId, `curveHead:${index}`, headText),
      PUMP_CURVE,
    ),
  ),
);

describe('a pump that cannot lift water to its tank', () => {
  it('is the first notice, and its drop pipe is not called a siphon', () => {
    expect(report.notices.map(({ id }) => id)).toEqual(['pump-misses-cut-out', 'outlet-short']);
  });

  it('gives the tank no size', () => {
    expect(report.equipment.at(-1)?.summary).toBe('No water reaches it');
  });
});
