// How each band dresses the limbs and the head. Colours are keys of `tonesOf`.
const OUTFITS = {
  heavyCoat: {
    sleeve: "main",
    cuff: "pale",
    arm: 23,
    mittens: true,
    feet: "shoes",
    scarf: true,
    hat: "bobble",
  },
  warmCoat: { sleeve: "main", cuff: "deep", arm: 19, feet: "shoes", scarf: true },
  jacket: { sleeve: "main", cuff: "deep", arm: 18, feet: "shoes" },
  lightJacket: { sleeve: "light", cuff: "main", arm: 17, feet: "shoes" },
  tShirt: { sleeve: "main", shortSleeves: true, shorts: "trousers", feet: "second", mood: "glad" },
  lightClothing: { shorts: "main", hat: "straw", mood: "cool" },
};

const PYJAMAS = {
  sleeve: "pale",
  cuff: "main",
  arm: 17,
  legs: "pale",
  feet: "main",
  hat: "nightcap",
  mood: "sleepy",
  mug: true,
};

export const outfitOf = (band) => OUTFITS[band] ?? PYJAMAS;
