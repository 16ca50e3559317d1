import { fireEvent, render, screen } from "@testing-library/react-native";
import LocaleProvider from "../../i18n/LocaleProvider";
import { Text } from "../basics/elements";
import CrashGuard from "./CrashGuard";

test("retry removes the cause, then draws the screen again", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let data = null;
  const Fragile = () => <Text>{data.text}</Text>;
  render(
    <LocaleProvider>
      <CrashGuard beforeRetry={async () => (data = { text: "Back again" })}>
        <Fragile />
      </CrashGuard>
    </LocaleProvider>,
  );
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("Back again")).toBeOnTheScreen();
});
