import { useState, type ReactElement } from 'react';

import { TextButton } from '../ui/Button';

const PAGE_SIZE = 30;

interface Paging<Item> {
  visibleItems: Item[];
  /** Null once every item is visible. */
  moreButton: ReactElement | null;
}

/** Limits a list to `initialCount` items, and adds a page of them on each press of `moreButton`. */
export function usePaging<Item>(
  items: readonly Item[],
  initialCount: number,
  pluralNoun: string,
): Paging<Item> {
  const [limit, setLimit] = useState(initialCount);
  // The button is as tall as one item, so it never replaces only one.
  const visibleCount = items.length - limit > 1 ? limit : items.length;
  const hiddenCount = items.length - visibleCount;
  const label =
    hiddenCount <= PAGE_SIZE + 1
      ? `Show all ${items.length} ${pluralNoun}`
      : `Show ${PAGE_SIZE} more of ${items.length} ${pluralNoun}`;
  return {
    visibleItems: items.slice(0, visibleCount),
    moreButton:
      hiddenCount === 0 ? null : (
        <TextButton label={label} isGuarded onPress={() => setLimit(limit + PAGE_SIZE)} />
      ),
  };
}
