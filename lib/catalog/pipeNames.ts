import type { JointTypeId } from './fittings';
import { MATERIALS, type MaterialId } from './materials';
import { findPipeType, listPipeTypes } from './pipeSizes';

const FRACTION_LABELS: Record<number, string> = {
  0.25: '1/4',
  0.375: '3/8',
  0.5: '1/2',
  0.75: '3/4',
};

const JOINT_TYPE_LABELS: Record<JointTypeId, string> = {
  soldered: 'Soldered',
  threaded: 'Threaded',
  socket: 'Socket',
  'plastic-insert': 'Plastic insert',
  'metal-insert': 'Metal insert',
};

/** 1.25 becomes "1-1/4". */
export function formatTradeSize(nominalSizeIn: number): string {
  return [Math.floor(nominalSizeIn), FRACTION_LABELS[nominalSizeIn % 1]].filter(Boolean).join('-');
}

/** 1.25 becomes "1-1/4″". */
export function formatInchSize(nominalSizeIn: number): string {
  return `${formatTradeSize(nominalSizeIn)}″`;
}

/** The material's name in the middle of a sentence: "copper", "PEX". */
export function formatMaterialName(materialId: MaterialId): string {
  const { label } = MATERIALS[materialId];
  return label === label.toUpperCase() ? label : label.toLowerCase();
}

/** "Type L copper", or "PEX" for a material with a single type. */
export function formatPipeTypeName(pipe: {
  materialId: MaterialId;
  pipeTypeId: string | null;
}): string {
  const materialName = formatMaterialName(pipe.materialId);
  const pipeType = findPipeType(pipe.pipeTypeId);
  const hasSeveralTypes = listPipeTypes(pipe.materialId).length > 1;
  return pipeType && hasSeveralTypes ? `${pipeType.shortLabel} ${materialName}` : materialName;
}

export function formatJointType(materialId: MaterialId, jointTypeId: JointTypeId): string {
  return materialId === 'hdpe' && jointTypeId === 'socket'
    ? 'Fused'
    : JOINT_TYPE_LABELS[jointTypeId];
}

export function formatMaterialProperties({
  c,
  roughnessMm,
}: {
  c: number;
  roughnessMm: number;
}): string {
  return `C ${c} · roughness ${roughnessMm} mm`;
}
