import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { CENTERED, RADII, ROW, SPACING } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

const RowContent = ({ icon, overline, title, detail }) => {
  const styles = useStyles();
  return (
    <>
      {icon && (
        <View style={styles.tile}>
          <AppIcon name={icon} size={24} color="accent" />
        </View>
      )}
      <View style={styles.texts}>
        {overline ? (
          <AppText variant="overline" color="accent">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </>
  );
};

export const InfoRow = contentProps => (
  <View accessible style={useStyles().row}>
    <RowContent {...contentProps} />
  </View>
);

/** `accessory` replaces the trailing chevron. */
export const ActionRow = ({
  icon,
  overline,
  title,
  detail,
  accessory = <AppIcon name="chevron-right" />,
  ...targetProps
}) => (
  <TapTarget
    accessibilityLabel={[title, detail, overline].filter(Boolean).join(', ')}
    style={useStyles().row}
    {...targetProps}
  >
    <RowContent icon={icon} overline={overline} title={title} detail={detail} />
    {accessory}
  </TapTarget>
);

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    ...ROW,
    paddingHorizontal: SPACING.lg,
    paddingVertical: scaleSize(14),
  },
  tile: {
    ...CENTERED,
    width: scaleSize(46),
    height: scaleSize(46),
    borderRadius: RADII.tile,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1 },
}));
