import { Circle, G, Path } from "../../../../shared/components/basics/elements";
import { SUN, SUN_DEEP, WHITE } from "./tones";

/** The tube stands on the ground, as the paws may be full. */
export default function Sunscreen({ tones }) {
  return (
    <G transform="translate(37 193) scale(0.92)">
      <Path d="M-7 -8H7V-2Q7 0 5 0H-5Q-7 0 -7 -2Z" fill={tones.main} />
      <Path d="M-12 -31H12L8.5 -9Q8 -7 6 -7H-6Q-8 -7 -8.5 -9Z" fill={SUN_DEEP} />
      <Path d="M-12 -33H12V-29.5H-12Z" fill={SUN} />
      <Circle cy={-18.5} r={3.4} fill={WHITE} />
      <Circle
        cy={-18.5}
        r={6}
        fill="none"
        stroke={WHITE}
        strokeWidth={2.2}
        strokeDasharray="1.7 3.01"
      />
    </G>
  );
}
