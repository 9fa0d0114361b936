import Joi from 'joi';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/storage';
import { parseStoredJson } from '../utils/parseStoredJson';

interface PersistedStoreOptions<State> {
  key: string;
  version: number;
  schema: Joi.ObjectSchema<State>;
  /** Also supplies any key that the stored state lacks. */
  initialState: State;
}

/** A store for preferences. A failed write keeps the change until the app closes. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  { key, version, schema, initialState }: PersistedStoreOptions<State>,
): Promise<StoreApi<State>> {
  const envelopeSchema = Joi.object<{ version: number; state: State }>({
    version: Joi.valid(version).required(),
    state: schema.required(),
  });
  const stored = parseStoredJson(await storage.getItem(key).catch(() => null), envelopeSchema);
  const store = createStore<State>(() => ({ ...initialState, ...stored?.state }));
  store.subscribe(state => {
    storage.setItem(key, JSON.stringify({ version, state })).catch(() => {});
  });
  return store;
}
