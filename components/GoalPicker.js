import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { RADII, ROW, SPACING } from '../theme/layout';
import { DAILY_GOALS_XP } from '../utils/constants';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

const GOAL_TEXTS = {
  20: { title: 'Casual', detail: 'About one lesson a day' },
  50: { title: 'Regular', detail: 'About two lessons a day' },
  100: { title: 'Serious', detail: 'Flashcards and a quiz' },
};

export const GoalPicker = ({ selectedGoalXp, onSelect }) => {
  const styles = useStyles();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel="Daily goal"
      style={styles.picker}
    >
      {DAILY_GOALS_XP.map(goalXp => {
        const { title, detail } = GOAL_TEXTS[goalXp];
        const isSelected = goalXp === selectedGoalXp;
        return (
          <TapTarget
            key={goalXp}
            accessibilityRole="radio"
            accessibilityLabel={`${title}, ${detail}, ${goalXp} XP`}
            aria-checked={isSelected}
            onPress={() => onSelect(goalXp)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppIcon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              size={24}
              color={isSelected ? 'accent' : 'textMuted'}
            />
            <View style={styles.texts}>
              <AppText variant="bodyBold">{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {detail}
              </AppText>
            </View>
            <AppText variant="bodyBold" color="accent">
              {goalXp} XP
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  picker: { gap: 10 },
  option: {
    ...ROW,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1 },
}));
