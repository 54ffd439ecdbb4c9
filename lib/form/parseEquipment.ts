import {
  DEFAULT_EFFICIENCY_PERCENT,
  sizeBoosterPump,
  type PumpSizing,
} from '../equipment/boosterPump';
import {
  EQUIPMENT_FIELD_NAMES,
  type Equipment,
  type EquipmentFieldName,
  type EquipmentSizings,
  type EquipmentKind,
} from '../equipment/equipment';
import {
  DEFAULT_RUN_TIME_MIN,
  PRECHARGE_BELOW_CUT_IN_PSI,
  sizePressureTank,
  type TankSizing,
} from '../equipment/pressureTank';
import {
  DEFAULT_FALLOFF_PSI,
  isValveRequired,
  sizeReducingValve,
  type ValveSizing,
} from '../equipment/reducingValve';
import { getFirstSegment } from '../hydraulics/supplyRun';
import type { CalculationResult } from '../hydraulics/types';
import { exceedsLimit } from '../units/compare';
import { formatInUnit } from '../units/formatNumber';
import type { DecimalSeparator } from '../units/parseNumber';
import { FieldReader, type ParseResult } from './fieldReader';
import type { EquipmentFormValues } from './formValues';
import { RANGES, type Range } from './limits';
import { isBlank, parseQuantity, readBaseValue } from './quantity';

/** Error paths are field names. */
export type ParsedEquipment = { [Kind in EquipmentKind]: ParseResult<EquipmentSizings[Kind]> };

/** What an empty field stands for, in base units. A field without a default must be typed. */
export type EquipmentDefaults = Partial<Record<EquipmentFieldName, number | null>>;

interface EquipmentContext {
  values: EquipmentFormValues;
  result: CalculationResult;
  decimalSeparator: DecimalSeparator;
}

const FIELD_RANGES: Record<EquipmentFieldName, Range> = {
  supplyPressure: RANGES.pressure,
  requiredPressure: RANGES.pressure,
  efficiency: RANGES.efficiency,
  highestSupply: RANGES.pressure,
  falloff: RANGES.pressure,
  pumpFlow: RANGES.flow,
  runTime: RANGES.runTime,
  cutIn: RANGES.pressure,
  cutOut: RANGES.pressure,
  precharge: RANGES.pressure,
  tankVolume: RANGES.tankVolume,
};

const SWITCH_PRESETS = {
  '20/40': { cutInPsi: 20, cutOutPsi: 40 },
  '30/50': { cutInPsi: 30, cutOutPsi: 50 },
  '40/60': { cutInPsi: 40, cutOutPsi: 60 },
  custom: null,
};

export function getEquipmentDefaults({
  values,
  result,
  decimalSeparator,
}: EquipmentContext): EquipmentDefaults {
  const cutInPsi =
    SWITCH_PRESETS[values.switchSetting]?.cutInPsi ??
    readBaseValue(values.fields.cutIn, FIELD_RANGES.cutIn, decimalSeparator);
  return {
    efficiency: DEFAULT_EFFICIENCY_PERCENT,
    highestSupply: result.supplyPressurePsi,
    falloff: DEFAULT_FALLOFF_PSI,
    pumpFlow: getFirstSegment(result).flowGpm,
    runTime: DEFAULT_RUN_TIME_MIN,
    precharge: cutInPsi === null ? null : Math.max(0, cutInPsi - PRECHARGE_BELOW_CUT_IN_PSI),
  };
}

class EquipmentReader extends FieldReader {
  constructor(private readonly context: EquipmentContext) {
    super(context.decimalSeparator);
  }

  readField(name: EquipmentFieldName): number {
    const field = this.context.values.fields[name];
    return (
      this.readOptional(name, field, FIELD_RANGES[name]) ??
      getEquipmentDefaults(this.context)[name] ??
      this.readRequired(name, field, FIELD_RANGES[name])
    );
  }
}

