import { useCallback, useDeferredValue, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { AppText, FontScaleLimit } from '../components/AppText';
import { FilterRow } from '../components/ChoicePills';
import { DeferredContent } from '../components/DeferredContent';
import { GlossaryList } from '../components/GlossaryList';
import { MascotMessage } from '../components/MascotMessage';
import { PillButton } from '../components/PillButton';
import {
  BarScreen,
  ContentScroll,
  ScreenFooter,
} from '../components/ScreenLayout';
import { SearchField } from '../components/SearchPill';
import { TopBar } from '../components/TopBar';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useGlossaryRows } from '../hooks/useGlossaryRows';
import { useLearner } from '../hooks/useLearner';
import { ROUTES } from '../navigation/routeNames';
import { REVIEW_STEP } from '../services/nextStep';
import { describeWeakPractice } from '../services/stepTexts';
import { describeStrength } from '../services/termStrength';
import { STRENGTH_LABELS } from '../utils/labels';
import { formatCount } from '../utils/numbers';

// Announcements queue, so the result count waits for a pause in typing.
const TYPING_PAUSE_MS = 800;

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  ...['weak', 'learning', 'mastered'].map(value => ({
    value,
    label: STRENGTH_LABELS[value],
  })),
];

const EMPTY_FILTER_TEXTS = {
  weak: {
    pose: 'celebrating',
    title: 'No weak terms',
    message: 'Terms that you get wrong wait here for extra practice.',
  },
  learning: {
    title: 'Nothing in progress',
    message: 'Study some flashcards and their terms will appear here.',
  },
  mastered: {
    title: 'Nothing mastered yet',
    message:
      'A term is mastered once you can leave a week between its reviews.',
  },
};

const EmptyResults = ({ query, filter, unfilteredCount, onShowAll }) => {
  if (unfilteredCount === 0) {
    return (
      <MascotMessage
        pose="thinking"
        title="No term found"
        message="Check the spelling, or try one word or an acronym, such as CSRD."
      />
    );
  }
  const texts = query
    ? {
        pose: 'thinking',
        title: `No ${filter} term matches`,
        message: `Your search finds ${formatCount(unfilteredCount, 'other term')}.`,
      }
    : EMPTY_FILTER_TEXTS[filter];
  return (
    <MascotMessage {...texts}>
      <PillButton
        label="Show all"
        variant="secondary"
        isCompact
        onPress={onShowAll}
      />
    </MascotMessage>
  );
};

export const GlossaryScreen = ({ navigation, route }) => {
  const { cardStates } = useLearner().learnerData;
  const [typedText, setTypedText] = useState('');
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const query = useDeferredValue(typedText.trim());
  const { rows, unfilteredCount } = useGlossaryRows(query, filter, cardStates);
  useAnnouncement(query && formatCount(rows.length, 'result'), TYPING_PAUSE_MS);

  const getStrengthProps = useCallback(
    termId => describeStrength(cardStates.get(termId)),
    [cardStates],
  );

  const openTerm = useCallback(
    termId => {
      Keyboard.dismiss();
      navigation.navigate(ROUTES.TERM_DETAIL, { termId });
    },
    [navigation],
  );

  const practiseWeakTerms = () => {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.FLASHCARDS, {
      ...REVIEW_STEP,
      isWeakOnly: true,
    });
  };

  return (
    <BarScreen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <TopBar title="Glossary" onBack={navigation.goBack}>
          <SearchField
            value={typedText}
            autoFocus={!route.params?.filter}
            onChangeText={setTypedText}
          />
        </TopBar>
        <FilterRow
          accessibilityLabel="Filter by strength"
          options={FILTER_OPTIONS}
          selectedValue={filter}
          onSelect={setFilter}
        />
        <View style={styles.container}>
          {rows.length > 0 ? (
            <DeferredContent>
              <GlossaryList
                rows={rows}
                searchKey={`${filter}:${query}`}
                getStrengthProps={getStrengthProps}
                onTermPress={openTerm}
              />
            </DeferredContent>
          ) : (
            <ContentScroll>
              <EmptyResults
                query={query}
                filter={filter}
                unfilteredCount={unfilteredCount}
                onShowAll={() => setFilter('all')}
              />
            </ContentScroll>
          )}
        </View>
        {filter === 'weak' && !query && rows.length > 0 && (
          <ScreenFooter fadeColor="background">
            <FontScaleLimit>
              <AppText variant="caption" color="textMuted" isCentered>
                Get a term right on a later day to clear it.
              </AppText>
              <PillButton
                label={describeWeakPractice(rows.length)}
                onPress={practiseWeakTerms}
              />
            </FontScaleLimit>
          </ScreenFooter>
        )}
      </KeyboardAvoidingView>
    </BarScreen>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});
