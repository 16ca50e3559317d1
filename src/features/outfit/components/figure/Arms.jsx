import { Path } from "react-native-svg";

import Line from "./Line";
import Mug from "./Mug";
import { FUR } from "./tones";

// One arm hangs and the other is raised: it waves, or holds the umbrella.
const ARMS = "M75 118Q59 126 52 144M125 122Q147 128 159 114";
const SLEEVES = "M75 118Q62 125 56 136M125 122Q141 126 151 120";
const SHORT_SLEEVES =
  "M73 108Q60 114 53 127L68 138L78 126ZM127 110L144 113.5L145 133.5Q135 134 126 131Z";
const PAWS = "M51.5 145v.1M160 113v.1";
const THUMBS = "M54 143L59 147M157 113L153 107";

export default function Arms({ outfit, tones }) {
  const paw = outfit.mittens ? tones.knit : FUR;

  return (
    <>
      <Line d={ARMS} color={FUR} width={14} />
      {outfit.arm && <Line d={SLEEVES} color={tones[outfit.sleeve]} width={outfit.arm} />}
      {outfit.shortSleeves && <Path d={SHORT_SLEEVES} fill={tones[outfit.sleeve]} />}
      {outfit.mug && <Mug tones={tones} />}
      <Line d={PAWS} color={paw} width={outfit.mittens ? 19 : 15} />
      <Line d={THUMBS} color={paw} width={outfit.mittens ? 8 : 6} />
      {outfit.cuff && (
        <Line
          d="M49 134L61 140M148.5 114.5L156 124.5"
          color={tones[outfit.cuff]}
          width={outfit.arm - 12}
        />
      )}
    </>
  );
}
