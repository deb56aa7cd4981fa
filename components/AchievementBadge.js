import { View } from 'react-native';
import { useDependencies } from '../hooks/useDependencies';
import { useTheme } from '../hooks/useTheme';
import { GRADIENTS } from '../theme/colors';
import { CENTERED } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AppIcon } from './AppIcon';

export const AchievementBadge = ({ icon, isEarned, size = 52 }) => {
  const { LinearGradient } = useDependencies();
  const { colors } = useTheme();
  const diameter = scaleSize(size);
  const discStyle = {
    ...CENTERED,
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  };
  return isEarned ? (
    <LinearGradient colors={GRADIENTS.gold} style={discStyle}>
      <AppIcon name={icon} size={size / 2} color="onGold" />
    </LinearGradient>
  ) : (
    <View style={[discStyle, { backgroundColor: colors.surfaceRaised }]}>
      <AppIcon name={icon} size={size / 2} />
    </View>
  );
};
