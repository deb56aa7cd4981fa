import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../theme/layout';
import { PathNode } from './PathNode';
import { UnitHeading } from './UnitHeading';

// Window height, per unit of font scale, at which a row fits above the current node.
const MIN_HEIGHT_FOR_CONTEXT_ROW = 520;

const getRowKey = row => `${row.kind}:${row.id}`;
const getRowKind = row => row.kind;

/** Opens at the current node, and follows it when a module is completed. */
export const PathList = ({ rows, onNodePress }) => {
  const listRef = useRef(null);
  const { height, fontScale } = useWindowDimensions();
  const contextRowCount =
    height / fontScale < MIN_HEIGHT_FOR_CONTEXT_ROW ? 0 : 1;
  const topIndex = rows.findIndex(row => row.isCurrent) - contextRowCount;
  const [initialIndex] = useState(topIndex);

  useEffect(() => {
    if (topIndex !== initialIndex) {
      listRef.current.scrollToIndex({ index: topIndex });
    }
  }, [topIndex, initialIndex]);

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
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      initialScrollIndex={initialIndex}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
});
