import type { HeaterInput, LossInput } from '../../hydraulics/input';
import type { DeviceResult } from '../../hydraulics/result';
import { createAmount } from '../../units/amount';
import { phrase, type Phrase } from '../../units/phrase';
import { describeNominalSize } from '../descriptions';
import type { ReportRow } from '../model';
import { createOptionalRow, createRow, listPresent } from '../rows';
import { createPressure, createSetting, joinPhrases } from '../text';
import type { DeviceDetails } from './deviceReport';

function describeLossBasis(input: LossInput | HeaterInput): Phrase {
  if (input.lossPsi === null)
    return 'The most that AWWA allows a displacement meter of this size to lose. Real meters lose less, and the maker’s figure can replace it.';
  if (input.ratedFlowGpm === null) return 'As entered, at the design flow.';
  const floor = input.kind === 'loss' && input.lossKind === 'backflow' ? ', and never less' : '';
  return phrase`Scaled by the square of the flow from ${createSetting(input.lossPsi)} at ${createAmount('flow', input.ratedFlowGpm)}${floor}.`;
}

function listCalculationRows(result: DeviceResult, lossRow: ReportRow): ReportRow[] {
  return listPresent([
    createRow('Flow', 'flow', result.flowGpm),
    result.kind === 'loss' && createOptionalRow('Maximum flow', 'flow', result.maxFlowGpm),
    createOptionalRow('Pressure at its inlet', 'pressure', result.inletFlowingPsi),
    lossRow,
    createOptionalRow('Pressure after it', 'pressure', result.outletFlowingPsi),
  ]);
}

export function describeLoss(input: LossInput | HeaterInput, result: DeviceResult): DeviceDetails {
  const lossPsi = Math.abs(result.changePsi ?? 0);
  const lossRow = createRow('Loss', 'pressure', lossPsi);
  const lossText = phrase`${createPressure(lossPsi)} at ${createAmount('flow', result.flowGpm)}`;
  const shared = {
    keyRows: [],
    notices: [],
    calculationRows: listCalculationRows(result, lossRow),
  };

  if (input.kind === 'heater') {
    const temperatureRow = createRow('Hot water', 'temperature', input.tempF);
    return {
      ...shared,
      primaryRow: temperatureRow,
      summary: joinPhrases([temperatureRow.value, lossPsi > 0 && phrase`loses ${lossText}`]),
      explanation: 'Every pipe after it is hot, and takes this temperature.',
      passLabel: null,
      calculationRows: [temperatureRow, ...shared.calculationRows],
    };
  }
  const size = input.meterSizeIn === null ? null : describeNominalSize(input.meterSizeIn);
  return {
    ...shared,
    primaryRow: lossRow,
    summary: size ? phrase`${size} · loses ${lossText}` : phrase`Loses ${lossText}`,
    explanation: describeLossBasis(input),
    passLabel: size ? 'Within its maximum flow' : null,
  };
}
