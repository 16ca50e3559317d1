import { screen, waitFor, within } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { button, launch, openTab, press } from "../../../../test/renderedApp";

async function openWeather() {
  await launch();
  await openTab("weather");
}
const dayRows = () => within(screen.getByTestId("weather-days")).getAllByRole("button");

test("the tab speaks its chart, and opens the city search", async () => {
  await openWeather();
  const chart = within(screen.getByTestId("weather-hours"));
  expect(chart.getAllByLabelText(/7°, light rain, \d+% chance of rain/)).toHaveLength(12);
  await press(button(/Choose city/));
  expect(screen.getByLabelText("City")).toBeOnTheScreen();
});

test("three days show first, the rest unfold, and each opens its hours", async () => {
  await openWeather();
  expect(dayRows()).toHaveLength(3);
  await press(button("Show the week"));
  expect(dayRows()).toHaveLength(4);
  await press(button(/^Tomorrow, from 3° to 9°, 60% chance of rain, a few drops/));
  expect(within(screen.getByTestId("day-chart")).getByText("Feels like 5°")).toBeOnTheScreen();
  const hours = within(screen.getByTestId("day-hours"));
  await waitFor(() => expect(hours.getAllByRole("img")).toHaveLength(24));
});

test("the room for a figure grows with the system's text size", async () => {
  const fontScale = jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1.5);
  await openWeather();
  const [low] = within(screen.getByTestId("weather-days")).getAllByText("3°");
  expect(low).toHaveStyle({ minWidth: 51 });
  fontScale.mockRestore();
});
