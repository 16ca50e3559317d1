// prettier-ignore
const LATIN = {
  а: "a", б: "b", в: "v", г: "g", д: "d", е: "e", ж: "zh", з: "z", и: "i", к: "k", л: "l",
  м: "m", н: "n", о: "o", п: "p", р: "r", с: "s", т: "t", у: "u", ф: "f", х: "kh", ц: "ts",
  ч: "ch", ш: "sh", щ: "shch", ъ: "", ы: "y", ь: "", э: "e", ю: "yu", я: "ya",
};

/** Folded Russian as GeoNames would spell it. Folding has made й into и, so its place tells them apart. */
export const toLatin = (folded) =>
  folded
    .replace(/(?<=^| |[аеиоуыэюяьъ])е/g, "ye")
    .replace(/(?<=[аеиоуыэюяe])и/g, "y")
    .replace(/[а-я]/g, (letter) => LATIN[letter]);
