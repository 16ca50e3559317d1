import { Path } from "../../../../shared/components/basics/elements";
import Line from "./Line";
import { oval } from "./oval";
import { WHITE } from "./tones";

export default function Ground({ icy, tones }) {
  if (!icy) return <Path d={oval(100, 187, 56, 8)} fill={tones.ground} />;

  return (
    <>
      <Path d="M22 185L40 192H150L180 184V190L152 199H42L22 191Z" fill={tones.iceDeep} />
      <Path d="M22 185L52 176H158L180 184L152 194H42Z" fill={tones.ice} />
      <Line d="M142 188L153 181M153 187L160 182.5M52 188L59 183" color={WHITE} width={2} />
      <Path
        d="M178 163Q179 170 185 171Q179 172 178 179Q177 172 171 171Q177 170 178 163Z"
        fill={tones.flake}
      />
    </>
  );
}
