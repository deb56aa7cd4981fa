import { createContext, use, useState } from 'react';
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
  return <LearnerContext value={store}>{children}</LearnerContext>;
};
