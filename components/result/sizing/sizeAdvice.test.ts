import { GRAVITY_LINE, HOUSE, SHORT_RUN, WELL } from '../../../dev/samples/documents';
import {
  calculateSample,
  createSampleDocument,
  type SamplePipe,
  type SampleSystem,
} from '../../../dev/samples/sampleDocument';
import { SYSTEM_ID, type SystemDocument } from '../../../lib/calculation/document';
import { setFieldText } from '../../../lib/calculation/edits/fieldEdits';
import { proposeSizes } from '../../../lib/hydraulics/sizing/proposeSizes';
import { buildReport } from '../../../lib/report/buildReport';
import { describeProposal } from '../../../lib/report/proposal';
import { formatText } from '../../../test/support/reportQueries';
import { assignSizeAdvice, hasUnstatedCause } from './sizeAdvice';

function describeAdvice(document: SystemDocument) {
  const source = calculateSample(document);
  const outcome = proposeSizes(source.result);
  const { summaryLabel, notices } = assignSizeAdvice(
    buildReport(source),
    { outcome, report: describeProposal(source, outcome) },
    document.pipes.length,
  );
  return {
    hasCard: hasUnstatedCause(outcome),
    summaryLabel: summaryLabel && formatText(summaryLabel),
    noticeText: notices.map(({ title, body }) => formatText([title, '. ', body])).join('\n'),
    noticeLabels: notices.flatMap(({ action }) =>
      action?.kind === 'size-system' ? formatText(action.label) : [],
    ),
  };
}

function createOnePipe({ values, ...pipe }: SamplePipe, rest: Omit<SampleSystem, 'pipes'> = {}) {
  const pipes = [{ sizeId: '3/4', ...pipe, values: { flow: 10, length: 100, ...values } }];
  return createSampleDocument({ pipes, ...rest });
}

describe('one pipe', () => {
  it('has on its banner the size that also meets the pressure', () => {
    const document = createOnePipe(
      { materialId: 'pex', values: { length: 300 } },
      {
        system: { values: { lowestPressure: 40 } },
        outlets: [{ values: { requiredPressure: 30 } }],
      },
    );

    expect(describeAdvice(document)).toMatchObject({
      summaryLabel: null,
      noticeLabels: [expect.stringMatching(/^Use 1-1\/4″ pipe/)],
    });
  });

  it('has the size on the summary card when it erodes at 130 °F', () => {
    expect(
      describeAdvice(createOnePipe({}, { system: { values: { temperature: 130 } } })),
    ).toMatchObject({
      noticeText: expect.stringContaining('Erosion risk in hot copper'),
      summaryLabel: expect.stringMatching(/^Use 1″ pipe/),
    });
  });

  it('has a card and no size button when no size is large enough', () => {
    expect(
      describeAdvice(createOnePipe({ materialId: 'pex', values: { flow: 500 } })),
    ).toMatchObject({ hasCard: true, summaryLabel: null, noticeLabels: [] });
  });

  it('has only a notice when the rise alone uses the pressure', () => {
    expect(describeAdvice(WELL)).toEqual({
      hasCard: false,
      summaryLabel: null,
      noticeText: expect.stringContaining('No pipe size can fix this'),
      noticeLabels: [],
    });
  });

  it('has no card when a found flow is too fast and there is no remedy', () => {
    expect(describeAdvice(GRAVITY_LINE).hasCard).toBe(false);
  });
});

describe('a system', () => {
  it('has its button on the summary card only', () => {
    expect(describeAdvice(HOUSE)).toMatchObject({
      summaryLabel: expect.stringMatching(/^Size this system · \d+ changes$/),
      noticeLabels: [],
    });
  });

  it('has its button before sizing has finished', () => {
    const report = buildReport(calculateSample(HOUSE));

    expect(assignSizeAdvice(report, null, HOUSE.pipes.length).summaryLabel).toBe(
      'Size this system',
    );
  });

  it('leads to the cause when no sizes pass', () => {
    const document = setFieldText(SHORT_RUN, SYSTEM_ID, 'lowestPressure', '25');

    expect(describeAdvice(document).summaryLabel).toBe('No sizes pass · see why');
  });

  it('names the pipe on the banner', () => {
    const values = { flow: 10, length: 100 };
    const pipes: SamplePipe[] = [
      { sizeId: '3/4', values },
      { sizeId: '3/4', materialId: 'pex', values },
    ];

    expect(describeAdvice(createSampleDocument({ pipes })).noticeText).toMatch(
      /pipe 2\b.* is undersized/i,
    );
  });
});
