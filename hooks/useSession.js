import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createUuid } from '../utils/uuid';
import { useDependencies } from './useDependencies';
import { useLearnerStore } from './useLearner';
import { useShowToast } from './useToast';

/**
 * The state, completion and quitting that every session type shares.
 *
 * `state.responses` holds what the learner has answered, `state.summary` is set
 * once the session is saved, and `state.isClosed` triggers onShowSummary.
 */
export const useSession = ({ type, moduleId }, createState, onShowSummary) => {
  const store = useLearnerStore();
  const { clock } = useDependencies();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [quitAction, setQuitAction] = useState(null);
  const [state, setState] = useState(() => ({
    startedAt: clock.getCurrentTime(),
    responses: [],
    summary: null,
    isClosed: false,
    ...createState(store.getState()),
  }));
  const consumedStateRef = useRef(null);

  /** Runs createChanges once per state, so a repeated tap has no effect. */
  const updateState = createChanges => {
    if (consumedStateRef.current !== state && !state.isClosed) {
      consumedStateRef.current = state;
      setState({ ...state, ...createChanges() });
    }
  };

  const saveSession = answers =>
    store.finishSession({
      id: createUuid(),
      type,
      moduleId,
      startedAt: state.startedAt,
      answers,
    });

  const closeSession = () => updateState(() => ({ isClosed: true }));

  usePreventRemove(
    state.responses.length > 0 && !state.isClosed,
    ({ data }) => {
      if (state.summary) {
        closeSession();
      } else {
        // Going back from the confirmation dismisses it.
        setQuitAction(quitAction ? null : data.action);
      }
    },
  );

  const showSummary = useEffectEvent(() => onShowSummary(state.summary));
  useEffect(() => {
    if (state.isClosed) {
      showSummary();
    }
  }, [state.isClosed]);

  const quitConfirmation = {
    isVisible: quitAction !== null,
    onCancel: () => setQuitAction(null),
    onConfirm: () => {
      setQuitAction(null);
      for (const { title, icon } of store.quitSession()) {
        showToast(`New achievement: ${title}`, icon);
      }
      navigation.dispatch(quitAction);
    },
  };

  return { state, updateState, saveSession, closeSession, quitConfirmation };
};
