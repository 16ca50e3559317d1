import { memo } from "react";
import { useTheme } from "../../styles/ThemeProvider";
import { Path, Svg } from "./elements";
import { ICON_PATHS } from "./iconPaths";

const STROKE = { strokeWidth: 1.8, strokeLinecap: "round", strokeLinejoin: "round" };

/** `name` is one of the shared icons; a feature gives its own as `paths`, in the same form. */
function Icon({ name, paths = ICON_PATHS[name], size = 24, tone = "ink", colour, filled = false }) {
  const { palette } = useTheme();
  const ink = colour ?? palette[tone];
  const [shape, detail] = [paths].flat();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path d={shape} stroke={ink} fill={filled ? ink : "none"} {...STROKE} />
      {detail && <Path d={detail} stroke={filled ? palette.page : ink} fill="none" {...STROKE} />}
    </Svg>
  );
}

export default memo(Icon);
