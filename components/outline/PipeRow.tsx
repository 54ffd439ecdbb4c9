import { memo, type ReactElement } from 'react';

import type { SystemDocument } from '../../lib/calculation/document';
import { readField } from '../../lib/calculation/fieldValues';
import { appendSide, getSourceName } from '../../lib/report/names';
import { MAX_LANE, type OutlineNode } from '../../lib/report/outlineLayout';
import { createMeasure, type DisplayFormat } from '../../lib/units/amount';
import { formatPhrase } from '../../lib/units/phrase';
import type { PipeStatus } from '../calculator/pipeStatus';
import { getDeviceIcon } from '../equipment/deviceIcons';
import { formatDetail } from './formatDetail';
import { describeFoldedPipes, describeOutlinePipe, type OutlinePipe } from './outlineItems';
import { OutlineRow, type RowNote } from './OutlineRow';
import type { RailShape } from './Rail';

/** The same for every row, and replaced only when the document is evaluated. */
export interface OutlineContext {
  document: SystemDocument;
  format: DisplayFormat;
  pipes: readonly OutlinePipe[];
  pipesById: ReadonlyMap<string | null, OutlinePipe>;
}

interface Props {
  node: OutlineNode;
  context: OutlineContext;
  isLast: boolean;
  onOpen: (pipeId: string) => void;
  onToggleFold: (pipeId: string) => void;
}

function createShape(
  node: OutlineNode,
  item: OutlinePipe,
  { pipesById }: OutlineContext,
): RailShape {
  const isFeedHot = (feedId: string | null): boolean => pipesById.get(feedId)?.isEndHot ?? false;
  // A pump, valve, tank or heater takes precedence over a loss device.
  const device = item.devices.find(({ kind }) => kind !== 'loss') ?? item.devices[0];
  const foldState = node.isFolded ? 'folded' : 'unfolded';
  return {
    lane: node.lane,
    inlet: node.isBranch ? 'branch' : 'straight',
    isInletHot: isFeedHot(node.parentId),
    passingLanes: node.passingFeedIds.map(isFeedHot),
    hasLineBelow: node.isLaneClamped || (node.descendantCount > 0 && !node.isFolded),
    isHot: item.isEndHot,
    isEnd: item.hasOutlet || node.descendantCount === 0,
    icon: device ? getDeviceIcon(device) : null,
    foldState: node.isFoldable ? foldState : 'none',
  };
}

export const PipeRow = memo(function PipeRow(props: Props): ReactElement | null {
  const { node, context, isLast, onOpen, onToggleFold } = props;
  const { document, format, pipes, pipesById } = context;
  const item = pipesById.get(node.pipeId);
  if (!item) return null;

  const { pipe, index, name, isHot, figure, status } = item;
  const createNote = ({ tone, label }: PipeStatus): RowNote => ({
    tone,
    text: formatPhrase(label, format),
  });
  const copyCount = readField(document, pipe, 'repeatCount') ?? 1;
  const tags = [
    ...(isHot && appendSide(name, 'hot') !== name ? ['hot'] : []),
    ...(copyCount > 1 ? [`×${copyCount}`] : []),
  ];
  const feed = `from ${pipesById.get(node.parentId)?.name ?? getSourceName(document.system.sourceKind)}`;
  // Pipes of several depths share the last lane, where the rail cannot show which feeds which.
  const isFeedShown = node.lane === MAX_LANE && !node.isBranch;
  const description = formatDetail(describeOutlinePipe(document, item), format);

  return (
    <OutlineRow
      shape={createShape(node, item, context)}
      title={name}
      tags={tags}
      spokenPosition={isFeedShown ? undefined : feed}
      detail={isFeedShown ? `${description} · ${feed}` : description}
      figure={figure && createMeasure(figure, format)}
      status={status && createNote(status)}
      isPressureLow={status?.isPressureLow}
      foldNote={
        node.isFolded
          ? createNote(
              describeFoldedPipes(pipes.slice(index + 1, index + 1 + node.descendantCount)),
            )
          : undefined
      }
      isLast={isLast}
      onPress={() => onOpen(pipe.id)}
      onToggleFold={() => onToggleFold(pipe.id)}
    />
  );
});
