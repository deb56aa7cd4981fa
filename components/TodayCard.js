import { StyleSheet, View } from 'react-native';
import { ROW, SPACING } from '../theme/layout';
import { AcornMascot } from './AcornMascot';
import { AppIcon } from './AppIcon';
import { AppText, FontScaleLimit } from './AppText';
import { PillButton } from './PillButton';
import { RowCard } from './SurfaceCard';
import { TapTarget } from './TapTarget';

const SecondaryAction = ({ icon, title, detail, actionLabel, onPress }) => (
  <TapTarget
    accessibilityLabel={`${title}, ${detail}, ${actionLabel}`}
    onPress={onPress}
    style={styles.secondary}
  >
    <AppIcon name={icon} size={20} color="accent" />
    <AppText variant="caption" color="textMuted" style={styles.texts}>
      <AppText variant="captionBold">{title}</AppText> · {detail}
    </AppText>
    <AppText variant="captionBold" color="accent">
      {actionLabel}
    </AppText>
  </TapTarget>
);

/** Each action is { icon, title, detail, actionLabel, step }; `lead` may lack a step. */
export const TodayCard = ({ isDone, lead, secondary, onStart }) => (
  <FontScaleLimit>
    <RowCard>
      <View style={styles.lead}>
        <AcornMascot pose={isDone ? 'celebrating' : 'idle'} size={52} />
        <View style={styles.texts}>
          <AppText variant="bodyBold" isHeading>
            {lead.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {lead.detail}
          </AppText>
        </View>
        {lead.step && (
          <PillButton
            label={lead.actionLabel}
            accessibilityLabel={`${lead.actionLabel}, ${lead.detail}`}
            isCompact
            variant={isDone ? 'secondary' : 'primary'}
            onPress={() => onStart(lead.step)}
          />
        )}
      </View>
      {secondary && (
        <SecondaryAction
          {...secondary}
          onPress={() => onStart(secondary.step)}
        />
      )}
    </RowCard>
  </FontScaleLimit>
);

const styles = StyleSheet.create({
  lead: { ...ROW, gap: SPACING.sm, padding: SPACING.md },
  texts: { flex: 1 },
  secondary: {
    ...ROW,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
