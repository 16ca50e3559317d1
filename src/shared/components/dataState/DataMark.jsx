import { useLocale } from "../../i18n/LocaleProvider";
import { useNow } from "../../stores/clockStore";
import Copy from "../basics/Copy";

function ageMark({ fetchedAt, currentForMs, isFailing, isUnreachable }, also, { t, moment }, now) {
  if (fetchedAt === null) return also;
  const time = moment(fetchedAt, now);
  // Where the backend is out of reach, the bar says so for every block.
  if (isFailing && !isUnreachable) return t("common.notUpdated", { time });
  return also || (now - fetchedAt > currentForMs && t("common.asOf", { time }));
}

/** Says so wherever figures are samples, no longer current, or from a source that is failing. */
export default function DataMark({ status, tone = "muted", also }) {
  const locale = useLocale();
  const now = useNow();
  const marks = [status.sample && locale.t("common.sample"), ageMark(status, also, locale, now)];
  if (!marks.some(Boolean)) return null;
  return (
    <Copy variant="caption" tone={tone} className="shrink">
      {marks.filter(Boolean).join(" · ")}
    </Copy>
  );
}
