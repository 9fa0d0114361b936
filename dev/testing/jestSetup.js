const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

// Screens load from a loopback server, so the first render can outlast the default second.
configure({ asyncUtilTimeout: 15_000 });

// Responses arrive between a test's steps, outside any act scope.
notifyManager.setNotifyFunction(notify => act(notify));
