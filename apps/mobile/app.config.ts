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
  ios: { bundleIdentifier: applicationId, buildNumber, googleServicesFile: iosServicesFile },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    googleServicesFile: androidServicesFile,
    // The cache holds passcodes, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: tokens.dark.accent,
    },
  },
  plugins: [
    "expo-router",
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
