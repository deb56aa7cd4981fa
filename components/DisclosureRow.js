import { StyleSheet, View } from 'react-native';
import { ROW, SPACING } from '../theme/layout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

export const DisclosureRow = ({ title, detail, isExpanded, onToggle }) => (
  <TapTarget
    accessibilityLabel={detail ? `${title}, ${detail}` : title}
    aria-expanded={isExpanded}
    onPress={onToggle}
    style={styles.row}
  >
    <View style={styles.texts}>
      <AppText variant="bodyBold">{title}</AppText>
      {detail ? (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      ) : null}
    </View>
    <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
  </TapTarget>
);

const styles = StyleSheet.create({
  row: { ...ROW, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
