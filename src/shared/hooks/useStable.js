import { replaceEqualDeep } from "@tanstack/react-query";
import { useState } from "react";

/** The same value for as long as it is equal, so that nothing is worked out again for nothing. */
export function useStable(value) {
  const [kept, keep] = useState(value);
  const stable = replaceEqualDeep(kept, value);
  if (stable !== kept) keep(stable);
  return stable;
}
