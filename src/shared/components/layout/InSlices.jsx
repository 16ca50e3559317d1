import { useDeferredValue } from "react";

/** Draws its children after what stands around them, in slices, so that a tap is answered at once. */
export default function InSlices({ children }) {
  return useDeferredValue(true, false) && children;
}
