import { feedAnswer } from "../../../../contract/records/feed";
import { getRecord } from "../../../shared/lib/api";

export const fetchFeed = (url) => getRecord("/feed", feedAnswer, { url });
