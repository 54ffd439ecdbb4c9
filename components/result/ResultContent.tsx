import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { getFirstSegment } from '../../lib/hydraulics/supplyRun';

import { buildPressureBudget } from '../../lib/report/pressureBudget';
import { getBoostPsi, type BoostedRun } from '../../lib/report/pumpBoost';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { Card } from '../ui/Card';
import { BudgetCard } from './BudgetCard';
import { FlowRangeCard } from './FlowRangeCard';
import { InputCards } from './InputCards';
import { LossCard } from './LossCard';
import { Notices } from './Notices';
import { PipeList } from './PipeList';
import { SizeTable } from './SizeTable';
import { SizingCard } from './SizingCard';
import type { RunActions } from './useRunActions';
import { VelocityGauge } from './VelocityGauge';

interface Props {
  result: BoostedRun;
  /** Absent on Detail, which shows a saved calculation and offers no changes. */
  actions?: RunActions;
  equipment: ReactNode;
}

/** With a supply pressure the answer is what is left at the fixture. Without one it is the loss. */
function Answer({ result, actions }: Props): ReactElement {
  const budget = buildPressureBudget(result, useUnitSystem());
  const budgetCard = budget && <BudgetCard budget={budget} />;
  const hasSupply = result.supplyPressurePsi !== null;
  return (
    <>
      <Notices tone="danger" result={result} actions={actions} />
      {hasSupply && budgetCard}
      <Notices tone="warning" result={result} actions={actions} />
      {!hasSupply && <LossCard result={result} />}
      {!hasSupply && budgetCard}
    </>
  );
}

function Evidence({ result, actions, equipment }: Props): ReactElement {
  const firstSegment = getFirstSegment(result);
  const hasSupply = result.supplyPressurePsi !== null;
  const hasSeveralPipes = result.segments.length > 1;
  const isPressureShort =
    getBoostPsi(result) === 0 &&
    (result.pressureStatus === 'short' || result.pressureStatus === 'unreachable');
  const sizingCard = actions && (hasSupply || hasSeveralPipes) && (
    <SizingCard result={result} actions={actions} />
  );

  return (
    <>
      {isPressureShort && sizingCard}
      {hasSeveralPipes ? (
        <PipeList result={result} actions={actions} />
      ) : (
        <Card>
          <VelocityGauge segment={firstSegment} />
        </Card>
      )}
      {hasSupply && <LossCard result={result} />}
      {actions && !hasSeveralPipes && (
        <SizeTable
          segment={firstSegment}
          conditions={result}
          onSelect={(sizeIn) => actions.applySize(0, sizeIn)}
        />
      )}
      {!isPressureShort && sizingCard}
      <Notices tone="note" result={result} actions={actions} />
      {equipment}
      <FlowRangeCard result={result} />
      <InputCards result={result} />
    </>
  );
}

/** The cards of Result and Detail. The evidence renders after the answer, so the screen opens at once. */
export function ResultContent(props: Props): ReactElement {
  const isFirstRender = useDeferredValue(false, true);
  return (
    <>
      <Answer {...props} />
      {!isFirstRender && <Evidence {...props} />}
    </>
  );
}
