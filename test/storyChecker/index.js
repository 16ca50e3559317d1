// Reads the app's English, in °C and km/h, against the forecast that it came from. It shares no
// code with the app, and a statement that it cannot read counts as a false one.
import { ADVICE_RULES, headlineIsTrue } from "./advice.js";
import { factsOf, surely } from "./facts.js";
import { partsOfRow, rowRules } from "./row.js";
import { SENTENCE_RULES } from "./sentence.js";

const plain = (text) => text.replaceAll("*", "").replaceAll("\u00a0", " ");
const sentencesOf = (text) => text.split(/\.(?: |$)/).filter(Boolean);

const judged = (statements, rules, facts) =>
  statements.map((statement) => {
    const [pattern, isTrue] = rules.find(([each]) => each.test(statement)) ?? [];
    return { statement, isTrue: Boolean(pattern && isTrue(pattern.exec(statement), facts)) };
  });

const FALLS = /rain|drizzle|drops|showers|snow/i;

/** The hours of rain or snow that some sentences give. */
const fallTimes = (sentences) =>
  sentences
    .filter((sentence) => FALLS.test(sentence) && !/possible/.test(sentence))
    .flatMap((sentence) => sentence.match(/\d\d:\d\d/g) ?? []);

/** What the three must agree on, and what they must not leave out or say twice. */
function agreements({ headline, lines, sentence, row }, facts) {
  const hasUmbrella = /umbrella/.test(headline);
  const rainChance = /(\d+)% chance of rain/.exec(row)?.[1];
  const advisedMm = /(\d+) mm(?! an hour)/.exec(lines.join())?.[1];
  const rowMm = /(\d+) mm/.exec(row)?.[1];
  const others = [...lines, row.replace(/chance of \w+/, "")];
  const isTold = (form, words) =>
    !facts.between(0, 24).some(surely(form)) ||
    ([sentence, ...lines].some((text) => words.test(text)) && (!row || words.test(row)));
  const [advised, said] = [lines, sentencesOf(sentence)].map(fallTimes);
  const holds = {
    "dry beside rain":
      !/A dry|Dry for/.test(sentence) || !(hasUmbrella || others.some((text) => FALLS.test(text))),
    "the umbrella against the row's chance": !rainChance || hasUmbrella === rainChance >= 40,
    "the advice's amount against the row's": !(Number(advisedMm) > Number(rowMm)),
    "rain left out": isTold("rain", /rain|drizzle|drops|showers|storm/i),
    "snow left out": isTold("snow", /snow/i),
    "the same hours twice": !said.length || !said.every((time) => advised.includes(time)),
  };
  return Object.entries(holds).map(([statement, isTrue]) => ({ statement, isTrue }));
}

/**
 * `{statements, faults}`: how many statements a story makes, and those that are not true. A story
 * is the advice's `headline` and `lines`, the weather `sentence`, and the `rows` from today on.
 */
export function checkStory(story, snapshot, now) {
  const facts = factsOf(snapshot, now);
  const [headline, sentence] = [story.headline, story.sentence].map(plain);
  const [lines, rows] = [story.lines, story.rows].map((texts) => texts.map(plain));
  const statements = [
    { statement: headline, isTrue: headlineIsTrue(headline, facts) },
    ...judged(lines.flatMap(sentencesOf), ADVICE_RULES, facts),
    ...judged(sentencesOf(sentence), SENTENCE_RULES, facts),
    ...rows.flatMap((row, day) =>
      judged(partsOfRow(row), rowRules(facts.between(day * 24, (day + 1) * 24)), facts),
    ),
  ];
  const all = [
    ...statements,
    ...agreements({ headline, lines, sentence, row: rows[0] ?? "" }, facts),
  ];
  return {
    statements: statements.length,
    faults: all.filter(({ isTrue }) => !isTrue).map(({ statement }) => statement),
  };
}
