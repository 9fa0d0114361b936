import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

/**
 * Without configuredUrl, a debug build uses the host that served its JavaScript, which an emulator
 * or a phone on the LAN can already reach. babel.config.js requires configuredUrl in release builds.
 */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const metroHostname = new URL(scriptURL).hostname || 'localhost';
  return `http://${metroHostname}:${DEVELOPMENT_API_PORT}`;
}
