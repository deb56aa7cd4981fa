import { useState } from 'react';
import { SegmentedPicker } from '../components/ChoicePills';
import { ActionRow } from '../components/IconRow';
import { PillButton } from '../components/PillButton';
import { ResetDialog } from '../components/ResetDialog';
import { BarScreen, ContentScroll } from '../components/ScreenLayout';
import { RowCard, SurfaceCard } from '../components/SurfaceCard';
import { ToggleIndicator } from '../components/ToggleIndicator';
import { TopBar } from '../components/TopBar';
import { useContent } from '../hooks/useDependencies';
import { useLearnerStore, useProfileField } from '../hooks/useLearner';
import { ROUTES } from '../navigation/routeNames';
import { DAILY_GOALS_XP } from '../utils/constants';
import { formatCount } from '../utils/numbers';

const GOAL_OPTIONS = DAILY_GOALS_XP.map(value => ({
  value,
  label: `${value} XP`,
}));
const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const ProfileChoice = ({ title, fieldName, options }) => {
  const store = useLearnerStore();
  const selectedValue = useProfileField(fieldName);
  return (
    <SurfaceCard title={title}>
      <SegmentedPicker
        accessibilityLabel={title}
        options={options}
        selectedValue={selectedValue}
        onSelect={value => store.updateProfile({ [fieldName]: value })}
      />
    </SurfaceCard>
  );
};

export const SettingsScreen = ({ navigation }) => {
  const content = useContent();
  const store = useLearnerStore();
  const isSoundOn = useProfileField('sound');
  const [isResetVisible, setIsResetVisible] = useState(false);

  return (
    <BarScreen>
      <TopBar title="Settings" />
      <ContentScroll>
        <ProfileChoice
          title="Daily goal"
          fieldName="dailyGoalXp"
          options={GOAL_OPTIONS}
        />
        <ProfileChoice
          title="Theme"
          fieldName="theme"
          options={THEME_OPTIONS}
        />
        <RowCard>
          <ActionRow
            icon={isSoundOn ? 'volume-high' : 'volume-off'}
            title="Sound"
            detail="Short effects during lessons"
            accessibilityRole="switch"
            aria-checked={isSoundOn}
            accessory={<ToggleIndicator isOn={isSoundOn} />}
            onPress={() => store.updateProfile({ sound: !isSoundOn })}
          />
          <ActionRow
            icon="shield-lock-outline"
            title="Privacy"
            detail="Nothing leaves this phone"
            onPress={() => navigation.navigate(ROUTES.PRIVACY)}
          />
          <ActionRow
            icon="book-open-variant"
            title="Content version"
            detail={`${content.version} · ${formatCount(content.terms.length, 'term')}`}
            onPress={() => navigation.navigate(ROUTES.CONTENT_INFO)}
          />
          <ActionRow
            icon="file-certificate-outline"
            title="Licences"
            detail="Open-source code and fonts"
            onPress={() => navigation.navigate(ROUTES.LICENCES)}
          />
        </RowCard>
        <PillButton
          label="Reset progress"
          variant="danger"
          onPress={() => setIsResetVisible(true)}
        />
      </ContentScroll>
      {isResetVisible && (
        <ResetDialog
          onReset={store.resetProgress}
          onDismiss={() => setIsResetVisible(false)}
        />
      )}
    </BarScreen>
  );
};
