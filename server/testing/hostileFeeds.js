import { gzipSync } from "node:zlib";
import { MEGABYTE } from "../sources/units.js";
import { rssBody } from "./feedBody.js";
import { status } from "./sourceServer.js";

const LINK = "<link>https://site.example/1</link>";

function entityBomb() {
  const level = (index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`;
  const levels = Array.from({ length: 9 }, (_, index) => level(index)).join("");
  return `<!DOCTYPE rss [<!ENTITY e0 "ha">${levels}]>${rssBody([`<title>&e9;</title>${LINK}`])}`;
}

/** A gigabyte of spaces in about a megabyte, since gzip members may follow one another. */
function gzipBomb(url, response) {
  response.setHeader("content-encoding", "gzip");
  return Buffer.concat(Array(1024).fill(gzipSync(Buffer.alloc(MEGABYTE, " "))));
}

function slowDrip(url, response) {
  const timer = setInterval(() => response.write(" "), 20);
  response.on("close", () => clearInterval(timer));
}

/** Answers for a source server that /feed must refuse. */
export const HOSTILE_FEEDS = {
  entityBomb,
  gzipBomb,
  deepNesting: () => rssBody([`${LINK}${"<a>".repeat(50_000)}${"</a>".repeat(50_000)}`]),
  redirectLoop: status(302, { location: "/again" }),
  announcedGigabyte: (url, response) => {
    response.writeHead(200, { "content-length": 1024 * MEGABYTE }).write("<rss>");
  },
  slowDrip,
};
