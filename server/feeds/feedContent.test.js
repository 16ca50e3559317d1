import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import * as v from "valibot";
import { MAX_TITLE_LENGTH } from "../../contract/limits.js";
import { feedAnswer } from "../../contract/records/feed.js";
import { feedPath } from "../testing/allSources.js";
import { sourceFor, startBackend } from "../testing/backend.js";
import { atomBody, longFeedBody, rssBody } from "../testing/feedBody.js";
import { parseFeed } from "./parseFeed.js";

const PAGE = "https://site.example/1";
const IMAGE = "https://site.example/1.jpg";
const LINK = `<link>${PAGE}</link>`;
const ATOM_LINK = `<link href="${PAGE}"/>`;
const PLAIN = `<title>One</title>${LINK}`;

const rssItem = (xml) => rssBody([xml]);
const titled = (title) => rssItem(`<title>${title}</title>${LINK}`);
const entry = (xml) => atomBody([xml]);
const described = (html) => rssItem(`${PLAIN}<description><![CDATA[${html}]]></description>`);
const declared = (encoding) => `<?xml version="1.0" encoding="${encoding}"?>`;
const WINDOWS_1251_TITLE = titled("\xcc\xe8\xf0");

// Each case is a document and the values of its first item.
const FIRST_ITEMS = {
  "a windows-1251 declaration": [
    Buffer.from(declared("windows-1251") + WINDOWS_1251_TITLE, "latin1"),
    { title: "Мир" },
  ],
  "undeclared UTF-8": [titled("Мир"), { title: "Мир" }],
  "a byte-order mark": [`\ufeff${declared("utf-8")}${titled("Мир")}`, { title: "Мир" }],
  "UTF-16": [Buffer.from(`\ufeff${titled("Мир")}`, "utf16le"), { title: "Мир" }],
  "white space before the declaration": [
    Buffer.from(`\r\n  ${declared("windows-1251")}${WINDOWS_1251_TITLE}`, "latin1"),
    { title: "Мир" },
  ],
  "a script's warning before the root": [
    `<br /><b>Warning</b>: x ${titled("One")}`,
    { title: "One" },
  ],
  "a DTD with harmless entities": [
    `<!DOCTYPE rss [<!ENTITY % a PUBLIC "b" "c.ent"><!ENTITY nbsp "&#160;">]>${titled("A&nbsp;B")}`,
    { title: "A B" },
  ],
  "a bare ampersand": [titled("Q&notes & AT&T"), { title: "Q&notes & AT&T" }],
  "a bare angle bracket": [titled("1 < 2 <3"), { title: "1 < 2 <3" }],
  "a title that mentions a tag": [
    titled("Why &lt;dialog&gt; matters"),
    { title: "Why <dialog> matters" },
  ],
  "markup and entities in a title": [
    titled("<![CDATA[<b>Big</b><br>news&#8230;]]>"),
    { title: "Big news…" },
  ],
  "control and direction codes": [titled("A\u0008\r\n\u202eB"), { title: "A B" }],
  "an Atom text title": [
    entry(`<title type="text">&lt;b&gt;x&lt;/b&gt;</title>${ATOM_LINK}`),
    { title: "<b>x</b>" },
  ],
  "an Atom HTML title": [
    entry(`<title type="html">&lt;i&gt;A&lt;/i&gt; &amp;lt;p&amp;gt;</title>${ATOM_LINK}`),
    { title: "A <p>" },
  ],
  "an Atom XHTML title": [
    entry(`<title type="xhtml"><div>A <em>b</em> &amp; c</div></title>${ATOM_LINK}`),
    { title: "A b & c" },
  ],
  "no title": [
    rssItem(
      `${LINK}<description><![CDATA[<style>p{}</style><p>${"word ".repeat(99)}]]></description>`,
    ),
    { title: `${"word ".repeat(19).trim()}…` },
  ],
  "a relative link under an entry's xml:base": [
    entry('<title>One</title><link href="1"/>').replace(
      "<entry>",
      '<entry xml:base="https://site.example/">',
    ),
    { link: PAGE },
  ],
  "a relative link under the channel's xml:base": [
    rssItem('<title>One</title><link> 1 </link><enclosure url="1.jpg"/>').replace(
      "<channel>",
      '<channel xml:base="https://site.example/">',
    ),
    { link: PAGE, imageUrl: IMAGE },
  ],
  "an RSS link with its own xml:base": [
    rssItem('<title>A &amp; B</title><link xml:base="https://site.example/a/">../1?a&amp;b</link>'),
    { title: "A & B", link: `${PAGE}?a&b` },
  ],
  "an Atom link whose xml:base is relative to the feed's": [
    entry('<title>One</title><link xml:base="b/" href="1"/>').replace(
      "<feed",
      '<feed xml:base="https://site.example/a/"',
    ),
    { link: "https://site.example/a/b/1" },
  ],
  "a stray byte in UTF-8": [
    Buffer.from(titled("Caf\xe9 opens"), "latin1"),
    { title: "Caf\ufffd opens" },
  ],
  "UTF-8 that is cut inside letters": [
    Buffer.from(titled("\xd0\x9c\xd0 \xd0\x9c\xd0"), "latin1"),
    { title: "М\ufffd М\ufffd" },
  ],
  "a permalink guid and no link": [
    rssItem(`<title>One</title><guid>${PAGE}</guid>`),
    { link: PAGE },
  ],
  "self before alternate": [
    entry(
      `<title>One</title><link rel="self" href="/self"/><link rel="alternate" href="${PAGE}"/>`,
    ),
    { link: PAGE },
  ],
  "an episode with only its audio": [
    rssItem(
      `<title>One</title><guid isPermaLink="false">7</guid><enclosure url="${PAGE}" type="audio/mpeg"/>`,
    ),
    { link: PAGE, imageUrl: null },
  ],
  "an item without an address": [rssItem("<title>One</title>"), { link: "https://site.example/" }],
  "a script for a link": [
    rssBody(["<title>Bad</title><link>javascript:alert(1)</link>", PLAIN]),
    { link: PAGE },
  ],
  "a date in CEST": [
    rssItem(`${PLAIN}<pubDate>Mon, 01 Jul 2024 12:00:00 CEST</pubDate>`),
    { publishedAt: "2024-07-01T10:00:00.000Z" },
  ],
  "a broken date beside a good one": [
    rssItem(`${PLAIN}<pubDate>soon</pubDate><dc:date>2024-07-01</dc:date>`),
    { publishedAt: "2024-07-01T00:00:00.000Z" },
  ],
  "no date and no image": [rssItem(PLAIN), { publishedAt: null, imageUrl: null }],
  "a thumbnail inside media:group": [
    rssItem(`${PLAIN}<media:group><media:thumbnail url="${IMAGE}"/></media:group>`),
    { imageUrl: IMAGE },
  ],
  "an image enclosure": [
    rssItem(`${PLAIN}<enclosure url="${IMAGE}" type="image/jpeg"/>`),
    { imageUrl: IMAGE },
  ],
  "podcast artwork": [rssItem(`${PLAIN}<itunes:image href="${IMAGE}"/>`), { imageUrl: IMAGE }],
  "a picture after a tracking pixel": [
    described(`<img src="https://t.example/a" width="1" height="1"><img src="${IMAGE}">`),
    { imageUrl: IMAGE },
  ],
  "only counters and inline data": [
    described(
      '<img src="https://t.example/pixel.gif?u=1"><img src="/a.png" style="display:none"><img src="data:image/gif,x">',
    ),
    { imageUrl: null },
  ],
  "RSS 1.0": [
    `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"><channel><title>T</title></channel><item rdf:about="${PAGE}"><title>One</title></item></rdf:RDF>`,
    { title: "One", link: PAGE },
  ],
  "an Atom entry that quotes RSS": [
    entry(
      `<title>One</title>${ATOM_LINK}<content><![CDATA[ <rss version="2.0"> </item> ]]></content>`,
    ),
    { title: "One" },
  ],
};

