import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import * as fc from "fast-check";
import { HOUR, MINUTE } from "../../../../contract/time";
import { buildSnapshot } from "../../../../test/builders";
import { setBackend } from "../../../../test/standIns/fixedBackend";
import LocaleProvider from "../../../shared/i18n/LocaleProvider";
import { queryClient } from "../../../shared/queries/queryClient";
import { ClockProvider, tickClock } from "../../../shared/stores/clockStore";
import { finishLaunch } from "../../../shared/stores/launchStore";
import { buildBriefing } from "../../briefing/lib/buildBriefing";
import { currentInputs, loadSavedBriefing } from "../../briefing/queries/savedBriefing";
import { useBriefing } from "../../briefing/queries/useBriefing";
import { BRIEFING_RECORDS } from "../../briefing/stores/briefingRecords";
import { PRESETS } from "../../outfit/lib/outings";
import { currentLocale } from "../lib/currentText";
import { refreshedText } from "../lib/wording/deliveryText";
import { usePreview } from "./usePreview";

const NOW = Date.parse("2027-03-03T07:00:00Z");
const iso = (at) => new Date(at).toISOString();

const point = fc.record({ lat: fc.integer({ min: 50, max: 53 }), lon: fc.constant(10) });
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 4 });
const mostlyOn = fc.nat(4).map(Boolean);

/** Each field goes to the record that has it. */
const records = fc.record({
  language: fc.constantFrom("en", "ru"),
  tempUnit: fc.constantFrom("C", "F"),
  weather: mostlyOn,
  markets: mostlyOn,
  news: mostlyOn,
  locationMode: fc.constantFrom("gps", "gps", "manual"),
  manualPlace: maybe(point.map((place) => ({ ...place, name: "Town" }))),
  position: maybe(point),
  assets: maybe(
    fc
      .shuffledSubarray(["BTC", "ETH", "SOL"])
      .map((symbols) => symbols.map((symbol, order) => ({ symbol, name: symbol, order }))),
  ),
  favouriteCategories: fc.subarray(["tech", "finance", "world"], { minLength: 1 }),
  outings: maybe(fc.constantFrom(...Object.values(PRESETS))),
  travel: fc.constantFrom("foot", "bike"),
  learnedC: fc.integer({ min: -6, max: 6 }),
  lastSeenAt: maybe(fc.nat(240).map((minutes) => iso(NOW - minutes * MINUTE))),
});

const answers = fc.record({
  failing: fc.subarray(["config", "weather", "quotes", "feed"], { maxLength: 2 }),
  ageMs: fc.nat(30).map((hours) => hours * HOUR),
  feelsLikeC: fc.integer({ min: -30, max: 36 }),
  rainFrom: fc.nat(40),
});

function serve({ failing, ageMs, feelsLikeC, rainFrom }) {
  const rain = { conditionCode: 61, rainChancePct: 80, precipMm: 1 };
  const answer = ({ lat }) =>
    buildSnapshot({
      now: NOW - ageMs,
      hour: (index) => ({ feelsLikeC: feelsLikeC + lat - 50, ...(index >= rainFrom && rain) }),
    });
  const failures = failing.map((route) => [route, { fail: 502 }]);
  setBackend({ weather: { answer }, ...Object.fromEntries(failures) });
}

function setRecords(fields) {
  for (const [field, value] of Object.entries(fields)) {
    BRIEFING_RECORDS.find((record) => field in record.getState()).setState({ [field]: value });
  }
}

const Providers = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <LocaleProvider>
      <ClockProvider>{children}</ClockProvider>
    </LocaleProvider>
  </QueryClientProvider>
);

afterEach(() => jest.useRealTimers());

test("the screen, the preview and the headless path give one briefing, whatever the records and answers", async () => {
  jest.useFakeTimers({ now: NOW });
  await loadSavedBriefing();
  finishLaunch();
  const entry = { at: NOW + HOUR, title: "", body: "" };
  const useBoth = () => ({ briefing: useBriefing().briefing, preview: usePreview(entry) });
  const seen = { advice: 0, formerPlace: 0, newStories: 0, preview: 0 };

  // The second reader takes over with the app open, and what the first fetched is still held.
  const twoReaders = fc.array(fc.tuple(records, answers), { minLength: 2, maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(fc.noBias(twoReaders), async (readers) => {
      jest.setSystemTime(NOW);
      tickClock();
      queryClient.clear();
      const { result, unmount } = renderHook(useBoth, { wrapper: Providers });
      const [[{ position: first }], [{ position: second }]] = readers;
      const formers = [null, second && first?.lat !== second.lat ? first : null];
      for (const [index, [fields, backend]] of readers.entries()) {
        serve(backend);
        await act(async () => setRecords({ ...fields, former: formers[index] }));
        for (let turn = 0; turn < 4; turn += 1) await act(() => jest.advanceTimersByTimeAsync(50));

        await loadSavedBriefing();
        const inputs = currentInputs();
        const briefing = buildBriefing(inputs, NOW);
        expect(result.current.briefing).toEqual(briefing);
        const text = refreshedText(inputs, entry, { now: NOW, locale: currentLocale() });
        expect(result.current.preview).toEqual(text.hasFigures ? text : null);

        const parts = { ...briefing, formerPlace: inputs.isFormerPlace, preview: text.hasFigures };
        for (const part of Object.keys(seen)) seen[part] += parts[part] ? 1 : 0;
      }
      unmount();
    }),
    { seed: 13, numRuns: 40, endOnFailure: true },
  );
  // Agreement on nothing would prove nothing.
  expect(Object.keys(seen).filter((part) => !seen[part])).toEqual([]);
});
