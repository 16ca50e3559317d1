import { Path } from "react-native-svg";

import Line from "./Line";

/** A sleeveless shell, blown open so that the band's own garment still shows. */
export default function Windproof({ tones }) {
  return (
    <>
      <Path
        d="M72 104H88Q85 132 87 161Q72 163 58 157C58 138 63 118 72 104ZM128 104H112C112 130 119 152 133 162Q147 158 155 146C141 140 137 120 128 104Z"
        fill={tones.shell}
      />
      <Line
        d="M87 112Q85 134 87 160Q72 162 59 157M113 112C113 132 120 152 133 161Q146 157 154 146.5M75 137L71 146"
        color={tones.shellDeep}
        width={3}
      />
    </>
  );
}
