import { Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";

/** The body of a shell, blown open so that the band's own garment still shows. */
export default function Windproof({ tones }) {
  return (
    <>
      <Path
        d="M72 104H83Q78 130 80 158Q68 159 57 154C57 138 62 118 72 104ZM128 104H117C118 128 123 148 134 159Q147 157 156 147C143 142 138 122 128 104Z"
        fill={tones.shell}
      />
      <Line
        d="M82 112Q78.5 134 80 157Q68 158 58 153.5M118 112C119 130 124 148 134 158Q146 156 155 147.5M64.5 124Q60 134 58.5 143M134.5 124Q138 134 143 139"
        color={tones.shellDeep}
      />
      <Path
        d="M64 102L84 112L81 123Q68 119 64 102ZM136 102L116 112L119 123Q132 119 136 102Z"
        fill={tones.shellDeep}
      />
    </>
  );
}
