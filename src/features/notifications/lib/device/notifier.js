import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

// The phone's Notifier. memoryNotifier.js describes the interface.

const CHANNEL = "briefing";
const isAndroid = Platform.OS === "android";

// Without a handler, one that falls due while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function wallParts(wall) {
  const date = new Date(wall);
  return {
    month: date.getUTCMonth(),
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Only iOS has a trigger that follows the reader into another zone. */
function triggerFor({ wall, at, isPinned }) {
  if (isAndroid || isPinned) return { type: "date", date: at, channelId: CHANNEL };
  const { month, ...rest } = wallParts(wall);
  return { type: "calendar", year: new Date(wall).getUTCFullYear(), month: month + 1, ...rest };
}

const send = ({ id, ...data }, { title, body }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });

const entryOf = ({ identifier, content: { data, title, body } }) => ({
  ...data,
  id: identifier,
  title,
  body,
});

/** Creates or renames the channel, and tells whether the reader has silenced it. */
async function isChannelMuted(name) {
  const { HIGH, NONE } = Notifications.AndroidImportance;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: HIGH,
  });
  return channel?.importance === NONE;
}

export const notifier = {
  mayLoseAlarms: isAndroid,

  followsZone: !isAndroid,

  schedule: (delivery, text) => send(delivery, text, triggerFor(delivery)),

  show: (delivery, text) => send(delivery, text, isAndroid ? { channelId: CHANNEL } : null),

  cancel: (id) =>
    id === undefined
      ? Notifications.cancelAllScheduledNotificationsAsync()
      : Notifications.cancelScheduledNotificationAsync(id),

  async permission({ ask, channelName } = {}) {
    // The channel comes first, as Android's prompt expects.
    if (isAndroid && (await isChannelMuted(channelName))) return "denied";
    const { status, ios } = ask
      ? await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      : await Notifications.getPermissionsAsync();
    // Quiet delivery is reported as undetermined, though it does deliver.
    const { PROVISIONAL, EPHEMERAL } = Notifications.IosAuthorizationStatus;
    return [PROVISIONAL, EPHEMERAL].includes(ios?.status) ? "granted" : status;
  },

  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(entryOf),

  shown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => entryOf(request)),

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  nextInstantOf: (wall) =>
    Notifications.getNextTriggerDateAsync({ type: "yearly", ...wallParts(wall) }),

  onTap(listener) {
    const answer = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      listener(entryOf(notification.request));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    // The tap that started the app came before anything could listen.
    const first = Notifications.getLastNotificationResponse();
    if (first) answer(first);
    return () => subscription.remove();
  },
};
