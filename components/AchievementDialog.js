import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { formatTimestampDate } from '../utils/dates';
import { AchievementBadge } from './AchievementBadge';
import { AppText } from './AppText';
import { ModalDialog } from './ModalDialog';
import { PillButton } from './PillButton';
import { CardHeading } from './SurfaceCard';
import { XpBar } from './XpBar';

export const AchievementDialog = ({ achievement, onDismiss }) => {
  const { title, description, icon, unlockedAt } = achievement;
  const { progressLabel, current, target } = achievement;
  const isEarned = unlockedAt !== null;
  return (
    <ModalDialog
      illustration={
        <AchievementBadge icon={icon} isEarned={isEarned} size={84} />
      }
      title={title}
      message={description}
      onDismiss={onDismiss}
    >
      <View style={styles.status}>
        {isEarned ? (
          <AppText variant="bodyBold" color="xp" isCentered>
            Earned on {formatTimestampDate(unlockedAt)}
          </AppText>
        ) : (
          <>
            <CardHeading
              title={progressLabel}
              detail={`${current} of ${target}`}
            />
            <XpBar fraction={current / target} />
          </>
        )}
      </View>
      <PillButton label="Close" variant="secondary" onPress={onDismiss} />
    </ModalDialog>
  );
};

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, marginBottom: SPACING.md },
});
