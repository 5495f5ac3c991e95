import { useFontScale, useIsLargeText } from '../../theme/fontScale';
import { typography } from '../../theme/tokens';

const ROW_PADDING = 32;
const SECTION_PADDING = 14;

/** Returns the fixed item heights for the current text size. Large text puts the distance on a third line. */
export function useItemHeights() {
  const scale = useFontScale();
  const { bodyStrong, caption, figure, label } = typography;
  const distanceLineHeight = useIsLargeText() ? figure.lineHeight : 0;
  return {
    rowHeight:
      Math.ceil((bodyStrong.lineHeight + caption.lineHeight + distanceLineHeight) * scale) + ROW_PADDING,
    sectionHeight: Math.ceil(label.lineHeight * scale) + SECTION_PADDING,
  };
}

/** Returns FlatList's `getItemLayout` for rows with a few section headers among them. */
export function buildItemLayoutGetter(sectionIndexes, rowHeight, sectionHeight) {
  return (_, index) => {
    const sectionCount = sectionIndexes.filter((sectionIndex) => sectionIndex < index).length;
    return {
      index,
      length: sectionIndexes.includes(index) ? sectionHeight : rowHeight,
      offset: sectionCount * sectionHeight + (index - sectionCount) * rowHeight,
    };
  };
}
