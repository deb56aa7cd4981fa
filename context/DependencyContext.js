import { createContext, useState } from 'react';
import { createContentRepository } from '../repositories/contentRepository';

export const DependencyContext = createContext(null);

/** Provides the props of App, with `content` wrapped in its repository. */
export const DependencyProvider = ({ dependencies, children }) => {
  const [value] = useState(() => ({
    ...dependencies,
    content: createContentRepository(dependencies.content),
  }));
  return <DependencyContext value={value}>{children}</DependencyContext>;
};
