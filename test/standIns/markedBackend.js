import { DAY, HOUR, MINUTE } from "../../contract/time";
import { buildSnapshot } from "../builders";
import { setBackend } from "./fixedBackend";

// Each temperature is this plus five times its fetch's number, which survives conversion to °F.
const FIRST_CELSIUS = 100_000;

// Each day, and each place, asks for another garment than its neighbours.
const GARMENTS = [
  { feelsLikeC: -5, words: /coat|пальто/i },
  { feelsLikeC: 5, words: /jacket|куртк/i },
  { feelsLikeC: 21, words: /t-shirt|футболк/i },
];
const garmentOn = (day, { lat }) => GARMENTS[(day + Math.round(lat)) % GARMENTS.length];

function firstGarmentIn(text) {
  const named = GARMENTS.filter(({ words }) => words.test(text));
  return named.sort((a, b) => text.search(a.words) - text.search(b.words))[0];
}

const numberIn = (text) => Number(text.replace(/\D/g, ""));

/** A backend whose answers show in a notification which fetch, day and place they are from. */
export class MarkedBackend {
  /** `{route, at, realAt, place}`: `at` by the phone's clock. Every place keeps UTC. */
  fetches = [];

  constructor(realNow) {
    this.realNow = realNow;
  }

  /** `down` lists the routes that fail. */
  serve(down = []) {
    const note = (route, place) =>
      this.fetches.push({ route, place, at: Date.now(), realAt: this.realNow() });
    const fetchedAt = () => new Date().toISOString();
    const answers = {
      weather(place) {
        const tempC = FIRST_CELSIUS + 5 * note("weather", place);
        const today = Math.floor(Date.now() / DAY);
        const hour = (index) => ({
          tempC,
          feelsLikeC: garmentOn(today + Math.floor(index / 24), place).feelsLikeC,
        });
        return buildSnapshot({ now: Date.now(), hour });
      },
      quotes: () => [
        { symbol: "BTC", priceUsd: 1, change24hPct: note("quotes"), fetchedAt: fetchedAt() },
      ],
      feed(url) {
        const number = note("feed");
        const story = { title: `Story ${number}`, link: `${url}?n=${number}` };
        return { title: "", items: [{ ...story, publishedAt: fetchedAt() }] };
      },
    };
    const behaviour = ([route, answer]) => [
      route,
      down.includes(route) ? { fail: 404 } : { answer },
    ];
    setBackend(Object.fromEntries(Object.entries(answers).map(behaviour)));
  }

  /** Whether a delivery holds a figure or a headline that was fetched too long before it. */
  isStale({ title, body, at, realAt }, lateness) {
    const text = `${title}\n${body}`;
    const isOld = (fetch, limit) =>
      !fetch || Math.min(Math.abs(at - fetch.at), realAt - fetch.realAt) > limit + lateness;
    const marked = (pattern) => this.fetches[numberIn(pattern.exec(text)?.[1] ?? "") - 1];
    const degrees = Math.max(...(text.match(/\d[\d,\u00a0]*°/g) ?? []).map(numberIn));
    const celsius = degrees > 1.8 * FIRST_CELSIUS ? Math.round((degrees - 32) / 1.8) : degrees;
    const hasFreshFeed = () =>
      this.fetches.some(
        (each) => each.route === "feed" && each.realAt <= realAt && !isOld(each, 90 * MINUTE),
      );
    return (
      (/°|\d:\d/.test(text) && isOld(this.fetches[(celsius - FIRST_CELSIUS) / 5 - 1], 8 * HOUR)) ||
      (text.includes("BTC") && isOld(marked(/BTC \+([\d,\u00a0]+)[.,]0%/), 90 * MINUTE)) ||
      (text.includes("Story") && isOld(marked(/Story (\d+)/), 90 * MINUTE)) ||
      (/new stor|новост/.test(text) && !hasFreshFeed())
    );
  }

  /** Whether a text names an outfit at all. */
  namesOutfit({ title, body }) {
    return firstGarmentIn(`${title}\n${body}`) !== undefined;
  }

  /** Whether the outfit that a text names is that of `place` at one of `instants`. */
  fits({ title, body }, place, instants) {
    const garment = firstGarmentIn(`${title}\n${body}`);
    const isElsewhere = /, (by|по) /.test(body) && !body.includes(`${place.name},`);
    return (
      !isElsewhere && instants.some((at) => garmentOn(Math.floor(at / DAY), place) === garment)
    );
  }
}
