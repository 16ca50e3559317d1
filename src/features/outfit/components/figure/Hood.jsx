import { Circle, Ellipse } from "react-native-svg";

import Line from "./Line";
import { WHITE } from "./tones";

export default function Hood({ tones }) {
  return (
    <>
      <Circle cx={60} cy={33} r={8} fill={tones.pale} stroke={tones.deep} strokeWidth={6} />
      <Circle cx={140} cy={33} r={8} fill={tones.pale} stroke={tones.deep} strokeWidth={6} />
      <Ellipse cx={100} cy={74} rx={61} ry={50} fill={tones.deep} transform="translate(0 -2)" />
      {/* Dashes of no length leave only their round ends, which make the fleece trim. */}
      <Line
        d="M100 39C124 39 139 50 144 68C153 98 130 111 100 111C70 111 47 98 56 68C61 50 76 39 100 39"
        color={WHITE}
        width={18}
        strokeDasharray="0.1 10.9"
      />
    </>
  );
}
