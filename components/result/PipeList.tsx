import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SegmentResult } from '../../lib/hydraulics/types';
import { getVelocityStatus } from '../../lib/hydraulics/velocityLimit';
import { describeFlow, describePipe } from '../../lib/report/descriptions';
import { listSegmentInputRows } from '../../lib/report/inputRows';
import type { BoostedRun } from '../../lib/report/pumpBoost';
import { listFixtureSections } from '../../lib/report/reportSections';
import { listSegmentPressureRows, listSegmentRows } from '../../lib/report/resultRows';
import { SPACING } from '../../lib/theme/metrics';
import { formatInUnit } from '../../lib/units/formatNumber';
import { createMeasure, formatMeasure, formatQuantity } from '../../lib/units/measure';
import { useUnitSystem } from '../../providers/SettingsProvider';
import { Divider, ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { MaterialRing } from '../ui/MaterialRing';
import { MeasureText } from '../ui/MeasureText';
import { RowList } from '../ui/RowList';
import { StatusIcon } from '../ui/StatusBadge';
import { Heading, Text } from '../ui/Text';
import { SizeTable } from './SizeTable';
import type { RunActions } from './useRunActions';
import { VelocityGauge } from './VelocityGauge';
import { VELOCITY_STATUSES } from './velocityStatuses';

interface Props {
  result: BoostedRun;
  actions?: RunActions;
}

interface PipeProps extends Props {
  segment: SegmentResult;
  index: number;
}

function PipeDetails({ result, actions, segment, index }: PipeProps): ReactElement {
  const unitSystem = useUnitSystem();
  const [, ...rateRows] = listSegmentRows(segment, unitSystem);
  const sections = [
    {
      title: 'Results',
      rows: [...listSegmentPressureRows(segment, result, unitSystem), ...rateRows],
    },
    { title: 'Inputs', rows: listSegmentInputRows(segment, unitSystem) },
    ...listFixtureSections(segment, 'Fixtures', unitSystem),
  ];
  return (
    <View>
      <View style={styles.block}>
        <VelocityGauge segment={segment} />
      </View>
      {actions && (
        <SizeTable
          segment={segment}
          conditions={result}
          onSelect={(sizeIn) => actions.applySize(index, sizeIn)}
        />
      )}
      {sections.map(({ title, rows }) => (
        <View key={title} style={[styles.block, layout.stack]}>
          <Divider />
          <Heading>{title}</Heading>
          <RowList rows={rows} />
        </View>
      ))}
    </View>
  );
}

function PipeRow(props: PipeProps): ReactElement {
  const { segment, index } = props;
  const unitSystem = useUnitSystem();
  const [isExpanded, setIsExpanded] = useState(false);
  const { tone, label } =
    VELOCITY_STATUSES[getVelocityStatus(segment.velocityFps, segment.velocityLimitFps)];
  const loss = createMeasure('pressure', segment.pressureLossPsi, unitSystem);
  const subtitle = [
    describeFlow(segment),
    formatInUnit(segment.lengthFt, segment.lengthUnit),
    formatQuantity('velocity', segment.velocityFps, unitSystem),
  ].join(' · ');

  return (
    <View>
      <ListRow
        label={`Pipe ${index + 1}, ${describePipe(segment)}, ${subtitle}, ${formatMeasure(loss)}, ${label}`}
        title={describePipe(segment)}
        subtitle={subtitle}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        leading={
          <MaterialRing materialId={segment.materialId}>
            <Text variant="captionStrong" allowFontScaling={false}>
              {index + 1}
            </Text>
          </MaterialRing>
        }
        trailing={
          <View style={styles.trailing}>
            {tone !== 'success' && <StatusIcon tone={tone} size={18} />}
            <MeasureText measure={loss} align="right" />
            <Icon
              name={isExpanded ? 'chevron-down' : 'chevron-right'}
              color="textSecondary"
              size={18}
            />
          </View>
        }
      />
      {isExpanded && <PipeDetails {...props} />}
    </View>
  );
}

/** The pipes of a run. Each opens to show its velocity, other sizes and inputs. */
export function PipeList(props: Props): ReactElement {
  return (
    <ListCard>
      {props.result.segments.map((segment, index) => (
        <PipeRow key={index} {...props} segment={segment} index={index} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  trailing: {
    maxWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.xs,
  },
  block: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
