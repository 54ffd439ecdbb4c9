import { MATERIALS, type MaterialId } from '../catalog/materials';
import { findPipeSize, listPipeSizes, type PipeSize } from '../catalog/pipeSizes';
import type { FixtureDemand } from '../hydraulics/demand';
import type { DecimalSeparator } from '../units/parseNumber';
import { createEmptySegment } from './emptyForm';
import type { SegmentFormValues } from './formValues';
import { RANGES } from './limits';
import { createQuantityText, readBaseValue } from './quantity';

// Edits of one pipe that change more than one field. Each returns a new value.

type Segment = SegmentFormValues;

/** Fills the diameter field with the selected size's bore, or empties it if that size is not made. */
export function refillDiameter(segment: Segment, decimalSeparator: DecimalSeparator): Segment {
  if (segment.nominalSizeIn === null) return segment;
  const { unit } = segment.diameter;
  const diameterIn = findPipeSize(segment.pipeTypeId, segment.nominalSizeIn)?.diameterIn ?? null;
  return {
    ...segment,
    diameter: createQuantityText(diameterIn, unit, decimalSeparator, unit === 'in' ? 3 : 2),
  };
}

export function selectSize(
  segment: Segment,
  nominalSizeIn: number,
  decimalSeparator: DecimalSeparator,
): Segment {
  return refillDiameter({ ...segment, nominalSizeIn }, decimalSeparator);
}

export function selectPipeType(
  segment: Segment,
  pipeTypeId: string,
  decimalSeparator: DecimalSeparator,
): Segment {
  return refillDiameter({ ...segment, pipeTypeId }, decimalSeparator);
}

export function resetOverrides(segment: Segment): Segment {
  const { cValue, roughness } = createEmptySegment();
  return { ...segment, cValue, roughness };
}

/** Overrides describe the old material's wall, so they do not carry over to a new one. */
export function selectMaterial(
  segment: Segment,
  materialId: MaterialId,
  decimalSeparator: DecimalSeparator,
): Segment {
  if (materialId === segment.materialId) return segment;
  const { defaultPipeTypeId, jointTypeIds } = MATERIALS[materialId];
  return refillDiameter(
    {
      ...resetOverrides(segment),
      materialId,
      pipeTypeId: defaultPipeTypeId,
      jointTypeId: jointTypeIds[0] ?? null,
    },
    decimalSeparator,
  );
}

/** Typing deselects the size. A new unit converts a selected size's bore and leaves typed text. */
export function editDiameter(
  segment: Segment,
  diameter: Segment['diameter'],
  decimalSeparator: DecimalSeparator,
): Segment {
  const isTyped = diameter.text !== segment.diameter.text;
  return refillDiameter(
    { ...segment, diameter, nominalSizeIn: isTyped ? null : segment.nominalSizeIn },
    decimalSeparator,
  );
}

export function applyFixtureDemand(
  segment: Segment,
  fixtureDemand: FixtureDemand,
  decimalSeparator: DecimalSeparator,
): Segment {
  const flow = createQuantityText(fixtureDemand.demandGpm, segment.flow.unit, decimalSeparator, 2);
  return { ...segment, fixtureDemand, flow };
}

/** Typing detaches the fixtures. A new unit converts their demand and leaves typed text. */
export function editFlow(
  segment: Segment,
  flow: Segment['flow'],
  decimalSeparator: DecimalSeparator,
): Segment {
  const isTyped = flow.text !== segment.flow.text;
  if (isTyped || !segment.fixtureDemand) return { ...segment, flow, fixtureDemand: null };
  return applyFixtureDemand({ ...segment, flow }, segment.fixtureDemand, decimalSeparator);
}

/** The bore in inches, from the selected size or the typed text. Null while there is none. */
export function readDiameter(segment: Segment, decimalSeparator: DecimalSeparator): number | null {
  const size = findPipeSize(segment.pipeTypeId, segment.nominalSizeIn);
  return size?.diameterIn ?? readBaseValue(segment.diameter, RANGES.diameter, decimalSeparator);
}

/** The size that a typed diameter names, when the user may have typed a trade size for a bore. */
export function findTypedTradeSize(
  segment: Segment,
  decimalSeparator: DecimalSeparator,
): PipeSize | undefined {
  const typedIn = segment.nominalSizeIn === null ? readDiameter(segment, decimalSeparator) : null;
  if (typedIn === null) return undefined;
  return listPipeSizes(segment.pipeTypeId).find(
    ({ nominalSizeIn, diameterIn }) =>
      Math.abs(nominalSizeIn - typedIn) < 1e-6 && diameterIn !== nominalSizeIn,
  );
}
