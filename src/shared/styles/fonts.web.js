// The page declares and preloads the fonts (public/index.html), so nothing waits for them.
export const loadFonts = async () => {};
