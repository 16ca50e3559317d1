import { startTransition, useEffect, useState } from "react";

const closers = new Set();

/** For what leads the reader elsewhere from outside the app, such as a notification. */
export const closeSheets = () => closers.forEach((close) => close());

/** `[sheet, open]`: place the first, call the second. */
export function useSheet(Sheet, props) {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const close = () => setOpen(false);
    closers.add(close);
    return () => void closers.delete(close);
  }, []);
  // A transition is drawn in slices.
  const open = () => startTransition(() => setOpen(true));
  return [isOpen && <Sheet {...props} onClose={() => setOpen(false)} />, open];
}
