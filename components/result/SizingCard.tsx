import { useMemo, type ReactElement } from 'react';

import { meetsAllLimits } from '../../lib/hydraulics/runSizing';
import { buildSizingAdvice } from '../../lib/report/advice';
import { getBoostPsi, type BoostedRun } from '../../lib/report/pumpBoost';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RowList } from '../ui/RowList';
import { Caption, Text } from '../ui/Text';
import type { RunActions } from './useRunActions';

export function SizingCard({
  result,
  actions,
}: {
  result: BoostedRun;
  actions: RunActions;
}): ReactElement | null {
  const unitSystem = useUnitSystem();
  const { text, changeRows, nominalSizesIn, needsPump } = useMemo(
    () => buildSizingAdvice(result, unitSystem),
    [result, unitSystem],
  );
  if (needsPump && getBoostPsi(result) > 0) return null;

  return (
    <Card title="What to change">
      <Text variant="detail">{text}</Text>
      {nominalSizesIn && (
        <>
          <RowList rows={changeRows} />
          <Button
            label="Size this run"
            variant={meetsAllLimits(result) ? 'secondary' : 'primary'}
            onPress={() => actions.applySizes(nominalSizesIn)}
          />
          <Caption>Your code may set larger minimum sizes.</Caption>
        </>
      )}
      {needsPump && (
        <Button label="Size a pump" icon="fan" onPress={() => actions.openEquipment('pump')} />
      )}
    </Card>
  );
}
