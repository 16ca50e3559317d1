import { useState } from "react";

/** `[sheet, open]`: place the first, call the second. */
export function useSheet(Sheet, props) {
  const [isOpen, setOpen] = useState(false);
  return [isOpen && <Sheet {...props} onClose={() => setOpen(false)} />, () => setOpen(true)];
}
