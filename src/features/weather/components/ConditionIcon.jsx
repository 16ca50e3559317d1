import { memo } from "react";
import { conditionKind } from "../../../../contract/conditions";
import { G, Path, Svg, View } from "../../../shared/components/basics/elements";
import ConditionLight from "./ConditionLight";
import ConditionMarks from "./ConditionMarks";
import { conditionTones } from "./ConditionTones";

const CLOUD = "M13 31A8.5 8.5 0 0 1 11.7 14.1A11.5 11.5 0 0 1 33.6 13.6A8.75 8.75 0 1 1 35.5 31Z";

// Where the sun or moon (`light`), the cloud and the one behind it stand on a 48 × 48 grid.
const SHOWER = { light: "translate(19 0) scale(0.6)", cloud: "translate(0 5) scale(0.88)" };
const SCENES = {
  clear: { light: "scale(1)" },
  mostlyClear: { light: "translate(4 0) scale(0.88)", cloud: "translate(1 23) scale(0.6)" },
  partlyCloudy: { light: "translate(15 2) scale(0.7)", cloud: "translate(0 12) scale(0.9)" },
  overcast: { behind: "translate(15 5) scale(0.7)", cloud: "translate(0 11) scale(0.9)" },
  showers: SHOWER,
  snowShowers: SHOWER,
  unknown: { cloud: "translate(0 6)" },
};
const CLOUD_ALONE = { cloud: "scale(1)" };

function sceneOf(kind, isDay) {
  const scene = SCENES[kind] ?? CLOUD_ALONE;
  return scene === SHOWER && isDay == null ? CLOUD_ALONE : scene;
}

function ConditionIcon({ code, isDay, size = 24, palette, onAccent }) {
  const kind = conditionKind(code);
  const scene = sceneOf(kind, isDay);
  const tones = conditionTones(palette, onAccent);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {scene.light && (
          <G transform={scene.light} opacity={scene.cloud ? tones.behindOpacity : 1}>
            <ConditionLight isDay={isDay} tones={tones} />
          </G>
        )}
        {scene.behind && (
          <Path
            d={CLOUD}
            transform={scene.behind}
            fill={tones.storm}
            {...tones.outline}
            opacity={tones.behindOpacity}
          />
        )}
        {scene.cloud && (
          <Path
            d={CLOUD}
            transform={scene.cloud}
            fill={kind === "thunderstorm" ? tones.storm : tones.cloud}
            {...tones.outline}
          />
        )}
        <ConditionMarks code={code} kind={kind} tones={tones} />
      </Svg>
    </View>
  );
}

export default memo(ConditionIcon);
