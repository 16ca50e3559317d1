import { G, Path } from "react-native-svg";

import Line from "./Line";

/** Drawn upright from the raised paw, then leant over the head. */
export default function Umbrella({ tones }) {
  return (
    <G transform="translate(160 113) rotate(-9)">
      <Line d="M0 -133V17A5.5 5.5 0 0 0 11 17" color={tones.air} width={3.5} />
      <Path
        d="M-62 -86C-58 -114 -30 -128 0 -128C30 -128 58 -114 62 -86Q45 -97 28 -86Q14 -97 0 -86Q-14 -97 -28 -86Q-45 -97 -62 -86Z"
        fill={tones.second}
      />
      <Path
        d="M0 -128C16 -122 27 -106 28 -86Q14 -97 0 -86Q-14 -97 -28 -86C-27 -106 -16 -122 0 -128Z"
        fill={tones.pale}
      />
    </G>
  );
}
