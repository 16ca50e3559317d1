import { Circle, Ellipse, Path } from "react-native-svg";

import Eyes from "./Eyes";
import Line from "./Line";
import { BLUSH, CREAM, DARK, FUR, FUR_DARK, WHITE } from "./tones";

export default function Head({ mood, wary, hooded }) {
  return (
    <>
      {!hooded && (
        <>
          <Circle cx={64} cy={50} r={8} fill={FUR_DARK} stroke={FUR} strokeWidth={5} />
          <Circle cx={136} cy={50} r={8} fill={FUR_DARK} stroke={FUR} strokeWidth={5} />
        </>
      )}
      <Path
        d="M100 37C123 37 137 48 140 67C146 73 149 80 149 88C149 105 129 113 100 113C71 113 51 105 51 88C51 80 54 73 60 67C63 48 77 37 100 37Z"
        fill={FUR}
      />
      <Path d="M91 40Q88 33 91 30Q96 31 99 35Q101 28 108 26Q111 33 107 40Z" fill={FUR} />
      <Path
        d="M100 73C113 73 123 84 123 95C123 105 113 110 100 110C87 110 77 105 77 95C77 84 87 73 100 73Z"
        fill={CREAM}
      />
      <Ellipse cx={67} cy={88} rx={8} ry={5.5} fill={BLUSH} />
      <Ellipse cx={133} cy={88} rx={8} ry={5.5} fill={BLUSH} />
      <Eyes mood={mood} wary={wary} />
      <Path
        d={
          wary
            ? "M92 92L100 89L108 92C109 108 91 108 92 92Z"
            : "M89.5 92L100 89L110.5 92C110 109 90 109 89.5 92Z"
        }
        fill={DARK}
      />
      {!wary && <Ellipse cx={100} cy={102.6} rx={4.6} ry={2.1} fill={BLUSH} />}
      <Path
        d="M95 92L99.6 90V98.5H96.5Q95 98.5 95 97ZM105 92L100.4 90V98.5H103.5Q105 98.5 105 97Z"
        fill={WHITE}
      />
      <Line
        d={
          wary
            ? "M89 93Q97 93 100 88Q103 93 111 93M100 83V88"
            : "M86.5 89C90 94 98 93 100 88C102 93 110 94 113.5 89M100 83V88"
        }
        color={DARK}
        width={2.2}
      />
      <Path d="M93 80C93 76 107 76 107 80C107 83 103 86 100 86C97 86 93 83 93 80Z" fill={DARK} />
    </>
  );
}
