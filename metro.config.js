const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const dotenv = require('dotenv');

dotenv.config({ path: path.join(__dirname, '.env'), quiet: true });

const serverDirectory = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a change must invalidate the transform cache.
  cacheVersion: JSON.stringify([process.env.PRAMBLE_API_URL, process.env.PRAMBLE_SENTRY_DSN]),
  resolver: {
    // The server has its own node_modules, which Metro must neither watch nor bundle.
    blockList: [new RegExp(`^${serverDirectory.replace(/[\\.+()[\]]/g, '\\$&')}`)],
  },
});
