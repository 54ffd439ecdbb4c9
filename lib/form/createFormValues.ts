import { MATERIALS } from '../catalog/materials';
import { EQUIPMENT_FIELD_NAMES, EQUIPMENT_KINDS, type Equipment } from '../equipment/equipment';
import type { FixtureDemand } from '../hydraulics/demand';
import type { CalculationInput, SegmentInput } from '../hydraulics/types';
import { formatFieldText } from '../units/formatNumber';
import type { DecimalSeparator } from '../units/parseNumber';
import { createEmptyEquipment, createEmptyFixtures } from './emptyForm';
import {
  SWITCH_SETTINGS,
  type CalculatorFormValues,
  type EquipmentFormValues,
  type FixturesFormValues,
  type SegmentFormValues,
  type SupplyFormValues,
} from './formValues';
import { createQuantityText } from './quantity';
import { DEVICE_NAMES, selectRequiredFixture } from './runEdits';
import { applyFixtureDemand, refillDiameter } from './segmentEdits';

function formatCounts(counts: Partial<Record<string, number>>): Record<string, string> {
  return Object.fromEntries(Object.entries(counts).map(([id, count]) => [id, String(count)]));
}

function createFixtures(demand: FixtureDemand, separator: DecimalSeparator): FixturesFormValues {
  return {
    counts: formatCounts(demand.fixtureCounts),
    supplyKind: demand.supplyKind,
    extraUnits: createQuantityText(demand.extraFixtureUnits || null, 'wsfu', separator),
    hasExtraFlushometers: demand.hasExtraFlushometers,
    continuousFlow: createQuantityText(demand.continuousFlowGpm || null, 'gpm', separator),
  };
}

function createSegment(segment: SegmentInput, separator: DecimalSeparator): SegmentFormValues {
  const { fixtureDemand, materialId, cValue, roughnessMm, elevationRiseFt } = segment;
  const material = MATERIALS[materialId];
  const values: SegmentFormValues = {
    flow: createQuantityText(segment.flowGpm, segment.flowUnit, separator),
    fixtures: fixtureDemand ? createFixtures(fixtureDemand, separator) : createEmptyFixtures(),
    fixtureDemand,
    materialId,
    pipeTypeId: segment.pipeTypeId,
    nominalSizeIn: segment.nominalSizeIn,
    diameter: createQuantityText(segment.diameterIn, segment.diameterUnit, separator),
    length: createQuantityText(segment.lengthFt, segment.lengthUnit, separator),
    isDrop: elevationRiseFt < 0,
    elevation: createQuantityText(
      Math.abs(elevationRiseFt) || null,
      segment.elevationUnit,
      separator,
    ),
    jointTypeId: segment.jointTypeId,
    fittingCounts: formatCounts(segment.fittingCounts),
    extraLength: createQuantityText(
      segment.extraLengthFt || null,
      segment.extraLengthUnit,
      separator,
    ),
    cValue: createQuantityText(cValue === material.c ? null : cValue, 'none', separator),
    roughness: createQuantityText(
      roughnessMm === material.roughnessMm ? null : roughnessMm,
      'roughnessMm',
      separator,
    ),
  };
  return refillDiameter(
    fixtureDemand ? applyFixtureDemand(values, fixtureDemand, separator) : values,
    separator,
  );
}

function createSupply(input: CalculationInput, separator: DecimalSeparator): SupplyFormValues {
  const supply: SupplyFormValues = {
    pressure: createQuantityText(input.supplyPressurePsi, input.supplyPressureUnit, separator),
    devices: input.deviceLosses.map(({ name, pressureLossPsi, unit }) => ({
      name,
      isCustom: !DEVICE_NAMES.includes(name),
      loss: createQuantityText(pressureLossPsi, unit, separator),
    })),
    required: createQuantityText(input.requiredPressurePsi, input.requiredPressureUnit, separator),
    requiredFixtureId: null,
  };
  return input.requiredFixtureId
    ? selectRequiredFixture(supply, input.requiredFixtureId, separator)
    : supply;
}

function createEquipment(equipment: Equipment, separator: DecimalSeparator): EquipmentFormValues {
  const values = createEmptyEquipment();
  values.includedKinds = EQUIPMENT_KINDS.filter((kind) => equipment[kind]);
  for (const name of EQUIPMENT_FIELD_NAMES) {
    const entry = equipment.entries[name];
    if (entry)
      values.fields[name] = { text: formatFieldText(entry.value, separator), unit: entry.unit };
  }
  if (equipment.tank) {
    const { cutInPsi, cutOutPsi, existingVolumeGal } = equipment.tank;
    values.switchSetting =
      SWITCH_SETTINGS.find((setting) => setting === `${cutInPsi}/${cutOutPsi}`) ?? 'custom';
    values.isExistingTank = existingVolumeGal !== null;
  }
  return values;
}

/** The inverse of `parseCalculatorForm`: the same values, in the units they were entered in. */
export function createFormValues(
  input: CalculationInput,
  equipment: Equipment,
  separator: DecimalSeparator,
): CalculatorFormValues {
  return {
    segments: input.segments.map((segment) => createSegment(segment, separator)),
    selectedIndex: 0,
    method: input.method,
    temperature: createQuantityText(input.tempF, input.tempUnit, separator),
    supply: createSupply(input, separator),
    equipment: createEquipment(equipment, separator),
  };
}
