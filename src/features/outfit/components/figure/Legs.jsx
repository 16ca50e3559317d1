import { Path } from "react-native-svg";

import Line from "./Line";
import { FUR, FUR_DARK, WHITE } from "./tones";

const TAIL = "M128 166C144 174 163 167 166 147C166 141 160 140 156 144C151 150 142 151 130 149Z";
const TROUSERS = "M64 150H136Q134 168 127 179H105L103 169H97L95 179H73Q66 168 64 150Z";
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
          <Line d="M75 170H95M105 170H125" color={WHITE} width={6} />
        </>
      ) : (
        <Path d={FEET} fill={tones[outfit.feet] ?? FUR_DARK} />
      )}
    </>
  );
}
