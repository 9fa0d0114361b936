/* eslint-disable @react-native/no-deep-imports -- These are the globals that a phone provides. */
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL';

Object.assign(global, { URL, URLSearchParams });

// The entry point of hermesGlobals.check.ts. Each probe loads one library and returns a result.
global.probes = {
  '@mapbox/polyline': () => require('@mapbox/polyline').encode([[38.5, -120.2]]),
  axios: () => require('axios').getUri({ url: '/routes', params: { q: 'café park' } }),
  'date-fns': () => require('date-fns').format(new Date(2030, 5, 1), 'EEE d MMM'),
  entities: () => require('entities').escapeUTF8('Café & <park>'),
  htmlparser2: () => {
    let text = '';
    const handlers = { ontext: content => (text += content) };
    new (require('htmlparser2').Parser)(handlers, { xmlMode: true }).end('<a>Caf&#233; &amp;</a>');
    return text;
  },
  joi: () => {
    const schema = require('joi').string().trim().email({ tlds: false });
    return [schema.validate(' zoë@example.com ').value, schema.validate('zoe@').error.message];
  },
  'jwt-decode': () => require('jwt-decode').jwtDecode('e30.eyJleHAiOjQyfQ.c2ln').exp,
  'p-limit': () => require('p-limit')(1)(async () => 'limited'),
  'p-timeout': () => require('p-timeout')(new Promise(() => {}), 1).catch(error => error.name),
  'socket.io-client': () =>
    require('socket.io-client').io('https://api.example.com', { autoConnect: false }).connected,
  uuid: () => {
    const { v4, v5, version } = require('uuid');
    return [version(v4()), v5('www.example.com', v5.DNS)];
  },
  zustand: () =>
    require('zustand')
      .createStore(() => ({ count: 1 }))
      .getState().count,
};
