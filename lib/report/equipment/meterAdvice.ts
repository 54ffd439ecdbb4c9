import { adviseMeterSize } from '../../hydraulics/planCheck/meterAdvice';
import { createAmount } from '../../units/amount';
import { phrase, type Phrase } from '../../units/phrase';
import { describeNominalSize } from '../descriptions';
import type { ReportSource } from '../model';
import { createPressure } from '../text';

/** The smallest meter that fits, which takes a solve for each size. Null for any other device. */
export function describeMeterAdvice({ result }: ReportSource, deviceId: string): Phrase | null {
  const advice = adviseMeterSize(result, deviceId);
  if (!advice) return null;
  const { advised, smallestForFlow, isPressureMet } = advice;
  const flow = createAmount('flow', advice.flowGpm);
  if (!advised || !smallestForFlow)
    return phrase`No listed meter carries ${flow}. Ask the water utility.`;

  const size = describeNominalSize(advised.meterSizeIn);
  const loss = createPressure(advised.lossPsi);
  if (advised.meterSizeIn !== smallestForFlow.meterSizeIn)
    return phrase`A ${describeNominalSize(smallestForFlow.meterSizeIn)} meter carries ${flow}, but the smallest that also leaves enough pressure is ${size}, which loses ${loss}.`;
  const caveat = isPressureMet === false ? ' No meter size alone leaves enough pressure.' : '';
  return phrase`The smallest meter for ${flow} is ${size}, which loses ${loss}.${caveat}`;
}
