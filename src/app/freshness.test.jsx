import { fireEvent, screen, within } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { DEFAULT_CONFIG } from "../../contract/defaultConfig";
import { DAY, HOUR, MINUTE } from "../../contract/time";
import { buildSnapshot } from "../../test/builders";
import { launch, openTab, pass, press, reopenAfter, settle, START } from "../../test/renderedApp";
import { backendCalls, setBackend } from "../../test/standIns/fixedBackend";
import { saveAssets } from "../features/markets/stores/assetsStore";
import { useStreak, useUnlocks } from "../features/streak/stores/streakStore";

const block = (name) => screen.getByTestId(`briefing-${name}`);
const asked = (route) => backendCalls.filter(([name]) => name === route);
const weatherAt = (now, more) => ({ answer: () => buildSnapshot({ now, ...more }) });
const configWith = (changes) => ({ answer: () => ({ ...DEFAULT_CONFIG, ...changes }) });

describe("an old copy from the backend", () => {
  async function getOldCopy() {
    await launch();
    setBackend({ weather: weatherAt(START, { stale: true }) });
    await reopenAfter(3 * HOUR);
    expect(block("weather")).toHaveTextContent(/Not updated since/);
    setBackend({ weather: weatherAt(Date.now(), { hour: () => ({ tempC: 23 }) }) });
  }

  test("is asked for again at the next open", async () => {
    await getOldCopy();
    await reopenAfter(5 * MINUTE);
    expect(block("weather")).toHaveTextContent(/23°/);
    expect(block("weather")).not.toHaveTextContent(/Not updated/);
  });

  test("is asked for again within a minute while the app is open", async () => {
    await getOldCopy();
    await pass(MINUTE);
    await settle();
    expect(block("weather")).toHaveTextContent(/23°/);
  });
});

test("where only the ticker fails, only the movers are marked", async () => {
  await launch();
  setBackend({ quotes: { fail: 502 } });
  await reopenAfter(6 * MINUTE);
  expect(block("markets")).toHaveTextContent(/Not updated since.*BTC/);
  expect(screen.getAllByText(/Not updated/)).toHaveLength(1);
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test("where the backend is out of reach, the bar says so once", async () => {
  await launch();
  setBackend({ all: { fail: "offline" } });
  await reopenAfter(HOUR);
  expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
  expect(screen.queryByText(/Not updated/)).toBeNull();
});

test("a list of assets edited offline keeps its known prices, and asks for the new one", async () => {
  await launch();
  await openTab("markets");
  setBackend({ all: { fail: "offline" } });
  saveAssets(DEFAULT_CONFIG.assetCatalogue.filter(({ symbol }) => /BTC|TON/.test(symbol)));
  await settle();
  await settle();
  expect(screen.getAllByTestId("asset")[0]).toHaveTextContent(/BTC.*64,000/);
  expect(asked("quotes")).toContainEqual(["quotes", ["BTC", "TON"]]);
});

describe("the operator's config", () => {
  const OWN_FEED = "https://operator.example/rss";
  const changed = configWith({
    categoryFeeds: { world: { en: [OWN_FEED] } },
    assetCatalogue: [{ symbol: "SOL", name: "Solana" }],
  });

  test("is asked for by Try again", async () => {
    setBackend({ all: { fail: "offline" } });
    await launch();
    setBackend({ config: changed });
    await press(within(block("news")).getByRole("button", { name: "Try again" }));
    await settle();
    expect(asked("feed")).toContainEqual(["feed", OWN_FEED]);
  });

  test.each([
    ["news", ["feed", OWN_FEED]],
    ["markets", ["quotes", ["SOL"]]],
  ])("is asked for by a refresh of %s", async (tab, call) => {
    await launch();
    await openTab(tab);
    setBackend({ config: changed });
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh");
    await settle();
    await settle();
    expect(backendCalls).toContainEqual(call);
  });
});

describe("a reward", () => {
  const neonAt = (days) => configWith({ streakRewards: [{ themeId: "neonLime", days }] });

  test.each([
    ["stays locked where the operator raised it overnight", neonAt(20), false],
    ["unlocks where the operator left it", neonAt(5), true],
    ["unlocks by the last config where the operator cannot be asked", { fail: "offline" }, true],
  ])("%s", async (_name, config, isUnlocked) => {
    setBackend({ config: neonAt(5) });
    await launch();
    useStreak.setState({ current: 4, best: 4 });
    await settle();
    setBackend({ config: { ...config, delayMs: 500 } });
    await reopenAfter(DAY);
    expect(useStreak.getState().current).toBe(5);
    const themes = useUnlocks.getState().unlocked.map(({ themeId }) => themeId);
    expect(themes.includes("neonLime")).toBe(isUnlocked);
  });
});

describe.each([
  ["2 days behind", -2 * DAY],
  ["a year ahead", 365 * DAY],
])("a device clock %s", (_name, error) => {
  async function launchWithWrongClock() {
    jest.setSystemTime(START + error);
    setBackend({ all: { fail: 502 }, weather: weatherAt(START) });
    await launch();
  }

  test("is named as the cause, on the Briefing and the Weather tab", async () => {
    await launchWithWrongClock();
    expect(block("weather")).toHaveTextContent(/clock looks wrong/);
    await openTab("weather");
    expect(screen.getByText(/clock looks wrong/)).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn't load the weather/)).toBeNull();
  });

  test("is forgotten once it is set right", async () => {
    await launchWithWrongClock();
    setBackend();
    await reopenAfter(-error);
    expect(asked("weather")).toHaveLength(1);
    expect(screen.queryByText(/clock looks wrong/)).toBeNull();
    expect(block("outfit")).toHaveTextContent(/Jacket/);
  });
});
