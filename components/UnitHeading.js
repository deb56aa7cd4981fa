import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../theme/layout';
import { AppText } from './AppText';

export const UnitHeading = memo(({ overline, title, detail }) => (
  <View accessible accessibilityRole="header" style={styles.heading}>
    <View style={styles.titles}>
      <AppText variant="overline" color="accent">
        {overline}
      </AppText>
      <AppText variant="title">{title}</AppText>
    </View>
    <AppText variant="captionBold" color="textMuted">
      {detail}
    </AppText>
  </View>
));

const styles = StyleSheet.create({
  heading: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
});
