import { MATERIALS } from '../catalog/materials';
import { formatMaterialProperties } from '../catalog/pipeNames';
import { calculateVelocityFps } from '../hydraulics/pipeLoss';
import {
  getVelocityLimitFps,
  getVelocityStatus,
  type VelocityStatus,
} from '../hydraulics/velocityLimit';
import { describeRise } from '../report/descriptions';
import { formatCount, formatInUnit } from '../units/formatNumber';
import type { DecimalSeparator } from '../units/parseNumber';
import { sumBy } from '../units/sumBy';
import { DEFAULT_TEMP_F } from './emptyForm';
import type { CalculatorFormValues, SegmentFormValues, SupplyFormValues } from './formValues';
import { RANGES } from './limits';
import { readBaseValue, readCount } from './quantity';
import { readDiameter } from './segmentEdits';

// What the Calculator shows about a form that may be incomplete. Invalid fields are left out.

/** The selected pipe's velocity, once it has a flow and a diameter. */
export function readLiveVelocity(
  { segments, selectedIndex, temperature }: CalculatorFormValues,
  separator: DecimalSeparator,
): { velocityFps: number; status: VelocityStatus } | null {
  const segment = segments[selectedIndex];
  if (!segment) return null;
  const flowGpm =
    segment.fixtureDemand?.demandGpm ?? readBaseValue(segment.flow, RANGES.flow, separator);
  const diameterIn = readDiameter(segment, separator);
  if (flowGpm === null || diameterIn === null) return null;

  const tempF = readBaseValue(temperature, RANGES.temperature, separator) ?? DEFAULT_TEMP_F;
  const velocityFps = calculateVelocityFps(flowGpm, diameterIn);
  return {
    velocityFps,
    status: getVelocityStatus(velocityFps, getVelocityLimitFps(segment.materialId, tempF)),
  };
}

/** Undefined while the pipe uses its material's own C and roughness. */
export function describeOverrides(
  segment: SegmentFormValues,
  separator: DecimalSeparator,
): string | undefined {
  const material = MATERIALS[segment.materialId];
  const c = readBaseValue(segment.cValue, RANGES.cValue, separator) ?? material.c;
  const roughnessMm =
    readBaseValue(segment.roughness, RANGES.roughness, separator) ?? material.roughnessMm;
  if (c === material.c && roughnessMm === material.roughnessMm) return undefined;
  return `Overridden: ${formatMaterialProperties({ c, roughnessMm })}`;
}

function joinParts(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The selected pipe's fittings and rise, in one line. */
export function describeFittings(
  { segments, selectedIndex }: CalculatorFormValues,
  separator: DecimalSeparator,
): string {
  const segment = segments[selectedIndex];
  if (!segment) return '';
  const { elevation, extraLength, isDrop } = segment;
  const fittingCount = sumBy(Object.values(segment.fittingCounts), (text) =>
    readCount(text, RANGES.fittingCount, separator),
  );
  const extraLengthFt = readBaseValue(extraLength, RANGES.extraLength, separator) ?? 0;
  const heightFt = readBaseValue(elevation, RANGES.elevation, separator) ?? 0;

  const summary = joinParts([
    fittingCount > 0 && formatCount(fittingCount, 'fitting'),
    extraLengthFt > 0 && `${formatInUnit(extraLengthFt, extraLength.unit)} extra`,
    heightFt !== 0 &&
      describeRise(isDrop ? -heightFt : heightFt, formatInUnit(Math.abs(heightFt), elevation.unit)),
    describeOverrides(segment, separator) && 'Old pipe',
  ]);
  if (segments.length > 1) return `Pipe ${selectedIndex + 1}: ${summary || 'none'}`;
  return summary || 'Elbows, valves, height, old pipe';
}

export function describeSupply(
  { pressure, devices, required }: SupplyFormValues,
  separator: DecimalSeparator,
): string {
  const supplyPsi = readBaseValue(pressure, RANGES.pressure, separator);
  const requiredPsi = readBaseValue(required, RANGES.pressure, separator);
  const summary = joinParts([
    supplyPsi !== null && formatInUnit(supplyPsi, pressure.unit),
    devices.length > 0 && formatCount(devices.length, 'device'),
    requiredPsi !== null && `${formatInUnit(requiredPsi, required.unit)} needed`,
  ]);
  return summary || 'See what is left at the fixture';
}
