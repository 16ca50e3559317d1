import Copy from "../../../shared/components/basics/Copy";
import Icon from "../../../shared/components/basics/Icon";
import Touch from "../../../shared/components/basics/Touch";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useFeeds } from "../stores/feedsStore";

/** Says which of the reader's own `subscriptions` failed when last asked, and leads to the causes. */
export default function FailingFeeds({ subscriptions, onPress }) {
  const { t } = useLocale();
  const failing = useFeeds().feeds.filter(
    ({ id, lastError }) => lastError && subscriptions.some(({ feedId }) => feedId === id),
  );
  if (failing.length === 0) return null;
  const [{ title, lastError }] = failing;
  return (
    <Touch onPress={onPress} className="flex-row items-center gap-3 py-1">
      <Copy variant="small" tone="down" className="flex-1">
        {failing.length === 1
          ? `${title} · ${t(`feeds.problem.${lastError}`)}`
          : t("news.failedFeeds", { count: failing.length })}
      </Copy>
      <Icon name="forward" size={16} tone="muted" />
    </Touch>
  );
}
