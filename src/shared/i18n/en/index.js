import common from "./common.json";
import formats from "./formats.json";
import markets from "./markets.json";
import news from "./news.json";
import notifications from "./notifications.json";
import outfit from "./outfit.json";
import places from "./places.json";
import settings from "./settings.json";
import weather from "./weather.json";

export default {
  ...common,
  ...formats,
  ...markets,
  ...news,
  ...notifications,
  ...outfit,
  ...places,
  ...settings,
  ...weather,
};
