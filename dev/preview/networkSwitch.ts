import type { StoreApi } from 'zustand/vanilla';
import type { DeviceSettings } from '../fakes/deviceSettings';

// The browser fails a request for an unknown scheme without opening a connection.
const UNREACHABLE_URL = 'offline:unreachable';

/** Cuts requests and sockets to the API while the fake phone is offline. */
export function installNetworkSwitch(apiUrl: string, settings: StoreApi<DeviceSettings>): void {
  const apiHost = new URL(apiUrl).host;
  const isApiUrl = (url: string | URL) => new URL(url, location.href).host === apiHost;
  const isCut = (url: string | URL) => !settings.getState().isOnline && isApiUrl(url);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL) {
      super.open(method, isCut(url) ? UNREACHABLE_URL : url);
    }
  };

  const sendFetch = window.fetch.bind(window);
  window.fetch = (input, options) =>
    sendFetch(
      isCut(input instanceof Request ? input.url : input) ? UNREACHABLE_URL : input,
      options,
    );

  // Libraries keep their own reference to WebSocket, so the prototype is what changes. Socket.IO's
  // client sends before it counts as connected, which makes every API socket pass through here.
  const apiSockets = new Set<WebSocket>();
  const sendMessage = WebSocket.prototype.send;
  WebSocket.prototype.send = function sendUnlessCut(data: string) {
    if (isCut(this.url)) {
      this.close();
      return;
    }
    if (isApiUrl(this.url)) {
      apiSockets.add(this);
    }
    sendMessage.call(this, data);
  };
  settings.subscribe(({ isOnline }) => {
    if (!isOnline) {
      apiSockets.forEach(socket => socket.close());
      apiSockets.clear();
    }
  });
}
