import { createContext, use, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DURATIONS_MS } from '../theme/layout';

const RestartGuardContext = createContext(null);

/**
 * Ignores touches while the content for `transitionKey` is appearing, so that
 * the second tap of a double tap cannot land on a control that just arrived.
 */
export const TransitionGuard = ({
  transitionKey,
  isInitiallySettled = true,
  children,
}) => {
  const [settledKey, setSettledKey] = useState(
    isInitiallySettled ? transitionKey : null,
  );
  const isSettled = settledKey === transitionKey;
  const restartGuard = useCallback(() => setSettledKey(null), []);

  useEffect(() => {
    if (!isSettled) {
      const timer = setTimeout(
        () => setSettledKey(transitionKey),
        DURATIONS_MS.transition,
      );
      return () => clearTimeout(timer);
    }
  }, [isSettled, transitionKey]);

  return (
    <View
      collapsable={false}
      style={[styles.guard, !isSettled && styles.blocked]}
    >
      <RestartGuardContext value={restartGuard}>{children}</RestartGuardContext>
    </View>
  );
};

/** For an overlay: guards the controls that its removal uncovers. */
export const useGuardOnUnmount = () => {
  const restartGuard = use(RestartGuardContext);
  useEffect(() => restartGuard, [restartGuard]);
};

const styles = StyleSheet.create({
  guard: { flex: 1 },
  // With 'none', iOS would also refuse keyboard focus to a field inside.
  blocked: { pointerEvents: 'box-only' },
});
