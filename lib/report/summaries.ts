import type { CalculationSummary } from '../calculation/summary';
import { createAmount } from '../units/amount';
import { formatCount } from '../units/formatNumber';
import { phrase, type Phrase } from '../units/phrase';
import { describePipe } from './descriptions';
import { joinPhrases } from './text';

/** The title of a calculation without a name: material, size and length. */
export function createDefaultTitle({ firstPipe, pipeCount, lengthFt }: CalculationSummary): Phrase {
  const others = pipeCount > 1 ? ` + ${pipeCount - 1} more` : '';
  return phrase`${describePipe(firstPipe)}${others} · ${createAmount('length', lengthFt)}`;
}

/** "1/2″ PEX · 35 ft · 5 GPM", or "17 pipes · 21.5 GPM". */
export function describeSummary(summary: CalculationSummary): Phrase {
  const { firstPipe, pipeCount, lengthFt, flowGpm } = summary;
  const pipes =
    pipeCount === 1
      ? [describePipe(firstPipe), createAmount('length', lengthFt)]
      : [formatCount(pipeCount, 'pipe')];
  return joinPhrases([...pipes, createAmount('flow', flowGpm)]);
}

/** "10 GPM · 100 ft of 3/4″ Type L copper", or "12 GPM · 105 ft in 2 pipes". */
export function describeRun(summary: CalculationSummary): Phrase {
  return phrase`${createAmount('flow', summary.flowGpm)} · ${describePiping(summary)}`;
}

/** "100 ft of 3/4″ Type L copper", or "105 ft in 2 pipes". */
export function describePiping({ firstPipe, pipeCount, lengthFt }: CalculationSummary): Phrase {
  const pipes =
    pipeCount === 1
      ? phrase`of ${describePipe(firstPipe)}`
      : `in ${formatCount(pipeCount, 'pipe')}`;
  return phrase`${createAmount('length', lengthFt)} ${pipes}`;
}
