require('@testing-library/react-native/dont-cleanup-after-each');
const { notifyManager } = require('@tanstack/react-query');
const { act, cleanupAsync, configure } = require('@testing-library/react-native');

require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

// Screens load from a loopback server, so the first render can outlast the default second.
configure({ asyncUtilTimeout: 15_000 });

// Responses arrive between a test's steps, outside any act scope.
notifyManager.setNotifyFunction(notify => act(notify));

// The automatic cleanup yields to the event loop before it unmounts, which lets pending timers,
// such as the tab navigator's, update the screens outside act.
afterEach(cleanupAsync);
