const { version } = require("./package.json");

const APP_ID = "dk.fyraften.app";
const BACKGROUND_COLORS = { light: "#FFFCF8", dark: "#160E22", night: "#2A1740" };
const PERMISSION_REASONS = {
  camera: "Fyraften uses the camera for your card photo, your proof of work and venue photos.",
  photos: "Fyraften lets you choose your card photo, your proof of work and venue photos.",
  location:
    "Fyraften uses your location to show venues near you, or to place your own venue on the map."
};
// Libraries and the project template request these by default; the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "ACCESS_BACKGROUND_LOCATION",
  "ACTIVITY_RECOGNITION"
];

module.exports = () => ({
  name: "Fyraften",
  slug: "fyraften",
  version,
  scheme: "fyraften",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/brand/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: "./assets/brand/icon.png", dark: "./assets/brand/icon-dark.png" },
    config: { usesNonExemptEncryption: false }
  },
  android: {
    package: APP_ID,
    // A restored backup would hold a session without its tokens.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      monochromeImage: "./assets/brand/adaptive-icon-monochrome.png",
      backgroundColor: BACKGROUND_COLORS.night
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`)
  },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission: PERMISSION_REASONS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false
      }
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_REASONS.camera,
        photosPermission: PERMISSION_REASONS.photos,
        microphonePermission: false
      }
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: PERMISSION_REASONS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false
      }
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/brand/splash.png",
        imageWidth: 180,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: "./assets/brand/splash-dark.png", backgroundColor: BACKGROUND_COLORS.dark }
      }
    ],
    "@react-native-community/datetimepicker"
  ],
  extra: {
    firebase: {
      apiKey: requireVariable("FIREBASE_API_KEY"),
      appId: requireVariable("FIREBASE_APP_ID"),
      projectId: requireVariable("FIREBASE_PROJECT_ID")
    },
    bugsnag: { apiKey: requireVariable("BUGSNAG_API_KEY") },
    contactEmail: requireVariable("CONTACT_EMAIL"),
    eas: { projectId: process.env.EAS_PROJECT_ID }
  }
});

function requireVariable(name) {
  if (!process.env[name])
    throw new Error(`Environment variable ${name} is not set; see mobile/.env.example`);
  return process.env[name];
}
