import { Platform, View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { CENTERED, CONTENT_COLUMN, SPACING } from '../theme/layout';
import { AppIcon } from './AppIcon';
import { AppText, FontScaleLimit } from './AppText';
import { TapTarget } from './TapTarget';

// iOS has no trait for the tab role; its own tab bar items are buttons.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

/** Takes the tabBar props of the bottom-tab navigator, and `icons` by route name. */
export const AppTabBar = ({ state, navigation, insets, icons }) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View accessibilityRole="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimary' : 'onPrimaryMuted';
          return (
            <TapTarget
              key={key}
              accessibilityRole={TAB_ROLE}
              accessibilityLabel={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {isSelected && <View style={styles.indicator} />}
              <AppIcon name={icons[name]} size={25} color={color} />
              <FontScaleLimit>
                <AppText variant="small" color={color}>
                  {name}
                </AppText>
              </FontScaleLimit>
            </TapTarget>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(({ colors }) => ({
  bar: { backgroundColor: colors.primary },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: 0 },
  tab: {
    ...CENTERED,
    flex: 1,
    gap: 2,
    paddingTop: 10,
    paddingBottom: SPACING.sm,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 64,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.leaf,
  },
}));
