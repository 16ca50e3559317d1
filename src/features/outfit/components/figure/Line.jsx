import { Path } from "../../../../shared/components/basics/elements";

/** A round-ended stroke. Thick ones serve as limbs, sleeves and hems. */
export default function Line({ d, color, width = 2.5, ...rest }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...rest}
    />
  );
}
