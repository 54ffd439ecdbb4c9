import { readCsvFixture } from '../../../test/support/csv';
import { sumMaterial } from '../../../test/support/exhaustiveSizing';
import { generateBuilding } from '../../../test/support/seededBuilding';
import { getProposal, listProposedSizeIds } from '../../../test/support/sizingQueries';
import {
  createExampleHouse,
  createLoss,
  createOutlet,
  createPipe,
  createPump,
  createTank,
  createValve,
  getDevice,
  getPipe,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';
import { formatTradeSize } from '../../catalog/sizeLabels';
import { iterateSizing, proposeSizes } from './proposeSizes';

const PRESSURES = { lowestPsi: 60, requiredPsi: 20 };

describe('the example house', () => {
  const rows = readCsvFixture<{ demand_method: string; optimal_size_in: number }>(
    'example_house_results.csv',
  );
  const materials = [
    ['ipc', 287.6],
    ['upc', 247.2],
    ['iapmo', 250.1],
  ] as const;

  it.each(materials)('takes the least material under %s: %d ft·in', (method, expected) => {
    const { result } = getProposal(solveSystem(createExampleHouse(method)));
    expect(Math.abs(sumMaterial(result) - expected)).toBeLessThan(0.051);
  });

  it.each(materials)('takes the sizes of exhaustive search under %s', (method) => {
    expect(listProposedSizeIds(solveSystem(createExampleHouse(method)))).toEqual(
      rows
        .filter((row) => row.demand_method === method)
        .map((row) => formatTradeSize(row.optimal_size_in)),
    );
  });

  it('leaves 27.25 psi at the master bath', () => {
    const { result } = getProposal(solveSystem(createExampleHouse()));
    expect(getPipe(result, 'master-bath-cold').flowingPsi).toBeCloseTo(27.25, 2);
  });

  it('is unchanged when sized a second time', () => {
    const { result } = getProposal(solveSystem(createExampleHouse()));
    expect(proposeSizes(result)).toEqual({ kind: 'unchanged' });
  });

  it("is sized at a well pump's flow, with only the drawdown warning", () => {
    const house = createExampleHouse();
    const dropPipe = createPipe({ id: 'drop', materialId: 'pvc', sizeId: '1', lengthFt: 300 });
    const curve = [
      { flowGpm: 0, headFt: 380 },
      { flowGpm: 10, headFt: 275 },
      { flowGpm: 14, headFt: 174 },
    ];
    const { result } = getProposal(
      solveSystem({
        ...house,
        source: { kind: 'open', lowestPsi: null, highestPsi: null },
        pipes: [
          { ...dropPipe, riseFt: 115, flowGpm: null, isSizeLocked: true },
          ...house.pipes.map((pipe) => ({ ...pipe, parentId: pipe.parentId ?? 'drop' })),
        ],
        devices: [
          createPump({ pipeId: 'drop', curve }),
          createTank({ pipeId: 'drop', position: 'end', cutInPsi: 40, cutOutPsi: 60 }),
          ...house.devices.filter(({ kind }) => kind === 'heater'),
        ],
      }),
    );
    expect(getPipe(result, 'drop').flowGpm).toBeCloseTo(11.94, 2);
    expect(result.status.causes).toEqual(['tank-drawdown']);
  });
});

describe('with known pressures', () => {
  it('keeps 1 in behind a valve, where 3/4 would leave 14.79 psi', () => {
    const result = solveRun([{ flowGpm: 12, sizeId: '1', lengthFt: 300, riseFt: 20 }], {
      lowestPsi: 130,
      requiredPsi: 30,
      devices: [createLoss({ lossPsi: 8 }), createValve()],
    });
    expect(proposeSizes(result)).toEqual({ kind: 'unchanged' });
  });

  it('feeds 1/2 from 3/4, never the reverse', () => {
    const pipes = [20, 100].map((lengthFt) => ({ lengthFt, flowGpm: 5 }));
    const result = solveRun(pipes, { lowestPsi: 40, requiredPsi: 20 });
    expect(listProposedSizeIds(result)).toEqual(['3/4', '1/2']);
  });

  it('proposes 1-1/4 PEX where 1 in meets only the velocity limit', () => {
    const pipes = [{ materialId: 'pex' as const, lengthFt: 300 }];
    const result = solveRun(pipes, { lowestPsi: 40, requiredPsi: 30 });
    expect(listProposedSizeIds(result)).toEqual(['1-1/4']);
  });

  it('reduces an oversized pipe', () => {
    expect(listProposedSizeIds(solveRun([{ sizeId: '2' }], PRESSURES))).toEqual(['3/4']);
  });

  it('leaves the least passing size unchanged', () => {
    const result = solveRun([{}], { lowestPsi: 40, requiredPsi: 20 });
    expect(proposeSizes(result)).toEqual({ kind: 'unchanged' });
  });

  it('proposes nothing under 1/2 in', () => {
    expect(listProposedSizeIds(solveRun([{ flowGpm: 0.5 }], PRESSURES))).toEqual(['1/2']);
  });

  it('does not reduce a material without a table of diameters', () => {
    const result = solveRun([{ materialId: 'concrete', sizeId: '4' }], PRESSURES);
    expect(proposeSizes(result)).toEqual({ kind: 'unchanged' });
  });

  it('keeps a service at 3/4 in', () => {
    const result = solveRun([{ flowGpm: 1, sizeId: '1', isService: true }], PRESSURES);
    expect(listProposedSizeIds(result)).toEqual(['3/4']);
  });

  it('lets a locked pipe feed a larger one', () => {
    const pipes = [{ lengthFt: 10, isSizeLocked: true }, { materialId: 'pex' as const }];
    expect(listProposedSizeIds(solveRun(pipes, PRESSURES))).toEqual(['3/4', '1']);
  });

  it('enlarges the pipe before a high point', () => {
    const result = solveRun([{ riseFt: 80 }, { riseFt: -80 }], { lowestPsi: 40 });
    expect(listProposedSizeIds(result)).toEqual(['1', '3/4']);
  });

  it('sizes in the metric sizes of the pipe type', () => {
    const pipes = [{ pipeTypeId: 'copper-en-1057-table-x', sizeId: '15mm' }];
    expect(listProposedSizeIds(solveRun(pipes, PRESSURES))).toEqual(['22mm']);
  });
});

describe('without a pressure to size for', () => {
  it.each([
    ['3/4 in PEX at 10 gpm', 'pex', 60, '1'],
    ['copper at 130 °F', 'copper', 130, '1'],
    ['copper at 160 °F', 'copper', 160, '1-1/4'],
  ] as const)('takes the smallest size within the limit for %s', (_, materialId, tempF, sizeId) => {
    expect(listProposedSizeIds(solveRun([{ materialId }], { tempF }))).toEqual([sizeId]);
  });

  it("keeps within the user's lower limit", () => {
    expect(listProposedSizeIds(solveRun([{}], { coldVelocityLimitFps: 3 }))).toEqual(['1-1/4']);
  });

  it.each([
    ['no pressures', {}],
    ['only a supply', { lowestPsi: 60 }],
    ['only a required pressure', { requiredPsi: 20 }],
    ['a pump that sizes itself', { ...PRESSURES, devices: [createPump()] }],
    ['a loop', { sourceKind: 'loop' as const }],
  ])('reduces no pipe with %s', (_title, options) => {
    const result = solveRun([{ sizeId: '2' }, { materialId: 'pex' }], options);
    expect(listProposedSizeIds(result)).toEqual(['2', '1']);
  });

  it('reduces no pipe to typed flushometer units, whose pressure was not entered', () => {
    const outlets = [createOutlet({ typedFixtureUnits: 100, hasTypedFlushometers: true })];
    const options = { demandMethod: 'upc', lowestPsi: 60, outlets } as const;
    const result = solveRun([{ sizeId: '4', flowGpm: null }], options);
    expect(proposeSizes(result)).toEqual({ kind: 'unchanged' });
  });

  it('leaves a typed diameter that passes unchanged', () => {
    const result = solveRun([{ flowGpm: 5000, diameterIn: 24 }]);
    expect(proposeSizes(result)).toEqual({ kind: 'unchanged' });
  });
});

describe('with a pump and a tank', () => {
  const tank = createTank({ position: 'end', cutInPsi: 40, cutOutPsi: 60 });

  it('reduces pipes after the tank, but not those whose loss the pump covers', () => {
    const result = solveRun([{ sizeId: '2' }, { sizeId: '2' }], {
      sourceKind: 'open',
      requiredPsi: 20,
      devices: [createPump(), tank],
    });
    expect(listProposedSizeIds(result)).toEqual(['2', '3/4']);
  });

  // 3/4 loses 11.07 psi and 1 in loses 3.02, against 5 psi between the boost and cut-out.
  it('enlarges the pipe until a typed boost reaches cut-out', () => {
    const devices = [createPump({ boostPsi: 65 }), tank];
    const result = solveRun([{}], { sourceKind: 'open', requiredPsi: 20, devices });
    expect(listProposedSizeIds(result)).toEqual(['1']);
  });

  // 3/4 would pass at 40/60, but the current sizes resolve the switch to 30/50.
  it('holds a switch that was left unset', () => {
    const devices = [createPump(), createTank()];
    const current = solveRun([{ sizeId: '2' }], { sourceKind: 'open', requiredPsi: 25, devices });
    const { result } = getProposal(current);
    expect([getPipe(result).sizeId, getDevice(result, 'tank').cutInPsi]).toEqual(['1', 30]);
  });
});

it('yields increasing progress below 1 and returns the same outcome', () => {
  const result = solveSystem(generateBuilding(1, 100));
  const steps = iterateSizing(result);
  const fractions: number[] = [];
  let step = steps.next();
  for (; !step.done; step = steps.next()) fractions.push(step.value);
  expect(fractions.length).toBeGreaterThan(10);
  expect(fractions.every((fraction, i) => fraction > (fractions[i - 1] ?? 0) && fraction < 1)).toBe(
    true,
  );
  expect(step.value).toEqual(proposeSizes(result));
});
