import { G, Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";
import { FUR, FUR_DARK } from "./tones";

// An arm is drawn along x from its shoulder. One hangs; the other waves, or holds the umbrella.
const HANGING = "translate(73 118) rotate(128)";
const RAISED = "translate(127 129) rotate(-25)";

function Arm({ transform, gloved, sleeve, tones }) {
  const half = sleeve ? sleeve.width / 2 : 0;
  const paw = gloved ? tones.knit : FUR;

  return (
    <G transform={transform}>
      <Line d="M0 0H34" color={paw} width={gloved ? 18 : 15} />
      {gloved ? (
        <Line d="M31 -5L34 -10" color={paw} width={7} />
      ) : (
        <Line d="M37.5 -2.3h3M37.5 2.3h3" color={FUR_DARK} width={1.5} />
      )}
      {sleeve && (
        <Path
          d={`M${sleeve.length} ${1 - half}L0 ${-half - 1}a${half} ${half + 1} 0 0 0 0 ${sleeve.width + 2}L${sleeve.length} ${half - 1}Z`}
          fill={tones[sleeve.color]}
        />
      )}
      {sleeve && (
        <Line
          d={`M${sleeve.length} ${3 - half}V${half - 3}`}
          color={tones[sleeve.cuff]}
          width={5}
        />
      )}
    </G>
  );
}

export default function Arms(props) {
  return (
    <>
      <Arm transform={HANGING} {...props} />
      <Arm transform={RAISED} {...props} />
    </>
  );
}
