const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Babel writes the relay's address into the code, and Metro's cache would keep an old one.
const settings = readdirSync(__dirname)
  .filter(name => name.startsWith('.env'))
  .map(name => readFileSync(path.join(__dirname, name), 'utf8'));
const cacheVersion = createHash('sha256')
  .update(JSON.stringify([settings, process.env.ASSISTANT_RELAY_URL]))
  .digest('hex');

module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion });
