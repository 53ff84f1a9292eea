import { useEffect, useState } from "react";
import type { FlatListProps } from "react-native";

/** The distance from the end, in list heights, at which the next page is requested. */
const END_THRESHOLD = 2;

type PagingProps = Pick<
  FlatListProps<unknown>,
  "onEndReached" | "onEndReachedThreshold" | "onScroll"
>;

/** Returns the FlatList props that call `loadMore` near the end of `rowCount` rows, as soon as it is defined. */
export function useLoadMore(
  rowCount: number,
  loadMore: (() => void) | undefined,
): PagingProps {
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);
  useEffect(() => {
    if (rowCountAtEnd === rowCount) loadMore?.();
  }, [rowCountAtEnd, rowCount, loadMore]);

  return {
    onEndReachedThreshold: END_THRESHOLD,
    onEndReached: () => setRowCountAtEnd(rowCount),
    // `onEndReached` does not fire if a scroll arrives at the end before the last row has rendered.
    onScroll({ nativeEvent }) {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const remainingHeight =
        contentSize.height - contentOffset.y - layoutMeasurement.height;
      if (remainingHeight <= END_THRESHOLD * layoutMeasurement.height)
        setRowCountAtEnd(rowCount);
    },
  };
}
