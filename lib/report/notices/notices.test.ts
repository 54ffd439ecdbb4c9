import { createSource, formatText, SI_FORMAT } from '../../../test/support/reportQueries';
import {
  createExampleHouse,
  createHeater,
  createLoss,
  createPump,
  createTank,
  createValve,
  solveRun,
  solveSystem,
  type RunOptions,
} from '../../../test/support/systemBuilders';
import type { PipeInput } from '../../hydraulics/input';
import { buildReport } from '../buildReport';
import type { Notice } from '../model';

function listRunNotices(pipes: readonly Partial<PipeInput>[], options: RunOptions = {}): Notice[] {
  return buildReport(createSource(solveRun(pipes, options))).notices;
}

function findNotice(
  id: string,
  pipes: readonly Partial<PipeInput>[],
  options?: RunOptions,
): Notice | undefined {
  return listRunNotices(pipes, options).find((notice) => notice.id === id);
}

const OPEN = { sourceKind: 'open', requiredPsi: 0 } as const;
const WEAK_CURVE = [
  { flowGpm: 0, headFt: 100 },
  { flowGpm: 20, headFt: 20 },
];
const SWITCH = { cutInPsi: 40, cutOutPsi: 60, position: 'end' } as const;

// prettier-ignore
it.each<[string, string, string, Partial<PipeInput>[], RunOptions]>([
  ['high-velocity', 'danger', '9.07 ft/s', [{ materialId: 'pex' }], {}],
  ['erosion', 'warning', 'At 130 °F, water above 5 ft/s', [{}], { tempF: 130 }],
  ['design-velocity', 'warning', 'It runs at 6.63 ft/s', [{}], { coldVelocityLimitFps: 6 }],
  ['loop-velocity', 'warning', 'above 2 ft/s wears PEX. It runs at 7.24 ft/s', [{ materialId: 'pex', sizeId: '1/2', flowGpm: 4 }], { sourceKind: 'loop', tempF: 140 }],
  ['negative-pressure', 'danger', '6.07 psi below atmospheric', [{}], { lowestPsi: 5 }],
  ['high-static-pressure', 'danger', '90.00 psi', [{}], { lowestPsi: 90 }],
  ['excessive-loss', 'warning', 'Check the units', [{ lengthFt: 1000 }], {}],
  ['siphon', 'warning', 'at the end of pipe 1', [{ flowGpm: 2, riseFt: 10 }, { flowGpm: 2, riseFt: -50 }], OPEN],
  ['suction-limit', 'danger', 'about 25 ft at most', [{ flowGpm: 2, riseFt: 30 }, { flowGpm: 2, riseFt: -90 }], OPEN],
  ['over-rating', 'danger', '197.08 psi. Its 1″ SDR 26 PVC is rated for 160 psi', [{ pipeTypeId: 'pvc-sdr-26', sizeId: '1', lengthFt: 330, riseFt: 330 }], { ...OPEN, requiredPsi: 50, devices: [createPump()] }],
  ['not-for-hot-water', 'danger', 'downstream of a water heater', [{ materialId: 'pvc' }], { devices: [createHeater()] }],
  ['unrated-temperature', 'danger', 'PVC has no pressure rating above 140 °F', [{ materialId: 'pvc' }], { tempF: 150 }],
  ['flow-below-downstream', 'danger', 'Pipe 1 carries 5 GPM but feeds 50 GPM', [{ flowGpm: 5 }, { flowGpm: 50 }], {}],
  ['service-too-small', 'danger', 'at least 3/4″ (IPC 603.1)', [{ sizeId: '1/2', isService: true }], {}],
  ['service-too-small', 'danger', 'at least 3/4″ (UPC 610.8)', [{ sizeId: '1/2', isService: true }], { demandMethod: 'upc' }],
  ['meter-over-maximum', 'danger', 'made for 30 GPM. The smallest that carries it is 1″', [{ flowGpm: 31 }], { devices: [createLoss({ lossPsi: null, meterSizeIn: 0.75 })] }],
  ['tank-short-cycle', 'danger', 'a tank of 38.8 gal', [{}], { lowestPsi: 30, devices: [createTank({ ...SWITCH, volumeGal: 20 })] }],
  ['pump-misses-cut-out', 'danger', 'at most 43.31 psi at the tank', [{ flowGpm: null }], { ...OPEN, devices: [createPump({ curve: WEAK_CURVE }), createTank(SWITCH)] }],
  ['pump-cannot-reach', 'danger', '100.0 ft of head with no flow, and the outlet takes 150.0 ft', [{ flowGpm: null, lengthFt: 150, riseFt: 150 }], { ...OPEN, devices: [createPump({ curve: WEAK_CURVE })] }],
  ['valve-no-setting', 'danger', 'needs a setting of 91.1 psi', [{}], { lowestPsi: 120, requiredPsi: 70, devices: [createValve()] }],
  ['hw-high-velocity', 'note', '10 ft/s', [{ flowGpm: 20 }], {}],
  ['hw-low-reynolds', 'note', '4,000', [{ flowGpm: 0.5 }], {}],
  ['hw-temperature', 'note', '40 °F to 75 °F', [{}], { tempF: 90 }],
  ['laminar', 'note', '64 / Re', [{ flowGpm: 0.3 }], { method: 'dw' }],
  ['transitional', 'note', '2,000 and 4,000', [{ flowGpm: 0.8 }], { method: 'dw' }],
  ['override-method', 'note', 'You set the C value', [{ cValue: 80 }], { method: 'dw' }],
  ['straight-pipe-only', 'note', 'not counted', [{}], {}],
])('shows %s as a %s that says "%s"', (id, tone, text, pipes, options) => {
  const notice = findNotice(id, pipes, options);
  expect([notice?.tone, formatText(notice?.body)]).toEqual([tone, expect.stringContaining(text)]);
});

