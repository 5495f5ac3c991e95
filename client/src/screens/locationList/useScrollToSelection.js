import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Keeps the selected row in view as the list opens and changes height, until the user scrolls.
 * Returns the list's ref and handlers.
 */
export function useScrollToSelection({ items, getItemLayout, selectedId }) {
  const listRef = useRef(null);
  const viewRef = useRef({ offset: 0, height: 0, isFollowing: true });

  function revealSelection(animated) {
    const { offset, height, isFollowing } = viewRef.current;
    const index = isFollowing && height > 0 ? items.findIndex(({ id }) => id === selectedId) : -1;
    if (index < 0) return;
    const row = getItemLayout(items, index);
    const nearestOffset = Math.min(row.offset, Math.max(offset, row.offset + row.length - height));
    if (nearestOffset === offset) return;
    viewRef.current.offset = nearestOffset;
    listRef.current?.scrollToOffset({ offset: nearestOffset, animated });
  }

  const handleSelectionChange = useEffectEvent(() => {
    viewRef.current.isFollowing = true;
    revealSelection(true);
  });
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
