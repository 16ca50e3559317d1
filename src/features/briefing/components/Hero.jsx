import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import AfterLaunch from "../../../shared/components/layout/AfterLaunch";
import Copy from "../../../shared/components/basics/Copy";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import Figure from "../../outfit/components/figure/Figure";
import { figureLabel } from "../../outfit/lib/describeOutfit";
import { mottoFor } from "../lib/mottoFor";

const NO_EXTRAS = [];
const TAIL = 8;
const FIGURE = 176;
const RULE = 9;

/** The speech bubble's tail, the figure, and the rule that it stands on. */
function Scene({ advice }) {
  const locale = useLocale();
  const { palette } = useTheme();
  return (
    <>
      <Svg width={16} height={TAIL + 1} style={{ marginTop: -1 }} aria-hidden>
        <Path d="M0 0l8 8 8-8" fill={palette.page} stroke={palette.line} />
      </Svg>
      <Figure
        band={advice?.band.id ?? null}
        extras={advice?.extras ?? NO_EXTRAS}
        palette={palette}
        size={FIGURE}
        label={figureLabel(advice, locale)}
      />
      <Svg width="100%" height={RULE} aria-hidden>
        <Line x1={0} x2="100%" y1={8} y2={8} stroke={palette.line} strokeDasharray="5 5" />
      </Svg>
    </>
  );
}

export default function Hero({ briefing: { advice, dayOfYear } }) {
  const { language } = useLocale();
  return (
    <View className="items-center">
      <View className="max-w-full rounded-button border border-line px-4 py-2">
        <Copy testID="briefing-motto" variant="small" className="text-center">
          {mottoFor(dayOfYear, language)}
        </Copy>
      </View>
      <AfterLaunch height={TAIL + FIGURE + RULE}>
        <Scene advice={advice} />
      </AfterLaunch>
    </View>
  );
}