// Each holds two whole items.
const DAMAGED = {
  "cut off inside a third item": rssBody([PLAIN, PLAIN, PLAIN]).replace(
    /1<\/link><\/item><\/channel>.*/,
    "",
  ),
  "unclosed tags in an unknown element": rssBody([`${PLAIN}<full>a<br>b<p>c</full>`, PLAIN]),
  "a stray closing tag": rssBody([`</div>${PLAIN}`, PLAIN]),
  "an unclosed enclosure": rssBody([`<enclosure url="${IMAGE}">${PLAIN}`, PLAIN]),
  "junk after the root": `${rssBody([PLAIN, PLAIN])}<script>if (a<b) go()<!-- cached`,
};

const NOT_FEEDS = {
  "a web page that shows a feed": `<!doctype html><html><body>${titled("One")}</body></html>`,
  "an empty answer": "",
  "a channel without items": rssBody([]),
  JSON: '{"version":"https://jsonfeed.org/version/1","items":[{"id":"1","title":"One"}]}',
  "binary data": Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff]),
};

// Each is a document and the cause of its refusal.
const UNREADABLE = {
  "undeclared windows-1251": [WINDOWS_1251_TITLE, "undeclared_encoding"],
  "undeclared Latin-1": [
    rssBody(["Gr\xfcn", "Blau", "M\xe4rz"].map((title) => `<title>${title}</title>`)),
    "undeclared_encoding",
  ],
  "windows-1251 that claims to be UTF-8": [
    declared("utf-8") + WINDOWS_1251_TITLE,
    "undeclared_encoding",
  ],
  "iso-2022-kr": [declared("iso-2022-kr") + titled("One"), "unsupported_encoding"],
};

