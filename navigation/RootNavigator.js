import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TransitionGuard } from '../components/TransitionGuard';
import { useProfileField } from '../hooks/useLearner';
import { useTheme } from '../hooks/useTheme';
import { ContentInfoScreen } from '../screens/ContentInfoScreen';
import { ExpertChallengeScreen } from '../screens/ExpertChallengeScreen';
import { FirstLaunchScreen } from '../screens/FirstLaunchScreen';
import { FlashcardScreen } from '../screens/FlashcardScreen';
import { GlossaryScreen } from '../screens/GlossaryScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { ModuleDetailScreen } from '../screens/ModuleDetailScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { QuestionScreen } from '../screens/QuestionScreen';
import { SessionSummaryScreen } from '../screens/SessionSummaryScreen';
import { TermDetailScreen } from '../screens/TermDetailScreen';
import { AppTabNavigator } from './AppTabNavigator';
import { ROUTES } from './routeNames';

const Stack = createNativeStackNavigator();

// Getters, so that Metro's inline requires load a screen when it first opens.
const FIRST_LAUNCH_SCREENS = { [ROUTES.FIRST_LAUNCH]: () => FirstLaunchScreen };
const ONBOARDED_SCREENS = {
  [ROUTES.TABS]: () => AppTabNavigator,
  [ROUTES.MODULE_DETAIL]: () => ModuleDetailScreen,
  [ROUTES.FLASHCARDS]: () => FlashcardScreen,
  [ROUTES.QUESTIONS]: () => QuestionScreen,
  [ROUTES.SUMMARY]: () => SessionSummaryScreen,
  [ROUTES.EXPERT_CHALLENGE]: () => ExpertChallengeScreen,
  [ROUTES.GLOSSARY]: () => GlossaryScreen,
  [ROUTES.TERM_DETAIL]: () => TermDetailScreen,
  [ROUTES.PRIVACY]: () => PrivacyScreen,
  [ROUTES.CONTENT_INFO]: () => ContentInfoScreen,
  [ROUTES.LICENCES]: () => LicencesScreen,
};

const GuardedScreen = ({ isLaunchScreen, children }) => (
  <TransitionGuard
    transitionKey={useIsFocused()}
    isInitiallySettled={isLaunchScreen}
  >
    {children}
  </TransitionGuard>
);

export const RootNavigator = () => {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useProfileField('onboarded');
  const screens = isOnboarded ? ONBOARDED_SCREENS : FIRST_LAUNCH_SCREENS;
  const hasLaunchedRef = useRef(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );

  const renderScreenLayout = ({ children }) => (
    <GuardedScreen isLaunchScreen={!hasLaunchedRef.current}>
      {children}
    </GuardedScreen>
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => {
        hasLaunchedRef.current = true;
      }}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
