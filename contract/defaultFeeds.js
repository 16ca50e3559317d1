// Not checked against the live publishers: `npm run check-sources` does that.
export const DEFAULT_CATEGORY_FEEDS = {
  tech: {
    en: [
      "https://www.theverge.com/rss/index.xml",
      "https://feeds.arstechnica.com/arstechnica/index",
      "https://techcrunch.com/feed/",
    ],
    ru: [
      "https://3dnews.ru/news/rss/",
      "https://www.ixbt.com/export/news/rss.xml",
      "https://habr.com/ru/rss/news/",
    ],
  },
  sports: {
    en: [
      "https://www.espn.com/espn/rss/news",
      "https://www.theguardian.com/uk/sport/rss",
      "https://www.cbssports.com/rss/headlines/",
    ],
    ru: [
      "https://www.kommersant.ru/rss/section-sport.xml",
      "https://www.championat.com/rss/news/football/",
      "https://www.sports.ru/rss/rubric.xml?s=209",
    ],
  },
  cybersport: {
    en: [
      "https://www.hltv.org/rss/news",
      "https://esportsinsider.com/feed",
      "https://dotesports.com/feed",
    ],
    ru: [
      "https://www.cybersport.ru/rss/materials",
      "https://www.championat.com/rss/news/cybersport/",
    ],
  },
  politics: {
    en: [
      "https://feeds.npr.org/1014/rss.xml",
      "https://rss.politico.com/politics-news.xml",
      "https://feeds.bbci.co.uk/news/politics/rss.xml",
    ],
    ru: [
      "https://www.kommersant.ru/rss/section-politics.xml",
      "https://www.vedomosti.ru/rss/rubric/politics.xml",
      "https://feeds.bbci.co.uk/russian/rss.xml",
    ],
  },
  finance: {
    en: [
      "https://www.cnbc.com/id/20910258/device/rss/rss.html",
      "https://feeds.bbci.co.uk/news/business/rss.xml",
      "https://feeds.npr.org/1006/rss.xml",
    ],
    ru: [
      "https://www.kommersant.ru/RSS/section-economics.xml",
      "https://www.vedomosti.ru/rss/rubric/economics.xml",
      "https://ru.investing.com/rss/news_25.rss",
    ],
  },
  world: {
    en: [
      "https://feeds.bbci.co.uk/news/world/rss.xml",
      "https://www.theguardian.com/world/rss",
      "https://www.aljazeera.com/xml/rss/all.xml",
    ],
    ru: [
      "https://www.kommersant.ru/rss/section-world.xml",
      "https://ru.euronews.com/rss?format=xml",
    ],
  },
};
