import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/layout';
import { AchievementBadge } from './AchievementBadge';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

export const AchievementTile = ({ achievement, onPress }) => {
  const { title, icon, unlockedAt } = achievement;
  const isEarned = unlockedAt !== null;
  return (
    <TapTarget
      accessibilityLabel={`${title}, ${isEarned ? 'earned' : 'not earned yet'}`}
      onPress={onPress}
      style={styles.tile}
    >
      <AchievementBadge icon={icon} isEarned={isEarned} />
      <AppText
        variant="small"
        color={isEarned ? 'text' : 'textMuted'}
        isCentered
      >
        {title}
      </AppText>
    </TapTarget>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
  },
});
