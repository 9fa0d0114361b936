const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const serverDirectory = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The server has its own node_modules, which Metro must neither watch nor bundle.
    blockList: [new RegExp(`^${serverDirectory.replace(/[\\.+()[\]]/g, '\\$&')}`)],
  },
});
