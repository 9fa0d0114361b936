import { createContext } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '../api/client';
import type { CurrentUser } from '../api/credentials';
import type { UserScope } from '../runtime/userScope';
import type { Units } from '../utils/formatMeasurements';
import { useRequiredContext } from './useRequiredContext';

export const UserScopeContext = createContext<UserScope | null>(null);

export function useUserScope(): UserScope {
  return useRequiredContext(UserScopeContext, 'UserScopeContext');
}

export function useApi(): ApiClient {
  return useUserScope().api;
}

export function useCurrentUser(): CurrentUser {
  return useStore(useUserScope().userStore);
}

export function useUnits(): Units {
  return useStore(useUserScope().userStore, user => user.units);
}
