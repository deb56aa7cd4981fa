import { useDeferredValue } from 'react';

/** Mounts `children` in a second render, so that the screen's transition starts sooner. */
export const DeferredContent = ({ children }) =>
  useDeferredValue(true, false) ? children : null;
