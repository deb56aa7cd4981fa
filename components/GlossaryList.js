import { memo, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { CardSegment } from './CardSegment';
import { RowList } from './RowList';
import { BottomInset } from './ScreenLayout';
import { TermRow } from './TermRow';

// A new search starts at the top, instead of following the row that was visible.
const FREE_CONTENT_POSITION = { disabled: true };

/** Scrolls to the top whenever `searchKey` changes. */
export const GlossaryList = memo(
  ({ rows, searchKey, getStrengthProps, onTermPress }) => {
    const listRef = useRef(null);

    useLayoutEffect(() => {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [searchKey]);

    const renderRow = ({ item, index }) => (
      <View style={CONTENT_COLUMN}>
        {item.kind === 'heading' ? (
          <AppText
            variant="bodyBold"
            color="accent"
            isHeading
            style={[styles.heading, index > 0 && styles.laterHeading]}
          >
            {item.id}
          </AppText>
        ) : (
          <CardSegment
            isFirst={item.isFirst}
            isLast={item.isLast}
            hasDivider={!item.isLast}
          >
            <TermRow
              term={item.term}
              {...getStrengthProps(item.id)}
              hasPreview
              onPress={onTermPress}
            />
          </CardSegment>
        )}
      </View>
    );

    return (
      <RowList
        ref={listRef}
        data={rows}
        renderItem={renderRow}

        maintainVisibleContentPosition={FREE_CONTENT_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={BottomInset}
      />
    );
  },
);

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  heading: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  laterHeading: { paddingTop: SPACING.lg },
});
