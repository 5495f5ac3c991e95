import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Keeps the selected row in view as the list opens and changes height, until the user scrolls. Starts from the top
 * whenever `query` changes. Returns the list's ref and handlers.
 */
export function useScrollToSelection({ items, getItemLayout, selectedId, query }) {
  const listRef = useRef(null);
  const viewRef = useRef({ offset: 0, height: 0, isFollowing: true });

  function scrollTo(offset, animated) {
    viewRef.current.offset = offset;
    listRef.current?.scrollToOffset({ offset, animated });
  }

  function revealSelection(animated) {
    const { offset, height, isFollowing } = viewRef.current;
    const index = isFollowing && height > 0 ? items.findIndex(({ id }) => id === selectedId) : -1;
    if (index < 0) return;
    const row = getItemLayout(items, index);
    const nearestOffset = Math.min(row.offset, Math.max(offset, row.offset + row.length - height));
    if (nearestOffset !== offset) scrollTo(nearestOffset, animated);
  }

  const handleQueryChange = useEffectEvent(() => {
    if (viewRef.current.offset > 0) scrollTo(0, false);
  });
  const handleSelectionChange = useEffectEvent(() => {
    viewRef.current.isFollowing = true;
    revealSelection(true);
  });
  useEffect(() => handleQueryChange(), [query]);
  useEffect(() => handleSelectionChange(), [selectedId]);

  return {
    listRef,
    handleLayout({ nativeEvent }) {
      viewRef.current.height = nativeEvent.layout.height;
      revealSelection(false);
    },
    handleOffsetChange: (offset) => (viewRef.current.offset = offset),
    stopFollowing: () => (viewRef.current.isFollowing = false),
  };
}
