import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { Image } from "react-native";
import { HOUR } from "../../contract/time";
import { button, launch, openTab, press, START, type } from "../../test/renderedApp";
import { BACKEND_URL, setBackend } from "../../test/standIns/fixedBackend";
import { addFeed, allFeeds } from "../features/news/stores/feedsStore";

const anHourAgo = new Date(START - HOUR).toISOString();
const STORY = {
  title: "Frost ahead",
  link: "https://site.example/frost",
  publishedAt: anHourAgo,
  imageUrl: "http://pictures.example/a.jpg?w=1&h=2",
};

async function openOwnFeeds() {
  await launch();
  await openTab("news");
  await press(screen.getByRole("radio", { name: "My feeds" }));
}

test("a feed cached in format 1 opens offline, with its picture asked of the backend", async () => {
  const url = "https://site.example/cached";
  const items = [{ ...STORY, id: "5f1c0de5a1b2c3d4" }];
  const data = { title: "Blog", items, sample: false, stale: false, fetchedAt: anHourAgo };
  await AsyncStorage.setItem(
    `cache:feed:${url}`,
    JSON.stringify({ version: 1, savedAt: START - HOUR, data }),
  );
  addFeed({ url, title: "Blog" });
  setBackend({ all: { fail: "offline" } });
  await openOwnFeeds();

  expect(screen.getByTestId("article")).toHaveTextContent(/Frost ahead/);
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
    `${BACKEND_URL}/thumbnail?url=http%3A%2F%2Fpictures.example%2Fa.jpg%3Fw%3D1%26h%3D2`,
  );
  expect(allFeeds()[0].lastError).toBeNull();
});

test("the backend's old copy of a feed is no proof that it answers", async () => {
  setBackend({ feed: { answer: () => ({ title: "Blog", items: [STORY], stale: true }) } });
  await launch();
  await openTab("settings");
  await press(button("Manage feeds"));
  await type("Feed URL", "site.example/rss");
  await press(button("Add feed"));
  expect(screen.getByText("Feed did not respond")).toBeOnTheScreen();
});
