const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';
// The 50 MB cache, with room for its keys, its metadata and SQLite's page overhead.
const DATABASE_SIZE_MB = 160;

/**
 * Raises Android's 6 MB limit on the AsyncStorage database.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAsyncStorageSize = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(DATABASE_SIZE_MB) },
    ];
    return gradleConfig;
  });

module.exports = withAsyncStorageSize;
