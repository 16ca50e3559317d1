/** A read-only list of texts in one buffer, at a fraction of the memory that strings take. */
export function packTexts(texts) {
  const bytes = Buffer.from(texts.join(""), "utf16le");
  const starts = new Uint32Array(texts.length + 1);
  for (let index = 0; index < texts.length; index += 1) {
    starts[index + 1] = starts[index] + 2 * texts[index].length;
  }
  return {
    length: texts.length,
    at: (index) => bytes.toString("utf16le", starts[index], starts[index + 1]),
  };
}
