import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DURATIONS_MS } from '../theme/layout';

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

  useEffect(() => {
    const timer = setTimeout(
      () => setSettledKey(transitionKey),
      DURATIONS_MS.transition,
    );
    return () => clearTimeout(timer);
  }, [transitionKey]);

  return (
    <View
      collapsable={false}
      style={[styles.guard, settledKey !== transitionKey && styles.blocked]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  guard: { flex: 1 },
  blocked: { pointerEvents: 'none' },
});
