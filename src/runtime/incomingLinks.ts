import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';

export interface IncomingLinkState {
  /** The latest link or pressed notification. It waits here until the user has signed in. */
  pendingUrl: string | null;
}

export function watchIncomingLinks(services: Services): StoreApi<IncomingLinkState> {
  const store = createStore<IncomingLinkState>(() => ({ pendingUrl: null }));
  function receiveUrl(pendingUrl: string | null) {
    if (pendingUrl) {
      store.setState({ pendingUrl });
    }
  }
  services.links.getInitialUrl().then(receiveUrl, services.crashReporter.reportError);
  services.links.onUrl(receiveUrl);
  services.push.onMessage(message => receiveUrl(message.url));
  return store;
}
