import { Suspense, useState } from "react";

/** `[sheet, open]` for a lazily imported sheet: place the first, call the second. */
export function useSheet(LazySheet, props) {
  const [isOpen, setOpen] = useState(false);
  const sheet = isOpen && (
    <Suspense>
      <LazySheet {...props} onClose={() => setOpen(false)} />
    </Suspense>
  );
  return [sheet, () => setOpen(true)];
}
