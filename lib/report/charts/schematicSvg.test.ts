import { createLargeSystem, HOUSE } from '../../../dev/samples/documents';
import { calculateSample } from '../../../dev/samples/sampleDocument';
import { createRunSource, US_FORMAT } from '../../../test/support/reportQueries';
import { COLORS } from '../../theme/colors';
import type { ReportSource } from '../model';
import { buildSchematicSvgs } from './schematicSvg';

function listStrips(source: ReportSource): string[] {
  const style = {
    width: 700,
    fontFamily: 'sans-serif',
    fontSize: 10,
    colors: COLORS.light,
    format: US_FORMAT,
  };
  return buildSchematicSvgs(source, style).strips;
}

function listTexts(strip = ''): string[] {
  return strip.match(/[^>]+(?=<\/text>)/g) ?? [];
}

describe('of the example house', () => {
  const strips = listStrips(calculateSample(HOUSE));
  const findStrip = (name: string): string | undefined =>
    strips.find((strip) => listTexts(strip)[0] === name);

  it('starts with the source and the meter, in flow order', () => {
    expect(strips.slice(0, 3).map((strip) => listTexts(strip)[0])).toEqual([
      'Supply',
      'Meter',
      'Service',
    ]);
  });

  it('labels an outlet with its size, pressure, fixtures and shortfall', () => {
    expect(listTexts(findStrip('Master bath')).join('|')).toMatch(
      /1\/2″ Type L copper · 24 ft.*7\.78 psi\|Needs 20 psi.*2 lavatories.*12\.22 psi short/,
    );
  });

  it('lists only the hot fixtures on the hot side, in the hot color', () => {
    const strip = findStrip('Master bath, hot');
    expect(strip).toContain(COLORS.light.accent);
    expect(strip).not.toContain('water closet');
  });
});

it('has a strip for each of 500 pipes, so that a page can break between any two', () => {
  const source = calculateSample(createLargeSystem(500));
  expect(listStrips(source)).toHaveLength(1 + 500 + source.result.devices.length);
});

it('escapes and shortens a long name', () => {
  const [name] = listTexts(listStrips(createRunSource([{ name: `<i>${'Long '.repeat(40)}` }]))[1]);
  expect(name).toMatch(/^&lt;i&gt;Long .{10,50}…$/);
});
