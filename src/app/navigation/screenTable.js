import ArticleScreen from "../../features/news/screens/ArticleScreen";
import FeedsScreen from "../../features/news/screens/FeedsScreen";

/** The screens that open over the tabs. A screen's code runs when it is first got. */
export const SCREENS = [
  { name: "Feeds", getScreen: () => FeedsScreen },
  { name: "Article", getScreen: () => ArticleScreen },
];
