import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createLearnerRepository } from '../repositories/learnerRepository';
import { DependencyContext } from './DependencyContext';
import { ShowToastContext } from './ToastContext';
import { createLearnerStore } from './learnerStore';

export const LearnerContext = createContext(null);

export const LearnerProvider = ({ children }) => {
  const { storage, content, clock } = use(DependencyContext);
  const showToast = use(ShowToastContext);
  const [store] = useState(() =>
    createLearnerStore({
      repository: createLearnerRepository(storage),
      content,
      clock,
      onSaveError: () =>
        showToast("Progress couldn't be saved", 'alert-circle'),
    }),
  );

  // Retries a failed save on leaving the foreground, also from the error screen.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        store.savePendingChanges();
      }
    });
    return () => subscription.remove();
  }, [store]);

  return <LearnerContext value={store}>{children}</LearnerContext>;
};
