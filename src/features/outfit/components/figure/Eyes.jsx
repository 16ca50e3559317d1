import { Ellipse, Path } from "react-native-svg";

import Line from "./Line";
import { DARK, FUR_DARK, WHITE } from "./tones";

const LENSES =
  "M68 66H92Q95 66 95 69C94 88 66 89 65 69Q65 66 68 66ZM132 66H108Q105 66 105 69C106 88 134 89 135 69Q135 66 132 66Z";

export default function Eyes({ mood, wary }) {
  if (mood === "cool") {
    return (
      <>
        <Path d={LENSES} fill={DARK} />
        <Line d="M60 69.5H140" color={DARK} width={3} />
        <Line d="M72 75L76 71M112 75L116 71" color={WHITE} width={2} />
      </>
    );
  }
  if (mood === "sleepy")
    return <Line d="M72 77Q78 83 84 77M116 77Q122 83 128 77" color={DARK} width={3} />;
  if (mood === "glad" && !wary)
    return <Line d="M72 79Q78 70 84 79M116 79Q122 70 128 79" color={DARK} width={3.4} />;

  return (
    <>
      <Ellipse cx={78} cy={77} rx={5.6} ry={6.4} fill={DARK} />
      <Ellipse cx={122} cy={77} rx={5.6} ry={6.4} fill={DARK} />
      <Line d="M79.6 74.4v.1M123.6 74.4v.1" color={WHITE} width={4} />
      <Line
        d={
          wary
            ? "M73 66Q79 66 83 62M127 66Q121 66 117 62"
            : "M75 64.5Q78 63 81 63.5M125 64.5Q122 63 119 63.5"
        }
        color={FUR_DARK}
        width={3}
      />
    </>
  );
}
