const sleeve = (color, cuff, width, length = 26) => ({ color, cuff, width, length });

// How each band dresses the limbs and the head. Colours are keys of `tonesOf`.
const OUTFITS = {
  heavyCoat: {
    sleeve: sleeve("shade", "pale", 25),
    mittens: true,
    feet: "shoes",
    scarf: true,
    hat: "bobble",
  },
  warmCoat: { sleeve: sleeve("shade", "deep", 21), feet: "shoes", scarf: true },
  jacket: { sleeve: sleeve("shade", "deep", 20), feet: "knit" },
  lightJacket: { sleeve: sleeve("light", "main", 20), feet: "shoes" },
  tShirt: {
    sleeve: sleeve("shade", "shade", 21, 16),
    shorts: "trousers",
    feet: "knit",
    mood: "glad",
  },
  lightClothing: { shorts: "main", hat: "straw", mood: "cool" },
};

const PYJAMAS = {
  sleeve: sleeve("pale", "main", 20),
  legs: "pale",
  feet: "main",
  hat: "nightcap",
  mood: "sleepy",
  mug: true,
};

export const outfitOf = (band) => OUTFITS[band] ?? PYJAMAS;
