const {
  withSentryExcludeServerOnlyResolver,
  withSentryFeedbackResolver,
  withSentryResolver,
} = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

// Sentry's SDK also contains browser and server features, which cannot run on a phone.
const INCLUDE_WEB_REPLAY = false;
const INCLUDE_WEB_FEEDBACK = false;

let config = getDefaultConfig(__dirname);
config = withSentryResolver(config, INCLUDE_WEB_REPLAY);
config = withSentryFeedbackResolver(config, INCLUDE_WEB_FEEDBACK);
module.exports = withSentryExcludeServerOnlyResolver(config);
