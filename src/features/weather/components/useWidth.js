import { useState } from "react";

/** `[width, onLayout]`: a view's width, which is 0 until it has been laid out. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // A tab that is out of sight measures 0, and must not lay itself out anew for that.
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)];
}
