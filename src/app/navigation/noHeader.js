/** Screens draw their own. Without `header`, the library's is loaded even while hidden. */
export const NO_HEADER = { headerShown: false, header: () => null };
