import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import DataMark from "../../../shared/components/dataState/DataMark";
import Header from "../../../shared/components/layout/Header";
import IconButton from "../../../shared/components/controls/IconButton";
import Notice from "../../../shared/components/dataState/Notice";
import TroubleBar from "../../../shared/components/dataState/TroubleBar";
import Screen from "../../../shared/components/layout/Screen";
import { useRefresh } from "../../../shared/hooks/useRefresh";
import { useLocale } from "../../../shared/i18n/LocaleProvider";
import { useNow } from "../../../shared/stores/clockStore";
import { showToast } from "../../../shared/stores/toastStore";
import ArticleList from "../components/ArticleList";
import ChipLine from "../components/ChipLine";
import FailingFeeds from "../components/FailingFeeds";
import NoArticles from "../components/NoArticles";
import { mergeArticles, shareArticles } from "../lib/articles";
import { isOffline } from "../lib/feedProblems";
import { newsStatus, useNews } from "../queries/useNews";
import { useCategories } from "../stores/categoriesStore";
import { useFeeds } from "../stores/feedsStore";

/** `[chosen, choose]` among `options`: the first until one is picked, and when that one is gone. */
function useChoice(options) {
  const [picked, pick] = useState(null);
  return [(options.find(({ value }) => value === picked) ?? options[0]).value, pick];
}

/** The offline bar may be there already, so a refresh that finds no network answers by itself. */
async function refreshAloud(status) {
  const results = await status.refresh();
  if (results.every(({ error }) => error && isOffline(error))) {
    showToast({ key: "feeds.problem.offline" });
  }
}

export default function NewsScreen({ AdSlot }) {
  const { t } = useLocale();
  const now = useNow();
  const navigation = useNavigation();
  const manageFeeds = () => navigation.navigate("Feeds");

  const categories = [...useCategories((record) => record.favouriteCategories), "custom"].map(
    (value) => ({ value, label: t(`news.category.${value}`) }),
  );
  const [category, chooseCategory] = useChoice(categories);
  const isOwn = category === "custom";
  const activeFeeds = useFeeds().feeds.filter((feed) => feed.active);
  const sources = [
    { value: null, label: t("news.allFeeds") },
    ...activeFeeds.map(({ id, title }) => ({ value: id, label: title })),
  ];
  const [feedId, chooseFeed] = useChoice(sources);

  const news = useNews(category, { feedId, active: useIsFocused() });
  const articles = useMemo(
    () => (isOwn ? shareArticles : mergeArticles)(news.feeds, now),
    [isOwn, news.feeds, now],
  );
  const status = newsStatus(news, articles);
  const refresh = useRefresh([{ refresh: () => refreshAloud(status) }]);

  return (
    <Screen>
      <Header above={t("news.above")} title={t("tabs.news")}>
        {refresh.button}
        <IconButton icon="plus" label={t("feeds.manage")} onPress={manageFeeds} />
      </Header>
      <TroubleBar statuses={[status]} />
      <ChipLine
        label={t("news.categories")}
        options={categories}
        chosen={category}
        onPress={chooseCategory}
      />
      {isOwn && activeFeeds.length > 1 && (
        <ChipLine
          label={t("news.category.custom")}
          options={sources}
          chosen={feedId}
          onPress={chooseFeed}
          layout="names"
        />
      )}
      <ArticleList
        key={`${category} ${feedId}`}
        articles={articles}
        AdSlot={AdSlot}
        refreshControl={refresh.control}
        ListHeaderComponent={
          <>
            <DataMark status={status} />
            <FailingFeeds subscriptions={news.subscriptions} onPress={manageFeeds} />
          </>
        }
        ListEmptyComponent={
          isOwn && activeFeeds.length === 0 ? (
            <Notice message={t("news.noFeeds")} action={t("feeds.manage")} onPress={manageFeeds} />
          ) : (
            <NoArticles status={status} />
          )
        }
      />
    </Screen>
  );
}
