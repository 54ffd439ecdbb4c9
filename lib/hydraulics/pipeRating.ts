import { findNearestPipeSize } from '../catalog/pipeSizes';
import { findPressureRatingPsi, getDeratingFactor, isPlastic } from '../catalog/pressureRatings';
import type { PipeInput } from './input';

function findListedRatingPsi(pipe: PipeInput, sizeId: string | null): number | null {
  if (!isPlastic(pipe.materialId)) return null;
  const { pipeTypeId, diameterIn } = pipe;
  const listedSizeId =
    sizeId ?? (diameterIn === null ? null : findNearestPipeSize(pipeTypeId, diameterIn).id);
  return findPressureRatingPsi(pipeTypeId, listedSizeId);
}

/**
 * The typed rating, else the catalog's, derated to `tempF`. A typed diameter (`sizeId` null) takes
 * the rating of the nearest size. Null without a rating, and above the last derating row.
 */
export function findRatingPsi(
  pipe: PipeInput,
  sizeId: string | null,
  tempF: number,
): number | null {
  const ratingPsi = pipe.ratingPsi ?? findListedRatingPsi(pipe, sizeId);
  if (ratingPsi === null) return null;
  const factor = getDeratingFactor(pipe, tempF);
  return factor === null ? null : ratingPsi * factor;
}
