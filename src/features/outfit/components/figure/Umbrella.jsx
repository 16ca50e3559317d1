import { G, Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";

/** Drawn upright from the raised paw, then leant over the head. */
export default function Umbrella({ tones }) {
  return (
    <G transform="translate(159 114) rotate(-17)">
      <Line d="M0 -148V18A5.5 5.5 0 0 0 11 18" color={tones.air} width={3.5} />
      <Path
        d="M-80 -98C-72 -128 -38 -143 0 -143C38 -143 72 -128 80 -98Q64 -109 48 -98Q32 -109 16 -98Q0 -109 -16 -98Q-32 -109 -48 -98Q-64 -109 -80 -98Z"
        fill={tones.second}
      />
      <Path
        d="M0 -143C24 -138 43 -121 48 -98Q32 -109 16 -98Q14 -126 0 -143Q-14 -126 -16 -98Q-32 -109 -48 -98C-43 -121 -24 -138 0 -143Z"
        fill={tones.pale}
      />
    </G>
  );
}
