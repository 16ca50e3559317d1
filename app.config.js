const { version } = require("./package.json");

const IMAGES = "./src/shared/assets/images";
const APP_ID = process.env.APP_ID ?? "app.dailybriefing";
// iOS knows a font by its PostScript name and Android by its file's, which here are the same.
const FONTS = ["Regular", "Medium", "SemiBold", "Bold"].map(
  (weight) => `pretendard-std/dist/public/static/PretendardStd-${weight}.otf`,
);

module.exports = {
  name: "Daily Briefing",
  slug: "daily-briefing",
  version,
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${IMAGES}/icon.png`,
  extra: { apiUrl: process.env.API_URL },
  locales: {
    ru: {
      ios: {
        CFBundleDisplayName: "Сводка дня",
        NSLocationWhenInUseUsageDescription:
          "Чтобы показать погоду рядом с вами. Координаты округляются примерно до километра.",
      },
      android: { app_name: "Сводка дня" },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSLocationDefaultAccuracyReduced: true,
      // Feeds still link to http:// articles. The app's own requests stay held to https.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: `${IMAGES}/adaptiveIcon.png`, backgroundColor: "#FFE08A" },
    permissions: ["SCHEDULE_EXACT_ALARM", "POST_NOTIFICATIONS"],
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { output: "single", favicon: `${IMAGES}/favicon.png` },
  plugins: [
    // Mods run last to first, so this one sees what expo-notifications adds.
    "./plugins/withoutPush",
    ["expo-notifications", { icon: `${IMAGES}/notificationIcon.png`, color: "#1A5FD6" }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "To show the weather where you are. Your position is rounded to about a kilometre.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: `${IMAGES}/splash.png`,
        imageWidth: 200,
        backgroundColor: "#FAFAFA",
        dark: { backgroundColor: "#171515" },
      },
    ],
    [
      "expo-build-properties",
      {
        // Without scenes, an app built with Xcode 27 is stopped at launch.
        ios: { enableSceneSupport: true },
        // For http:// articles: Android has no switch for web content alone.
        android: { usesCleartextTraffic: true },
      },
    ],
    ["expo-font", { fonts: FONTS }],
    "expo-background-fetch",
    "expo-localization",
  ],
};
