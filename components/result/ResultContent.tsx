import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { getFirstSegment } from '../../lib/hydraulics/supplyRun';
import type { CalculationResult } from '../../lib/hydraulics/types';
import { buildNotices } from '../../lib/report/notices';
import { buildPressureBudget } from '../../lib/report/pressureBudget';
import type { Tone } from '../../lib/report/rows';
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
  result: CalculationResult;
  /** Absent on Detail, which shows a saved calculation and offers no changes. */
  actions?: RunActions;
  equipment: ReactNode;
}

/** The cards of Result and Detail: the answer first, then the evidence. */
export function ResultContent({ result, actions, equipment }: Props): ReactElement {
  const unitSystem = useUnitSystem();
  // The cards below the first screenful render after it, so that the answer appears at once.
  const isFirstRender = useDeferredValue(false, true);
  const notices = buildNotices(result, unitSystem);
  const budget = buildPressureBudget(result, unitSystem);
  const firstSegment = getFirstSegment(result);
  const hasSupply = result.supplyPressurePsi !== null;
  const hasSeveralPipes = result.segments.length > 1;
  const isPressureShort =
    result.pressureStatus === 'short' || result.pressureStatus === 'unreachable';

  const renderNotices = (tone: Tone): ReactElement => (
    <Notices
      notices={notices.filter((notice) => notice.tone === tone)}
      result={result}
      actions={actions}
    />
  );
  const budgetCard = budget && (
    <BudgetCard budget={budget} residualPressurePsi={result.residualPressurePsi} />
  );
  const sizingCard = actions && (hasSupply || hasSeveralPipes) && (
    <SizingCard result={result} actions={actions} />
  );

  return (
    <>
      {renderNotices('danger')}
      {hasSupply && budgetCard}
      {renderNotices('warning')}
      {isPressureShort && sizingCard}
      {!hasSupply && <LossCard result={result} />}
      {!hasSupply && budgetCard}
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
      {renderNotices('note')}
      {!isFirstRender && (
        <>
          {equipment}
          <FlowRangeCard result={result} />
          <InputCards result={result} />
        </>
      )}
    </>
  );
}
