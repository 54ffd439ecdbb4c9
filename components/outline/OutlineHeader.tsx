import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Evaluation } from '../../lib/calculation/evaluateDocument';
import { readField } from '../../lib/calculation/fieldValues';
import type { SourceKind } from '../../lib/hydraulics/input';
import { getSourceName } from '../../lib/report/names';
import { createAmount, createMeasure, type DisplayFormat } from '../../lib/units/amount';
import { formatCount } from '../../lib/units/formatNumber';
import { formatPhrase } from '../../lib/units/phrase';
import { isMissingLength, locateField } from '../calculator/fieldLocation';
import { describePipeErrors } from '../calculator/pipeStatus';
import { describeSource } from '../calculator/summaries';
import { useAppNavigation } from '../navigation/routes';
import { ListCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { formatDetail } from './formatDetail';
import { OutlineRow } from './OutlineRow';
import type { RailShape } from './Rail';

const SOURCE_ICONS: Record<SourceKind, IconName> = {
  main: 'droplets',
  open: 'waves',
  loop: 'refresh-cw',
};

const SOURCE_SHAPE: RailShape = {
  lane: 0,
  inlet: 'none',
  isInletHot: false,
  passingLanes: [],
  hasLineBelow: true,
  isHot: false,
  isEnd: false,
  icon: null,
  foldState: 'none',
};

interface Props {
  evaluation: Evaluation;
  format: DisplayFormat;
}

/** A row that opens Lengths while any length is missing, and the source's row. */
export function OutlineHeader({ evaluation: { document, errors }, format }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { system } = document;
  const missingCount = new Set(errors.filter(isMissingLength).map(({ pipeId }) => pipeId)).size;
  const supplyPsi =
    system.sourceKind === 'main' ? readField(document, system, 'lowestPressure') : null;
  const status = describePipeErrors(
    errors.filter(
      (error) => error.ownerId === system.id && locateField(document, error).screen === 'Supply',
    ),
  );

  return (
    <View style={layout.stack}>
      {missingCount > 0 && (
        <ListCard>
          <ListRow
            title="Enter lengths"
            subtitle={`${formatCount(missingCount, 'pipe')} still to measure`}
            leading={<IconTile name="ruler" />}
            onPress={() => navigation.navigate('Lengths')}
          />
        </ListCard>
      )}
      <OutlineRow
        shape={{ ...SOURCE_SHAPE, icon: SOURCE_ICONS[system.sourceKind] }}
        title={getSourceName(system.sourceKind)}
        spokenPosition="settings of the whole system"
        detail={formatDetail(describeSource(document) ?? '', format)}
        figure={
          supplyPsi === null
            ? null
            : createMeasure(createAmount('pressureBrief', supplyPsi), format)
        }
        status={status && { tone: status.tone, text: formatPhrase(status.label, format) }}
        isFirst
        onPress={() => navigation.navigate('Supply')}
      />
    </View>
  );
}
