import { Ellipse, Path } from "react-native-svg";

import Line from "./Line";
import { DARK, FUR_DARK, WHITE } from "./tones";

export default function Eyes({ mood, wary }) {
  if (mood === "cool") {
    return (
      <>
        <Path
          d="M67 64H93Q96 64 96 67C95 86 65 87 64 67Q64 64 67 64ZM133 64H107Q104 64 104 67C105 86 135 87 136 67Q136 64 133 64Z"
          fill={DARK}
        />
        <Line d="M60 67H140" color={DARK} width={3} />
        <Line d="M72 73L76 69M112 73L116 69" color={WHITE} width={2} />
      </>
    );
  }
  if (mood === "sleepy")
    return <Line d="M73 73Q79 79 85 73M115 73Q121 79 127 73" color={DARK} width={3} />;
  if (mood === "glad" && !wary)
    return <Line d="M73 75Q79 66 85 75M115 75Q121 66 127 75" color={DARK} width={3.4} />;

  return (
    <>
      <Ellipse cx={79} cy={73} rx={5.2} ry={6.2} fill={DARK} />
      <Ellipse cx={121} cy={73} rx={5.2} ry={6.2} fill={DARK} />
      <Line d="M80.6 70.4v.1M122.6 70.4v.1" color={WHITE} width={3.8} />
      <Line
        d={
          wary
            ? "M73 63Q79 63 83 59M127 63Q121 63 117 59"
            : "M75 61Q78 59 82 60M125 61Q122 59 118 60"
        }
        color={FUR_DARK}
      />
    </>
  );
}
