import { Circle, Path } from "react-native-svg";

import Line from "./Line";

const STRAW = "#F3D288";
const STRAW_DARK = "#E2B65C";

export default function Hat({ kind, tones }) {
  switch (kind) {
    case "bobble":
      return (
        <>
          <Circle cx={100} cy={14} r={10} fill={tones.knit} />
          <Path d="M66 48C66 28 81 19 100 19C119 19 134 28 134 48Z" fill={tones.main} />
          <Line
            d="M78 36L83 31L89 35L94.5 30L100 34L105.5 30L111 35L117 31L122 36"
            color={tones.pale}
          />
          <Line d="M68 51Q100 41 132 51" color={tones.pale} width={14} />
        </>
      );
    case "straw":
      return (
        <>
          <Path
            d="M38 53C38 44 68 38 100 38C132 38 162 44 162 53C162 62 140 56 100 56C60 56 38 62 38 53Z"
            fill={STRAW_DARK}
          />
          <Path d="M72 43C72 24 82 17 100 17C118 17 128 24 128 43Z" fill={STRAW} />
          <Path d="M72.6 35Q100 39 127.4 35L128.5 44Q100 50 71.5 44Z" fill={tones.main} />
        </>
      );
    case "nightcap":
      return (
        <>
          <Path
            d="M133 50C132 26 114 15 93 16C68 17 50 34 43 60L48 62C53 54 60 47 68 44L68 52Z"
            fill={tones.main}
          />
          <Line d="M68 52Q98 40 131 49" color={tones.pale} width={11} />
          <Circle cx={44} cy={65} r={7.5} fill={tones.pale} />
        </>
      );
    default:
      return null;
  }
}
