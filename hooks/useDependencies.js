import { use } from 'react';
import { DependencyContext } from '../context/DependencyContext';

export const useDependencies = () => use(DependencyContext);

export const useContent = () => useDependencies().content;
