// Every screen but the Briefing, loaded together after it is on show.
import AdSlot from "../../features/ads/components/AdSlot";
import MarketsScreen from "../../features/markets/screens/MarketsScreen";
import ArticleScreen from "../../features/news/screens/ArticleScreen";
import NewsScreen from "../../features/news/screens/NewsScreen";
import SettingsScreen from "../../features/settings/screens/SettingsScreen";
import SetupScreen from "../../features/setup/screens/SetupScreen";
import WeatherScreen from "../../features/weather/screens/WeatherScreen";

export const Setup = () => <SetupScreen />;
export const Weather = () => <WeatherScreen />;
export const Markets = () => <MarketsScreen AdSlot={AdSlot} />;
export const News = () => <NewsScreen AdSlot={AdSlot} />;
export const Settings = () => <SettingsScreen />;
export const Article = () => <ArticleScreen />;
