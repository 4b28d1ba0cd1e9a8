import {useEffect, useRef} from 'react';

const ROW_TOP_OFFSET = 40;

function revealRow(list, rowIndex, animated) {
  if (rowIndex === -1) {
    return;
  }
  const {startIndex, endIndex} = list.computeVisibleIndices();
  if (rowIndex < startIndex || rowIndex > endIndex) {
    const offset = Math.max(list.getLayout(rowIndex).y - ROW_TOP_OFFSET, 0);
    list.scrollToOffset({offset, animated});
  }
}

// Returns FlashList props that scroll to rowIndex whenever it changes to a row that is off screen.
// A rowIndex of -1 leaves the list alone.
export function useRevealedRow(rowIndex) {
  const listRef = useRef(null);
  // FlashList's layout methods throw before it has loaded.
  const isLoadedRef = useRef(false);

  useEffect(() => {
    if (isLoadedRef.current) {
      revealRow(listRef.current, rowIndex, true);
    }
  }, [rowIndex]);

  function handleLoad() {
    isLoadedRef.current = true;
    revealRow(listRef.current, rowIndex, false);
  }

  return {ref: listRef, onLoad: handleLoad};
}
