/**
 * Returns the release's Firebase options and Google Maps keys, or throws an error that names each
 * missing variable. Expo inlines only a literal process.env.EXPO_PUBLIC_… expression. This file is
 * CommonJS because app.config.js loads it without a bundler.
 */
function readSettings() {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
    EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
  };
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`missing environment variables: ${missingNames.join(', ')} (see .env.example)`);
  }
  return {
    firebase: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    googleMaps: {
      androidGoogleMapsApiKey: variables.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
      iosGoogleMapsApiKey: variables.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    },
  };
}

module.exports = { readSettings };
