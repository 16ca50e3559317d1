import Awaiting from "../../../shared/components/dataState/Awaiting";
import Notice from "../../../shared/components/dataState/Notice";
import { useLocale } from "../../../shared/i18n/LocaleProvider";

export default function NoArticles({ status }) {
  const { t } = useLocale();
  if (!status.isEmptyAnswer || status.isClockWrong) {
    return <Awaiting status={status} failure={t("news.failed")} />;
  }
  return (
    <Notice
      message={t("news.quiet")}
      action={t("common.refresh")}
      onPress={() => status.refresh()}
    />
  );
}
