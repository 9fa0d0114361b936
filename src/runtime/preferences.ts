import Joi from 'joi';
import type { StoreApi } from 'zustand/vanilla';
import { loadPersistedStore } from '../offline/persistedStore';
import type { KeyValueStorage } from '../services/storage';

export interface DevicePreferences {
  theme: 'system' | 'light' | 'dark';
}

export function loadDevicePreferences(
  storage: KeyValueStorage,
): Promise<StoreApi<DevicePreferences>> {
  return loadPersistedStore<DevicePreferences>(storage, {
    key: 'preferences',
    version: 1,
    schema: Joi.object({ theme: Joi.valid('system', 'light', 'dark') }),
    initialState: { theme: 'system' },
  });
}
