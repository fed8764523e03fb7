const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const serverUrl = process.env.SPRUCELINE_SERVER_URL ?? '';
if (serverUrl && URL.parse(serverUrl)?.protocol !== 'https:') {
  throw new Error(
    `SPRUCELINE_SERVER_URL must be an https:// URL, but is "${serverUrl}".`,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the URL, so a change must invalidate the transform cache.
  cacheVersion: `server=${serverUrl}`,
});
