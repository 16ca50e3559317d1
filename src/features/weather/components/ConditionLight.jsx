import { Circle, Path } from "../../../shared/components/basics/elements";

const RAYS =
  "M24 4V7.5M24 40.5V44M4 24H7.5M40.5 24H44M9.9 9.9L12.3 12.3M35.7 35.7L38.1 38.1M9.9 38.1L12.3 35.7M35.7 12.3L38.1 9.9";
const MOON = "M21 8A16.5 16.5 0 1 0 40 29A14.5 14.5 0 0 1 21 8Z";
const STAR = "M35 10q0 4 4 4q-4 0 -4 4q0 -4 -4 -4q4 0 4 -4Z";

export default function ConditionLight({ isDay, tones }) {
  // Where day or night is unknown, sun and moon could both be wrong, so it is a disc of plain sky.
  if (isDay == null) return <Circle cx={24} cy={24} r={15} fill={tones.sky} {...tones.outline} />;
  if (!isDay) {
    return (
      <Path
        d={MOON + STAR}
        fill={tones.moon}
        stroke={tones.moon}
        strokeWidth={2}
        strokeLinejoin="round"
        {...tones.outline}
      />
    );
  }
  return (
    <>
      <Circle cx={24} cy={24} r={11.5} fill={tones.sun} {...tones.outline} />
      <Path
        d={RAYS}
        stroke={tones.outline?.stroke ?? tones.sun}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </>
  );
}
