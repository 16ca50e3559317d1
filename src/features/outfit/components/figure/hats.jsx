import { Circle, Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";

const STRAW = "#F3D288";
const STRAW_DARK = "#E2B65C";

export const BobbleHat = ({ tones }) => (
  <>
    <Circle cx={100} cy={14} r={10} fill={tones.knit} />
    <Path d="M66 48C66 28 81 19 100 19C119 19 134 28 134 48Z" fill={tones.main} />
    <Line d="M78 36L83 31L89 35L94.5 30L100 34L105.5 30L111 35L117 31L122 36" color={tones.pale} />
    <Line d="M69 51Q100 42 131 51" color={tones.pale} width={14} />
  </>
);

export const StrawHat = ({ tones }) => (
  <>
    <Path
      d="M40 55C40 44 68 37 100 37C132 37 160 44 160 55C160 66 140 57 100 57C60 57 40 66 40 55Z"
      fill={STRAW_DARK}
    />
    <Path d="M72 43C72 24 82 17 100 17C118 17 128 24 128 43Z" fill={STRAW} />
    <Path d="M72.6 35Q100 39 127.4 35L128.5 44Q100 50 71.5 44Z" fill={tones.main} />
  </>
);

export const Nightcap = ({ tones }) => (
  <>
    <Path
      d="M133 48C132 26 114 15 93 16C66 17 47 34 41 62L46 64Q51 60 56 60L68 52Q98 40 133 48Z"
      fill={tones.main}
    />
    <Line d="M64 56Q94 39 131 49" color={tones.pale} width={13} />
    <Circle cx={42} cy={68} r={7.5} fill={tones.pale} />
  </>
);
