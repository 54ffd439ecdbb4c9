import { MATERIALS } from '../../catalog/materials';
import type { PipeInput } from '../../hydraulics/input';
import { isRoughnessWithinRadius } from '../../hydraulics/pipeLoss';
import { exceedsLimit } from '../../units/compare';
import { AUTO_SIZE_ID, type PipeDocument } from '../document';
import { findMissingSizeMessage } from '../edits/pipeEdits';
import type { FieldReader } from '../fieldReader';
import { readPipeSize } from '../fieldValues';

type PipeReader = FieldReader<PipeDocument>;

/** Stands in for a diameter with an error. */
const FALLBACK_DIAMETER_IN = 1;

function readSize(reader: PipeReader): Pick<PipeInput, 'sizeId' | 'diameterIn'> {
  const pipe = reader.owner;
  if (pipe.sizeId === AUTO_SIZE_ID) return { sizeId: null, diameterIn: null };
  // A trade size uses the exact diameter, not the field's text, which is rounded.
  const size = readPipeSize(pipe);
  if (size) return { sizeId: size.id, diameterIn: size.diameterIn };

  const message = findMissingSizeMessage(pipe);
  if (!message) return { sizeId: null, diameterIn: reader.readRequired('diameter') };
  reader.addError('diameter', message);
  return { sizeId: null, diameterIn: FALLBACK_DIAMETER_IN };
}

function readRiseFt(reader: PipeReader, lengthFt: number): number {
  const { isDrop, isRiseRequired } = reader.owner;
  const direction = isDrop ? 'drop' : 'rise';
  const heightFt = isRiseRequired
    ? reader.readRequired('rise', `Enter the ${direction}, or 0 if this pipe is level.`)
    : (reader.readOptional('rise') ?? 0);

  // A minus sign on a rise means a drop. On a drop it could mean either, so it is refused.
  if (isDrop && heightFt < 0) {
    reader.addError('rise', 'Enter the drop without a minus sign.');
  } else if (reader.areValid('rise', 'length') && exceedsLimit(Math.abs(heightFt), lengthFt)) {
    const length = reader.formatValue('length', lengthFt);
    reader.addError('rise', `The ${direction} cannot be more than the pipe’s length, ${length}.`);
  }
  return isDrop ? 0 - heightFt : heightFt;
}

/** Null for a value equal to the material's own, which overrides nothing. */
function readOverride(
  reader: PipeReader,
  name: 'cValue' | 'roughness',
  ownValue: number,
): number | null {
  const value = reader.readOptional(name);
  return value === ownValue ? null : value;
}

function readRoughnessMm(reader: PipeReader, diameterIn: number | null): number | null {
  const ownMm = MATERIALS[reader.owner.materialId].roughnessMm;
  const roughnessMm = readOverride(reader, 'roughness', ownMm);
  const isCheckable = diameterIn !== null && reader.areValid('roughness', 'diameter');
  if (isCheckable && !isRoughnessWithinRadius(roughnessMm ?? ownMm, diameterIn))
    reader.addError('roughness', 'Enter less than the radius of the pipe.');
  return roughnessMm;
}

/** Reads one pipe's fields in the order in which they appear on screen. */
export function readPipe(reader: PipeReader): PipeInput {
  const pipe = reader.owner;
  const name = reader.readName(pipe.name);
  const flowGpm = reader.readOptional('flow');
  const { sizeId, diameterIn } = readSize(reader);
  const lengthFt = reader.readRequired('length');
  return {
    id: pipe.id,
    parentId: pipe.parentId,
    name,
    flowGpm,
    materialId: pipe.materialId,
    pipeTypeId: pipe.pipeTypeId,
    sizeId,
    diameterIn,
    lengthFt,
    riseFt: readRiseFt(reader, lengthFt),
    repeatCount: reader.readOptional('repeatCount') ?? 1,
    isSizeLocked: pipe.isSizeLocked === true && diameterIn !== null,
    isService: pipe.isService === true,
    isDwelling: pipe.isDwelling === true,
    jointTypeId: pipe.jointTypeId,
    fittingCounts: reader.readFamily('fitting'),
    extraLengthFt: reader.readOptional('extraLength') ?? 0,
    cValue: readOverride(reader, 'cValue', MATERIALS[pipe.materialId].c),
    roughnessMm: readRoughnessMm(reader, diameterIn),
    ratingPsi: reader.readOptional('rating'),
  };
}
