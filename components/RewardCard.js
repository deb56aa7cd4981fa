import { StyleSheet, View } from 'react-native';
import { DURATIONS_MS, ROW, SPACING } from '../theme/layout';
import { AchievementBadge } from './AchievementBadge';
import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { SurfaceCard } from './SurfaceCard';

const STAGGER_MS = 200;

/** A level-up or an achievement. Cards animate in order of `index`. */
export const RewardCard = ({ icon, overline, title, index }) => {
  const delayMs = (index + 1) * STAGGER_MS;
  return (
    <EntranceView delayMs={delayMs}>
      <SurfaceCard accessible style={styles.card}>
        <EntranceView
          movement="pop"
          delayMs={delayMs + STAGGER_MS}
          durationMs={DURATIONS_MS.progress}
        >
          <AchievementBadge icon={icon} isEarned />
        </EntranceView>
        <View style={styles.texts}>
          <AppText variant="overline" color="xp">
            {overline}
          </AppText>
          <AppText variant="bodyBold">{title}</AppText>
        </View>
      </SurfaceCard>
    </EntranceView>
  );
};

const styles = StyleSheet.create({
  card: { ...ROW, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
