import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform, RefreshControl } from "react-native";
import { button, launch, openTab, press, settle, type } from "../../test/renderedApp";
import { backendCalls, setBackend } from "../../test/standIns/fixedBackend";
import { notifier } from "../features/notifications/lib/device/notifier";
import { usePlace } from "../features/weather/stores/placeStore";
import { changeSettings, useSettings } from "../shared/stores/settingsStore";

test("setup leads to a briefing, with location refused and a time picked", async () => {
  changeSettings({ onboarded: false });
  usePlace.setState(usePlace.getInitialState());
  await launch();
  await press(screen.getByTestId("setup-next"));
  await press(screen.getByTestId("setup-use-location"));
  expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
  await type("City", "Ber");
  await press(screen.getByText("Berlin"));
  await press(screen.getByTestId("setup-next"));

  const picked = new Date(Date.UTC(2026, 0, 15, 6, 45));
  if (Platform.OS === "android") {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, picked));
    await press(button(/Notify me at/));
  } else {
    fireEvent(screen.getByLabelText("Notify me at"), "valueChange", {}, picked);
  }
  await press(screen.getByTestId("setup-finish"));
  await settle();

  expect(await notifier.pending()).toContainEqual(
    expect.objectContaining({ date: "2027-03-05", time: "06:45" }),
  );
  expect(screen.getByTestId("briefing-outfit")).toHaveTextContent(/Jacket and umbrella/);
  expect(screen.getByTestId("briefing-markets")).toHaveTextContent(/BTC.*ETH.*SOL/);
  expect(screen.getByTestId("briefing-news")).toHaveTextContent(/Story 1/);
  expect(screen.getByLabelText(/dressed for the weather: jacket, umbrella/)).toBeOnTheScreen();
});

test("pulling the Briefing reloads everything, and a failure keeps what is there", async () => {
  await launch();
  setBackend({ all: { fail: "offline" } });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await settle();
  expect(new Set(backendCalls.map(([route]) => route))).toEqual(
    new Set(["config", "weather", "quotes", "feed"]),
  );
  expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
  expect(screen.getByTestId("briefing-outfit")).toHaveTextContent(/Jacket/);
});

test("classes become the theme's styles, and follow a change of appearance", async () => {
  await launch();
  const headline = () => screen.getByText("Jacket and umbrella");
  expect(headline()).toHaveStyle({
    color: "#282424",
    fontFamily: "PretendardStd-Bold",
    fontSize: 24,
    lineHeight: 30,
  });
  await act(() => useSettings.setState({ appearance: "dark" }));
  await settle();
  expect(headline()).toHaveStyle({ color: "#F4F1EF" });
  expect(screen.getByTestId("tab-news")).toHaveStyle({ height: 56, minWidth: 44 });
});

test("the why sheet explains the outfit", async () => {
  await launch();
  await press(button("Why"));
  expect(screen.getByText("Feels like 5° now")).toBeOnTheScreen();
});

test("the Markets tab lists prices and edits the list", async () => {
  await launch();
  await openTab("markets");
  expect(screen.getAllByTestId("asset")[0]).toHaveTextContent("BTCBitcoin$64,000+2.1%");
  await press(button("Edit assets"));
  await press(button("Move Bitcoin down"));
  await press(button("Close"));
  expect(screen.getAllByTestId("asset")[0]).toHaveTextContent(/^ETH/);
});

test("an article opens in a browser that takes only web addresses", async () => {
  await launch();
  await openTab("news");
  await press(screen.getAllByTestId("article")[0]);
  const browser = screen.getByTestId("article-browser");
  const allows = (url) => browser.props.onShouldStartLoadWithRequest({ url });
  expect(["https://site.example/", "tel:123", "intent://x", "file:///x"].map(allows)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  fireEvent(browser, "loadProgress", { nativeEvent: { progress: 0.5 } });
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });
  await press(button("Close"));
  expect(screen.queryByTestId("article-browser")).toBeNull();
});

test("the feed manager tells a page and a silent feed from a good one", async () => {
  await launch();
  await openTab("settings");
  await press(button("Manage feeds"));
  await type("Feed URL", "site.example/rss");

  setBackend({ feed: { fail: "html" } });
  await press(button("Add feed"));
  expect(screen.getByText("This link is not a news feed")).toBeOnTheScreen();

  setBackend({ feed: { delayMs: 60_000 } });
  await press(button("Add feed"));
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText("Feed did not respond")).toBeOnTheScreen();

  setBackend();
  await press(button("Add feed"));
  await press(button("Save"));
  expect(screen.getByRole("switch", { name: "Fixed Gazette" })).toBeChecked();
});

test("Settings switches the language at once", async () => {
  await launch();
  await openTab("settings");
  await press(screen.getByRole("radio", { name: "Русский" }));
  expect(screen.getByText("Рубрики")).toBeOnTheScreen();
  await openTab("briefing");
  expect(screen.getByTestId("briefing-outfit")).toHaveTextContent(/Куртка и зонт/);
});
