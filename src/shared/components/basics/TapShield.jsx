import { create } from "zustand";
import { View } from "./elements";

const DOUBLE_TAP_MS = 350;
const SIZE = 48;

const useShield = create(() => ({ spot: null }));
let timer;

/** Covers the spot of a press. One made with a keyboard or a screen reader has none. */
export function raiseShield(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX || !pageY) return;
  useShield.setState({ spot: { left: pageX - SIZE / 2, top: pageY - SIZE / 2 } });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ spot: null }), DOUBLE_TAP_MS);
}

/**
 * Takes the second half of a double tap, which would land on whatever the first half put under the
 * finger: the next step, the next row, another screen. A quick tap anywhere else gets through.
 * It goes last in a view that fills the window.
 */
export default function TapShield() {
  const spot = useShield((state) => state.spot);
  if (!spot) return null;
  return (
    <View
      // A phone leaves out a view that draws nothing, unless it is told not to.
      collapsable={false}
      style={{ position: "absolute", width: SIZE, height: SIZE, userSelect: "none", ...spot }}
    />
  );
}
