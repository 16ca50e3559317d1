import { Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";
import { DARK, WHITE } from "./tones";

const LENSES =
  "M68 66H92Q95 66 95 69C94 88 66 89 65 69Q65 66 68 66ZM132 66H108Q105 66 105 69C106 88 134 89 135 69Q135 66 132 66Z";

export default function Sunglasses() {
  return (
    <>
      <Path d={LENSES} fill={DARK} />
      <Line d="M60 69.5H140" color={DARK} width={3} />
      <Line d="M72 75L76 71M112 75L116 71" color={WHITE} width={2} />
    </>
  );
}
