import { render } from "@testing-library/react-native";
import { LANGUAGES } from "../../../../../contract/records/fields";
import { paletteOf } from "../../../../shared/styles/themes";
import { WARDROBE } from "../../lib/wardrobe";
import { iconOf } from "../icons";
import Figure from "./Figure";

const palette = paletteOf("blue", "light");
const drawn = (garment, items) =>
  JSON.stringify(
    render(<Figure look={{ garment, items, signs: [] }} palette={palette} />).toJSON(),
  );

test("each row of the wardrobe has its words, an icon and a drawing of its own", () => {
  const drawings = WARDROBE.map(({ id, rule }) => (rule ? drawn("jacket", [id]) : drawn(id, [])));
  expect(new Set(drawings).size).toBe(WARDROBE.length);
  const lacking = WARDROBE.filter(
    (item) => !iconOf(item.id) || LANGUAGES.some((language) => !item[language].name),
  );
  expect(lacking).toEqual([]);
});
