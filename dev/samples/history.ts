import {
  createRecord,
  type Calculation,
  type SavedCalculation,
} from '../../lib/calculation/record';
import { ONE_PIPE, SHORT_RUN } from './documents';
import { calculateSample, createSampleDocument, type SamplePipe } from './sampleDocument';

const DAY_MS = 86_400_000;

function calculatePipe(pipe: SamplePipe): Calculation {
  return calculateSample(createSampleDocument({ pipes: [pipe] }));
}

function listJobs(): [name: string | null, calculation: Calculation][] {
  return [
    ['Riser A', calculateSample(ONE_PIPE)],
    [
      'Kitchen branch',
      calculatePipe({ materialId: 'pex', sizeId: '1/2', values: { flow: 5, length: 35 } }),
    ],
    [
      'Well to barn',
      calculatePipe({ materialId: 'pvc', sizeId: '1-1/4', values: { flow: 15, length: 420 } }),
    ],
    [null, calculatePipe({ materialId: 'pvc', sizeId: '2', values: { flow: 60, length: 250 } })],
    ['Top-floor shower', calculateSample(SHORT_RUN)],
  ];
}

/** `count` records, newest first, cycling through the sample jobs at two a day. */
export function createSampleHistory(count: number): SavedCalculation[] {
  const jobs = count > 0 ? listJobs() : [];
  const records: SavedCalculation[] = [];
  for (let round = 1; records.length < count; round += 1) {
    for (const [name, calculation] of jobs.slice(0, count - records.length)) {
      const index = records.length;
      const createdAt = new Date(Date.now() - Math.floor(index / 2) * DAY_MS - (index % 2) * 1000);
      const details = {
        name: name && round > 1 ? `${name} ${round}` : name,
        notes: null,
        projectId: null,
      };
      records.push(createRecord(calculation, details, createdAt));
    }
  }
  return records;
}
