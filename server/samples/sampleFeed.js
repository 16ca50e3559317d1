import { generateRssFeed } from "feedsmith";
import { HOUR, MINUTE } from "../../contract/time.js";
import { seeded } from "./noise.js";
import { SAMPLE_NEWS } from "./sampleNews.js";

export const storyPath = (language, category, index) =>
  `/samples/story/${language}/${category}/${index}`;

/** One category's sample stories as RSS, spread over the last day. */
export function sampleFeed(language, category, now) {
  const { title, headlines } = SAMPLE_NEWS[language][category];
  const lastHour = now - (now % HOUR);
  const items = headlines.map((headline, index) => {
    const minutesOld = Math.round((index + seeded(category, index)) * 110);
    return {
      title: headline,
      link: storyPath(language, category, index),
      pubDate: new Date(lastHour - minutesOld * MINUTE),
    };
  });
  return generateRssFeed({ title, description: title, items });
}
