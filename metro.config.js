// The API address is validated here because `expo export` reads app.config.ts before the .env files.
const { getDefaultConfig } = require('expo/metro-config');

const isReleaseBuild =
  process.env.APP_VARIANT !== 'development' || process.env.NODE_ENV === 'production';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
// Route paths are appended to the address, so it cannot have a query or a fragment.
const isHttpsBaseUrl = /^https:\/\/[^\s?#]+$/.test(apiUrl) && URL.canParse(apiUrl);

if (isReleaseBuild && !isHttpsBaseUrl) {
  console.error(
    `A release build requires an https:// base URL in EXPO_PUBLIC_API_URL; got ${JSON.stringify(apiUrl)}.`,
  );
  process.exit(1);
}

const config = getDefaultConfig(__dirname);
// Babel inlines the address, and Metro's transform cache key omits environment variables.
config.cacheVersion = apiUrl;
module.exports = config;
