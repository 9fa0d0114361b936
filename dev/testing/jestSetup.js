/* global afterEach */
require('@testing-library/react-native/dont-cleanup-after-each');
const { cleanupAsync, configure } = require('@testing-library/react-native');

require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

// Screens load from a loopback server, so the first render can outlast the default second.
configure({ asyncUtilTimeout: 15_000 });

// The automatic cleanup yields to the event loop before it unmounts, which lets pending timers,
// such as the tab navigator's, update the screens outside act.
afterEach(cleanupAsync);
