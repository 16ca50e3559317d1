import { Circle, Path } from "react-native-svg";

import Line from "./Line";
import { SUN, SUN_DEEP, WHITE } from "./tones";

/** Cream on both cheeks, and its tube on the ground, as the paws may be full. */
export default function Sunscreen() {
  return (
    <>
      <Line
        d="M61 87L72 85.5M62 93L71 91.5M139 87L128 85.5M138 93L129 91.5"
        color={WHITE}
        width={3.2}
      />
      <Path d="M33 182H45V188Q45 190 43 190H35Q33 190 33 188Z" fill={SUN} />
      <Path d="M29 160H49L46 181Q46 183 44 183H34Q32 183 32 181Z" fill={SUN_DEEP} />
      <Circle cx={39} cy={171} r={3} fill={WHITE} />
      <Circle
        cx={39}
        cy={171}
        r={5.5}
        fill="none"
        stroke={WHITE}
        strokeWidth={2}
        strokeDasharray="1.5 2.82"
      />
    </>
  );
}
