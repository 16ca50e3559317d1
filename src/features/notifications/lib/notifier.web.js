export const notifier = {
  async permission({ ask = false } = {}) {
    if (!globalThis.Notification) return "denied";
    const answer = ask ? await Notification.requestPermission() : Notification.permission;
    return answer === "default" ? "undetermined" : answer;
  },

  onTap: () => () => {},
};
