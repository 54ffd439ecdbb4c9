import { APARTMENTS, HOUSE, ONE_PIPE, SHORT_RUN } from '../../../dev/samples/documents';
import { createSampleDocument } from '../../../dev/samples/sampleDocument';
import { createSubject, SI_FORMAT } from '../../../test/support/exportSubjects';
import {
  buildPdfHtml,
  buildPdfText,
  extractText,
  PDF_OPTIONS,
  readPdfTable,
} from '../../../test/support/pdfText';
import type { SystemDocument } from '../../calculation/document';
import { buildPdfDocument } from './buildPdfDocument';

const PROJECT = { name: 'Maple Court', address: '12 Maple St', client: 'R. Ortiz' };

function createCopperPipe(flow: number, temperature: number): SystemDocument {
  return createSampleDocument({
    system: { values: { temperature } },
    pipes: [{ sizeId: '3/4', values: { flow, length: 100 } }],
  });
}

function readStatusTone(html: string): string | undefined {
  return /class="status"><span class="badge (\w+)"/.exec(html)?.[1];
}

describe('heading', () => {
  it('dates and names the file by the record', () => {
    const { html, fileName } = buildPdfDocument(
      [createSubject(ONE_PIPE, { name: 'Riser A' })],
      PDF_OPTIONS,
    );
    expect(extractText(html)).toContain('November 5, 2026');
    expect(fileName).toBe('Truebore Riser A 2026-11-05.pdf');
  });

  it('omits the preparer when every field is blank', () => {
    const preparer = { name: ' ', company: '', licenseNumber: ' ' };
    expect(buildPdfText(createSubject(ONE_PIPE), { preparer })).not.toContain('Prepared by');
  });

  it('prints the preparer fields that are filled in', () => {
    const preparer = { name: 'Test Preparer', company: '', licenseNumber: 'MP-204' };
    expect(buildPdfText(createSubject(ONE_PIPE), { preparer })).toContain(
      'Prepared by Test Preparer License MP-204',
    );
  });

  it('carries the project', () => {
    expect(buildPdfText(createSubject(ONE_PIPE), { project: PROJECT })).toContain(
      'Project Maple Court 12 Maple St Client R. Ortiz',
    );
  });

  it('keeps the line breaks of a note', () => {
    expect(buildPdfHtml(createSubject(ONE_PIPE, { notes: 'One\nTwo' }))).toContain('One\nTwo');
  });

  it('tells the reader to verify the result against the code in force', () => {
    expect(buildPdfText(createSubject(ONE_PIPE))).toMatch(
      /Verify this result against .*code in force/,
    );
  });
});

describe('status', () => {
  it.each([
    ['success', 10, 60],
    ['warning', 10, 120],
    ['danger', 14, 60],
  ])('has the tone %s at %d gpm and %d °F in 3/4 in copper', (expectedTone, flowGpm, tempF) => {
    expect(readStatusTone(buildPdfHtml(createSubject(createCopperPipe(flowGpm, tempF))))).toBe(
      expectedTone,
    );
  });

  it('colors only the success tone green', () => {
    expect(buildPdfHtml(createSubject(ONE_PIPE)).match(/^.*#146C43.*$/gm)).toEqual([
      expect.stringMatching(/^\.badge\.success, \.tag\.success \{/),
    ]);
  });

  it('writes out the tone of a notice', () => {
    expect(buildPdfText(createSubject(createCopperPipe(14, 60)))).toContain(
      'Fails Velocity is above 8 ft/s.',
    );
  });

  it('says how far a run is short, and what was not checked', () => {
    expect(buildPdfText(createSubject(SHORT_RUN))).toMatch(
      /4\.92 psi short.*Static pressure not checked/,
    );
  });

  it('shows nothing green for an outdated record', () => {
    const html = buildPdfHtml(createSubject(APARTMENTS, { isOutdated: true }));
    expect(html).not.toMatch(/class="[^"]*success/);
    expect(extractText(html)).toContain('Warning These are the figures as saved.');
  });

  it('shows the stored output instead of recomputing it', () => {
    const subject = createSubject(ONE_PIPE);
    const pipes = subject.result.pipes.map((pipe) => ({
      ...pipe,
      frictionPsi: 12.34,
      pathFrictionPsi: 12.34,
      pathDropPsi: 12.34,
    }));
    expect(buildPdfText({ ...subject, result: { ...subject.result, pipes } })).toContain(
      'Pressure loss 12.34 psi',
    );
  });
});

describe('document', () => {
  it('leads with metric values on A4', () => {
    const document = buildPdfDocument([createSubject(ONE_PIPE)], {
      ...PDF_OPTIONS,
      format: SI_FORMAT,
      paperSize: 'a4',
    });
    expect(document).toMatchObject({ paperSize: 'a4', html: expect.stringContaining('size: a4') });
    expect(extractText(document.html)).toContain('Pressure loss 76.33 kPa (11.07 psi)');
  });

  it('keeps markup in every user field as text', () => {
    const text = '"</title></style><img src="x"> 🚿 שלום';
    const rename = <Part extends object>(parts: Part[]): Part[] =>
      parts.map((part) => ({ ...part, name: text }));
    const { pipes, devices, outlets } = APARTMENTS;
    const subject = createSubject(
      { ...APARTMENTS, pipes: rename(pipes), devices: rename(devices), outlets: rename(outlets) },
      { name: text, notes: text },
    );
    const { html } = buildPdfDocument([subject, subject], {
      ...PDF_OPTIONS,
      preparer: { name: text, company: text, licenseNumber: text },
      project: { name: text, address: text, client: text },
    });
    expect(html.match(/<img|<\/title>|<\/style>/g)).toEqual(['</title>', '</style>']);
    expect(extractText(html)).toContain(
      `Client ${text} Prepared by ${text} ${text} License ${text}`,
    );
  });

  it('refers to no external asset', () => {
    expect(buildPdfHtml(createSubject(APARTMENTS))).not.toMatch(/src=|href=|url\((?!#)|@import/);
  });
});

describe('a project', () => {
  const subjects = [
    createSubject(ONE_PIPE, { name: 'Riser A' }),
    createSubject(HOUSE, { name: 'House', createdAt: new Date(2026, 11, 1, 12).toISOString() }),
  ];

  it('lists each calculation on a cover, then prints each', () => {
    const { html } = buildPdfDocument(subjects, { ...PDF_OPTIONS, project: PROJECT });
    expect(readPdfTable(html, 'Contents')).toMatchObject([
      {
        Calculation: '1. Riser A',
        Result: expect.stringContaining('11.07 psi'),
        Status: 'Within limit Pressure not checked',
      },
      { Calculation: '2. House', Result: expect.stringContaining('7.78 psi') },
    ]);
    expect(html.match(/<h1.*?<\/h1>/g)?.map(extractText)).toEqual([
      'Maple Court',
      'Riser A',
      'House',
    ]);
  });

  it('is named after the project and dated by its newest calculation', () => {
    expect(buildPdfDocument(subjects, { ...PDF_OPTIONS, project: PROJECT }).fileName).toBe(
      'Truebore Maple Court 2026-12-01.pdf',
    );
  });

  it('throws without calculations', () => {
    expect(() => buildPdfDocument([], PDF_OPTIONS)).toThrow(RangeError);
  });
});
