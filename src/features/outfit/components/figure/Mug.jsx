import { Path } from "react-native-svg";

import Line from "./Line";

export default function Mug({ tones }) {
  return (
    <>
      <Line d="M45 140H49Q55 146 49 152H45" color={tones.knitDeep} width={3.5} />
      <Path
        d="M26 135H44Q46 135 46 137V150Q46 157 39 157H31Q24 157 24 150V137Q24 135 26 135Z"
        fill={tones.knit}
      />
      <Line
        d="M31 130Q28 126 31 123T31 116M39 130Q36 126 39 123T39 116"
        color={tones.air}
        width={2}
      />
    </>
  );
}
