import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { RADII, ROW, SPACING } from '../theme/layout';
import { AppText } from './AppText';

export const CardHeading = ({ title, detail }) => {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText variant="bodyBold" color="accent" isHeading style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
};

export const SurfaceCard = ({
  title,
  detail,
  style,
  children,
  ...viewProps
}) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]} {...viewProps}>
      {title ? <CardHeading title={title} detail={detail} /> : null}
      {children}
    </View>
  );
};

/** A card of full-width rows with a divider between them. */
export const RowCard = ({ style, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
};

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    boxShadow: cardShadow,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  heading: {
    ...ROW,
    flexWrap: 'wrap',
    rowGap: 0,
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
  divider: {
    height: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceRaised,
  },
}));
