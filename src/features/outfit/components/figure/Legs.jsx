import { Path } from "../../../../shared/components/basics/elements";
import { FUR_DARK } from "./tones";

const TAIL =
  "M128 168C146 176 165 166 163 146Q162.5 141 158 143.5Q153 146 151 150L150 146Q143 154 130 152Z";
const TROUSERS = "M64 150H136Q134 164 126 172V179H105L103 169H97L95 179H74V172Q66 164 64 150Z";
const FEET =
  "M71 187Q67 187 67 184C67 174 95 172 95 182V184Q95 187 92 187ZM129 187Q133 187 133 184C133 174 105 172 105 182V184Q105 187 108 187Z";

/** `legs` and `feet` are what is drawn in place of the cut's own trousers and shoes. */
export default function Legs({ cut, legs, feet, tones }) {
  return (
    <>
      <Path d={TAIL} fill={FUR_DARK} />
      {legs ?? <Path d={TROUSERS} fill={tones[cut.trousers ?? "trousers"]} />}
      {feet ?? <Path d={FEET} fill={tones[cut.shoes]} />}
    </>
  );
}
