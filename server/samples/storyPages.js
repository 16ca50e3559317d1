import { notFound } from "../http/errorAnswers.js";
import { PAGE_HEADERS } from "../http/webApp.js";
import { storyPath } from "./sampleFeed.js";
import { SAMPLE_NEWS } from "./sampleNews.js";

const NOTES = {
  en: "This story is made up. It stands in for real news until live sources are set up.",
  ru: "Эта новость выдумана. Она заменяет настоящие, пока не подключены источники.",
};

const page = (language, source, headline) => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${headline}</title>
<main style="font: 18px/1.5 system-ui, sans-serif; max-width: 34em; margin: 3em auto; padding: 0 20px">
<p>${source}</p>
<h1 style="font-size: 1.6em; line-height: 1.25">${headline}</h1>
<p>${NOTES[language]}</p>
</main>
</html>`;

/** The pages that sample headlines open. */
export async function storyPages(app) {
  app.get(storyPath(":language", ":category", ":index(^\\d+$)"), (request, reply) => {
    const { language, category, index } = request.params;
    const feed = SAMPLE_NEWS[language]?.[category];
    const headline = feed?.headlines?.[index];
    if (!headline) throw notFound();
    reply.headers(PAGE_HEADERS).type("text/html; charset=utf-8");
    return page(language, feed.title, headline);
  });
}
