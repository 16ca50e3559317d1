import { Circle, Path } from "react-native-svg";

const RAYS =
  "M24 4V7.5M24 40.5V44M4 24H7.5M40.5 24H44M9.9 9.9L12.3 12.3M35.7 35.7L38.1 38.1M9.9 38.1L12.3 35.7M35.7 12.3L38.1 9.9";
const MOON = "M21 8A16.5 16.5 0 1 0 40 29A14.5 14.5 0 0 1 21 8Z";
const star = (x, y, r) =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}Z`;

/** The sun, the moon, or a sparkle where nobody knows which is up. */
export default function ConditionLight({ isDay, tones }) {
  if (isDay) {
    return (
      <>
        <Circle cx={24} cy={24} r={11.5} fill={tones.sun} />
        <Path d={RAYS} stroke={tones.sun} strokeWidth={3.6} strokeLinecap="round" />
      </>
    );
  }
  const color = isDay == null ? tones.rain : tones.moon;
  const d = isDay == null ? star(20, 27, 14) + star(36, 13, 6) : MOON + star(35, 14, 4);
  return <Path d={d} fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />;
}
