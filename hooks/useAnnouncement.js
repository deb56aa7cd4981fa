import { useEffect } from 'react';
import { useDependencies } from './useDependencies';

/**
 * Has the screen reader speak a non-empty `message` once it has stayed the same
 * for `delayMs`.
 */
export const useAnnouncement = (message, delayMs = 0) => {
  const { announce } = useDependencies();
  useEffect(() => {
    if (message) {
      const timer = setTimeout(() => announce(message), delayMs);
      return () => clearTimeout(timer);
    }
  }, [announce, message, delayMs]);
};
