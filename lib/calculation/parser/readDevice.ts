import { PSI_PER_FOOT_OF_HEAD } from '../../catalog/water';
import {
  DEFAULT_EFFICIENCY_PERCENT,
  DEFAULT_FALLOFF_PSI,
  DEFAULT_HEATER_TEMP_F,
  DEFAULT_RUN_TIME_MIN,
} from '../../hydraulics/defaults';
import type { CurvePoint, DeviceInput, TankInput } from '../../hydraulics/input';
import { findCurveError, MIN_CURVE_POINT_COUNT, sortCurve } from '../../hydraulics/pumpCurve';
import { exceedsLimit } from '../../units/compare';
import type { DeviceDocument } from '../document';
import { countCurveRows } from '../edits/deviceEdits';
import type { FieldReader } from '../fieldReader';

type DeviceReader = FieldReader<DeviceDocument>;
type TankPressures = Pick<TankInput, 'cutInPsi' | 'cutOutPsi' | 'prechargePsi'>;

/** Stands in for a curve with an error. */
const FALLBACK_CURVE: CurvePoint[] = [
  { flowGpm: 0, headFt: 100 },
  { flowGpm: 100, headFt: 0 },
];

/** Empty rows are skipped, except while there are fewer points than a curve requires. */
function listCurveRows(reader: DeviceReader): number[] {
  const rowCount = Math.max(MIN_CURVE_POINT_COUNT, countCurveRows(reader.owner));
  const rows = Array.from({ length: rowCount }, (_, row) => row);
  const isFilled = (row: number): boolean =>
    reader.hasText(`curveFlow:${row}`) || reader.hasText(`curveHead:${row}`);
  const filledRows = rows.filter(isFilled);
  const missingCount = Math.max(0, MIN_CURVE_POINT_COUNT - filledRows.length);
  const missingRows = rows.filter((row) => !isFilled(row)).slice(0, missingCount);
  return [...filledRows, ...missingRows].sort((a, b) => a - b);
}

function readCurve(reader: DeviceReader): CurvePoint[] {
  const rows = listCurveRows(reader);
  const points = rows.map((row) => ({
    flowGpm: reader.readRequired(`curveFlow:${row}`, 'Enter this point’s flow.'),
    headFt:
      reader.readRequired(`curveHead:${row}`, 'Enter this point’s head.') / PSI_PER_FOOT_OF_HEAD,
  }));
  if (!rows.every((row) => reader.areValid(`curveFlow:${row}`, `curveHead:${row}`)))
    return FALLBACK_CURVE;

  const error = findCurveError(points);
  if (!error) return sortCurve(points);
  const row = rows[error.index ?? 0] ?? 0;
  if (error.cause === 'repeated-flow')
    reader.addError(`curveFlow:${row}`, 'Another point has this flow.');
  else if (error.cause === 'rising-head')
    reader.addError(`curveHead:${row}`, 'Head must fall as the flow rises.');
  else if (error.cause === 'no-head') reader.addError(`curveHead:${row}`, 'Enter a head above 0.');
  else reader.addError('curve', 'Enter 2 to 8 points from the maker’s curve.');
  return FALLBACK_CURVE;
}

function readSwitchPsi(reader: DeviceReader): (number | null)[] {
  const { switchSetting } = reader.owner;
  if (switchSetting === undefined) return [null, null];
  if (switchSetting !== 'custom') return switchSetting.split('/').map(Number);

  const cutInPsi = reader.readRequired('cutIn');
  const cutOutPsi = reader.readRequired('cutOut');
  if (reader.areValid('cutIn', 'cutOut') && !exceedsLimit(cutOutPsi, cutInPsi)) {
    const cutIn = reader.formatValue('cutOut', cutInPsi);
    reader.addError('cutOut', `Cut-out must be above cut-in, ${cutIn}.`);
  }
  return reader.areValid('cutIn', 'cutOut') ? [cutInPsi, cutOutPsi] : [cutInPsi, cutInPsi + 1];
}

function readTankPressures(reader: DeviceReader): TankPressures {
  const [cutInPsi = null, cutOutPsi = null] = readSwitchPsi(reader);
  const prechargePsi = reader.readOptional('precharge');
  if (cutInPsi === null || prechargePsi === null) return { cutInPsi, cutOutPsi, prechargePsi };

  if (reader.areValid('cutIn', 'precharge') && exceedsLimit(prechargePsi, cutInPsi)) {
    const cutIn = reader.formatValue('precharge', cutInPsi);
    reader.addError('precharge', `Precharge cannot be above cut-in, ${cutIn}.`);
  }
  // The two can be in different units, so equal pressures may differ by floating-point residue.
  return { cutInPsi, cutOutPsi, prechargePsi: Math.min(prechargePsi, cutInPsi) };
}

/** Reads only the fields of the selected mode, so text left in another mode has no effect. */
export function readDevice(reader: DeviceReader): DeviceInput {
  const device = reader.owner;
  const { id, pipeId, position, kind } = device;
  const common = { id, pipeId, position, name: reader.readName(device.name) };

  switch (kind) {
    case 'loss': {
      const meterSizeIn = (device.lossKind === 'meter' && device.meterSizeIn) || null;
      const lossPsi = meterSizeIn ? reader.readOptional('loss') : reader.readRequired('loss');
      const ratedFlowGpm = lossPsi === null ? null : reader.readOptional('ratedFlow');
      const lossKind = device.lossKind ?? 'other';
      return { ...common, kind, lossKind, meterSizeIn, lossPsi, ratedFlowGpm };
    }
    case 'heater':
      return {
        ...common,
        kind,
        tempF: reader.readOptional('heaterTemperature') ?? DEFAULT_HEATER_TEMP_F,
        lossPsi: reader.readOptional('loss') ?? 0,
        ratedFlowGpm: reader.readOptional('ratedFlow'),
      };
    case 'pump':
      return {
        ...common,
        kind,
        control:
          device.isConstantPressure && !device.hasCurve ? 'constant-pressure' : 'fixed-speed',
        curve: device.hasCurve ? readCurve(reader) : null,
        boostPsi: device.hasCurve ? null : reader.readOptional('boost'),
        efficiencyPercent: reader.readOptional('efficiency') ?? DEFAULT_EFFICIENCY_PERCENT,
      };
    case 'valve':
      return {
        ...common,
        kind,
        settingPsi: reader.readOptional('setting'),
        falloffPsi: reader.readOptional('falloff') ?? DEFAULT_FALLOFF_PSI,
      };
    case 'tank':
      return {
        ...common,
        kind,
        ...readTankPressures(reader),
        volumeGal: device.isExistingTank ? reader.readRequired('tankVolume') : null,
        pumpFlowGpm: reader.readOptional('pumpFlow'),
        runTimeMin: reader.readOptional('runTime') ?? DEFAULT_RUN_TIME_MIN,
      };
  }
}
