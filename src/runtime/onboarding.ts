import Joi from 'joi';
import type { StoreApi } from 'zustand/vanilla';
import { loadPersistedStore } from '../offline/persistedStore';
import type { PermissionService } from '../services/permissions';
import type { KeyValueStorage } from '../services/storage';

export interface OnboardingState {
  isLocationPromptAnswered: boolean;
  /** The first Start has explained background location. */
  isRecordingPromptAnswered: boolean;
}

export async function loadOnboardingStore(
  storage: KeyValueStorage,
  permissions: PermissionService,
): Promise<StoreApi<OnboardingState>> {
  const store = await loadPersistedStore<OnboardingState>(storage, {
    key: 'onboarding',
    version: 1,
    schema: Joi.object({
      isLocationPromptAnswered: Joi.boolean(),
      isRecordingPromptAnswered: Joi.boolean(),
    }),
    initialState: { isLocationPromptAnswered: false, isRecordingPromptAnswered: false },
  });
  if (!store.getState().isLocationPromptAnswered) {
    const permission = await permissions.checkLocation().catch(() => null);
    store.setState({ isLocationPromptAnswered: permission?.status === 'granted' });
  }
  return store;
}
