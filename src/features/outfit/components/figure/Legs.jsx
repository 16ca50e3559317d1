import { Path } from "react-native-svg";

import Line from "./Line";
import { FUR, FUR_DARK } from "./tones";

const TAIL =
  "M128 168C146 176 165 166 163 146Q162.5 141 158 143.5Q153 146 151 150L150 146Q143 154 130 152Z";
const TROUSERS = "M64 150H136Q134 164 126 172V179H105L103 169H97L95 179H74V172Q66 164 64 150Z";
const SHORTS = "M63.5 150H136.5L133 169Q118 173 103 171L100 166L97 171Q82 173 67 169Z";
const FEET =
  "M71 187Q67 187 67 184C67 174 95 172 95 182V184Q95 187 92 187ZM129 187Q133 187 133 184C133 174 105 172 105 182V184Q105 187 108 187Z";
const BOOTS =
  "M74 168H96V184Q96 188 92 188H68Q64 188 64 184Q65 177 74 177ZM126 168H104V184Q104 188 108 188H132Q136 188 136 184Q135 177 126 177Z";

export default function Legs({ outfit, boots, tones }) {
  return (
    <>
      <Path d={TAIL} fill={FUR_DARK} />
      {outfit.shorts && <Line d="M85 160V176M115 160V176" color={FUR} width={17} />}
      <Path
        d={outfit.shorts ? SHORTS : TROUSERS}
        fill={tones[outfit.shorts ?? outfit.legs ?? "trousers"]}
      />
      {boots ? (
        <>
          <Path d={BOOTS} fill={tones.knit} />
          <Line d="M74 171H94M106 171H126" color={tones.knitDeep} width={7} />
        </>
      ) : (
        <Path d={FEET} fill={tones[outfit.feet] ?? FUR_DARK} />
      )}
    </>
  );
}
