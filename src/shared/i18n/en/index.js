import common from "./common.json";
import markets from "./markets.json";
import news from "./news.json";
import notifications from "./notifications.json";
import outfit from "./outfit.json";
import settings from "./settings.json";
import weather from "./weather.json";

export default {
  ...common,
  ...markets,
  ...news,
  ...notifications,
  ...outfit,
  ...settings,
  ...weather,
};
