import {
  createRunSource,
  formatLines,
  formatText,
  SI_FORMAT,
} from '../../../test/support/reportQueries';
import {
  createHeater,
  createLoss,
  createPump,
  createTank,
  createValve,
  type RunOptions,
} from '../../../test/support/systemBuilders';
import type { PipeInput, TankInput } from '../../hydraulics/input';
import type { EquipmentReport } from '../model';
import { buildEquipmentReport } from './equipmentReports';

function buildFirstReport(options: RunOptions, pipe: Partial<PipeInput> = {}): EquipmentReport {
  const report = buildEquipmentReport(
    createRunSource([pipe], options),
    options.devices?.[0]?.id ?? '',
  );
  if (!report) throw new Error('options.devices is empty');
  return report;
}

function listNoticeTitles({ notices }: EquipmentReport): string[] {
  return notices.map((notice) => formatText(notice.title));
}

const SWITCH = { cutInPsi: 40, cutOutPsi: 60, position: 'end' } as const;

describe('a well pump', () => {
  const well = { sourceKind: 'open', requiredPsi: 20 } as const;
  const dropPipe = { materialId: 'pvc', sizeId: '1', lengthFt: 460, riseFt: 460 } as const;
  const report = buildFirstReport(
    { ...well, devices: [createPump(), createTank(SWITCH)] },
    dropPipe,
  );

  it('has its own title', () => {
    expect(report.title).toBe('Well pump');
  });

  it('gives the duty point that reaches cut-out', () => {
    expect(formatText(report.summary)).toBe('Needs 10 GPM at 623.8 ft of head');
  });

  it('lists the terms of its boost', () => {
    expect(formatLines(report.calculationRows).slice(0, 4)).toEqual([
      'Cut-out at the tank: 60.00 psi',
      'Pipe friction: 10.94 psi',
      'Rise of 460 ft from the water level: 199.23 psi',
      'Boost: 270.16 psi',
    ]);
  });

  it('does not advise a valve in the well', () => {
    expect(listNoticeTitles(report)).toEqual(['Check the maker’s curve']);
  });

  describe('with a curve', () => {
    const curve = [
      { flowGpm: 0, headFt: 380 },
      { flowGpm: 10, headFt: 275 },
      { flowGpm: 14, headFt: 174 },
    ];
    const pipe = { ...dropPipe, flowGpm: null, lengthFt: 300, riseFt: 115 };
    const buildCurveReport = (tank: Partial<TankInput>, riseFt = 115): EquipmentReport =>
      buildFirstReport(
        { ...well, devices: [createPump({ curve }), createTank({ ...SWITCH, ...tank })] },
        { ...pipe, riseFt },
      );

    it('gives the range from cut-out to cut-in', () => {
      expect(formatLines([buildCurveReport({}).primaryRow])).toEqual([
        'This pump delivers: 10.21–11.94 GPM',
      ]);
    });

    it('has a green badge when the system passes', () => {
      expect(buildCurveReport({}).badge).toEqual({ tone: 'success', label: 'Reaches cut-out' });
    });

    it('has no green badge when another check fails', () => {
      expect(buildCurveReport({ volumeGal: 5 }).badge?.tone).toBe('neutral');
    });

    it('has a red badge when it misses cut-out', () => {
      expect(buildCurveReport({}, 260).badge).toEqual({
        tone: 'danger',
        label: 'Pump misses cut-out',
      });
    });
  });
});

describe('a booster pump', () => {
  const devices = [createPump()];

  it('says when none is required', () => {
    const report = buildFirstReport({ lowestPsi: 75, requiredPsi: 60, devices });
    expect(formatText(report.summary)).toBe('Not needed: 3.93 psi to spare');
  });

  it('does not call itself unnecessary without a required pressure', () => {
    const report = buildFirstReport({ lowestPsi: 75, devices });
    expect([formatText(report.primaryRow.value), report.notices[0]?.action?.kind]).toEqual([
      'Not sized yet',
      'edit-outlet',
    ]);
  });

  it('shows the static pressure that it causes', () => {
    const report = buildFirstReport(
      { lowestPsi: 40, highestPsi: 75, requiredPsi: 35, devices },
      { riseFt: 60 },
    );
    expect(formatText(report.notices[0]?.body)).toContain(
      'at least 107.06 psi after the booster pump',
    );
  });
});

