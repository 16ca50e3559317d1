import { Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";

export default function Mug({ tones }) {
  return (
    <>
      <Line d="M41 140H46Q52 145 46 151H41" color={tones.knitDeep} width={3.5} />
      <Path
        d="M21 135H39Q41 135 41 137V150Q41 157 34 157H26Q19 157 19 150V137Q19 135 21 135Z"
        fill={tones.knit}
      />
      <Line
        d="M26 130Q23 126 26 123T26 116M34 130Q31 126 34 123T34 116"
        color={tones.air}
        width={2}
      />
    </>
  );
}
