import { Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";
import { FUR, WHITE } from "./tones";

const SHORTS = "M63.5 150H136.5L133 167Q118 171 103 169L100 165L97 169Q82 171 67 167Z";
const BOOTS =
  "M74 168H96V184Q96 188 92 188H68Q64 188 64 184Q65 177 74 177ZM126 168H104V184Q104 188 108 188H132Q136 188 136 184Q135 177 126 177Z";

export const Shorts = ({ tones }) => (
  <>
    <Line d="M85 160V176M115 160V176" color={FUR} width={17} />
    <Path d={SHORTS} fill={tones.trousers} />
  </>
);

export const Boots = ({ tones }) => (
  <>
    <Path d={BOOTS} fill={tones.knit} />
    <Line d="M74 172H94M106 172H126" color={tones.knitDeep} width={7} />
  </>
);

export const RubberBoots = ({ tones }) => (
  <>
    <Path d={BOOTS} fill={tones.slicker} />
    <Line d="M66 187H94M106 187H134" color={tones.slickerDeep} width={3} />
    <Line d="M70 182Q72 180 75 180M130 182Q128 180 125 180" color={WHITE} width={2} />
  </>
);
