import { DAY, HOUR } from "../../../../contract/time";
import { deviceWall, startOfDay } from "../../../shared/lib/wallClock";
import { topMovers } from "../../markets/lib/movers";
import { countArticlesSince, pickHeadlines } from "../../news/lib/articles";
import { adviseOutfit } from "../../outfit/lib/adviseOutfit";
import { readWeather } from "../../weather/lib/readWeather";

function partOfDay(wall) {
  const hour = (wall - startOfDay(wall)) / HOUR;
  if (hour < 4) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

const dayOfYear = (wall) =>
  (startOfDay(wall) - Date.UTC(new Date(wall).getUTCFullYear(), 0, 0)) / DAY;

/** The costly half of a briefing: the weather's `reading`, and the `advice` that follows from it. */
export function readSky({ snapshot, outfit }, now) {
  const reading = snapshot && readWeather(snapshot, now);
  return { reading, advice: reading && adviseOutfit(reading, outfit) };
}

/**
 * The briefing at `now`, from `briefingInputs`.
 * The screen, the notification and its preview all present this one value.
 * A part whose widget is off, or that has no data, is null or empty.
 */
export function buildBriefing(inputs, now, sky = readSky(inputs, now)) {
  const { assets, quotes, feeds, lastSeenAt } = inputs;
  const wall = deviceWall(now);
  return {
    wall,
    partOfDay: partOfDay(wall),
    dayOfYear: dayOfYear(wall),
    ...sky,
    movers: topMovers(assets, quotes),
    headlines: pickHeadlines(feeds, now),
    newStories: lastSeenAt ? countArticlesSince(feeds, Date.parse(lastSeenAt), now) : 0,
  };
}
