import DataMark from "../../../shared/components/dataState/DataMark";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import ArticleText from "../../news/components/ArticleText";
import NoArticles from "../../news/components/NoArticles";
import Block from "./Block";

export default function HeadlinesBlock({ news, headlines }) {
  const { t } = useLocale();
  return (
    <Block
      testID="briefing-news"
      tab="News"
      title={t("briefing.headlines")}
      mark={<DataMark status={news} />}
      below={headlines.length === 0 && <NoArticles status={news} />}
    >
      {headlines.map((article) => (
        <ArticleText key={article.id} article={article} className="pb-1" />
      ))}
    </Block>
  );
}
