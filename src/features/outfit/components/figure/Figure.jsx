import { memo } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";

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
import { tonesOf } from "./tones";
import Umbrella from "./Umbrella";
import Windproof from "./Windproof";

// Shrinks the groundhog towards its feet, to leave room overhead.
const UNDER_UMBRELLA = "translate(10 22.4) scale(0.88)";

/** The groundhog, dressed for the day. Layers run from back to front on a 200 × 200 grid. */
function Figure({ band, extras = [], palette, size = 170, label }) {
  const tones = tonesOf(palette);
  const outfit = outfitOf(band);
  const has = Object.fromEntries(extras.map((extra) => [extra, true]));

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Ground icy={has.ice} tones={tones} />
        <Sky thunder={has.thunder} wind={has.windproof} snow={has.snow} tones={tones} />
        <G transform={has.umbrella ? UNDER_UMBRELLA : undefined}>
          {has.umbrella && <Umbrella tones={tones} />}
          <Legs outfit={outfit} boots={has.snow} tones={tones} />
          <Arms outfit={outfit} tones={tones} />
          <Garment band={band} tones={tones} />
          {has.windproof && <Windproof tones={tones} />}
          {has.snow && <Hood tones={tones} />}
          {outfit.scarf && <Scarf tones={tones} />}
          <Head mood={outfit.mood} wary={has.thunder || has.ice} hooded={has.snow} />
          <Hat kind={outfit.hat} tones={tones} />
          {has.sunscreen && <Sunscreen />}
        </G>
      </Svg>
    </View>
  );
}

// Advice is rebuilt with a fresh list of extras, so the list is compared by its content.
const sameLook = (a, b) =>
  ["band", "palette", "size", "label"].every((key) => a[key] === b[key]) &&
  String(a.extras) === String(b.extras);

export default memo(Figure, sameLook);
