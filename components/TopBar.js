import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../hooks/useTheme';
import {
  CONTENT_COLUMN,
  MIN_TARGET_SIZE,
  RADII,
  ROW,
  SPACING,
} from '../theme/layout';
import { AppIcon } from './AppIcon';
import { AppText, FontScaleLimit } from './AppText';
import { IconButton } from './IconButton';

export const TopBar = ({ title, onBack, accessory, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FontScaleLimit>
      <View style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
        <View style={CONTENT_COLUMN}>
          <View style={styles.titleRow}>
            {onBack && (
              <View style={styles.backButton}>
                <IconButton
                  icon="arrow-left"
                  accessibilityLabel="Back"
                  color="onPrimary"
                  onPress={onBack}
                />
              </View>
            )}
            {title ? (
              <AppText
                variant="title"
                color="onPrimary"
                isHeading
                style={styles.title}
              >
                {title}
              </AppText>
            ) : null}
            {accessory}
          </View>
          {children && <View style={styles.body}>{children}</View>}
        </View>
      </View>
    </FontScaleLimit>
  );
};

export const StatChip = ({
  icon,
  iconColor,
  label,
  accessibilityLabel = label,
}) => (
  <View
    accessible
    accessibilityLabel={accessibilityLabel}
    style={useStyles().chip}
  >
    {icon && <AppIcon name={icon} size={17} color={iconColor} />}
    <AppText variant="captionBold" color="onPrimary">
      {label}
    </AppText>
  </View>
);

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    backgroundColor: colors.primary,
    borderBottomLeftRadius: RADII.card + 2,
    borderBottomRightRadius: RADII.card + 2,
    paddingBottom: SPACING.sm,
  },
  titleRow: { ...ROW, gap: SPACING.sm, minHeight: MIN_TARGET_SIZE },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  title: { flex: 1 },
  body: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  chip: {
    ...ROW,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryDeep,
  },
}));
