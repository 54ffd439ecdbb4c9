import type { ReactElement } from 'react';

import { SYSTEM_ID, type SystemSettings } from '../../../lib/calculation/document';
import { selectFlowGoal } from '../../../lib/calculation/edits/flowGoal';
import { listPipeOutlets } from '../../../lib/calculation/tree';
import { useDocument, useDocumentActions } from '../../../providers/DocumentProvider';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { ControlError } from '../ControlError';
import { describeRequiredPressure } from '../summaries';

const GOAL_OPTIONS = [
  { value: 'open-outlet', label: 'To an open outlet' },
  { value: 'required-pressure', label: 'At the pressure needed' },
] as const;

export function FlowGoalCard({ endPipeId }: { endPipeId: string | null }): ReactElement {
  const { editDocument } = useDocumentActions();
  const flowGoal = useDocument(({ system }) => system.flowGoal);
  const hasRequiredPressure = useDocument((document) =>
    listPipeOutlets(document, endPipeId ?? '').some(
      (outlet) => !outlet.isReference && describeRequiredPressure(document, outlet),
    ),
  );
  const defaultGoal = hasRequiredPressure ? 'required-pressure' : 'open-outlet';

  function selectGoal(goal: SystemSettings['flowGoal']): void {
    editDocument(goal ? 'Find the flow' : 'Stop finding the flow', (document) =>
      selectFlowGoal(document, goal),
    );
  }

  return (
    <Card isCompact>
      <SwitchRow
        title="Find the flow"
        subtitle="Calculates what this supply delivers"
        isInset
        value={flowGoal !== undefined}
        onChange={(isOn) => selectGoal(isOn ? defaultGoal : undefined)}
      />
      {flowGoal && (
        <SegmentedControl
          label="Find the flow"
          options={GOAL_OPTIONS}
          value={flowGoal}
          onChange={selectGoal}
        />
      )}
      <ControlError ownerId={SYSTEM_ID} name="flowGoal" />
    </Card>
  );
}