it('gives a circulator its head and no motor below the smallest size', () => {
  const report = buildFirstReport(
    { sourceKind: 'loop', devices: [createPump()] },
    { sizeId: '1', flowGpm: 8, lengthFt: 275 },
  );
  expect([report.title, ...formatLines([report.primaryRow, ...report.keyRows])]).toEqual([
    'Circulator',
    'Circulator head: 12.7 ft',
    'As pressure: 5.50 psi',
  ]);
});

describe('a valve', () => {
  function buildValveReport(
    supplyPsi: number,
    requiredPsi = 20,
    settingPsi: number | null = null,
  ): EquipmentReport {
    const devices = [createValve({ settingPsi })];
    return buildFirstReport({ lowestPsi: supplyPsi, highestPsi: supplyPsi, requiredPsi, devices });
  }

  it.each([
    [80, 20, 'Not needed at 80 psi'],
    [120, 20, 'Required: set to 41.1–80 psi'],
    [120, 70, 'Required, but no setting works'],
  ])('summarizes %d psi with %d required', (supplyPsi, requiredPsi, expectedSummary) => {
    expect(formatText(buildValveReport(supplyPsi, requiredPsi).summary)).toBe(expectedSummary);
  });

  it.each([
    [120, ['Fit an expansion tank']],
    [150, ['Use two stages below 50 psi', 'Fit an expansion tank']],
    [240, ['Use two stages below 80 psi', 'Fit an expansion tank']],
    [241, ['Use two stages', 'Fit an expansion tank']],
  ])('advises on stages at %d psi', (supplyPsi, expectedTitles) => {
    expect(listNoticeTitles(buildValveReport(supplyPsi))).toEqual(expectedTitles);
  });

  it.each([
    [80, 20, 'No valve needed'],
    [120, 75, 'No setting works'],
  ])('leads with words at %d psi with %d required', (supplyPsi, requiredPsi, expectedText) => {
    expect(buildValveReport(supplyPsi, requiredPsi).primaryRow.value).toBe(expectedText);
  });

  it('is not called unnecessary without the highest pressure', () => {
    const report = buildFirstReport({ lowestPsi: 60, requiredPsi: 20, devices: [createValve()] });
    expect(formatText(report.explanation)).toContain('Whether a valve is required is not checked');
  });

  it('warns of a typed setting below its range', () => {
    expect(listNoticeTitles(buildValveReport(120, 20, 35))).toContain(
      'Your setting of 35 psi is too low',
    );
  });
});

describe('a tank', () => {
  function buildTankReport(tank: Partial<TankInput>): EquipmentReport {
    return buildFirstReport({ sourceKind: 'open', devices: [createTank({ ...SWITCH, ...tank })] });
  }

  it.each([
    [{}, 'At least 38.8 gal'],
    // 7 gal ÷ (52.7 / 54.7 − 52.7 / 74.7) = 27.137 gal, rounded up
    [{ pumpFlowGpm: 7 }, 'At least 27.2 gal'],
    [
      { volumeGal: 85, prechargePsi: 28, cutInPsi: 30, cutOutPsi: 50 },
      '85.0 gal tank delivers 25.1 gal',
    ],
  ])('summarizes %j', (tank, expectedSummary) => {
    expect(formatText(buildTankReport(tank).summary)).toBe(expectedSummary);
  });

  it.each([
    [39, 'Large enough'],
    [38, 'Pump short-cycles'],
  ])('badges an existing tank of %d gal "%s"', (volumeGal, expectedLabel) => {
    expect(buildTankReport({ volumeGal }).badge?.label).toBe(expectedLabel);
  });

  it('shows the static pressure of a cut-out above 80 psi', () => {
    expect(listNoticeTitles(buildTankReport({ cutOutPsi: 81 }))).toContain(
      'Static pressure is above 80 psi',
    );
  });
});

describe('a meter by size', () => {
  const report = buildFirstReport(
    { devices: [createLoss({ lossPsi: null, meterSizeIn: 0.75 })] },
    { sizeId: '1', flowGpm: 20 },
  );

  it('gives its loss at the flow', () => {
    expect(formatText(report.summary)).toBe('3/4″ · loses 6.67 psi at 20 GPM');
  });

  it('has a metric size in SI', () => {
    expect(formatText(report.summary, SI_FORMAT)).toMatch(/^20 mm/);
  });
});

it('summarizes a heater by its temperature', () => {
  expect(formatText(buildFirstReport({ devices: [createHeater()] }).summary)).toBe('120 °F');
});

it('returns null for a device that was removed', () => {
  expect(buildEquipmentReport(createRunSource(), 'pump')).toBeNull();
});
