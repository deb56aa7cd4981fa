import { useEffect } from 'react';
import { useDependencies } from './useDependencies';

/** Has the screen reader speak `message` whenever it changes to a non-empty value. */
export const useAnnouncement = message => {
  const { announce } = useDependencies();
  useEffect(() => {
    if (message) {
      announce(message);
    }
  }, [announce, message]);
};
