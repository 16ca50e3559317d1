import { Path } from "react-native-svg";

import Line from "./Line";
import { SUN } from "./tones";

const flake = ([x, y]) => `M${x} ${y - 5}v10m-4.3 -7.5l8.6 5m0 -5l-8.6 5`;
const FLAKES = [
  [12, 72],
  [184, 76],
  [188, 136],
  [13, 158],
]
  .map(flake)
  .join("");

/** Each sign of weather keeps to its own patch of the margin, so that any of them can combine. */
export default function Sky({ thunder, wind, snow, tones }) {
  return (
    <>
      {thunder && (
        <>
          <Path
            d="M13 31A9 9 0 0 1 12 13A13 13 0 0 1 36 11A10 10 0 1 1 39 31Z"
            fill={tones.cloud}
          />
          <Path d="M24 23H33L28 34H35L19 54L23 40H17Z" fill={SUN} />
        </>
      )}
      {wind && (
        <Line
          d="M6 96H29A5.5 5.5 0 1 0 24 88M12 104H40M3 112H17A4.5 4.5 0 1 1 13 119"
          color={tones.air}
        />
      )}
      {snow && <Line d={FLAKES} color={tones.flake} width={2} />}
    </>
  );
}
