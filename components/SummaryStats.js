import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { SurfaceCard } from './SurfaceCard';

const StatTile = ({ icon, color, value, label }) => (
  <SurfaceCard
    accessible
    accessibilityLabel={`${value} ${label}`}
    style={styles.tile}
  >
    <AppIcon name={icon} color={color} />
    <AppText variant="title">{value}</AppText>
    <AppText variant="caption" color="textMuted">
      {label}
    </AppText>
  </SurfaceCard>
);

export const SummaryStats = ({ xp, scorePct, streak }) => (
  <View style={styles.row}>
    <StatTile
      icon="lightning-bolt"
      color="xp"
      value={`+${xp}`}
      label="XP earned"
    />
    <StatTile
      icon="target"
      color="accent"
      value={`${scorePct}%`}
      label="Accuracy"
    />
    <StatTile icon="fire" color="streak" value={streak} label="Day streak" />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
