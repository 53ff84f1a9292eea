import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

// Expo reads this file without the bundler, so these repeat the palette. A test holds them to it.
const brand = "#FF9470";
const dayPage = "#FFF8F3";
const nightPage = "#17110E";

const androidServices = process.env.GOOGLE_SERVICES_JSON;
const iosServices = process.env.GOOGLE_SERVICES_PLIST;

/** Firebase's plug-ins cannot build without the dairy's own Google services file. */
const crashReports =
  androidServices || iosServices
    ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
    : [];

const config: ExpoConfig = {
  name: "Milkshed",
  slug: "milkshed",
  scheme: "milkshed",
  version: "1.0.0",
  icon: "./assets/icon.png",
  primaryColor: brand,
  userInterfaceStyle: "automatic",
  extra: { serverUrl: process.env.MILKSHED_SERVER_URL },
  ios: {
    bundleIdentifier: "com.milkshed.hauler",
    supportsTablet: true,
    googleServicesFile: iosServices,
    config: { usesNonExemptEncryption: false },
    // HTTPS only, except to a server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: "com.milkshed.hauler",
    googleServicesFile: androidServices,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: brand,
    },
    // A restored backup would bring an old queue and shift to another phone.
    allowBackup: false,
    // expo-task-manager delivers each fix through a persisted job, which requires this.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    // Libraries and the project template ask for these, and Milkshed uses none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 112,
        backgroundColor: dayPage,
        dark: { image: "./assets/splash.png", backgroundColor: nightPage },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission:
          "Milkshed uses the camera to scan the labels on tanks, sample vials, trucks and plants.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Milkshed puts your position on each pickup ticket and shows how far the next farm is.",
        locationAlwaysAndWhenInUsePermission:
          "While you are on shift, Milkshed shows dispatch where your truck is, even with the screen off. It stops when you end your shift.",
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: brand },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sqlite",
    // Firebase's iOS libraries are linked with or without its plug-ins, and need dynamic frameworks.
    ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
    ...crashReports,
  ],
};

/** expo-notifications adds the push entitlement, but Milkshed raises local notifications only. */
const withoutPushEntitlement: ConfigPlugin = (appConfig) =>
  withEntitlementsPlist(appConfig, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

export default withoutPushEntitlement(config);