it('returns no notices when every check passes', () => {
  expect(listRunNotices([{ riseFt: 10 }], { lowestPsi: 60, requiredPsi: 20 })).toEqual([]);
});

it('orders notices by severity', () => {
  const tones = listRunNotices([{ flowGpm: 40 }]).map((notice) => notice.tone);
  expect(tones).toEqual(['danger', 'warning', 'note', 'note']);
});

it('does not attribute the velocity limit to the IPC', () => {
  const notice = findNotice('high-velocity', [{ materialId: 'pex' }]);
  expect(formatText([notice?.title ?? '', notice?.body ?? ''])).toMatch(/^Velocity(?!.*IPC)/);
});

it('never shows a velocity above the limit as the limit itself', () => {
  // 0.4085 × 12.07 ÷ 0.785² = 8.0013
  expect(formatText(findNotice('high-velocity', [{ flowGpm: 12.07 }])?.body)).toContain(
    '8.001 ft/s',
  );
});

it('does not call a pipe undersized when its size sets the flow', () => {
  const pipe = {
    materialId: 'pvc',
    sizeId: '1',
    flowGpm: null,
    lengthFt: 200,
    riseFt: -50,
  } as const;
  const notice = findNotice('high-velocity', [pipe], {
    sourceKind: 'open',
    flowGoal: 'open-outlet',
  });
  expect([formatText(notice?.body), notice?.action]).toEqual([
    expect.stringMatching(/throttle the flow\.$/),
    null,
  ]);
});

it('gives temperatures and limits in SI', () => {
  const body = formatText(findNotice('erosion', [{}], { tempF: 158 })?.body, SI_FORMAT);
  expect(body).toContain('At 70 °C, water above 0.91 m/s');
});

it.each([
  ['ipc', 'IPC 604.8'],
  ['upc', 'UPC 608.2'],
  ['iapmo', 'UPC 608.2'],
] as const)('cites the static limit under %s as %s', (demandMethod, section) => {
  const notice = findNotice('high-static-pressure', [{}], { lowestPsi: 90, demandMethod });
  expect(formatText(notice?.body)).toContain(section);
});

it('offers the true diameter of a typed trade size', () => {
  const action = findNotice('trade-size', [{ diameterIn: 0.75 }])?.action;
  expect({ ...action, label: formatText(action?.label) }).toMatchObject({
    kind: 'use-size',
    sizeId: '3/4',
    label: 'Use 0.785',
  });
});

it('does not offer Darcy-Weisbach to a pipe whose C value keeps Hazen-Williams', () => {
  expect(findNotice('hw-temperature', [{ cValue: 80 }], { tempF: 90 })?.action).toBeNull();
});

describe('with several pipes', () => {
  const pipes = [13, 5, 15].map((flowGpm) => ({ flowGpm }));

  it('names the fastest pipe first', () => {
    expect(formatText(findNotice('high-velocity', pipes)?.body)).toMatch(
      /pipe 3 \(3\/4″ Type L copper\).*Also: pipe 1\.$/,
    );
  });

  it('names three of many pipes and counts the rest', () => {
    const manyPipes = Array.from({ length: 40 }, () => ({ flowGpm: 14 }));
    expect(formatText(findNotice('high-velocity', manyPipes)?.body)).toMatch(
      /Also: pipe 2, pipe 3, pipe 4 and 36 more\.$/,
    );
  });

  it('names a high point that falls below atmospheric, and by how much', () => {
    const notice = findNotice(
      'negative-pressure',
      [100, -100].map((riseFt) => ({ flowGpm: 1, riseFt })),
      { lowestPsi: 40, requiredPsi: 20 },
    );
    // 43.31 of rise and 0.16 of friction, from 40
    expect(formatText(notice?.body)).toContain('3.47 psi below atmospheric at the end of pipe 1');
  });

  it('names the weakest outlet of the example house and its side', () => {
    const { notices } = buildReport(createSource(solveSystem(createExampleHouse())));
    const notice = notices.find(({ id }) => id === 'outlet-short');
    expect(formatText(notice?.title)).toMatch(/^12\.22 psi short at master.bath, cold$/i);
  });
});
