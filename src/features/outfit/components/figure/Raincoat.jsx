import { Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";

/** Long and flared, and worn open so that the garment under it still shows. */
export default function Raincoat({ tones }) {
  return (
    <>
      <Path
        d="M72 104H90Q87 136 86 168Q68 169 54 163C56 142 62 118 72 104ZM128 104H110Q113 136 114 168Q132 169 146 163C144 142 138 118 128 104Z"
        fill={tones.slicker}
      />
      <Line
        d="M89 114Q87 140 86 167M111 114Q113 140 114 167M64 149L76 151M136 149L124 151M82 130v.1M81 141v.1"
        color={tones.slickerDeep}
        width={3}
      />
      <Line d="M66 107Q76 117 88 117M134 107Q124 117 112 117" color={tones.slickerDeep} width={9} />
    </>
  );
}
