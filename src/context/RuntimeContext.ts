import { createContext } from 'react';
import type { AppRuntime } from '../runtime/appRuntime';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
