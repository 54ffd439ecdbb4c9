import { v7 as createUuid } from 'uuid';

import type { MaterialId } from '../lib/catalog/materials';
import { NO_EQUIPMENT } from '../lib/equipment/equipment';
import { createEmptyForm, createEmptySegment } from '../lib/form/emptyForm';
import type { CalculatorFormValues, SegmentFormValues } from '../lib/form/formValues';
import { parseCalculatorForm } from '../lib/form/parseCalculatorForm';
import { selectMaterial, selectPipeType, selectSize } from '../lib/form/segmentEdits';
import { calculateSupplyRun } from '../lib/hydraulics/supplyRun';
import type { CalculationResult } from '../lib/hydraulics/types';
import type { SavedCalculation } from '../lib/storage/calculationSchema';

export interface SamplePipe extends Partial<SegmentFormValues> {
  materialId: MaterialId;
  sizeIn: number;
  flowGpm: number;
  lengthFt: number;
  riseFt?: number;
}

const HOUR_MS = 3_600_000;

function createSampleSegment({
  materialId,
  pipeTypeId,
  sizeIn,
  flowGpm,
  lengthFt,
  riseFt,
  ...overrides
}: SamplePipe): SegmentFormValues {
  let segment = selectMaterial(createEmptySegment(), materialId, '.');
  if (pipeTypeId) segment = selectPipeType(segment, pipeTypeId, '.');
  return {
    ...selectSize(segment, sizeIn, '.'),
    flow: { text: String(flowGpm), unit: 'gpm' },
    length: { text: String(lengthFt), unit: 'ft' },
    elevation: { text: String(riseFt ?? ''), unit: 'ft' },
    ...overrides,
  };
}

interface SampleSupply {
  supplyPsi?: number;
  requiredPsi?: number;
  /** Loss in psi by device name. */
  devices?: Record<string, number>;
}

export function createSampleForm(
  pipes: SamplePipe[],
  { supplyPsi, requiredPsi, devices = {} }: SampleSupply = {},
): CalculatorFormValues {
  const createPressure = (psi?: number): { text: string; unit: 'psi' } => ({
    text: String(psi ?? ''),
    unit: 'psi',
  });
  return {
    ...createEmptyForm(),
    segments: pipes.map(createSampleSegment),
    supply: {
      pressure: createPressure(supplyPsi),
      devices: Object.entries(devices).map(([name, psi]) => ({
        name,
        isCustom: false,
        loss: createPressure(psi),
      })),
      required: createPressure(requiredPsi),
      requiredFixtureId: null,
    },
  };
}

/** A house service and a PEX riser whose two elbows leave the top floor short of pressure. */
export const SHORT_RUN_FORM = createSampleForm(
  [
    { materialId: 'copper', pipeTypeId: 'copper-type-k', sizeIn: 1, flowGpm: 12, lengthFt: 60 },
    {
      materialId: 'pex',
      sizeIn: 0.75,
      flowGpm: 8,
      lengthFt: 45,
      riseFt: 22,
      fittingCounts: { 'elbow-90': '2' },
    },
  ],
  { supplyPsi: 45, requiredPsi: 20, devices: { Meter: 6 } },
);

function calculateForm(form: CalculatorFormValues): CalculationResult {
  const parsed = parseCalculatorForm(form, '.');
  if ('errors' in parsed) throw new Error(`Invalid sample form: ${JSON.stringify(parsed.errors)}`);
  return calculateSupplyRun(parsed.value);
}

function createJob(
  name: string | null,
  pipe: SamplePipe,
): { name: string | null; result: CalculationResult } {
  return { name, result: calculateForm(createSampleForm([pipe])) };
}

const JOBS = [
  createJob('Riser A', { materialId: 'copper', sizeIn: 0.75, flowGpm: 10, lengthFt: 100 }),
  createJob('Kitchen branch', { materialId: 'pex', sizeIn: 0.5, flowGpm: 5, lengthFt: 35 }),
  createJob('Well to barn', { materialId: 'pvc', sizeIn: 1.25, flowGpm: 15, lengthFt: 420 }),
  createJob(null, { materialId: 'pvc', sizeIn: 2, flowGpm: 60, lengthFt: 250 }),
  { name: 'Top-floor shower', result: calculateForm(SHORT_RUN_FORM) },
];

/** `count` records, newest first, cycling through the sample jobs at about two a day. */
export function createSampleHistory(count: number): SavedCalculation[] {
  const calculations: SavedCalculation[] = [];
  for (let round = 0; calculations.length < count; round += 1) {
    for (const { name, result } of JOBS.slice(0, count - calculations.length)) {
      const index = calculations.length;
      const msecs = Date.now() - Math.floor(index / 2) * 24 * HOUR_MS - (index % 2) * 1000;
      const createdAt = new Date(msecs).toISOString();
      calculations.push({
        ...result,
        id: createUuid({ msecs }),
        name: name && round > 0 ? `${name} ${round + 1}` : name,
        notes: null,
        createdAt,
        updatedAt: createdAt,
        equipment: NO_EQUIPMENT,
      });
    }
  }
  return calculations;
}
