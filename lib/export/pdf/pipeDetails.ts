import { MATERIALS } from '../../catalog/materials';
import { findPipeType } from '../../catalog/pipeSizes';
import { isSeries } from '../../hydraulics/resultQueries';
import { listFittingRows } from '../../report/inputs';
import type { ReportSource, ReportTable } from '../../report/model';
import { calculateLossPer100FtPsi } from '../../report/resultRows';
import { createTable, defineNumberColumn, defineTextColumn } from '../../report/rows';
import { indexSystem, type IndexedPipe } from '../../report/systemIndex';
import { joinPhrases, phrase, type Phrase } from '../../units/phrase';

type PipeItem = IndexedPipe & { id: string };

function listPipeItems({ result }: ReportSource): PipeItem[] {
  return [...indexSystem(result).pipes].map(([id, pipe]) => ({ ...pipe, id }));
}

function describeDiameterSource({ input, result }: IndexedPipe): string {
  if (result.sizeId === null) return 'As typed';
  const pipeType = findPipeType(input.pipeTypeId);
  return pipeType ? `${pipeType.label}, ${pipeType.standard}` : 'Trade size taken as the bore';
}

/** One row for each distinct combination of material, source of the diameter and wall coefficient. */
export function buildMaterialTable(source: ReportSource): ReportTable {
  const getKey = (pipe: PipeItem): string =>
    [
      pipe.input.materialId,
      describeDiameterSource(pipe),
      pipe.result.method,
      pipe.result.cValue,
      pipe.result.roughnessMm,
    ].join();
  return createTable<PipeItem>(
    'Materials',
    [
      defineTextColumn('material', 'Material', ({ input }) => MATERIALS[input.materialId].label),
      defineTextColumn('source', 'Bore', describeDiameterSource),
      defineNumberColumn('c', 'C', 'number', ({ result }) =>
        result.method === 'hw' ? result.cValue : null,
      ),
      defineNumberColumn('roughness', 'Roughness', 'roughness', ({ result }) =>
        result.method === 'dw' ? result.roughnessMm : null,
      ),
    ],
    [...new Map(listPipeItems(source).map((pipe) => [getKey(pipe), pipe])).values()],
  );
}

function describeFittings(pipe: IndexedPipe): Phrase | null {
  const { fittingCounts, extraLengthFt } = pipe.input;
  if (extraLengthFt === 0 && !Object.values(fittingCounts).some(Boolean)) return null;
  return joinPhrases(
    listFittingRows(pipe, {}).map(({ label, value }) => phrase`${label}: ${value}`),
    ' · ',
  );
}

/**
 * What the pipe schedule has no column for. A branched system lists only the pipes with counted
 * fittings, a typed rating or a Reynolds number.
 */
export function buildPipeDetailTable(source: ReportSource): ReportTable {
  const isRun = isSeries(source.result.input);
  return createTable<PipeItem>(
    'Friction and fittings',
    [
      defineTextColumn('pipe', 'Pipe', (pipe) => pipe.fullName),
      defineNumberColumn('rate', 'Loss rate', 'pressureGradient', calculateLossPer100FtPsi),
      defineNumberColumn(
        'reynolds',
        'Reynolds number',
        'reynolds',
        ({ result }) => result.reynolds,
      ),
      defineNumberColumn(
        'factor',
        'Friction factor',
        'frictionFactor',
        ({ result }) => result.frictionFactor,
      ),
      defineNumberColumn(
        'typedRating',
        'Rating, as typed',
        'pressureSetting',
        ({ input }) => input.ratingPsi,
      ),
      defineNumberColumn(
        'rating',
        'Rating in service',
        'pressureSetting',
        ({ result }) => result.ratingPsi,
      ),
      defineTextColumn('fittings', 'Fittings', describeFittings),
    ],
    listPipeItems(source).filter(
      (pipe) =>
        isRun ||
        pipe.result.reynolds !== null ||
        pipe.input.ratingPsi !== null ||
        describeFittings(pipe) !== null,
    ),
  );
}
