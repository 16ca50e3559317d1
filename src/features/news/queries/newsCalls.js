import { feedAnswer } from "../../../../contract/records/feed";
import { BACKEND_URL, getRecord } from "../../../shared/lib/api";

export const fetchFeed = (url) => getRecord("/feed", feedAnswer, { url });

/** What the publisher says now, never the backend's copy. */
export const fetchFeedAnew = (url) => getRecord("/feed", feedAnswer, { url, fresh: 1 });

/** Through the backend, so that no publisher sees a phone before its reader taps. */
export const thumbnailUrl = (imageUrl) =>
  `${BACKEND_URL.replace(/\/+$/, "")}/thumbnail?url=${encodeURIComponent(imageUrl)}`;
