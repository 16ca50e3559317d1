import { DAY } from "../../../../../contract/time";
import { startOfDay } from "../../../../shared/lib/wallClock";
import { buildBriefing } from "../../../briefing/lib/buildBriefing";
import { adviseTomorrow } from "../../../outfit/lib/adviseOutfit";
import { placeName } from "../../../weather/lib/placeShown";
import { isEvening } from "../planning/slots";
import { eveningText, morningText, plainText } from "./notificationText";
import { usableData } from "./usableData";

/** Where and when an old forecast is from, which its words must own up to. */
function originOf(data, at, { wallOf, locale }) {
  const fetchedOn = startOfDay(wallOf(Date.parse(data.snapshot.fetchedAt)));
  return {
    place: placeName(data, locale),
    daysAgo: Math.max(0, (startOfDay(wallOf(at)) - fetchedOn) / DAY),
    weekday: new Date(fetchedOn).getUTCDay(),
  };
}

/** The briefing as a notification at `at` tells it. A reader who is in the app has seen every story. */
const briefingAt = (inputs, at, { now, isReading }) =>
  buildBriefing(isReading ? { ...inputs, lastSeenAt: new Date(now).toISOString() } : inputs, at);

/**
 * What `delivery` says, from the briefing's `inputs`: `{title, body, hasFigures}`, or null for an
 * evening that no forecast covers.
 */
export function deliveryText(inputs, delivery, context) {
  const { locale, isLast } = context;
  const data = usableData(inputs, delivery.at, context);
  const hasData = data.snapshot || data.quotes.length || data.feeds.length;
  if (!hasData) return isEvening(delivery) ? null : plainText(locale, { isLast });

  const briefing = briefingAt(data, delivery.at, context);
  const origin = data.isForecastOld ? originOf(data, delivery.at, context) : null;
  if (!isEvening(delivery)) return morningText(briefing, locale, origin);
  const { reading } = briefing;
  const advice = reading && adviseTomorrow(reading, data.outfit);
  return eveningText({ reading, advice }, locale, origin);
}

/** A morning's text as if its data were fresh, with what is known now. For the preview. */
export function refreshedText(inputs, { at }, { now, locale }) {
  const data = inputs.isFormerPlace ? { ...inputs, snapshot: null } : inputs;
  return morningText(briefingAt(data, at, { now, isReading: true }), locale);
}
