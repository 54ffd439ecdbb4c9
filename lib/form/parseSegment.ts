import { FITTING_IDS } from '../catalog/fittings';
import { MATERIALS } from '../catalog/materials';
import { formatInchSize, formatPipeTypeName } from '../catalog/pipeNames';
import { findPipeSize } from '../catalog/pipeSizes';
import { isRoughnessWithinBore } from '../hydraulics/pipeLoss';
import type { SegmentInput } from '../hydraulics/types';
import { exceedsLimit } from '../units/compare';
import { formatInUnit } from '../units/formatNumber';
import { convertFromBase } from '../units/units';
import type { FieldReader } from './fieldReader';
import type { SegmentFormValues } from './formValues';
import { RANGES } from './limits';

/** Says so when the selected trade size is not made in the selected pipe type. */
export function findMissingSizeMessage(segment: SegmentFormValues): string | undefined {
  const { pipeTypeId, nominalSizeIn } = segment;
  if (nominalSizeIn === null || findPipeSize(pipeTypeId, nominalSizeIn)) return undefined;
  return `${formatInchSize(nominalSizeIn)} is not made in ${formatPipeTypeName(segment)}. Pick another size.`;
}

function readDiameterIn(reader: FieldReader, path: string, segment: SegmentFormValues): number {
  const missingSizeMessage = findMissingSizeMessage(segment);
  if (missingSizeMessage) {
    reader.addError(path, missingSizeMessage);
    return NaN;
  }
  // A selected size uses the exact bore, not the field's text, which is rounded in millimeters.
  const size = findPipeSize(segment.pipeTypeId, segment.nominalSizeIn);
  return size?.diameterIn ?? reader.readRequired(path, segment.diameter, RANGES.diameter);
}

function readRiseFt(
  reader: FieldReader,
  path: string,
  { elevation, isDrop, length }: SegmentFormValues,
  lengthFt: number,
): number {
  // A minus sign on a rise means a drop. On a drop it could mean either, so it is refused.
  const heightFt =
    reader.readOptional(path, elevation, isDrop ? RANGES.drop : RANGES.elevation) ?? 0;
  if (exceedsLimit(Math.abs(heightFt), lengthFt)) {
    reader.addError(
      path,
      `The ${isDrop ? 'drop' : 'rise'} cannot be more than the pipe’s length, ${formatInUnit(lengthFt, length.unit)}.`,
    );
  }
  return isDrop ? 0 - heightFt : heightFt;
}

function readRoughnessMm(
  reader: FieldReader,
  path: string,
  segment: SegmentFormValues,
  diameterIn: number,
): number {
  const roughnessMm =
    reader.readOptional(path, segment.roughness, RANGES.roughness) ??
    MATERIALS[segment.materialId].roughnessMm;
  const areBothValid = !Number.isNaN(roughnessMm) && !Number.isNaN(diameterIn);
  if (areBothValid && !isRoughnessWithinBore(roughnessMm, diameterIn)) {
    reader.addError(
      path,
      `Enter less than the bore’s radius, ${formatInUnit(diameterIn / 2, 'mm', 2)}.`,
    );
  }
  return roughnessMm;
}

/** Reads one pipe's fields in the order in which they appear on screen. */
export function readSegment(
  reader: FieldReader,
  path: string,
  segment: SegmentFormValues,
): SegmentInput {
  const { flow, fixtureDemand, materialId } = segment;
  // A demand of 0 gpm is validated as text, which reports it as out of range.
  const flowGpm =
    fixtureDemand?.demandGpm || reader.readRequired(`${path}.flow`, flow, RANGES.flow);
  const diameterIn = readDiameterIn(reader, `${path}.diameter`, segment);
  const lengthFt = reader.readRequired(`${path}.length`, segment.length, RANGES.length);

  return {
    flowValue: convertFromBase(flowGpm, flow.unit),
    flowUnit: flow.unit,
    flowGpm,
    fixtureDemand,
    materialId,
    pipeTypeId: segment.pipeTypeId,
    nominalSizeIn: segment.nominalSizeIn,
    diameterIn,
    diameterUnit: segment.diameter.unit,
    lengthFt,
    lengthUnit: segment.length.unit,
    elevationRiseFt: readRiseFt(reader, `${path}.elevation`, segment, lengthFt),
    elevationUnit: segment.elevation.unit,
    jointTypeId: segment.jointTypeId,
    fittingCounts: reader.readCounts(
      `${path}.fittingCounts`,
      FITTING_IDS,
      segment.fittingCounts,
      RANGES.fittingCount,
    ),
    extraLengthFt:
      reader.readOptional(`${path}.extraLength`, segment.extraLength, RANGES.extraLength) ?? 0,
    extraLengthUnit: segment.extraLength.unit,
    cValue:
      reader.readOptional(`${path}.cValue`, segment.cValue, RANGES.cValue) ??
      MATERIALS[materialId].c,
    roughnessMm: readRoughnessMm(reader, `${path}.roughness`, segment, diameterIn),
  };
}
