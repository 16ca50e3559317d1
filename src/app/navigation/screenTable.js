import ArticleScreen from "../../features/news/screens/ArticleScreen";
import FeedsScreen from "../../features/news/screens/FeedsScreen";
import NotificationsScreen from "../../features/notifications/screens/NotificationsScreen";
import DayScreen from "../../features/outfit/screens/DayScreen";
import WardrobeScreen from "../../features/outfit/screens/WardrobeScreen";

/** The screens that open over the tabs. */
export const SCREENS = [
  { name: "Feeds", Screen: FeedsScreen },
  { name: "Article", Screen: ArticleScreen },
  { name: "Notifications", Screen: NotificationsScreen },
  { name: "Day", Screen: DayScreen },
  { name: "Wardrobe", Screen: WardrobeScreen },
];
