import { BobbleHat, Nightcap, StrawHat } from "./hats";
import Hood from "./Hood";
import { Boots, RubberBoots, Shorts } from "./legwear";
import Raincoat from "./Raincoat";
import Scarf from "./Scarf";
import Sunglasses from "./Sunglasses";
import Sunscreen from "./Sunscreen";
import Umbrella from "./Umbrella";
import Windproof from "./Windproof";

/** What each item of the wardrobe puts on its layer. The arms draw gloves and a shell's `sleeve`. */
export const DRAWINGS = {
  umbrella: { Draw: Umbrella },
  raincoat: { Draw: Raincoat, sleeve: { color: "slicker", cuff: "slickerDeep" } },
  windproof: { Draw: Windproof, sleeve: { color: "shell", cuff: "shellDeep" } },
  hat: { Draw: BobbleHat },
  gloves: {},
  scarf: { Draw: Scarf },
  boots: { Draw: Boots },
  hood: { Draw: Hood, hidesEars: true },
  waterproofShoes: { Draw: RubberBoots },
  shorts: { Draw: Shorts },
  sunglasses: { Draw: Sunglasses },
  sunHat: { Draw: StrawHat, hidesEars: true },
  sunscreen: { Draw: Sunscreen },
};

export const BEDTIME = { head: { Draw: Nightcap } };
