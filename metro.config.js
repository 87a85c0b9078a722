const {readFileSync} = require('node:fs');
const {parseEnv} = require('node:util');

const {getDefaultConfig} = require('expo/metro-config');

// Only release bundles use this file. Without the check, a missing variable
// would first show as a crash at launch.
const missingVariables = Object.keys(
  parseEnv(readFileSync(require.resolve('./.env.example'), 'utf8')),
).filter(name => !process.env[name]?.trim());

if (missingVariables.length > 0) {
  throw new Error(
    `Missing in .env: ${missingVariables.join(', ')}. See docs/deployment.md.`,
  );
}

module.exports = getDefaultConfig(__dirname);
