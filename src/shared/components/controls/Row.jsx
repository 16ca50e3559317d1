import Copy from "../basics/Copy";
import { View } from "../basics/elements";
import Icon from "../basics/Icon";
import Touch from "../basics/Touch";

/** A settings row. With `onPress` it is a button, ending in `children` or else a chevron. */
export default function Row({ label, hint, children, onPress, ...rest }) {
  const Box = onPress ? Touch : View;
  return (
    <Box
      className={`min-h-12 flex-row items-center justify-between gap-x-3 gap-y-1.5 py-1.5 ${onPress ? "" : "flex-wrap"}`}
      {...(onPress && { onPress })}
      {...rest}
    >
      <View className="shrink">
        <Copy variant="lead">{label}</Copy>
        {hint ? (
          <Copy variant="small" tone="muted">
            {hint}
          </Copy>
        ) : null}
      </View>
      {children ?? (onPress && <Icon name="forward" size={20} tone="muted" />)}
    </Box>
  );
}
