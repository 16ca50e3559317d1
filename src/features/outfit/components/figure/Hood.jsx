import { Circle, Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";
import { FLEECE } from "./tones";

export default function Hood({ worn, tones }) {
  const hatted = Boolean(worn.head);
  return (
    <>
      {!hatted && (
        <>
          <Circle cx={62} cy={31} r={7} fill={tones.pale} stroke={tones.shade} strokeWidth={6} />
          <Circle cx={138} cy={31} r={7} fill={tones.pale} stroke={tones.shade} strokeWidth={6} />
        </>
      )}
      <Path
        d="M100 21C137 21 162 46 162 80C162 108 132 122 100 122C68 122 38 108 38 80C38 46 63 21 100 21Z"
        fill={hatted ? tones.deep : tones.shade}
      />
      {/* Dashes of no length leave only their round ends, which make the fleece trim. */}
      <Line
        d="M100 39C124 39 138 50 143 68C155 98 130 109 100 109C70 109 45 98 57 68C62 50 76 39 100 39"
        color={FLEECE}
        width={18}
        strokeDasharray="0.1 10.9"
      />
    </>
  );
}
