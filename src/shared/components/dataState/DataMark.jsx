import { useLocale } from "../../i18n/LocaleProvider";
import { useNow } from "../../stores/clockStore";
import Copy from "../basics/Copy";

/** Says so wherever figures are samples or no longer current. */
export default function DataMark({ source, tone = "muted", also }) {
  const { t, moment } = useLocale();
  const now = useNow();
  const isOld = source.fetchedAt !== null && now - source.fetchedAt > source.currentForMs;
  const marks = [
    source.sample && t("common.sample"),
    also || (isOld && t("common.asOf", { time: moment(source.fetchedAt, now) })),
  ].filter(Boolean);
  if (!marks.length) return null;
  return (
    <Copy variant="caption" tone={tone} className="shrink">
      {marks.join(" · ")}
    </Copy>
  );
}
