import Copy from "../basics/Copy";
import Icon from "../basics/Icon";
import Touch from "../basics/Touch";

const KINDS = {
  primary: { box: "min-h-14 border-ink bg-ink", tone: "page" },
  outline: { box: "min-h-12 border-line", tone: "ink" },
};

export default function Button({ label, icon, kind = "primary", className = "", ...rest }) {
  const { box, tone } = KINDS[kind];
  return (
    <Touch
      className={`flex-row items-center justify-center gap-2 rounded-button border px-4 py-2 ${box} ${className}`}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Copy variant="heading" tone={tone} className="shrink text-center">
        {label}
      </Copy>
    </Touch>
  );
}