function parsePump(context: EquipmentContext): ParseResult<PumpSizing> {
  const { result } = context;
  const reader = new EquipmentReader(context);
  const input = {
    supplyPressurePsi: result.supplyPressurePsi ?? reader.readField('supplyPressure'),
    requiredPressurePsi: result.requiredPressurePsi ?? reader.readField('requiredPressure'),
    efficiencyPercent: reader.readField('efficiency'),
  };
  return reader.finish(() => sizeBoosterPump(result, input));
}

function parseValve(context: EquipmentContext): ParseResult<ValveSizing> {
  const { result, values } = context;
  const reader = new EquipmentReader(context);
  const highestSupplyPsi = reader.readField('highestSupply');
  // The needed pressure only sets the valve, so it is not asked for where no valve is required.
  const readRequiredPsi = (): number =>
    isValveRequired(result, highestSupplyPsi) ? reader.readField('requiredPressure') : 0;
  const input = {
    highestSupplyPsi,
    requiredPressurePsi: result.requiredPressurePsi ?? readRequiredPsi(),
    falloffPsi: reader.readField('falloff'),
  };
  const lowestSupplyPsi = result.supplyPressurePsi ?? 0;
  if (exceedsLimit(lowestSupplyPsi, input.highestSupplyPsi)) {
    const lowestText = formatInUnit(lowestSupplyPsi, values.fields.highestSupply.unit, 2);
    reader.addError(
      'highestSupply',
      `Enter at least this run’s lowest supply pressure, ${lowestText}.`,
    );
  }
  return reader.finish(() => sizeReducingValve(result, input));
}

function parseTank(context: EquipmentContext): ParseResult<TankSizing> {
  const { fields, switchSetting, isExistingTank } = context.values;
  const reader = new EquipmentReader(context);
  const { cutInPsi, cutOutPsi } = SWITCH_PRESETS[switchSetting] ?? {
    cutInPsi: reader.readField('cutIn'),
    cutOutPsi: reader.readField('cutOut'),
  };
  // The default precharge follows cut-in, so an invalid cut-in is not a second error here.
  const prechargePsi =
    Number.isNaN(cutInPsi) && isBlank(fields.precharge) ? NaN : reader.readField('precharge');
  const input = {
    cutInPsi,
    cutOutPsi,
    // The two can be in different units, so equal pressures may differ by floating-point residue.
    prechargePsi: Math.min(prechargePsi, cutInPsi),
    existingVolumeGal: isExistingTank ? reader.readField('tankVolume') : null,
    pumpFlowGpm: reader.readField('pumpFlow'),
    runTimeMin: reader.readField('runTime'),
  };

  if (!Number.isNaN(cutOutPsi - cutInPsi) && !exceedsLimit(cutOutPsi, cutInPsi)) {
    reader.addError(
      'cutOut',
      `Cut-out must be above cut-in, ${formatInUnit(cutInPsi, fields.cutOut.unit, 2)}.`,
    );
  }
  if (exceedsLimit(prechargePsi, cutInPsi)) {
    reader.addError(
      'precharge',
      `Precharge cannot be above cut-in, ${formatInUnit(cutInPsi, fields.precharge.unit, 2)}.`,
    );
  }
  return reader.finish(() => sizePressureTank(input));
}

export function parseEquipment(context: EquipmentContext): ParsedEquipment {
  return { pump: parsePump(context), valve: parseValve(context), tank: parseTank(context) };
}

/** The equipment that belongs in the report: included by the user, and with valid input. */
export function collectEquipment(
  context: EquipmentContext,
  parsed = parseEquipment(context),
): Equipment {
  const { values, decimalSeparator } = context;
  const equipment: Equipment = { entries: {} };

  for (const kind of values.includedKinds) {
    const sizing = parsed[kind];
    if ('value' in sizing) Object.assign(equipment, { [kind]: sizing.value });
  }
  for (const name of EQUIPMENT_FIELD_NAMES) {
    const field = values.fields[name];
    const quantity = parseQuantity(field, FIELD_RANGES[name], decimalSeparator);
    if ('value' in quantity) equipment.entries[name] = { value: quantity.value, unit: field.unit };
  }
  return equipment;
}
