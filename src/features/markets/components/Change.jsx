import Copy from "../../../shared/components/basics/Copy";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { directionOf } from "../../../shared/i18n/numbers";

const TONES = { 1: "up", 0: "muted", "-1": "down" };

export default function Change({ percent, variant = "label" }) {
  const { t, change } = useLocale();
  const isKnown = percent !== null;
  return (
    <Copy
      variant={isKnown ? variant : "small"}
      tone={isKnown ? TONES[directionOf(percent)] : "muted"}
    >
      {isKnown ? change(percent) : t("markets.changeUnknown")}
    </Copy>
  );
}
