import { Path } from "../../../../shared/components/basics/elements";
import Eyes from "./Eyes";
import Line from "./Line";
import { oval } from "./oval";
import { BLUSH, CREAM, DARK, FUR, FUR_DARK, WHITE } from "./tones";

const SKULL =
  "M100 37C124 37 137 49 141 68C146 74 149 81 149 89C149 106 128 113 100 113C72 113 51 106 51 89C51 81 54 74 59 68C63 49 76 37 100 37Z";
const EARS = oval(63, 52, 7) + oval(137, 52, 7);
const CHEEKS = oval(67, 91, 8, 5.5) + oval(133, 91, 8, 5.5);
const TUFT = "M92 40Q88 35 90 31Q96 31 99 35Q101 28 109 27Q111 34 107 40Z";
const MUZZLE =
  "M100 76C111 76 120 84 120 94C120 104 111 109 100 109C89 109 80 104 80 94C80 84 89 76 100 76Z";
const TEETH = "M95 93.5L100 90L105 93.5V97.5Q105 100.5 102 100.5H98Q95 100.5 95 97.5ZM100 91V100";
const SMILE = "M88 90C91 95 98 94.5 100 89.5C102 94.5 109 95 112 90M100 85V89.5";
const FROWN = "M90 94.5Q97 94.5 100 89.5Q103 94.5 110 94.5M100 85V89.5";
const NOSE = "M94 82C94 78.5 106 78.5 106 82C106 84.5 102.5 87 100 87C97.5 87 94 84.5 94 82Z";

export default function Head({ mood, wary, hasEars = true, hasTuft = true, creamed }) {
  return (
    <>
      {hasEars && <Path d={EARS} fill={FUR_DARK} stroke={FUR} strokeWidth={5} />}
      <Path d={SKULL} fill={FUR} />
      {hasTuft && <Path d={TUFT} fill={FUR} />}
      <Path d={MUZZLE} fill={CREAM} />
      {creamed ? (
        <Line d="M62 92Q67 89.5 73 91M138 92Q133 89.5 127 91" color={WHITE} width={5.5} />
      ) : (
        <Path d={CHEEKS} fill={BLUSH} />
      )}
      <Eyes mood={mood} wary={wary} />
      <Path d={TEETH} fill={WHITE} stroke={FUR_DARK} strokeWidth={1.1} strokeLinejoin="round" />
      <Line d={wary ? FROWN : SMILE} color={DARK} width={2} />
      <Path d={NOSE} fill={DARK} />
    </>
  );
}
