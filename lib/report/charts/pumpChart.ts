import type { CurvePoint } from '../../hydraulics/input';
import { calculatePumpChart } from '../../hydraulics/pumpChart';
import type { OperatingPoint, PumpResult } from '../../hydraulics/result';
import { phrase, type Phrase } from '../../units/phrase';
import { describeDutyPoint } from '../equipment/pumpReport';
import type { ReportSource } from '../model';
import { createSetting, joinPhrases } from '../text';
import type { Chart, ChartPoint, ChartSeries } from './chart';

function createPoint({ flowGpm, headFt }: CurvePoint): ChartPoint {
  return { x: flowGpm, y: headFt };
}

function describeOperatingPoints(points: readonly OperatingPoint[]): Phrase {
  if (points.length === 0) return 'The pump’s curve does not cross the system’s.';
  const items = points.map((point) => {
    const isSwitchPoint = point.condition === 'cut-in' || point.condition === 'cut-out';
    return phrase`${describeDutyPoint(point)}${isSwitchPoint ? ` at ${point.condition}` : ''}`;
  });
  return phrase`The pump gives ${joinPhrases(items, ', and ')}.`;
}

/** The operating points of a pump with a curve, or the duty point of one that is sized. */
function listMarkedPoints(pump: PumpResult, hasCurve: boolean): CurvePoint[] {
  if (hasCurve) return pump.operatingPoints;
  return pump.headFt ? [{ flowGpm: pump.flowGpm, headFt: pump.headFt }] : [];
}

/** The head that the system takes at each flow, with the maker's curve if there is one. */
export function buildPumpChart({ result }: ReportSource, deviceId: string): Chart | null {
  const pump = result.devices.find(({ id }) => id === deviceId);
  const curves = pump?.kind === 'pump' ? calculatePumpChart(result, deviceId) : null;
  if (pump?.kind !== 'pump' || !curves) return null;
  const hasCurve = curves.pumpCurve.length > 0;
  const markedPoints = listMarkedPoints(pump, hasCurve);
  const [first, second] = markedPoints;
  if (!hasCurve && !first) return null;

  const systemSeries = curves.systemCurves.map(
    ({ condition, pressurePsi, points }): ChartSeries => {
      const isSwitchCurve =
        pressurePsi !== null && (condition === 'cut-in' || condition === 'cut-out');
      return {
        points: points.map(createPoint),
        color: 'cold',
        isDashed: condition === 'cut-in',
        label: isSwitchCurve
          ? phrase`At ${createSetting(pressurePsi)}`
          : hasCurve
            ? 'System'
            : null,
      };
    },
  );
  const pumpSeries: ChartSeries = {
    points: curves.pumpCurve.map(createPoint),
    color: 'hot',
    isDashed: false,
    label: 'Pump',
  };
  return {
    title: hasCurve ? 'Pump and system curves' : 'System curve',
    description:
      !hasCurve && first
        ? phrase`The duty point is ${describeDutyPoint(first)}.`
        : describeOperatingPoints(pump.operatingPoints),
    xKind: 'flow',
    yKind: 'pumpHead',
    yUnitSuffix: 'of head',
    series: hasCurve ? [...systemSeries, pumpSeries] : systemSeries,
    markers: markedPoints.map((point) => ({
      point: createPoint(point),
      shape: 'ring',
      color: 'text',
      label: hasCurve ? null : 'Duty point',
    })),
    bands:
      first && second
        ? [{ axis: 'x', from: first.flowGpm, to: second.flowGpm, tone: 'success', label: null }]
        : [],
  };
}
