// The page declares and preloads the fonts (scripts/lib/webFont.mjs), so nothing waits for them.
export const loadFonts = async () => {};
