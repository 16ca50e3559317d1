import { Parser } from "htmlparser2";
import { baseInside, webLink } from "./webLink.js";

const MAX_PIXEL_SIDE = 3;
const IMAGE_FILE = /\.(?:jpe?g|png|gif|webp|avif)(?:[?#]|$)/i;
const HIDDEN_STYLE = /display:\s*none|visibility:\s*hidden|(?:^|[;\s])(?:width|height):\s*[01]px/i;
// Counters, spacers and share buttons that state no size.
const NOT_A_PICTURE = [
  /\/\/(?:pixel|counter|track(?:er|ing)?|beacon|analytics)\./i,
  /\/(?:pixel|1x1|spacer|blank|clear|transparent|beacon|stat|track(?:er|ing)?|tracking[-_]pixel)(?:\.(?:gif|png|php))?(?:\?|$)/i,
  /\/~(?:r|ff)\/|\/~\/i\/|feedsportal\.com|doubleclick\.net|\/1\.0\/comments\//i,
  /\/(?:twitter|facebook|share|rss)[-_](?:icon|button)/i,
];

const isTiny = (side) => /^\d+(?:px)?$/.test(side) && Number.parseInt(side) <= MAX_PIXEL_SIDE;

function isImageFile({ medium, type, url = "" }) {
  if (medium === "image" || /^image\b/i.test(type ?? "")) return true;
  return !/^(?:audio|video)/i.test(medium ?? type ?? "") && IMAGE_FILE.test(url);
}

function imagesInHtml(html) {
  const images = [];
  if (!/<img/i.test(html)) return images;
  new Parser({
    onopentag(name, { src, "data-src": lazySrc, width, height, style = "" }) {
      const url = lazySrc ?? src;
      if (name !== "img" || HIDDEN_STYLE.test(style)) return;
      if (!NOT_A_PICTURE.some((pattern) => pattern.test(url))) images.push({ url, width, height });
    },
  }).end(html);
  return images;
}

/** Best first, and lazily: the HTML is parsed only if the item names no image of its own. */
function* candidates({ media, attachments, artwork, bodies }, base) {
  const holders = media ? [media, ...(media.groups ?? [])] : [];
  const files = holders.flatMap((holder) => holder.contents ?? []);
  yield [[...holders, ...files].flatMap((holder) => holder.thumbnails ?? []), base];
  yield [[...files, ...attachments].filter(isImageFile), base];
  yield [[{ url: artwork }], base];
  for (const body of bodies) yield [imagesInHtml(body.value), baseInside(body, base)];
}

export function findThumbnail(entry, entryBase) {
  for (const [images, base] of candidates(entry, entryBase)) {
    for (const { url, width, height } of images) {
      const link = isTiny(width) || isTiny(height) ? null : webLink(url, base);
      if (link) return link;
    }
  }
  return null;
}
