import Awaiting from "../../../shared/components/dataState/Awaiting";
import Notice from "../../../shared/components/dataState/Notice";
import { useLocale } from "../../../shared/i18n/LocaleProvider";

export default function NoArticles({ status }) {
  const { t } = useLocale();
  if (!status.isEmptyAnswer || status.isClockWrong) {
    const failure = t(status.isUnreachable ? "news.offline" : "news.failed");
    return <Awaiting status={status} failure={failure} />;
  }
  const count = status.failedFeeds;
  return (
    <Notice
      message={
        count ? `${t("news.failedFeeds", { count })}. ${t("news.restQuiet")}` : t("news.quiet")
      }
      action={t("common.refresh")}
      onPress={() => status.refresh()}
    />
  );
}
