import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

import type { PipeDocument } from '../../lib/calculation/document';
import type { OutlineNode } from '../../lib/report/outlineLayout';

/** Returns the ref of a list that scrolls to the first added pipe, if its row is out of view. */
export function useScrollToAddedPipe(
  pipes: readonly PipeDocument[],
  nodes: readonly OutlineNode[],
): RefObject<FlashListRef<OutlineNode> | null> {
  const listRef = useRef<FlashListRef<OutlineNode>>(null);
  const previousPipes = useRef(pipes);

  useEffect(() => {
    const previousIds = new Set(previousPipes.current.map(({ id }) => id));
    previousPipes.current = pipes;
    const index = nodes.findIndex(({ pipeId }) => !previousIds.has(pipeId));
    const list = listRef.current;
    // `computeVisibleIndices` throws until the list has a layout.
    if (index === -1 || !list?.getLayout(0)) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index >= endIndex)
      void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [pipes, nodes]);

  return listRef;
}
