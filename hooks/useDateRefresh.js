import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from './useDependencies';
import { useLearnerStore } from './useLearner';

const MINUTE_MS = 60000;

/** Keeps the store's date current at midnight and on return to the foreground. */
export const useDateRefresh = () => {
  const store = useLearnerStore();
  const { clock } = useDependencies();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        store.refreshDate();
      }
    });
    return () => subscription.remove();
  }, [store]);

  // Midnight falls on a whole minute in every time zone.
  useEffect(() => {
    let timer;
    const scheduleRefresh = () => {
      const elapsedMs = Date.parse(clock.getCurrentTime()) % MINUTE_MS;
      timer = setTimeout(() => {
        store.refreshDate();
        scheduleRefresh();
      }, MINUTE_MS - elapsedMs);
    };
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [store, clock]);
};
