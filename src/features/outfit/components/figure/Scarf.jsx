import { Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";

export default function Scarf({ tones }) {
  return (
    <>
      <Path
        d="M111 118H125L128 145Q128 147 126 147L115 148Q113 148 113 146Z"
        fill={tones.knitDeep}
      />
      <Line d="M116 141.5L124.5 140.8" color={tones.pale} />
      <Line d="M71 110Q100 124 129 110" color={tones.knit} width={16} />
    </>
  );
}
