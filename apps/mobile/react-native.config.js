const { existsSync } = require("node:fs");
const { join } = require("node:path");

// Gradle and CocoaPods run this file without Expo's CLI, and it must agree with app.config.ts.
const environmentFile = join(__dirname, ".env");
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

// Firebase's native code cannot start without its services file, so it links only with one.
const platforms = {
  ...(process.env.GOOGLE_SERVICES_JSON ? {} : { android: null }),
  ...(process.env.GOOGLE_SERVICES_PLIST ? {} : { ios: null }),
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
