import assert from 'node:assert/strict';
import { randomFillSync } from 'node:crypto';
import { before, test } from 'node:test';
import { createContext, runInContext } from 'node:vm';
import { buildReleaseBundle, readText } from './commands';

// The npm package has Hermes's compiler but not its runtime. These checks run Metro's output on V8
// with a phone's globals: no TextDecoder, Buffer, structuredClone, crypto.subtle or DOM.
const context = createContext({
  // Provided by Hermes.
  atob,
  btoa,
  TextEncoder,
  // Provided by React Native.
  clearTimeout,
  setImmediate,
  setTimeout,
  nativeModuleProxy: {},
  navigator: { product: 'ReactNative' },
  // Provided by react-native-get-random-values in index.js.
  crypto: { getRandomValues: randomFillSync },
});

const EXPECTED_RESULTS = {
  '@mapbox/polyline': '_p~iF~ps|U',
  axios: '/routes?q=caf%C3%A9+park',
  'date-fns': 'Sat 1 Jun',
  entities: 'Café &amp; &lt;park&gt;',
  htmlparser2: 'Café &',
  joi: ['zoë@example.com', '"value" must be a valid email'],
  'jwt-decode': 42,
  'p-limit': 'limited',
  'p-timeout': 'TimeoutError',
  'socket.io-client': false,
  uuid: [4, '2ed6657d-e927-568b-95e1-2665a8aea6a2'],
  zustand: 1,
};

before(async () => {
  runInContext(
    `var global = globalThis, self = globalThis, window = globalThis;
    delete Array.prototype.toSorted;
    delete Object.groupBy;
    delete globalThis.WebAssembly;`,
    context,
  );
  runInContext(readText(await buildReleaseBundle('dev/native/libraryProbes.js', 'ios')), context);
});

for (const [library, expectedResult] of Object.entries(EXPECTED_RESULTS)) {
  test(`${library} runs with only a phone's globals`, async () => {
    const result = await runInContext(`probes['${library}']()`, context);
    // The context's arrays have another prototype.
    assert.deepEqual(structuredClone(result), expectedResult);
  });
}
