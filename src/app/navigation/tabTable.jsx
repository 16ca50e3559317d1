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

/** `id` names the icon, the label's key and the testID. */
export const TABS = [
  { name: "Briefing", id: "briefing", Screen: BriefingScreen },
  { name: "Weather", id: "weather", Screen: Weather },
  { name: "Markets", id: "markets", Screen: Markets },
  { name: "News", id: "news", Screen: News },
  { name: "Settings", id: "settings", Screen: SettingsScreen },
];
