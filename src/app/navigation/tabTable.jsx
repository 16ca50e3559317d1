import AdSlot from "../../features/ads/components/AdSlot";
import BriefingScreen from "../../features/briefing/screens/BriefingScreen";
import MarketsScreen from "../../features/markets/screens/MarketsScreen";
import NewsScreen from "../../features/news/screens/NewsScreen";
import DayOutfit from "../../features/outfit/components/DayOutfit";
import SettingsScreen from "../../features/settings/screens/SettingsScreen";
import WeatherScreen from "../../features/weather/screens/WeatherScreen";

const Weather = () => <WeatherScreen DayOutfit={DayOutfit} />;
const Markets = () => <MarketsScreen AdSlot={AdSlot} />;
const News = () => <NewsScreen AdSlot={AdSlot} />;

/** `id` names the icon, the label's key and the testID. A screen's code runs when it is first got. */
export const TABS = [
  { name: "Briefing", id: "briefing", getScreen: () => BriefingScreen },
  { name: "Weather", id: "weather", getScreen: () => Weather },
  { name: "Markets", id: "markets", getScreen: () => Markets },
  { name: "News", id: "news", getScreen: () => News },
  { name: "Settings", id: "settings", getScreen: () => SettingsScreen },
];
