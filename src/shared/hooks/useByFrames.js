import { startTransition, useEffect, useState } from "react";

/** The start of `items`, longer by `step` after each frame, so that no frame lays out them all. */
export function useByFrames(items, step) {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count >= items.length) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + step)));
    return () => cancelAnimationFrame(frame);
  }, [count, items.length, step]);
  return items.slice(0, count);
}
