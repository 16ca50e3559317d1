import ArticleScreen from "../../features/news/screens/ArticleScreen";
import FeedsScreen from "../../features/news/screens/FeedsScreen";
import NotificationsScreen from "../../features/notifications/screens/NotificationsScreen";
import DayScreen from "../../features/outfit/screens/DayScreen";
import WardrobeScreen from "../../features/outfit/screens/WardrobeScreen";

/** The screens that open over the tabs. A screen's code runs when it is first got. */
export const SCREENS = [
  { name: "Feeds", getScreen: () => FeedsScreen },
  { name: "Article", getScreen: () => ArticleScreen },
  { name: "Notifications", getScreen: () => NotificationsScreen },
  { name: "Day", getScreen: () => DayScreen },
  { name: "Wardrobe", getScreen: () => WardrobeScreen },
];
