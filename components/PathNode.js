import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDependencies } from '../hooks/useDependencies';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { GRADIENTS } from '../theme/colors';
import { CENTERED, ROW, SPACING } from '../theme/layout';
import { scaleSize } from '../utils/dimensions';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

const TRAIL_WIDTH = scaleSize(290);
const HALO_SIZE = scaleSize(84);
const NODE_SIZE = scaleSize(70);
const CONNECTOR_HEIGHT = scaleSize(36);

const traceConnector = (startX, endX) =>
  `M${startX} 3C${startX} ${CONNECTOR_HEIGHT * 0.85} ${endX} ${CONNECTOR_HEIGHT * 0.15} ${endX} ${CONNECTOR_HEIGHT - 3}`;

const CONNECTOR_PATHS = {
  left: traceConnector(HALO_SIZE / 2, TRAIL_WIDTH - HALO_SIZE / 2),
  right: traceConnector(TRAIL_WIDTH - HALO_SIZE / 2, HALO_SIZE / 2),
};

const NodeDisc = ({ status, icon }) => {
  const styles = useStyles();
  const { LinearGradient } = useDependencies();
  if (status === 'locked') {
    return (
      <View style={[styles.disc, styles.lockedDisc]}>
        <AppIcon name="lock" size={28} />
      </View>
    );
  }
  const isCompleted = status === 'completed';
  return (
    <View
      style={[styles.disc, isCompleted ? styles.greenEdge : styles.goldEdge]}
    >
      <LinearGradient
        colors={isCompleted ? GRADIENTS.completed : GRADIENTS.gold}
        style={styles.gradient}
      />
      <AppIcon
        name={isCompleted ? 'check-bold' : icon}
        size={32}
        color={isCompleted ? 'onPrimary' : 'onGold'}
      />
    </View>
  );
};

const Connector = ({ side, isTravelled }) => {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={TRAIL_WIDTH} height={CONNECTOR_HEIGHT}>
      <Path
        // iOS keeps the old dash array when the prop is cleared.
        key={isTravelled ? 'solid' : 'dotted'}
        d={CONNECTOR_PATHS[side]}
        fill="none"
        stroke={isTravelled ? colors.accentMuted : colors.progressTrack}
        strokeWidth={6}
        strokeLinecap="round"
        strokeDasharray={isTravelled ? 'none' : [0.1, 12]}
      />
    </Svg>
  );
};

export const PathNode = memo(
  ({
    id,
    title,
    detail,
    icon,
    status,
    side,
    isCurrent,
    hasConnector,
    onPress,
  }) => {
    const styles = useStyles();
    const textStyle = side === 'right' && styles.rightText;
    return (
      <View style={[styles.trail, !hasConnector && styles.trailEnd]}>
        <TapTarget
          accessibilityLabel={`${title}, ${status}`}
          accessibilityHint={detail}
          onPress={() => onPress(id, status)}
          style={[styles.node, side === 'right' && styles.rightNode]}
        >
          <View style={[styles.halo, isCurrent && styles.currentHalo]}>
            <NodeDisc status={status} icon={icon} />
          </View>
          <View style={styles.texts}>
            <AppText
              variant="bodyBold"
              color={status === 'locked' ? 'textMuted' : 'text'}
              style={textStyle}
            >
              {title}
            </AppText>
            <AppText
              variant="caption"
              color={isCurrent ? 'accent' : 'textMuted'}
              style={textStyle}
            >
              {detail}
            </AppText>
          </View>
        </TapTarget>
        {hasConnector && (
          <Connector side={side} isTravelled={status === 'completed'} />
        )}
      </View>
    );
  },
);

const useStyles = createStyleHook(({ colors }) => ({
  trail: { paddingTop: SPACING.xs, width: TRAIL_WIDTH, alignSelf: 'center' },
  trailEnd: { paddingBottom: SPACING.lg },
  node: { ...ROW, gap: SPACING.sm },
  rightNode: { flexDirection: 'row-reverse' },
  texts: { flex: 1 },
  rightText: { textAlign: 'right' },
  halo: {
    ...CENTERED,
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
  },
  currentHalo: { backgroundColor: colors.goldHalo },
  disc: {
    ...CENTERED,
    width: NODE_SIZE,
    height: NODE_SIZE,
    marginTop: -3,
    borderRadius: NODE_SIZE / 2,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: NODE_SIZE / 2 },
  lockedDisc: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 0 ${colors.progressTrack}`,
  },
  greenEdge: { boxShadow: `0 4px 0 ${colors.primaryDeep}` },
  goldEdge: { boxShadow: `0 4px 0 ${colors.goldEdge}` },
}));
