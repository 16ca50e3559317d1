import { Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";
import { oval } from "./oval";
import { DARK, FUR_DARK, WHITE } from "./tones";

const EYES = oval(78, 77, 5.6, 6.4) + oval(122, 77, 5.6, 6.4);

export default function Eyes({ mood, wary }) {
  if (mood === "sleepy")
    return <Line d="M72 77Q78 83 84 77M116 77Q122 83 128 77" color={DARK} width={3} />;
  if (mood === "glad" && !wary)
    return <Line d="M72 79Q78 70 84 79M116 79Q122 70 128 79" color={DARK} width={3.4} />;

  return (
    <>
      <Path d={EYES} fill={DARK} />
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
