// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

// babel.config.js inlines these variables when the bundle is built.
const services = createNativeServices({
  apiUrl: process.env.PRAMBLE_API_URL,
  sentryDsn: process.env.PRAMBLE_SENTRY_DSN,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
