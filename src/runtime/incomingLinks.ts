import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';

export interface IncomingLinkState {
  /** The latest link or pressed notification. It waits here until the user has signed in. */
  pendingUrl: string | null;
}

export function watchIncomingLinks(services: Services): StoreApi<IncomingLinkState> {
  const store = createStore<IncomingLinkState>(() => ({ pendingUrl: null }));
  services.links.onUrl(url => store.setState({ pendingUrl: url }));
  services.push.onMessage(message => store.setState({ pendingUrl: message.url }));
  return store;
}

/** Call on every mount: Android can open a link in a new activity of a running process. */
export async function receiveInitialUrl(
  services: Services,
  store: StoreApi<IncomingLinkState>,
): Promise<void> {
  const pendingUrl = await services.links.getInitialUrl();
  if (pendingUrl) {
    store.setState({ pendingUrl });
  }
}
