import { formatTrimmed } from '../units/formatNumber';
import { US_NUMBER_LOCALE, type NumberLocale } from '../units/numberLocale';
import type { JointTypeId } from './fittings';
import { MATERIALS, type MaterialId } from './materials';
import { findPipeType, listPipeTypes } from './pipeSizes';

export { formatInchSize, formatTradeSize } from './sizeLabels';

const JOINT_TYPE_LABELS: Record<JointTypeId, string> = {
  soldered: 'Soldered',
  threaded: 'Threaded',
  socket: 'Socket',
  'plastic-insert': 'Plastic insert',
  'metal-insert': 'Metal insert',
  'plastic-expansion': 'Expansion (F1960)',
};

/** The material's name in the middle of a sentence: "copper", "PEX". */
export function formatMaterialName(materialId: MaterialId): string {
  const { label } = MATERIALS[materialId];
  return label === label.toUpperCase() ? label : label.toLowerCase();
}

/** "Type L copper", or "PEX" for a material with a single inch type. */
export function formatPipeTypeName(pipe: {
  materialId: MaterialId;
  pipeTypeId: string | null;
}): string {
  const materialName = formatMaterialName(pipe.materialId);
  const pipeType = findPipeType(pipe.pipeTypeId);
  if (pipeType?.name) return pipeType.name;
  const hasSeveralTypes =
    listPipeTypes(pipe.materialId, 'us').filter(({ unitSystem }) => unitSystem === 'us').length > 1;
  return pipeType && hasSeveralTypes ? `${pipeType.shortLabel} ${materialName}` : materialName;
}

export function formatJointType(materialId: MaterialId, jointTypeId: JointTypeId): string {
  return materialId === 'hdpe' && jointTypeId === 'socket'
    ? 'Fused'
    : JOINT_TYPE_LABELS[jointTypeId];
}

export function formatRoughnessMm(roughnessMm: number, locale: NumberLocale): string {
  return formatTrimmed(roughnessMm, 4, locale);
}

export function formatMaterialProperties(
  { c, roughnessMm }: { c: number; roughnessMm: number },
  locale: NumberLocale = US_NUMBER_LOCALE,
): string {
  return `C ${c} · roughness ${formatRoughnessMm(roughnessMm, locale)} mm`;
}