test("feeds as publishers write them", async (t) => {
  const source = await sourceFor(t);
  const backend = await startBackend(t, { FEED_ALLOW_HOSTS: "127.0.0.1" });
  function get(document, headers = {}) {
    source.answer = (url, response) => void response.writeHead(200, headers).end(document);
    return backend.get(feedPath(`${source.url}/blog/${source.requests.length}.xml`));
  }
  const read = async (...answer) => v.parse(feedAnswer, (await get(...answer)).body);

  for (const [name, [document, expected]] of Object.entries(FIRST_ITEMS)) {
    await t.test(name, async () => {
      const [item] = (await read(document)).items;
      assert.deepEqual(item, { ...item, ...expected });
    });
  }
  for (const [name, document] of Object.entries(DAMAGED)) {
    await t.test(name, async () => {
      const item = { title: "One", link: PAGE };
      const items = (await read(document)).items.map(({ title, link }) => ({ title, link }));
      assert.deepEqual(items, [item, item]);
    });
  }
  for (const [name, document] of Object.entries(NOT_FEEDS)) {
    await t.test(`${name} is no feed`, async () => {
      const { status, body } = await get(document);
      assert.deepEqual([status, body.code, body.cause], [422, "not_a_feed", "not_a_feed"]);
    });
  }
  for (const [name, [document, cause]] of Object.entries(UNREADABLE)) {
    await t.test(`${name} is refused`, async () => {
      const { status, body } = await get(Buffer.from(document, "latin1"));
      assert.deepEqual([status, body.cause], [422, cause]);
      assert.match(body.message, /encoding/);
    });
  }

  await t.test("items with no link, or one link for all, are each kept", async () => {
    for (const link of ["", "<link></link>", LINK]) {
      const { items } = await read(
        rssBody(["A", "B"].map((name) => `<title>${name}</title>${link}`)),
      );
      assert.deepEqual(
        items.map(({ title }) => title),
        ["A", "B"],
      );
    }
  });

  await t.test("a charset in the HTTP header", async () => {
    const headers = { "content-type": 'text/xml; charset="windows-1251"' };
    const { items } = await read(Buffer.from(WINDOWS_1251_TITLE, "latin1"), headers);
    assert.equal(items[0].title, "Мир");
  });

  await t.test("a relative link resolves against where a redirect led", async () => {
    source.answer = (url, response) =>
      url.pathname === "/old"
        ? void response.writeHead(301, { location: "/new/feed" }).end()
        : rssItem("<title>One</title><link>1</link>");
    const { body } = await backend.get(feedPath(`${source.url}/old`));
    assert.equal(body.items[0].link, `${source.url}/new/1`);
    assert.equal(body.url, `${source.url}/new/feed`);
  });

  await t.test("the 50 newest items are kept, newest first", async () => {
    const { title, items } = await read(longFeedBody(120));
    assert.equal(title, "Test feed");
    const episodes = items.map(({ link }) => Number(link.split("/").at(-1)));
    assert.deepEqual(
      episodes,
      Array.from({ length: 50 }, (_, index) => 119 - index),
    );
  });
});

test("a long archive gives its newest items, in any order and with any kind of date", () => {
  const tags = ["pubDate", "dc:date", "atom:updated", "dcterms:issued"];
  const stories = fc.uniqueArray(fc.tuple(fc.nat(1e6), fc.constantFrom(...tags), fc.boolean()), {
    selector: ([minute]) => minute,
    minLength: 151,
    maxLength: 300,
  });
  const notes = `<description><![CDATA[${"Мир </item> ".repeat(40)}]]></description>`;
  function itemXml([minute, tag, isQuoted]) {
    const date = new Date(Date.UTC(2020, 0, 1, 0, minute)).toISOString();
    const dated = `<${tag}>${isQuoted ? `<![CDATA[${date}]]>` : date}</${tag}>`;
    return `<title>${minute}</title><!-- <item> -->${LINK}<item/>${notes}${dated}`;
  }
  const holds = (written) => {
    const { items } = parseFeed({ bytes: Buffer.from(rssBody(written.map(itemXml))), url: PAGE });
    const newest = written.map(([minute]) => minute).sort((a, b) => b - a);
    assert.deepEqual(
      items.map(({ title }) => Number(title)),
      newest.slice(0, 50),
    );
  };
  fc.assert(fc.property(stories, holds), { seed: 1, numRuns: 20 });
});

test("any cut or splice of a feed gives a valid answer or a 422", () => {
  const documents = Object.values(FIRST_ITEMS).map(([document]) => String(document));
  const splice = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom(
      "<",
      "</item>",
      "<item>",
      "<![CDATA[",
      "]]>",
      "<!--",
      "&",
      '"',
      "x".repeat(999),
    ),
  );
  const holds = (document, position, length, inserted) => {
    const at = position % document.length;
    const bytes = Buffer.from(document.slice(0, at) + inserted + document.slice(at + length));
    let feed;
    try {
      feed = parseFeed({ bytes, url: "https://site.example/feed" });
    } catch (error) {
      return assert.equal(error.statusCode, 422, error.stack);
    }
    for (const { title } of [feed, ...v.parse(feedAnswer, feed).items]) {
      assert.ok(title.length > 0 && title.length <= MAX_TITLE_LENGTH);
      assert.doesNotMatch(title, /\p{Cc}/u);
    }
  };
  const property = fc.property(fc.constantFrom(...documents), fc.nat(), fc.nat(30), splice, holds);
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
