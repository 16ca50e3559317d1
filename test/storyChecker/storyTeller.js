/**
 * Gives `(snapshot, now) => stories` for a reader who has set nothing: the Briefing's, and the
 * Weather tab's, whose sentence gives every hour itself. `load(path)` loads a module of src/.
 */
export function storyTeller(load) {
  const { adviseOutfit } = load("features/outfit/lib/adviseOutfit");
  const { USUAL_READER } = load("features/outfit/lib/reader");
  const { findingLine } = load("features/outfit/lib/describeFindings");
  const { outfitHeadline } = load("features/outfit/lib/describeOutfit");
  const { describeWeather } = load("features/weather/lib/describeWeather");
  const { readWeather } = load("features/weather/lib/readWeather");
  const { spokenDay } = load("features/weather/lib/words");
  const { createLocale } = load("shared/i18n/createLocale");
  const english = createLocale({ language: "en", tempUnit: "C", uses24Hours: true });

  return (snapshot, now) => {
    const reading = readWeather(snapshot, now);
    const advice = adviseOutfit(reading, USUAL_READER);
    const headline = outfitHeadline(advice, english);
    const rows = reading.days.slice(0, 2).map((day) => spokenDay(day, english));
    const lines = [...advice.warnings, ...advice.notes].map((finding) =>
      findingLine(finding, advice, english),
    );
    return [
      { headline, lines, rows, sentence: describeWeather(reading, english, advice.toldSpells) },
      { headline, lines: [], rows: rows.slice(0, 1), sentence: describeWeather(reading, english) },
    ];
  };
}
