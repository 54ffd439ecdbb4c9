import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../lib/theme/metrics';
import type { Measure } from '../../lib/units/amount';
import { attachUnits } from '../../lib/units/formatNumber';
import { StatusLine } from '../calculator/LiveFooter';
import { createStyleHook } from '../ui/createStyleHook';
import { useIsSingleColumn } from '../ui/layout';
import { MeasureText } from '../ui/MeasureText';
import { StatusIcon, type StatusTone } from '../ui/StatusBadge';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getLaneX, Rail, type RailShape } from './Rail';

export interface RowNote {
  tone: StatusTone;
  text: string;
}

interface Props {
  shape: RailShape;
  title: string;
  /** Shown after the title, smaller: "hot", "×6". */
  tags?: readonly string[];
  /** The row's position in the tree, for screen readers, which skip the rail. */
  spokenPosition?: string;
  detail: string;
  figure: Measure | null;
  status: RowNote | null;
  isPressureLow?: boolean;
  foldNote?: RowNote;
  isFirst?: boolean;
  isLast?: boolean;
  onPress: () => void;
  onToggleFold?: () => void;
}

function Note({ tone, text }: RowNote): ReactElement {
  return tone === 'neutral' ? <Caption>{text}</Caption> : <StatusLine tone={tone} text={text} />;
}

function createName({ title, tags = [] }: Props): string {
  return [title, ...tags].join(', ');
}

/** Prevents a line break before a separator and inside "up 12 ft". */
function attachWords(detail: string): string {
  return attachUnits(detail)
    .replace(/ (?=·)/g, '\u00a0')
    .replace(/\b(up|down) /g, '$1\u00a0');
}

/** The visible text in its order, so that voice control matches it, then what only the rail shows. */
function createLabel(props: Props): string {
  const { spokenPosition, detail, figure, status, foldNote } = props;
  const figureText = figure && `${figure.value} ${figure.unit}`;
  const lines = figure ? [figureText, detail, status?.text] : [status?.text, detail];
  const parts = [createName(props), ...lines, foldNote?.text, spokenPosition];
  return parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');
}

/** One row of the outline: the source, or a pipe. */
export function OutlineRow(props: Props): ReactElement {
  const {
    shape,
    title,
    tags = [],
    detail,
    figure,
    status,
    foldNote,
    isPressureLow,
    isFirst,
    isLast,
  } = props;
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const isMet = status?.tone === 'success';
  const isFolded = shape.foldState === 'folded';

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        status?.tone === 'danger' && styles.failing,
      ]}
    >
      <Touchable label={createLabel(props)} isGuarded onPress={props.onPress} style={styles.target}>
        <Rail shape={shape} />
        <View style={styles.content}>
          <View style={!isSingleColumn && styles.heading}>
            <Text variant="bodyStrong" style={!isSingleColumn && styles.title}>
              {title}
              {tags.map((tag) => (
                <Caption key={tag} style={styles.tag}>{`\u00a0\u00a0${tag}`}</Caption>
              ))}
            </Text>
            {figure && (
              <View style={styles.figure}>
                {isMet && <StatusIcon tone="success" />}
                <MeasureText
                  measure={{ ...figure, secondary: null }}
                  variant={isMet || isPressureLow ? 'bodyStrong' : 'body'}
                  color={isPressureLow ? 'danger' : isMet ? 'text' : 'textSecondary'}
                />
              </View>
            )}
            {!figure && status && <Note {...status} />}
          </View>
          <Caption>{attachWords(detail)}</Caption>
          {figure && status && !isMet && <Note {...status} />}
          {foldNote && <Note {...foldNote} />}
        </View>
      </Touchable>
      {shape.foldState !== 'none' && (
        <Touchable
          label={`${isFolded ? 'Unfold' : 'Fold'} ${createName(props)}`}
          aria-expanded={!isFolded}
          onPress={props.onToggleFold}
          style={[styles.foldTarget, { width: getLaneX(shape.lane) + MIN_TOUCH_SIZE / 2 }]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { backgroundColor: colors.surface },
  first: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  failing: { backgroundColor: colors.dangerSurface },
  target: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  content: { flex: 1, paddingVertical: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  // iOS applies a nested line height to the whole line.
  tag: { lineHeight: undefined },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  foldTarget: { position: 'absolute', top: 0, bottom: 0, left: 0 },
}));
