import DataMark from "../../../shared/components/dataState/DataMark";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import ArticleText from "../../news/components/ArticleText";
import NoArticles from "../../news/components/NoArticles";
import Block from "./Block";

export default function HeadlinesBlock({ news, source, headlines }) {
  const { t } = useLocale();
  return (
    <Block
      testID="briefing-news"
      tab="News"
      title={t("briefing.headlines")}
      mark={<DataMark source={source} />}
      below={headlines.length === 0 && <NoArticles news={news} source={source} />}
    >
      {headlines.map((article) => (
        <ArticleText key={article.id} article={article} className="pb-1" />
      ))}
    </Block>
  );
}
