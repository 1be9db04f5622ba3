import type { ExpoConfig } from "expo/config";

import tokens from "./lib/tokens.json";
import packageJson from "./package.json";

type Plugins = NonNullable<ExpoConfig["plugins"]>;

const applicationId = process.env.APPLICATION_ID ?? "app.gatepost";
const buildNumber = process.env.BUILD_NUMBER ?? "1";
const androidServicesFile = process.env.GOOGLE_SERVICES_JSON;
const iosServicesFile = process.env.GOOGLE_SERVICES_PLIST;

const CAMERA_PERMISSION =
  "Gatepost uses the camera to scan passes and take photos that you attach.";

// Libraries add these to the merged manifest. WRITE_EXTERNAL_STORAGE stays, because
// expo-image-picker cannot take a photo without it on Android 9 and older.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // From androidx.biometric, a dependency of expo-secure-store.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // From the install referrer client, a dependency of expo-application.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // From ShortcutBadger, a dependency of expo-notifications. The app sets no launcher badge.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

// These plugins fail without the Firebase services files.
const CRASHLYTICS_PLUGINS: Plugins = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

const config: ExpoConfig = {
  name: "Gatepost",
  slug: "gatepost",
  scheme: "gatepost",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  primaryColor: tokens.dark.accent,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    googleServicesFile: iosServicesFile,
    infoPlist: {
      // The share sheet's Save Image action requires this key.
      NSPhotoLibraryAddUsageDescription:
        "Gatepost saves a pass or a receipt to your photos when you ask it to.",
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    googleServicesFile: androidServicesFile,
    // The cache holds passcodes, which must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: tokens.dark.accent,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: "Gatepost attaches only the photos that you choose.",
        microphonePermission: false,
      },
    ],
    "@react-native-community/datetimepicker",
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: tokens.dark.accent },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/logo.png",
        imageWidth: 112,
        backgroundColor: tokens.light.background,
        dark: { backgroundColor: tokens.dark.background },
      },
    ],
    ...(androidServicesFile || iosServicesFile ? CRASHLYTICS_PLUGINS : []),
  ],
};

export default config;
