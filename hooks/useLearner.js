import { useNavigation } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { LearnerContext } from '../context/LearnerContext';

export const useLearnerStore = () => use(LearnerContext);

/**
 * Returns { learnerData, today } to a screen. A screen that is not focused
 * does not re-render; it catches up when it regains focus.
 */
export const useLearner = () => {
  const store = useLearnerStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    onChange => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, store.getState);
};

/** Returns one Profile field, and re-renders only when that field changes. */
export const useProfileField = fieldName => {
  const store = useLearnerStore();
  return useSyncExternalStore(
    store.subscribe,
    () => store.getState().learnerData.profile[fieldName],
  );
};
