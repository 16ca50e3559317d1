import { memo } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import Arms from "./Arms";
import Garment from "./Garment";
import Ground from "./Ground";
import Hat from "./Hat";
import Head from "./Head";
import Hood from "./Hood";
import Legs from "./Legs";
import { outfitOf } from "./outfits";
import Scarf from "./Scarf";
import Sky from "./Sky";
import Sunscreen from "./Sunscreen";
import { DARK, tonesOf } from "./tones";
import Umbrella from "./Umbrella";
import Windproof from "./Windproof";

// Shrinks the groundhog towards its feet, to leave room overhead.
const UNDER_UMBRELLA = "translate(15 28) scale(0.85)";
const HEAD_TILT = "rotate(-4 100 108)";
// Parts the head from clothes as warm in colour as the fur.
const CHIN_SHADOW = "M72 107H128L130 112Q100 123 70 112Z";

/** The groundhog, dressed for the day. Layers run from back to front on a 200 × 200 grid. */
function Figure({ band, extras = [], palette, size = 170, label }) {
  const tones = tonesOf(palette);
  const outfit = outfitOf(band);
  const has = Object.fromEntries(extras.map((extra) => [extra, true]));

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Ground icy={has.ice} tones={tones} />
        <Sky has={has} tones={tones} />
        <G transform={has.umbrella ? UNDER_UMBRELLA : "scale(1)"}>
          {has.umbrella && <Umbrella tones={tones} />}
          <Legs outfit={outfit} boots={has.snow} tones={tones} />
          <Arms outfit={outfit} windproof={has.windproof} tones={tones} />
          <Garment band={band} tones={tones} />
          {has.windproof && <Windproof padded={band === "heavyCoat"} tones={tones} />}
          <Path d={CHIN_SHADOW} fill={DARK} opacity={0.16} />
          {has.snow && (
            <G transform={HEAD_TILT}>
              <Hood hatted={Boolean(outfit.hat)} tones={tones} />
            </G>
          )}
          {outfit.scarf && <Scarf tones={tones} />}
          <G transform={HEAD_TILT}>
            <Head outfit={outfit} creamed={has.sunscreen} wary={has.thunder} hooded={has.snow} />
            <Hat kind={outfit.hat} tones={tones} />
          </G>
        </G>
        {has.sunscreen && <Sunscreen tones={tones} />}
      </Svg>
    </View>
  );
}

// Advice is rebuilt with a fresh list of extras, so the list is compared by its content.
const sameLook = (a, b) =>
  ["band", "palette", "size", "label"].every((key) => a[key] === b[key]) &&
  String(a.extras) === String(b.extras);

export default memo(Figure, sameLook);
