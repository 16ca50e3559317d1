import * as Notifications from "expo-notifications";

export const notifier = {
  async permission({ ask = false } = {}) {
    const read = ask ? Notifications.requestPermissionsAsync : Notifications.getPermissionsAsync;
    return (await read()).status;
  },

  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
