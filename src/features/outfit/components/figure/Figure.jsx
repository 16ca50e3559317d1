import { memo } from "react";
import { G, Path, Svg, View } from "../../../../shared/components/basics/elements";
import { itemOf } from "../../lib/wardrobe";
import Arms from "./Arms";
import { CUTS } from "./cuts";
import { BEDTIME, DRAWINGS } from "./drawings";
import Ground from "./Ground";
import Head from "./Head";
import Legs from "./Legs";
import Mug from "./Mug";
import Sky from "./Sky";
import { DARK, tonesOf } from "./tones";

// Shrinks the groundhog towards its feet, to leave room overhead.
const UNDER_UMBRELLA = "translate(15 28) scale(0.85)";
const OVER_PADDING = "translate(-12 0) scale(1.12 1)";
const AS_DRAWN = "scale(1)";
const HEAD_TILT = "rotate(-4 100 108)";
// Parts the head from clothes as warm in colour as the fur.
const CHIN_SHADOW = "M72 107H128L130 112Q100 123 70 112Z";

const byLayer = (items) => Object.fromEntries(items.map((id) => [itemOf(id).layer, DRAWINGS[id]]));

/**
 * The groundhog in a `look` (see look.js), or in pyjamas without one. Layers run from back to front
 * on a 200 × 200 grid.
 */
function Figure({ look, palette, size = 170, label, testID }) {
  const tones = tonesOf(palette);
  const cut = CUTS[look?.garment ?? "pyjamas"];
  const worn = look ? byLayer(look.items) : BEDTIME;
  const has = Object.fromEntries(look?.signs.map((sign) => [sign, true]) ?? []);
  const layer = (name) => {
    const Draw = worn[name]?.Draw;
    return Draw && <Draw worn={worn} tones={tones} />;
  };
  const sleeve = worn.shell
    ? { width: 20, ...cut.sleeve, length: 26, ...worn.shell.sleeve }
    : cut.sleeve;

  return (
    <View accessible role="img" aria-label={label} testID={testID}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Ground icy={has.ice} tones={tones} />
        <Sky has={has} tones={tones} />
        <G transform={worn.overhead ? UNDER_UMBRELLA : AS_DRAWN}>
          {layer("overhead")}
          <Legs cut={cut} legs={layer("legs")} feet={layer("feet")} tones={tones} />
          {!look && <Mug tones={tones} />}
          <Arms sleeve={sleeve} gloved={Boolean(worn.hands)} tones={tones} />
          {cut.draw(tones)}
          {worn.shell && <G transform={cut.isPadded ? OVER_PADDING : AS_DRAWN}>{layer("shell")}</G>}
          <Path d={CHIN_SHADOW} fill={DARK} opacity={0.16} />
          {worn.hood && <G transform={HEAD_TILT}>{layer("hood")}</G>}
          {layer("neck")}
          <G transform={HEAD_TILT}>
            <Head
              mood={cut.mood}
              wary={has.danger}
              creamed={Boolean(worn.skin)}
              hasEars={!worn.hood?.hidesEars && !worn.head?.hidesEars}
              hasTuft={!worn.hood && !worn.head}
            />
            {layer("eyes")}
            {layer("head")}
          </G>
        </G>
        {layer("skin")}
      </Svg>
    </View>
  );
}

// Advice is rebuilt each minute, so its look is compared by content.
const isUnchanged = (a, b) =>
  ["palette", "size", "label"].every((key) => a[key] === b[key]) &&
  JSON.stringify(a.look) === JSON.stringify(b.look);

export default memo(Figure, isUnchanged);
