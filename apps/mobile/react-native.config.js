const { existsSync } = require('node:fs');
const { join } = require('node:path');

// Firebase's native code needs its project file, so a platform without one is built without Firebase.
const platforms = {
  ...(!existsSync(join(__dirname, 'GoogleService-Info.plist')) && { ios: null }),
  ...(!existsSync(join(__dirname, 'google-services.json')) && { android: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
