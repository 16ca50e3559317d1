import * as fc from "fast-check";
import { bandAt, edgesOf, movedEdge, shiftOf, USUAL_EDGES } from "./bands";
import { isTimeToAsk, NOTHING_LEARNED, VERDICTS, withVerdict } from "./learning";

const NEW = { comfort: "neutral", edges: USUAL_EDGES, ...NOTHING_LEARNED };
const march = (day) => `2027-03-${String(day).padStart(2, "0")}`;
const answered = (record, verdict, day) => ({
  ...record,
  ...withVerdict(record, verdict, march(day)),
});

test("feeling cold dresses the reader warmer, by a degree a day and six at most", () => {
  let record = { ...NEW, comfort: "runsCold" };
  const shifts = [1, 1, 2, 3, 4, 5].map((day) =>
    shiftOf((record = answered(record, "tooCold", day))),
  );
  expect(shifts).toEqual([4, 4, 5, 6, 6, 6]);
  expect(shiftOf(answered(record, "tooWarm", 6))).toBe(5);
  expect(shiftOf({ ...record, ...NOTHING_LEARNED })).toBe(3);
});

test("a second answer on one day replaces the first", () => {
  const cold = answered(NEW, "tooCold", 1);
  expect(VERDICTS.map((verdict) => shiftOf(answered(cold, verdict, 1)))).toEqual([1, 0, -1]);
});

test("no run of answers moves the bands by more than a degree in a day", () => {
  const days = fc.array(fc.array(fc.constantFrom(...VERDICTS), { maxLength: 4 }), {
    maxLength: 28,
  });
  fc.assert(
    fc.property(fc.constantFrom("runsCold", "neutral", "runsWarm"), days, (comfort, answers) => {
      let record = { ...NEW, comfort };
      answers.forEach((verdicts, index) => {
        const before = shiftOf(record);
        for (const verdict of verdicts) record = answered(record, verdict, index + 1);
        expect(Math.abs(shiftOf(record) - before)).toBeLessThanOrEqual(1);
        expect(Math.abs(shiftOf(record))).toBeLessThanOrEqual(6);
      });
    }),
    { seed: 1 },
  );
});

test("the Briefing asks after the first day, for a week, until answered", () => {
  const record = { ...NEW, firstAdvisedOn: march(2) };
  const asked = [1, 2, 3, 8, 9].map((day) => isTimeToAsk(record, march(day)));
  expect(asked).toEqual([false, false, true, true, false]);
  expect(isTimeToAsk(answered(record, "justRight", 3), march(3))).toBe(false);
});

test("however the edges are moved, every garment keeps a band and colder never means lighter", () => {
  const moves = fc.array(fc.tuple(fc.nat(4), fc.constantFrom(-1, 1, 1)), {
    maxLength: 80,
    size: "max",
  });
  fc.assert(
    fc.property(moves, fc.integer({ min: -9, max: 9 }), (steps, learnedC) => {
      const edges = steps.reduce((all, step) => movedEdge(all, ...step) ?? all, USUAL_EDGES);
      const shifted = edgesOf({ ...NEW, edges, learnedC });
      const ranks = Array.from({ length: 100 }, (_, n) => bandAt(n - 50, shifted).rank);
      expect(ranks).toEqual([...ranks].sort());
      expect(new Set(ranks).size).toBe(6);
    }),
    { seed: 2 },
  );
});
