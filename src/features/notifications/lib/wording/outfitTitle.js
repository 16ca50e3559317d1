import { capitalise } from "../../../../shared/i18n/createLocale";
import { findingName } from "../../../outfit/lib/describeFindings";
import { garmentWords, listOutfit, nameOf, shortOutfit } from "../../../outfit/lib/describeOutfit";
import { findingTime } from "../../../outfit/lib/describeTime";
import { listed } from "../../../weather/lib/words";

/** About what a locked phone shows of a line. */
export const LINE_LENGTH = 40;

export const dotted = (...parts) => listed(parts, " · ");

/** "rain from 17:00 to 19:00", then "rain from 17:00" where its start alone is true. */
function timedNames(finding, advice, locale) {
  const [first] = finding.periods ?? [];
  const isAhead = first && first.start > Math.max(advice.now, advice.day);
  const fromStart = isAhead && { ...finding, periods: [{ ...first, isOpenEnded: true }] };
  const name = findingName(finding, advice, locale);
  return [finding, fromStart].filter(Boolean).map((each) => ({
    text: `${name} ${findingTime(each, advice, locale)}`,
    told: each === finding ? finding : null,
  }));
}

/** The outfit in the screen's words, then in short ones, which leave out a heavy coat's gloves. */
function outfitNames(advice, locale) {
  const isPartial = garmentWords(advice, locale) !== nameOf(advice.garment, locale);
  return [{ text: listOutfit(advice, locale) }, { text: shortOutfit(advice, locale), isPartial }];
}

/** The titles that could be given, the best first. */
function candidates(advice, locale, aside) {
  const outfits = outfitNames(advice, locale);
  const [danger] = advice.warnings;
  if (danger) {
    // The hour of the worst heat, cold or gust is not the only dangerous one.
    const timed = danger.periods ? timedNames(danger, advice, locale) : [];
    const leads = [...timed.map(({ text }) => text), findingName(danger, advice, locale)];
    return leads.flatMap((lead) =>
      outfits.map((outfit) => ({ ...outfit, text: dotted(lead, outfit.text) })),
    );
  }
  const followedBy = (notes) => (outfit) =>
    notes.map((note) => ({ ...outfit, ...note, text: dotted(outfit.text, note.text) }));
  const fall = advice.notes.find(({ periods }) => periods);
  // Rain is worth shorter names; an aside is not.
  const withNote = fall
    ? outfits.flatMap(followedBy(timedNames(fall, advice, locale)))
    : followedBy([{ text: aside }])(outfits[0]);
  return [...withNote, ...outfits];
}

/**
 * `{text, told, isPartial}`: the outfit, led by the gravest danger, or followed by the rain or else
 * by `aside`, as far as one line allows. `told` is a note that it leaves nothing to add to, and
 * `isPartial` says that some of the outfit cannot be seen in it.
 */
export function outfitTitle(advice, locale, { frame = (text) => text, aside } = {}) {
  const titles = candidates(advice, locale, aside).map((title) => ({
    ...title,
    text: capitalise(frame(title.text)),
  }));
  const fitting = titles.find(({ text }) => text.length <= LINE_LENGTH);
  return fitting ?? { ...titles.at(-1), isPartial: true };
}
