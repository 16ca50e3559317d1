import { notifier } from "./notifier";

export const startNotifications = ({ onTap }) => notifier.onTap(onTap);
