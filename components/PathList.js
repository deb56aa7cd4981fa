import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { scaleSize } from '../utils/dimensions';
import { EdgeFade } from './EdgeFade';
import { PathNode } from './PathNode';
import { RowList } from './RowList';
import { UnitHeading } from './UnitHeading';

// Approximate heights at font scale 1: the bars, today's card and the current
// node together, and one row.
const RESERVED_HEIGHT = scaleSize(500);
const ROW_HEIGHT = scaleSize(112);

/** The current unit's heading where it fits above the current node. */
const findTopIndex = (rows, windowHeight) => {
  const currentIndex = rows.findIndex(row => row.isCurrent);
  const headingIndex = rows.findLastIndex(
    (row, index) => row.kind === 'unit' && index < currentIndex,
  );
  const spareRowCount = (windowHeight - RESERVED_HEIGHT) / ROW_HEIGHT;
  if (currentIndex - headingIndex <= Math.max(1, spareRowCount)) {
    return headingIndex;
  }
  return spareRowCount >= 1 ? currentIndex - 1 : currentIndex;
};

/** Opens at the current node, and follows it when a module is completed. */
export const PathList = ({ rows, onNodePress }) => {
  const listRef = useRef(null);
  const { height, fontScale } = useWindowDimensions();
  const topIndex = findTopIndex(rows, height / fontScale);
  const shownIndexRef = useRef(topIndex);

  useEffect(() => {
    if (topIndex !== shownIndexRef.current) {
      shownIndexRef.current = topIndex;
      listRef.current.scrollToIndex({ index: topIndex });
    }
  }, [topIndex]);

  const renderRow = useCallback(
    ({ item }) =>
      item.kind === 'unit' ? (
        <UnitHeading {...item} />
      ) : (
        <PathNode {...item} onPress={onNodePress} />
      ),
    [onNodePress],
  );

  return (
    <View style={styles.container}>
      <RowList
        ref={listRef}
        data={rows}
        renderItem={renderRow}

        initialScrollIndex={topIndex}
      />
      <EdgeFade edge="top" />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});
