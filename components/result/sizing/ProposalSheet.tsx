import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRow } from '../../../lib/report/formatRow';
import type { ProposalReport, ProposalSide } from '../../../lib/report/proposal';
import { RADII, SPACING } from '../../../lib/theme/metrics';
import { formatMeasure, type DisplayFormat } from '../../../lib/units/amount';
import { attachUnits } from '../../../lib/units/formatNumber';
import { formatPhrase } from '../../../lib/units/phrase';
import { useTheme } from '../../../providers/ThemeProvider';
import { Button } from '../../ui/Button';
import { createStyleHook } from '../../ui/createStyleHook';
import { Icon } from '../../ui/Icon';
import { layout, useIsSingleColumn } from '../../ui/layout';
import { MeasureText } from '../../ui/MeasureText';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Caption, Text } from '../../ui/Text';
import { Notices } from '../Notices';
import type { RunAction } from '../reportProps';
import { StatusLine } from '../StatusLine';
import { usePaging } from '../usePaging';
import { ActionButtons } from './SizingCard';
import type { Sizing } from './useSizing';

const INITIAL_CHANGE_COUNT = 20;

const TITLES = {
  proposed: 'Proposed sizes',
  unchanged: 'Sizes checked',
  impossible: 'No sizes pass',
};

interface SideProps {
  title: string;
  side: ProposalSide;
  format: DisplayFormat;
}

function SideTile({ title, side, format }: SideProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStacked = useIsSingleColumn();
  const row = formatRow(side.row, format);
  const { tone } = side.status;
  const statusLabel = [formatPhrase(side.status.label, format), side.status.caveat]
    .filter(Boolean)
    .join('. ');
  const color = tone === 'neutral' ? 'text' : tone;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${row.label} ${formatMeasure(row)}, ${statusLabel}`}
      style={[
        styles.tile,
        !isStacked && layout.fill,
        { backgroundColor: tone === 'neutral' ? colors.field : colors[`${tone}Surface`] },
      ]}
    >
      <Caption>{title}</Caption>
      <MeasureText measure={row} variant="input" color={color} />
      <Caption>{row.label}</Caption>
      <StatusLine status={side.status} format={format} />
    </View>
  );
}

function ChangeList({
  changes,
  format,
}: Pick<ProposalReport, 'changes'> & { format: DisplayFormat }): ReactElement {
  const styles = useStyles();
  const { visibleItems, moreButton } = usePaging(changes, INITIAL_CHANGE_COUNT, 'changes');
  return (
    <View>
      {visibleItems.map((change) => {
        const reason = formatPhrase(change.reason, format);
        const from = change.from === null ? null : formatPhrase(change.from, format);
        const to = formatPhrase(change.to, format);
        return (
          <View
            key={change.id}
            accessible
            role="group"
            aria-label={`${change.name}: ${from === null ? to : `${from} to ${to}`}. ${reason}`}
            style={styles.change}
          >
            <View style={layout.spread}>
              <Text variant="bodyStrong">{change.name}</Text>
              <Text color="textSecondary">
                {from !== null && `${from} → `}
                <Text variant="bodyStrong">{to}</Text>
              </Text>
            </View>
            <Caption>{attachUnits(reason)}</Caption>
          </View>
        );
      })}
      {moreButton}
    </View>
  );
}

interface DetailsProps {
  report: ProposalReport;
  format: DisplayFormat;
  onAction: RunAction;
}

function ProposalDetails({ report, format, onAction }: DetailsProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsSingleColumn();
  const { text, before, after, changes, unchangedText, notices, actions } = report;
  return (
    <>
      <View style={[styles.sides, !isStacked && styles.sidesRow]}>
        <SideTile title="Now" side={before} format={format} />
        {after && (
          <>
            <View style={styles.arrow}>
              <Icon name={isStacked ? 'chevron-down' : 'chevron-right'} color="textSecondary" />
            </View>
            <SideTile title="After" side={after} format={format} />
          </>
        )}
      </View>
      <Text variant={after ? 'detail' : 'body'}>{attachUnits(formatPhrase(text, format))}</Text>
      {after && <ChangeList changes={changes} format={format} />}
      {unchangedText !== null && <Caption>{formatPhrase(unchangedText, format)}</Caption>}
      <Notices notices={notices} format={format} />
      <ActionButtons actions={actions} format={format} onAction={onAction} />
    </>
  );
}

interface Props extends Omit<DetailsProps, 'report'> {
  sizing: Sizing;
  /** From 0 to 1, while `sizing` is null. */
  progress: number;
  onApply: () => void;
  onClose: () => void;
}

export function ProposalSheet({
  sizing,
  progress,
  onApply,
  onClose,
  ...props
}: Props): ReactElement {
  const kind = sizing?.outcome.kind;
  return (
    <Sheet
      title={kind ? TITLES[kind] : 'Size this system'}
      onClose={onClose}
      footer={
        kind === 'proposed' && <Button label="Apply these sizes" isGuarded onPress={onApply} />
      }
    >
      {sizing ? (
        <ProposalDetails report={sizing.report} {...props} />
      ) : (
        <ProgressBar label="Sizing" progress={progress} caption="Trying sizes for every pipe" />
      )}
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  sides: { gap: SPACING.xs },
  sidesRow: { flexDirection: 'row' },
  tile: { gap: 2, padding: SPACING.md, borderRadius: RADII.control },
  arrow: { alignSelf: 'center' },
  change: {
    paddingVertical: SPACING.sm + 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
