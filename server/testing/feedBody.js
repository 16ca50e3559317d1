const NAMESPACES = [
  'xmlns:media="http://search.yahoo.com/mrss/"',
  'xmlns:dc="http://purl.org/dc/elements/1.1/"',
  'xmlns:content="http://purl.org/rss/1.0/modules/content/"',
  'xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"',
].join(" ");

/** An RSS document around the inner XML of each item. */
export const rssBody = (items, title = "Test feed") =>
  `<rss version="2.0" ${NAMESPACES}><channel><title>${title}</title>` +
  `<link>https://site.example/</link>${items.map((item) => `<item>${item}</item>`).join("\n")}` +
  "</channel></rss>";

/** An Atom document around the inner XML of each entry. */
export const atomBody = (entries) =>
  `<feed xmlns="http://www.w3.org/2005/Atom" ${NAMESPACES}><title>Test feed</title>` +
  `${entries.map((entry) => `<entry>${entry}</entry>`).join("\n")}</feed>`;

/** Enough for longFeedBody to pass 10 MB. */
export const PODCAST_ITEMS = 10_200;

/** A feed of `count` dated items of about a kilobyte each, oldest first. */
export function longFeedBody(count) {
  const notes = "<p>Notes on this episode, with <a href='https://site.example/'>a link</a>.</p>";
  const item = (index) =>
    `<title>Episode ${index}: a title of the length that publishers write</title>` +
    `<link>https://site.example/episodes/${index}</link>` +
    `<pubDate>${new Date(Date.UTC(2020, 0, 1, index)).toUTCString()}</pubDate>` +
    `<enclosure url="https://site.example/${index}.mp3" type="audio/mpeg" length="1"/>` +
    `<itunes:image href="https://site.example/art/${index}.jpg"/>` +
    `<description><![CDATA[${notes.repeat(9)}]]></description>`;
  return rssBody(Array.from({ length: count }, (_, index) => item(index)));
}
