import { memo } from "react";
import Copy from "../../../shared/components/basics/Copy";
import { Line, Path, Svg, View } from "../../../shared/components/basics/elements";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import Figure from "../../outfit/components/figure/Figure";
import { figureLabel } from "../../outfit/lib/describeOutfit";
import { lookOf } from "../../outfit/lib/look";
import { mottoFor } from "../lib/mottoFor";

const TAIL = 8;
const FIGURE = 148;
const RULE = 3;

/** The day's line in a speech bubble, over the figure and the rule that it stands on. */
function Hero({ advice, dayOfYear }) {
  const locale = useLocale();
  const { palette } = useTheme();
  const look = advice && lookOf(advice);
  return (
    <View className="-mb-5 items-center">
      <View className="max-w-full rounded-button border border-line px-4 py-2">
        <Copy testID="briefing-motto" variant="small" className="text-center">
          {mottoFor(dayOfYear, locale.language)}
        </Copy>
      </View>
      <Svg width={16} height={TAIL + 1} style={{ marginTop: -1 }} aria-hidden>
        <Path d="M0 0l8 8 8-8" fill={palette.page} stroke={palette.line} />
      </Svg>
      <Figure
        testID="figure"
        look={look}
        palette={palette}
        size={FIGURE}
        label={figureLabel(look, locale)}
      />
      <Svg width="100%" height={RULE} aria-hidden>
        <Line x1={0} x2="100%" y1={2} y2={2} stroke={palette.line} strokeDasharray="5 5" />
      </Svg>
    </View>
  );
}

export default memo(Hero);
