import Awaiting from "../../../shared/components/dataState/Awaiting";
import Notice from "../../../shared/components/dataState/Notice";
import { useLocale } from "../../../shared/i18n/LocaleProvider";

export default function NoArticles({ news, source }) {
  const { t } = useLocale();
  if (!news.isEmptyAnswer) return <Awaiting source={source} failure={t("news.failed")} />;
  return (
    <Notice
      message={t("news.quiet")}
      action={t("common.refresh")}
      onPress={() => source.refresh()}
    />
  );
}
