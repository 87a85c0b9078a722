const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

exports.createMetroConfig = projectDirectory => {
  const config = getDefaultConfig(projectDirectory);
  // Without the repository root, edits in src/ never reload.
  config.watchFolders = [path.resolve(__dirname, '..')];
  // The emulators create and rename directories there while Metro watches.
  config.resolver.blockList.push(/\.local[\\/]stack-\d+/);
  return config;
};
