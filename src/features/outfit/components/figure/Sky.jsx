import { Circle, Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";
import { SUN } from "./tones";

const flake = ([x, y]) => `M${x} ${y - 5}v10m-4.3 -7.5l8.6 5m0 -5l-8.6 5`;
const FLAKES = [
  [14, 70],
  [184, 76],
  [188, 136],
  [11, 150],
]
  .map(flake)
  .join("");
const RAIN = "M193 38l-1.5 7M196 92l-1.5 7M186 108l-1.5 7M42 56l-1.5 7M30 70l-1.5 7";
const HIGH_RAIN = "M54 12l-1.5 7M38 30l-1.5 7M22 46l-1.5 7M20 16l-1.5 7";
const RAYS =
  "M25 6v3M25 41v3M6 25h3M41 25h3M11.5 11.5l2 2M36.5 36.5l2 2M11.5 38.5l2 -2M36.5 13.5l2 -2";

/** Each sign of weather keeps to its own patch of the margin, so that any of them can combine. */
export default function Sky({ has, tones }) {
  return (
    <>
      {has.sun && (
        <>
          <Circle cx={25} cy={25} r={10.5} fill={SUN} />
          <Line d={RAYS} color={SUN} width={3} />
        </>
      )}
      {has.storm && (
        <>
          <Path
            d="M13 31A9 9 0 0 1 12 13A13 13 0 0 1 36 11A10 10 0 1 1 39 31Z"
            fill={tones.cloud}
          />
          <Path d="M24 23H33L28 34H35L19 54L23 40H17Z" fill={SUN} />
        </>
      )}
      {has.wind && (
        <Line
          d="M5 98H26A5 5 0 1 0 21.5 91M11 105H36M3 112H13A4.5 4.5 0 1 1 9 119"
          color={tones.air}
          width={2.2}
        />
      )}
      {has.rain && <Line d={has.storm ? RAIN : RAIN + HIGH_RAIN} color={tones.rain} width={3} />}
      {has.snow && <Line d={FLAKES} color={tones.flake} width={2} />}
    </>
  );
}
