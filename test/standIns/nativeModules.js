const IMPORTANCE = { NONE: 2, HIGH: 6 };
const IOS_STATUS = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3, EPHEMERAL: 4 };

const copy = (value) => JSON.parse(JSON.stringify(value));
const listed = ({ identifier, content }) => ({ identifier, content });

function permissionAnswer({ isAndroid, permission }) {
  const granted = permission === "granted";
  // Android 13 reads as denied even before it has asked.
  if (isAndroid) return { granted, status: granted ? "granted" : "denied" };
  const status = { undetermined: 0, denied: 1, granted: 2, provisional: 3 }[permission];
  const general = permission === "provisional" ? "undetermined" : permission;
  return { granted, status: general, ios: { status } };
}

function notifications({ os }, app) {
  const calls = app.native({
    scheduleNotificationAsync: (request) => os.add(copy(request)),
    cancelScheduledNotificationAsync: (id) => void os.requests.delete(id),
    cancelAllScheduledNotificationsAsync: () => os.requests.clear(),
    getAllScheduledNotificationsAsync: () => [...os.requests.values()].map(listed).reverse(),
    getPresentedNotificationsAsync: () =>
      [...os.tray.values()].map((request) => ({ request: listed(request) })),
    dismissNotificationAsync: (id) => void os.tray.delete(id),
    getNextTriggerDateAsync: (trigger) => os.nextMatch(trigger),
    getPermissionsAsync: () => permissionAnswer(os),
    async requestPermissionsAsync() {
      if (os.permission === "undetermined") {
        os.prompts += 1;
        os.permission = await os.promptAnswer;
      }
      return permissionAnswer(os);
    },
    setNotificationChannelAsync(id, { name, importance }) {
      os.channel = { importance, ...os.channel, id, name };
      return { importance: os.channel.isMuted ? IMPORTANCE.NONE : os.channel.importance };
    },
  });
  return {
    ...calls,
    AndroidImportance: IMPORTANCE,
    IosAuthorizationStatus: IOS_STATUS,
    setNotificationHandler: (handler) => (app.handler = handler),
    addNotificationResponseReceivedListener: (listener) => app.listen("tap", listener),
    getLastNotificationResponse: () => app.lastResponse,
    clearLastNotificationResponse: () => (app.lastResponse = null),
  };
}

function asyncStorage(phone, app) {
  const { storage } = phone;
  return app.native({
    getItem(key) {
      if (phone.unreadable.has(key)) throw new Error("The device is locked");
      return storage.get(key) ?? null;
    },
    setItem: (key, text) => void storage.set(key, text),
    getAllKeys: () => [...storage.keys()],
    multiRemove: (keys) => keys.forEach((key) => storage.delete(key)),
  });
}

function location(phone, app) {
  const fix = () =>
    phone.position && {
      coords: { latitude: phone.position.lat, longitude: phone.position.lon },
      timestamp: Date.now(),
    };
  return {
    Accuracy: {},
    ...app.native({
      getForegroundPermissionsAsync: () => ({ status: "granted" }),
      getCurrentPositionAsync: fix,
      getLastKnownPositionAsync: fix,
    }),
  };
}

/** What each native package is to one process, `app`, of the app on a simulated `phone`. */
export const nativeModules = (phone, app) => ({
  "expo-notifications": notifications(phone, app),
  "@react-native-async-storage/async-storage": asyncStorage(phone, app),
  "expo-task-manager": {
    defineTask: (name, run) => app.tasks.set(name, run),
    ...app.native({ isTaskRegisteredAsync: (name) => phone.task?.name === name }),
  },
  "expo-background-fetch": {
    BackgroundFetchResult: { NoData: "NoData", NewData: "NewData", Failed: "Failed" },
    ...app.native({
      registerTaskAsync: (name, options) => void (phone.task = { name, ...options }),
      unregisterTaskAsync: () => void (phone.task = null),
    }),
  },
  "expo-location": location(phone, app),
  "expo-constants": { expoConfig: { android: { package: "app.example" } } },
  "expo-intent-launcher": {
    ActivityAction: {
      REQUEST_SCHEDULE_EXACT_ALARM: "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
    },
    ...app.native({
      startActivityAsync: (action, { data }) => void (phone.intent = { action, data }),
    }),
  },
  "@react-native-community/netinfo": { configure() {}, addEventListener: () => () => {} },
  "@react-navigation/native": {
    createNavigationContainerRef: () => ({
      isReady: () => true,
      navigate: (...route) => phone.navigations.push(route),
    }),
  },
  "expo-localization": {
    getLocales: () => [{ languageCode: "en" }],
    getCalendars: () => [{ uses24hourClock: true }],
  },
  expo: { registerRootComponent() {} },
  "react-native": {
    Platform: { OS: phone.platform, Version: 34 },
    AppState: {
      get currentState() {
        return phone.isInFront ? "active" : "background";
      },
      addEventListener: (_event, listener) => app.listen("state", listener),
    },
    Linking: app.native({ openSettings() {} }),
  },
});
