import Icon from "../basics/Icon";
import Touch from "../basics/Touch";

export default function IconButton({ icon, label, tone, ...rest }) {
  return (
    <Touch aria-label={label} className="items-center justify-center" {...rest}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}
