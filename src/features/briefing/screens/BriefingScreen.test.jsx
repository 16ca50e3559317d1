import { act, screen } from "@testing-library/react-native";
import { MINUTE } from "../../../../contract/time";
import { button, launch, openTab, press, reopenAfter } from "../../../../test/renderedApp";
import { useOutfit } from "../../outfit/stores/outfitStore";
import { showAdviceFor } from "../../outfit/stores/shownDayStore";

const radio = (name) => screen.getByRole("radio", { name });

afterEach(() => act(async () => showAdviceFor(null)));

test("tomorrow, asked for before launch, is shown and then lapses", async () => {
  showAdviceFor("tomorrow");
  await launch();
  expect(radio("Tomorrow")).toBeChecked();
  await reopenAfter(31 * MINUTE);
  expect(radio("Today")).toBeChecked();
});

test("a day holds three outings at most, or none, and keeps a workday", async () => {
  useOutfit.setState({ workdays: [3] });
  await launch();
  await press(button("Other hours"));
  await press(button("Commute"));
  await press(button("Out on workdays: Add an outing"));
  expect(screen.queryByRole("button", { name: "Out on workdays: Add an outing" })).toBeNull();
  await press(button("Out on days off: remove outing 1"));
  expect(screen.getByText("At home all day")).toBeOnTheScreen();
  await press(screen.getByRole("checkbox", { name: "Wednesday" }));
  expect(screen.getByText("Keep at least one workday")).toBeOnTheScreen();
  expect(useOutfit.getState().outings.workday[2]).toEqual({ from: "20:00", to: "21:00" });
});

test("a moved threshold can be put back", async () => {
  await launch();
  await openTab("settings");
  await press(button(/^Wardrobe/));
  await press(button("T-shirt: raise the threshold"));
  expect(screen.getByText("from 19°")).toBeOnTheScreen();
  await press(button("Use the usual thresholds"));
  expect(screen.getByText("from 18°")).toBeOnTheScreen();
});
